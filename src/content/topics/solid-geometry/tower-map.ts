import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacterHead } from '../../../diagrams/character';
import { layOutStack } from '../../../diagrams/cube-layout';
import { buildCubes, listCubes } from '../../../diagrams/cube-stack';
import { buildGrid, listCells, type CellContent } from '../../../diagrams/grid';
import { buildHighlight } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createLabel, stackHorizontally, TONES, type Point, type Shape } from '../../../scene';
import { getTowerHeight, measureStack } from './height-map';
import { countSquaresByColumn, getViewColumn, listViewSquares } from './stack-view';
import { LINE_TONES, type ViewScene } from './view-pictures';

const CELL_SIZE = 36;
const LEGEND_TOWER_HEIGHT = 3;

/** A sample number beside the tower that it stands for. */
export function buildMapLegend(): Shape[] {
  const heights = [[LEGEND_TOWER_HEIGHT]];
  const label = createLabel({ id: 'legend-label', text: `${LEGEND_TOWER_HEIGHT} means`, fontSize: 15 });
  const tower = buildCubes(listCubes(heights, 'purple'), layOutStack(measureStack(heights), { height: 76 }));
  const content = stackHorizontally([[label], tower], 6);
  return [buildHighlight({ id: 'legend', around: content, tone: 'grey', padding: 8 }), ...content];
}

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
