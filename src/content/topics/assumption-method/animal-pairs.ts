import { range } from 'es-toolkit';

import { buildBracket } from '../../../diagrams/bracket';
import { buildOutline } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { createLabel, createRect, TONES, type Shape } from '../../../scene';
import { buildAnimal } from './animals';
import { buildCover } from './cover';
import type { Species } from './species';

const WIDTH = 316;
const COLUMN_WIDTH = 56;
const ROW_PITCH = 70;
const MAX_SCALE = 1.15;
/** The width in columns of the cover, which is the same for any number of hidden pairs. */
const COVER_COLUMN_COUNT = 3;

export interface Pairing {
  top: Species;
  bottom: Species;
  pairCount: number;
  /** The number of animals of the top species that have no partner. */
  extraCount: number;
}

type Row = 'top' | 'bottom';

interface Grid {
  columnCount: number;
  scale: number;
  pitch: number;
  rowPitch: number;
}

export function countPairLegs({ top, bottom }: Pairing): number {
  return top.legCount + bottom.legCount;
}

function getColumnX({ columnCount, pitch }: Grid, columnIndex: number): number {
  return getCenteredOffset(columnIndex, columnCount, pitch);
}

function buildExtras({ top, extraCount }: Pairing, grid: Grid): Shape[] {
  if (extraCount === 0) return [];
  const { scale, pitch, rowPitch } = grid;
  const y = -rowPitch / 2;
  const size = { width: extraCount * pitch - 3, height: rowPitch, radius: 10 };
  const x = getColumnX(grid, (extraCount - 1) / 2);
  const panel = createRect({ id: 'extra-panel', x, y: y - 2, ...size, fill: TONES.pink.tint });
  const pose = { y, scaleX: scale, scaleY: scale };
  const animals = range(extraCount).map((index) =>
    buildAnimal(top, { id: `top-extra-${index}`, x: getColumnX(grid, index), ...pose, legTone: 'pink' }),
  );
  const label = `${extraCount * top.legCount} legs`;
  const bracket = buildBracket({
    id: 'extra-total',
    around: [panel],
    side: 'below',
    label,
    tone: 'pink',
    syncWord: '=',
  });
  return [panel, ...animals, ...bracket];
}

function buildPair(pairing: Pairing, grid: Grid, index: number): Shape[] {
  const { scale, pitch, rowPitch } = grid;
  const column = { x: getColumnX(grid, pairing.extraCount + index), sequenceIndex: index };
  const pose = { ...column, scaleX: scale, scaleY: scale };
  const size = { width: pitch - 3, height: 2 * rowPitch, radius: 10 };
  const runningTotal = { text: (index + 1) * countPairLegs(pairing), fontSize: 18, color: TONES.blue.main };
  return [
    createRect({ id: `pair-${index}`, ...column, y: -2, ...size, fill: TONES.blue.tint }),
    buildAnimal(pairing.top, { id: `top-${index}`, ...pose, y: -rowPitch / 2 }),
    buildAnimal(pairing.bottom, { id: `bottom-${index}`, ...pose, y: rowPitch / 2 }),
    createLabel({ id: `total-${index}`, ...column, y: rowPitch + 12, ...runningTotal }),
  ];
}

/** The unpaired animals, then a column per visible pair above a running total of legs. A cover hides the rest. */
export function buildAnimalPairs(pairing: Pairing, visibleCount: number): Shape[] {
  const coverColumnCount = visibleCount < pairing.pairCount ? COVER_COLUMN_COUNT : 0;
  const columnCount = pairing.extraCount + visibleCount + coverColumnCount;
  const scale = Math.min(MAX_SCALE, WIDTH / (columnCount * COLUMN_WIDTH));
  const grid = { columnCount, scale, pitch: COLUMN_WIDTH * scale, rowPitch: ROW_PITCH * scale };
  const animals = [
    ...buildExtras(pairing, grid),
    ...range(visibleCount).flatMap((index) => buildPair(pairing, grid, index)),
  ];
  if (coverColumnCount === 0) return animals;
  const x = getColumnX(grid, columnCount - (coverColumnCount + 1) / 2);
  const coverSize = { width: coverColumnCount * grid.pitch - 6, height: 2 * grid.rowPitch - 2 };
  return [...animals, buildCover({ x, y: -2, ...coverSize })];
}

/** All the animals, with an outline around those in answerRows. */
export function buildPairAnswer(pairing: Pairing, answerRows: readonly Row[]): Shape[] {
  const shapes = buildAnimalPairs(pairing, pairing.pairCount);
  const around = shapes.filter(({ id }) => answerRows.some((row) => id.startsWith(`${row}-`)));
  return [...shapes, buildOutline({ id: 'answer', around, tone: 'green', padding: 2 })];
}
