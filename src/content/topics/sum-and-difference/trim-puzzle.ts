import { sum, sumBy } from 'es-toolkit';

import type { BarSegment } from '../../../diagrams/bar-model';
import { buildBracket } from '../../../diagrams/bracket';
import type { CharacterName } from '../../../diagrams/character';
import { createSprite, getBounds, getShape, type Shape, type Tone } from '../../../scene';
import { buildPlanks, createParts, type Plank } from './planks';

const DOWNWARD_SAW = { name: 'carpentry-saw', size: 54, rotation: -135, entrance: 'drop' } as const;

interface Extra {
  value: number;
  tone: Tone;
}

/** Amounts that each consist of equal parts of partSize, followed by extra pieces of known size. */
export interface TrimPuzzle {
  amounts: readonly { name: CharacterName; tone: Tone; partCount?: number; extras?: readonly Extra[] }[];
  partSize: number;
  maxValue?: number;
}

interface PuzzleView {
  /** Shows the extra pieces as outlines, and leaves them out of the total. */
  isTrimmed?: boolean;
  /** Labels the parts with partSize instead of a question mark. */
  isSolved?: boolean;
}

export function listExtras({ amounts }: TrimPuzzle): Extra[] {
  return amounts.flatMap(({ extras = [] }) => extras);
}

export function countParts({ amounts }: TrimPuzzle): number {
  return sumBy(amounts, ({ partCount = 1 }) => partCount);
}

export function getTotal(puzzle: TrimPuzzle, isTrimmed = false): number {
  const extraValues = isTrimmed ? [] : listExtras(puzzle).map(({ value }) => value);
  return countParts(puzzle) * puzzle.partSize + sum(extraValues);
}

export function buildPuzzle(puzzle: TrimPuzzle, { isTrimmed, isSolved }: PuzzleView = {}): Shape[] {
  const { amounts, partSize, maxValue } = puzzle;
  const planks = amounts.map(({ name, tone, partCount = 1, extras = [] }): Plank => {
    const parts = createParts(name, partCount, { value: partSize, label: isSolved ? partSize : '?', tone });
    const extraSegments = extras.map((extra, index): BarSegment => {
      const segment = { ...extra, label: extra.value };
      return isTrimmed
        ? { ...segment, id: `${name}-outline-${index}`, isDashed: true, entrance: 'fade' }
        : { ...segment, id: `${name}-extra-${index}`, sequenceIndex: partCount + index };
    });
    return { name, segments: [...parts, ...extraSegments] };
  });
  return buildPlanks(planks, { total: getTotal(puzzle, isTrimmed), maxValue });
}

/** Each amount as one segment, with a question mark on that of askedName. A bracket measures each last extra piece. */
export function buildWholePlanks(puzzle: TrimPuzzle, askedName: CharacterName): Shape[] {
  const planks = puzzle.amounts.map(({ name, tone, partCount = 1, extras = [] }): Plank => {
    const value = partCount * puzzle.partSize + sumBy(extras, (extra) => extra.value);
    const label = name === askedName ? '?' : undefined;
    return { name, segments: createParts(name, 1, { value, label, tone }) };
  });
  const segmentShapes = buildPuzzle(puzzle);
  const gapBrackets = puzzle.amounts.flatMap(({ name, extras = [] }, rowIndex) => {
    const extra = extras.at(-1);
    if (!extra) return [];
    const around = [getShape(segmentShapes, `${name}-extra-${extras.length - 1}`)];
    const side = rowIndex === 0 ? 'below' : 'above';
    return buildBracket({ id: `${name}-gap`, around, side, label: extra.value, tone: extra.tone });
  });
  return [...buildPlanks(planks, { total: getTotal(puzzle) }), ...gapBrackets];
}

/** A saw appears at the start of each plank's extra pieces, and cuts down while they tip over. */
export function listSawFrames(puzzle: TrimPuzzle): Shape[][] {
  const shapes = buildPuzzle(puzzle);
  const saws = puzzle.amounts
    .filter(({ extras }) => extras)
    .map(({ name }) => {
      const { left, top } = getBounds([getShape(shapes, `${name}-extra-0`)]);
      return createSprite({ id: `${name}-saw`, x: left, y: top, ...DOWNWARD_SAW });
    });
  const tippedShapes = shapes.map((shape) =>
    shape.id.includes('-extra-')
      ? { ...shape, x: shape.x + 7, y: shape.y + 10, rotation: 12, sequenceIndex: 1 }
      : shape,
  );
  return [
    [...shapes, ...saws],
    [...tippedShapes, ...saws.map((saw) => ({ ...saw, y: saw.y + 26 }))],
  ];
}
