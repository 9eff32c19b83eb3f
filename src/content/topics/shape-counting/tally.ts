import { range, sumBy } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import type { Mistake } from '../../../domain/template';
import { markGreen, markTone, sequenceShapes, type Shape, type Step, type Tone } from '../../../scene';

export const ROW_TONES: Tone[] = ['blue', 'pink', 'purple', 'orange', 'red', 'grey'];
const BADGE_X = 146;
/** A longer row is highlighted within one frame, to keep its step short. */
const MAX_FRAME_COUNT = 9;

/** The shapes of one size. Each is highlighted on the figure and then moves into the tally. */
export interface TallyRow {
  /** A plural noun phrase, such as "triangles made of 2 pieces". */
  name: string;
  tone: Tone;
  y: number;
  highlightedShapes: Shape[];
  talliedShapes: Shape[];
}

export interface Tally {
  /** Plural, such as "triangles". */
  noun: string;
  figure: Shape[];
  /** Painted above the highlighted shapes. */
  overlay: Shape[];
  /** Ordered by size. */
  rows: TallyRow[];
}

function buildRow({ talliedShapes, tone, y }: TallyRow, count = talliedShapes.length): Shape[] {
  if (count === 0) return [];
  return [
    ...talliedShapes.slice(0, count),
    buildBadge({ id: `count-${tone}`, text: count, tone, x: BADGE_X, y }),
  ];
}

/** The figure, its first rowCount complete rows, and activeShapes. */
export function buildTally(tally: Tally, rowCount: number, activeShapes: Shape[] = []): Shape[] {
  const completeRows = tally.rows.slice(0, rowCount).flatMap((row) => buildRow(row));
  return [...tally.figure, ...completeRows, ...activeShapes, ...tally.overlay];
}

export function countShapes({ rows }: Tally): number {
  return sumBy(rows, (row) => row.highlightedShapes.length);
}

export function buildRowStep(tally: Tally, rowIndex: number): Step {
  const row = getItem(tally.rows, rowIndex);
  const activeFrames =
    row.highlightedShapes.length > MAX_FRAME_COUNT
      ? [sequenceShapes(row.highlightedShapes)]
      : row.highlightedShapes.map((highlightedShape, index) => [...buildRow(row, index), highlightedShape]);
  const opening = rowIndex === 0 ? 'Start with' : 'Now look for';
  return {
    text: `${opening} ${row.name}. We find ${markTone(row.tone, row.highlightedShapes.length)}.`,
    frames: activeFrames.map((activeShapes) => buildTally(tally, rowIndex, activeShapes)),
    shapes: buildTally(tally, rowIndex + 1),
  };
}

export function buildTallyHint(tally: Tally): Step[] {
  const { name, highlightedShapes } = getItem(tally.rows, 1);
  return [
    buildRowStep(tally, 0),
    {
      text: `Now look for ${name}. Here is one. Keep going, size by size.`,
      shapes: buildTally(tally, 1, [{ ...getItem(highlightedShapes, 0), syncWord: 'Here' }]),
    },
  ];
}

export function buildTallyExplanation(tally: Tally): Step[] {
  const total = countShapes(tally);
  const expression = tally.rows.map((row) => markTone(row.tone, row.highlightedShapes.length)).join(' + ');
  return [
    ...range(tally.rows.length).map((rowIndex) => buildRowStep(tally, rowIndex)),
    {
      text: `None are bigger. That makes ${expression} = ${markGreen(total)} ${tally.noun}.`,
      shapes: appendEquation(buildTally(tally, tally.rows.length), { expression, result: total }),
    },
  ];
}

export function listTallyMistakes(tally: Tally): Mistake<number>[] {
  return [
    {
      answer: getItem(tally.rows, 0).highlightedShapes.length,
      feedback: 'That counts only the smallest size. Small parts join to make bigger ones.',
    },
    {
      answer: countShapes(tally) - getItem(tally.rows, -1).highlightedShapes.length,
      feedback: 'That leaves some out. Remember to count the biggest size too.',
    },
  ];
}
