import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildGrid, listCells, type CellContent } from '../../../diagrams/grid';
import { getItem } from '../../../domain/lists';
import { TONES, type Point, type Shape } from '../../../scene';
import { getTowerHeight, measureStack } from './height-map';
import { countSquaresByColumn, getViewColumn, listViewSquares } from './stack-view';
import { LINE_TONES, type ViewScene } from './view-pictures';

const CELL_SIZE = 36;

/** The tower heights from above, with Koala on one side. The first lineCount lines of sight are coloured. */
export function buildTowerMap({ heights, side }: Omit<ViewScene, 'layout'>, lineCount: number): Shape[] {
  const layout = { ...measureStack(heights), cellSize: CELL_SIZE };
  const maxHeights = countSquaresByColumn(listViewSquares(heights, side));
  const cells = listCells(layout).map((cell): CellContent => {
    const text = getTowerHeight(heights, cell);
    const lineIndex = getViewColumn(cell, side);
    if (lineIndex >= lineCount) return { ...cell, text, fill: TONES.purple.tint };
    const { bright, tint } = TONES[getItem(LINE_TONES, lineIndex)];
    return { ...cell, text, fill: text === maxHeights[lineIndex] ? bright : tint };
  });

  function getOuterPoint(distance: number, offset: number): Point {
    const depth = (layout.rowCount * CELL_SIZE) / 2 + distance;
    return side === 'right' ? { x: depth, y: offset } : { x: offset, y: depth };
  }
  const arrows = [-CELL_SIZE, 0, CELL_SIZE].flatMap((offset, index) =>
    buildArrow({
      id: `map-arrow-${index}`,
      from: getOuterPoint(21, offset),
      to: getOuterPoint(5, offset),
      tone: 'red',
    }),
  );
  const koala = buildCharacterHead({ id: 'Koala', name: 'Koala', size: 40, ...getOuterPoint(42, 0) });
  return [...buildGrid({ id: 'map', layout, cells }), ...arrows, koala];
}
