import { buildCard } from '../../../diagrams/card';
import { buildHighlight } from '../../../diagrams/marks';
import { createSpriteTokens } from '../../../diagrams/token-row';
import { centerShapes, markBlue, markPink, scaleShapes, type Shape } from '../../../scene';

const TREE_PITCH = 32;
const FIELD_SIZE = { width: 310, height: 104 };

export interface RowLayout {
  rowCount: number;
  rowSize: number;
}

/** Trees dealt into rowCount rows, centred on (0, 0). A last column that is not full lies on a red panel. */
export function buildTreeRows(treeCount: number, rowCount: number): Shape[] {
  const trees = createSpriteTokens({
    id: 'tree',
    name: 'evergreen-tree',
    count: treeCount,
    size: TREE_PITCH,
  }).map((tree, index) => ({
    ...tree,
    x: Math.floor(index / rowCount) * TREE_PITCH,
    y: (index % rowCount) * TREE_PITCH,
  }));
  const spareTrees = trees.slice(treeCount - (treeCount % rowCount));
  const panel =
    spareTrees.length > 0
      ? [buildHighlight({ id: 'spare-trees', around: spareTrees, tone: 'red', padding: 0 })]
      : [];
  const pitch = Math.min(
    TREE_PITCH,
    FIELD_SIZE.height / rowCount,
    FIELD_SIZE.width / Math.ceil(treeCount / rowCount),
  );
  return centerShapes(scaleShapes([...panel, ...trees], pitch / TREE_PITCH));
}

/** A column of cards below the trees, on the left for side -1 and on the right for side 1. */
export function buildLayoutCards(layouts: readonly RowLayout[], side: -1 | 1): Shape[] {
  return layouts.map(({ rowCount, rowSize }, index) =>
    buildCard({
      id: `layout-${rowCount}`,
      text: `${markBlue(rowCount)} rows of ${markPink(rowSize)}`,
      width: 138,
      height: 25,
      fontSize: 17,
      x: side * 79,
      y: 78 + index * 33,
      sequenceIndex: side === 1 ? index : 1,
    }),
  );
}
