import { range } from 'es-toolkit';

import { createCircle, TONES, type Point, type Shape } from '../../../scene';

const UP = { x: 0, y: -1 };
const DOWN = { x: 0, y: 1 };
const LEFT = { x: -1, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** The dots that every picture has. In picture n, an arm of n dots extends in each of a dot's directions. */
export type DotFigure = (Point & { directions: Point[] })[];

export const DOT_FIGURES: DotFigure[] = [
  [{ x: 0, y: 0, directions: [UP, RIGHT] }],
  [{ x: 0, y: 0, directions: [UP, LEFT, RIGHT] }],
  [{ x: 0, y: 0, directions: [UP, DOWN, LEFT, RIGHT] }],
  [
    { x: 0, y: 0, directions: [UP] },
    { x: 1, y: 0, directions: [UP] },
  ],
  [
    { x: 0, y: 0, directions: [UP] },
    { x: 1, y: 0, directions: [UP, RIGHT] },
  ],
  [
    { x: 0, y: 0, directions: [UP] },
    { x: 1, y: 0, directions: [] },
    { x: 2, y: 0, directions: [UP] },
  ],
  range(3).map((y) => ({ x: 0, y, directions: [RIGHT] })),
  range(5).map((y) => ({ x: 0, y, directions: y % 2 === 0 ? [RIGHT] : [] })),
  [
    { x: 0, y: 0, directions: [LEFT, RIGHT] },
    { x: 0, y: 1, directions: [] },
    { x: 0, y: 2, directions: [LEFT, RIGHT] },
  ],
];

const PITCH = 16;

function buildDot(id: string, { x, y }: Point, isNew: boolean): Shape {
  const { bright, main } = isNew ? TONES.yellow : TONES.blue;
  return createCircle({
    id,
    x: x * PITCH,
    y: y * PITCH,
    radius: 6.6,
    fill: bright,
    stroke: main,
    strokeWidth: 1.2,
  });
}

export function countArms(figure: DotFigure): number {
  return figure.flatMap(({ directions }) => directions).length;
}

/** Draws picture pictureNumber. Dots that picture baseNumber lacks are highlighted and enter layer by layer. */
export function buildDotFigure(
  figure: DotFigure,
  pictureNumber: number,
  baseNumber = pictureNumber,
): Shape[] {
  return figure.flatMap((root, rootIndex) => {
    const id = `dot-${pictureNumber}-${rootIndex}`;
    const armDots = root.directions.flatMap((direction, armIndex) =>
      range(1, pictureNumber + 1).map((distance) => {
        const position = { x: root.x + distance * direction.x, y: root.y + distance * direction.y };
        const dot = buildDot(`${id}-${armIndex}-${distance}`, position, distance > baseNumber);
        return { ...dot, sequenceIndex: 2 * Math.max(0, distance - baseNumber) };
      }),
    );
    return [buildDot(id, root, false), ...armDots];
  });
}
