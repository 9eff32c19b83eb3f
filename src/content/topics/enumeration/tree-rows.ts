import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import { createRect, fitShapes, markBlue, markPink, TONES, translateShapes } from '../../../scene';
import type { Shape } from '../../../scene';

const TREE_SIZE = 32;
/** Less than TREE_SIZE, because the sprite is narrower than its bounds. */
const COLUMN_PITCH = 23;
const ROW_PITCH = 34;
const WIDE_FIELD_SIZE = { width: 316, height: 156 };
const TALL_FIELD_SIZE = { width: 150, height: 232 };

export interface RowLayout {
  rowCount: number;
  rowSize: number;
}

/** Trees in rowCount rows, each on a strip. A last column that is not full lies on a red panel. */
function buildTreeRows(treeCount: number, rowCount: number): Shape[] {
  const fullColumnCount = Math.floor(treeCount / rowCount);
  const strips = range(rowCount).map((rowIndex) =>
    createRect({
      id: `strip-${rowIndex}`,
      x: ((fullColumnCount - 1) * COLUMN_PITCH) / 2,
      y: rowIndex * ROW_PITCH + 8,
      width: fullColumnCount * COLUMN_PITCH + 8,
      height: 16,
      radius: 8,
      fill: TONES.yellow.tint,
      entrance: 'fade',
    }),
  );
  const tokens = createSpriteTokens({
    id: 'tree',
    name: 'evergreen-tree',
    count: treeCount,
    size: TREE_SIZE,
  });
  const trees = tokens.map((tree, index) => ({
    ...tree,
    x: Math.floor(index / rowCount) * COLUMN_PITCH,
    y: (index % rowCount) * ROW_PITCH,
  }));
  const alignedTrees = trees.slice(0, fullColumnCount * rowCount);
  const spareTrees = translateShapes(trees.slice(alignedTrees.length), { x: 12 });
  if (spareTrees.length === 0) return [...strips, ...trees];
  const panel = buildHighlight({ id: 'spare-trees', around: spareTrees, tone: 'red', padding: 0 });
  return [...strips, panel, ...alignedTrees, ...spareTrees];
}

function buildLayoutCard({ rowCount, rowSize }: RowLayout): Shape {
  const text = `${markBlue(rowCount)} rows of ${markPink(rowSize)}`;
  return buildCard({
    id: `layout-${rowCount}`,
    text,
    width: 140,
    height: 25,
    fontSize: 18,
    sequenceIndex: 1,
  });
}

/** Trees in rowCount long rows, above the cards of up to 4 layouts. */
export function buildWideField(treeCount: number, rowCount: number, layouts: readonly RowLayout[]): Shape[] {
  const field = fitShapes(buildTreeRows(treeCount, rowCount), WIDE_FIELD_SIZE);
  const cards = arrangeArray(layouts.map(buildLayoutCard), { columnCount: 2, pitch: 152, rowPitch: 34 });
  return [...translateShapes(field, { y: -38 }), ...translateShapes(cards, { y: 66 })];
}

/** Trees in rowCount short rows, in the left half of the scene. */
export function buildTallField(treeCount: number, rowCount: number): Shape[] {
  return translateShapes(fitShapes(buildTreeRows(treeCount, rowCount), TALL_FIELD_SIZE), { x: -82 });
}

/** The cards of up to 7 layouts, in the right half of the scene. */
export function buildLayoutColumn(layouts: readonly RowLayout[]): Shape[] {
  const pitch = Math.min(44, TALL_FIELD_SIZE.height / layouts.length);
  const cards = arrangeArray(layouts.map(buildLayoutCard), { columnCount: 1, pitch });
  return translateShapes(cards, { x: 86, y: (-(layouts.length - 1) * pitch) / 2 });
}
