export const CERTIFICATE_ART_IDS = [
  'bright-beginner',
  'number-explorer',
  'puzzle-solver',
  'logic-star',
  'math-wizard',
  'grand-champion',
] as const;

export type CertificateArtId = (typeof CERTIFICATE_ART_IDS)[number];
