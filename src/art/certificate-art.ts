import type { CertificateArtId } from './certificate-art-ids';
import { BRIGHT_BEGINNER } from './certificates/bright-beginner';
import {
  PAPER_SIZE,
  type CertificateColors,
  type CertificateDefinition,
} from './certificates/certificate-definition';
import { GRAND_CHAMPION } from './certificates/grand-champion';
import { LOGIC_STAR } from './certificates/logic-star';
import { MATH_WIZARD } from './certificates/math-wizard';
import { NUMBER_EXPLORER } from './certificates/number-explorer';
import { PUZZLE_SOLVER } from './certificates/puzzle-solver';
import { buildMedalSvg } from './medal-svg';
import { buildSvg } from './svg';

export interface CertificateArt extends CertificateColors {
  medalSvg: string;
  /** The border and ornaments, without the medal, the text and the teacher. */
  paperSvg: string;
}

const DEFINITIONS: Record<CertificateArtId, CertificateDefinition> = {
  'bright-beginner': BRIGHT_BEGINNER,
  'number-explorer': NUMBER_EXPLORER,
  'puzzle-solver': PUZZLE_SOLVER,
  'logic-star': LOGIC_STAR,
  'math-wizard': MATH_WIZARD,
  'grand-champion': GRAND_CHAMPION,
};

/** Each SVG is built when it is read, so the list does not build six papers. */
export function getCertificateArt(artAsset: CertificateArtId): CertificateArt {
  const { drawMedal, drawPaper, ...colors } = DEFINITIONS[artAsset];
  return {
    ...colors,
    get medalSvg() {
      return buildMedalSvg(drawMedal());
    },
    get paperSvg() {
      return buildSvg(PAPER_SIZE, drawPaper());
    },
  };
}
