export const BACKDROP_IDS = [
  'meadow',
  'beach',
  'orchard',
  'town',
  'workshop',
  'forest',
  'mountain',
  'space',
] as const;

export type BackdropId = (typeof BACKDROP_IDS)[number];
