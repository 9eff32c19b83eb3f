import { BRIGHT_BEGINNER } from './certificates/bright-beginner';
import {
  MEDAL_SIZE,
  PAPER_SIZE,
  type CertificateColors,
  type CertificateDefinition,
} from './certificates/certificate-definition';
import { GRAND_CHAMPION } from './certificates/grand-champion';
import { LOGIC_STAR } from './certificates/logic-star';
import { MATH_WIZARD } from './certificates/math-wizard';
import { NUMBER_EXPLORER } from './certificates/number-explorer';
import { PUZZLE_SOLVER } from './certificates/puzzle-solver';
import { buildSvg, drawGroup } from './svg';

export interface CertificateArt extends CertificateColors {
  medalSvg: string;
  /** The border and ornaments, without the medal, the text and the teacher. */
  paperSvg: string;
}

const DEFINITIONS: Record<string, CertificateDefinition> = {
  'bright-beginner': BRIGHT_BEGINNER,
  'number-explorer': NUMBER_EXPLORER,
  'puzzle-solver': PUZZLE_SOLVER,
  'logic-star': LOGIC_STAR,
  'math-wizard': MATH_WIZARD,
  'grand-champion': GRAND_CHAMPION,
};

/** Each SVG is built when it is read, so the list does not build six papers. Throws for an unknown artAsset. */
export function getCertificateArt(artAsset: string): CertificateArt {
  const definition = DEFINITIONS[artAsset];
  if (!definition) throw new Error(`No certificate art for artAsset "${artAsset}"`);
  const { drawMedal, drawPaper, ...colors } = definition;
  return {
    ...colors,
    get medalSvg() {
      return buildSvg(MEDAL_SIZE, [
        drawGroup({ x: MEDAL_SIZE.width / 2, y: MEDAL_SIZE.height / 2 }, drawMedal()),
      ]);
    },
    get paperSvg() {
      return buildSvg(PAPER_SIZE, drawPaper());
    },
  };
}
