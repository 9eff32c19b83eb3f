import { range } from 'es-toolkit';

import {
  createLabel,
  createPolyline,
  createRect,
  TONES,
  WHITE,
  type Point,
  type Shape,
} from '../../../scene';

const FIRST_TOWER_X = -84;
const TOWER_PITCH = 68;
const BASE_HEIGHT = 96;
const BRICK_HEIGHT = 15;
const OUTLINE = { width: 56, radius: 4, strokeWidth: 2 };

function getTowerX(towerIndex: number): number {
  return FIRST_TOWER_X + towerIndex * TOWER_PITCH;
}

/** Lists the centres of the bricks above the base line (sign 1) or of the holes below it (sign -1). */
function listCells(offsets: readonly number[], sign: 1 | -1): Point[] {
  return offsets.flatMap((offset, towerIndex) =>
    range(Math.max(0, sign * offset))
      .map((level) => ({ x: getTowerX(towerIndex), y: -sign * (level + 0.5) * BRICK_HEIGHT }))
      .reverse(),
  );
}

/** One tower of height base + offset per offset. With isLeveled, the bricks above the line fill the holes. */
export function buildTowers(base: number, offsets: readonly number[], isLeveled = false): Shape[] {
  const holeCells = listCells(offsets, -1);
  const brickCells = listCells(offsets, 1).map((cell, index) =>
    isLeveled ? (holeCells[index] ?? cell) : cell,
  );
  const bodies = offsets.flatMap((offset, towerIndex) => {
    const x = getTowerX(towerIndex);
    const holeCount = Math.max(0, -offset);
    const height = BASE_HEIGHT - holeCount * BRICK_HEIGHT;
    const value = base - holeCount + brickCells.filter((cell) => cell.x === x).length;
    const style = { ...OUTLINE, fill: TONES.blue.bright, stroke: TONES.blue.main };
    return [
      createRect({
        id: `tower-${towerIndex}`,
        ...style,
        x,
        y: BASE_HEIGHT - height / 2,
        height,
        entrance: 'grow-up',
      }),
      createLabel({ id: `tower-${towerIndex}-label`, text: value, x, y: BASE_HEIGHT - 24, fontSize: 26 }),
    ];
  });
  const cellStyle = { ...OUTLINE, height: BRICK_HEIGHT };
  const holes = holeCells.map((cell, index) =>
    createRect({ id: `hole-${index}`, ...cell, ...cellStyle, fill: WHITE, stroke: TONES.grey.bright }),
  );
  const brickStyle = { ...cellStyle, fill: TONES.pink.bright, stroke: TONES.pink.main, arcHeight: 26 };
  const bricks = brickCells.map((cell, index) =>
    createRect({ id: `brick-${index}`, ...cell, ...brickStyle, sequenceIndex: index }),
  );
  const linePoints = [-120, 156].map((x) => ({ x, y: 0 }));
  return [
    ...holes,
    ...bodies,
    createPolyline({
      id: 'base-line',
      points: linePoints,
      stroke: TONES.blue.main,
      strokeWidth: 2,
      isDashed: true,
      entrance: 'fade',
    }),
    createLabel({ id: 'base-label', text: base, x: -140, fontSize: 24, color: TONES.blue.main }),
    ...bricks,
  ];
}
