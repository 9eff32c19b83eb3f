import { memoize } from 'es-toolkit';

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

function buildCertificateArt(artAsset: string): CertificateArt {
  const definition = DEFINITIONS[artAsset];
  if (!definition) throw new Error(`No certificate art for artAsset "${artAsset}"`);
  const { drawMedal, drawPaper, ...colors } = definition;
  const centeredMedal = drawGroup({ x: MEDAL_SIZE.width / 2, y: MEDAL_SIZE.height / 2 }, drawMedal());
  return {
    ...colors,
    medalSvg: buildSvg(MEDAL_SIZE, [centeredMedal]),
    paperSvg: buildSvg(PAPER_SIZE, drawPaper()),
  };
}

/** Builds the art on the first call with artAsset and caches it. Throws for an unknown artAsset. */
export const getCertificateArt: (artAsset: string) => CertificateArt = memoize(buildCertificateArt);
