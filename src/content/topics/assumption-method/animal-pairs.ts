import { range } from 'es-toolkit';

import { createLabel, createRect, TONES, type Shape, type Tone } from '../../../scene';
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

export function countPairLegs({ top, bottom }: Pairing): number {
  return top.legCount + bottom.legCount;
}

/** The unpaired animals, then a column per visible pair above a running total of legs. A cover hides the rest. */
export function buildAnimalPairs(pairing: Pairing, visibleCount: number, pairTone: Tone = 'blue'): Shape[] {
  const { top, bottom, pairCount, extraCount } = pairing;
  const coverColumnCount = visibleCount < pairCount ? COVER_COLUMN_COUNT : 0;
  const columnCount = extraCount + visibleCount + coverColumnCount;
  const scale = Math.min(MAX_SCALE, WIDTH / (columnCount * COLUMN_WIDTH));
  const pitch = COLUMN_WIDTH * scale;
  const rowPitch = ROW_PITCH * scale;
  const panel = { width: pitch - 3, radius: 10 };
  const pose = { scaleX: scale, scaleY: scale };

  function getColumnX(columnIndex: number): number {
    return (columnIndex - (columnCount - 1) / 2) * pitch;
  }

  const extras = range(extraCount).flatMap((index) => {
    const x = getColumnX(index);
    return [
      createRect({
        id: `extra-panel-${index}`,
        x,
        y: -rowPitch / 2 - 2,
        ...panel,
        height: rowPitch,
        fill: TONES.pink.tint,
      }),
      buildAnimal(top, { id: `extra-${index}`, x, y: -rowPitch / 2, ...pose, legTone: 'pink' }),
    ];
  });
  const pairs = range(visibleCount).flatMap((index) => {
    const column = { x: getColumnX(extraCount + index), sequenceIndex: index };
    return [
      createRect({
        id: `pair-${index}`,
        ...column,
        y: -2,
        ...panel,
        height: 2 * rowPitch,
        fill: TONES[pairTone].tint,
      }),
      buildAnimal(top, { id: `top-${index}`, ...column, y: -rowPitch / 2, ...pose }),
      buildAnimal(bottom, { id: `bottom-${index}`, ...column, y: rowPitch / 2, ...pose }),
      createLabel({
        id: `total-${index}`,
        ...column,
        y: rowPitch + 11,
        text: (index + 1) * countPairLegs(pairing),
        fontSize: 18,
        color: TONES.blue.main,
      }),
    ];
  });
  if (coverColumnCount === 0) return [...extras, ...pairs];
  const coverX = getColumnX(columnCount - (coverColumnCount + 1) / 2);
  return [
    ...extras,
    ...pairs,
    buildCover({ x: coverX, y: -2, width: coverColumnCount * pitch - 6, height: 2 * rowPitch - 2 }),
  ];
}
