import { sum, sumBy } from 'es-toolkit';

import type { BarSegment } from '../../../diagrams/bar-model';
import { createCalculation, type Calculation } from '../../../diagrams/calculation';
import type { CharacterName } from '../../../diagrams/character';
import {
  createSprite,
  getBounds,
  getShape,
  markTone,
  type Shape,
  type Step,
  type Tone,
} from '../../../scene';
import { appendCalculations, buildPlanks, createParts, type Plank } from './planks';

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

function listExtras({ amounts }: TrimPuzzle): Extra[] {
  return amounts.flatMap(({ extras = [] }) => extras);
}

function countParts({ amounts }: TrimPuzzle): number {
  return sumBy(amounts, ({ partCount = 1 }) => partCount);
}

function getTotal(puzzle: TrimPuzzle, isTrimmed = false): number {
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

/** The subtraction of the extra pieces, then the division into parts, whose result has partTone. */
export function listCalculations(
  puzzle: TrimPuzzle,
  partTone: Tone,
): [trim: Calculation, share: Calculation] {
  const terms = [getTotal(puzzle), ...listExtras(puzzle).map(({ tone, value }) => markTone(tone, value))];
  const trimmedTotal = getTotal(puzzle, true);
  return [
    createCalculation(terms.join(' − '), trimmedTotal, 'grey'),
    createCalculation(`${trimmedTotal} ÷ ${countParts(puzzle)}`, puzzle.partSize, partTone),
  ];
}

function describeTrim(puzzle: TrimPuzzle): string {
  return listExtras(puzzle).length > 1 ? 'Saw off the extra pieces.' : 'Saw off the extra piece.';
}

export function buildTrimHintStep(puzzle: TrimPuzzle): Step {
  const [trim] = listCalculations(puzzle, 'grey');
  return {
    text: `${describeTrim(puzzle)} All the parts that are left are equal.`,
    frames: listSawFrames(puzzle),
    shapes: appendCalculations(buildPuzzle(puzzle, { isTrimmed: true }), [trim]),
  };
}

/** Two steps that find partSize: one removes the extra pieces, and one divides the rest. */
export function buildTrimSteps(puzzle: TrimPuzzle, partTone: Tone): Step[] {
  const [trim, share] = listCalculations(puzzle, partTone);
  return [
    {
      text: `${describeTrim(puzzle)} That leaves ${trim.text}.`,
      frames: listSawFrames(puzzle),
      shapes: appendCalculations(buildPuzzle(puzzle, { isTrimmed: true }), [trim]),
    },
    {
      text: `Now there are ${countParts(puzzle)} equal parts. Each one is ${share.text}.`,
      shapes: appendCalculations(buildPuzzle(puzzle, { isTrimmed: true, isSolved: true }), [trim, share]),
    },
  ];
}
