import { getItem } from '../domain/lists';
import { createGroup, createRect, TONES } from '../scene';
import type { Shape, ShapeProps } from '../scene';
import { buildFigure } from './figure';
import { getCellCenter, listCells } from './grid';

const TONES_BY_FIGURE = { heart: 'red', star: 'yellow', circle: 'blue', triangle: 'purple' } as const;

export type TileFigure = keyof typeof TONES_BY_FIGURE;

export const TILE_FIGURES = Object.keys(TONES_BY_FIGURE) as TileFigure[];

/** A square tile that flips and turns about its centre. `figures` fill its four corners in reading order. */
export function buildFigureTile({
  figures,
  size,
  ...props
}: ShapeProps & { figures: readonly TileFigure[]; size: number }): Shape {
  const layout = { rowCount: 2, columnCount: 2, cellSize: size / 2 };
  const corners = listCells(layout).flatMap((cell, index) => {
    const name = getItem(figures, index);
    const tone = TONES_BY_FIGURE[name];
    const center = getCellCenter(layout, cell);
    return [
      createRect({
        id: `corner-${index}`,
        ...center,
        width: size / 2,
        height: size / 2,
        fill: TONES[tone].tint,
      }),
      buildFigure({ id: name, ...center, name, tone, size: 0.36 * size }),
    ];
  });
  const border = createRect({
    id: 'border',
    width: size,
    height: size,
    radius: 3,
    stroke: TONES.grey.main,
    strokeWidth: 2.5,
  });
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children: [...corners, border] });
}
