import { buildCharacter } from '../../../diagrams/character';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createLabel,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
  type Step,
} from '../../../scene';

const RINGS = [
  { radius: 70, labelY: -57, fill: TONES.blue.bright },
  { radius: 45, labelY: -32, fill: TONES.pink.bright },
  { radius: 20, labelY: 0, fill: TONES.yellow.bright },
];

export interface ScoreParams {
  outerScore: number;
  ballCount: number;
  possibleOffset: number;
  impossibleOffset: number;
}

export interface ScorePuzzle {
  ringScores: number[];
  balls: Shape[];
  /** The choices, in ascending order. */
  totals: number[];
  impossibleTotal: number;
}

/** The scores of a target, with the reasoning that excludes a total on it. */
export interface TargetVariant {
  listRingScores: (params: ScoreParams) => number[];
  listPossibleTotals: (params: ScoreParams) => number[];
  buildHint: (puzzle: ScorePuzzle) => Step[];
  buildExplanation: (puzzle: ScorePuzzle) => Step[];
  describePossibleTotal: (puzzle: ScorePuzzle, total: number) => string;
}

/** Lion, the balls and the target. ringScores runs from the outer ring inwards. */
export function buildTargetGame(ringScores: readonly number[], balls: readonly Shape[]): Shape[] {
  const target = RINGS.flatMap(({ radius, labelY, fill }, index) => [
    createCircle({ id: `ring-${index}`, radius, fill, stroke: WHITE }),
    createLabel({ id: `ring-${index}-score`, text: getItem(ringScores, index), y: labelY }),
  ]);
  return [
    buildCharacter({ id: 'Lion', name: 'Lion', size: 76, x: -118, y: 64 }),
    ...translateShapes(arrangeArray(balls, { columnCount: 2, pitch: 25, rowPitch: -25 }), { x: -46, y: 52 }),
    ...translateShapes(target, { x: 80 }),
  ];
}
