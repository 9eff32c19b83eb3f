import { meanBy, range, uniq, uniqBy } from 'es-toolkit';

import { getItem } from '../domain/lists';
import { createPolyline, getBounds, SCENE_WIDTH, TONES } from '../scene';
import type { Shape } from '../scene';

const MAX_LEAF_PITCH = 54;
/** Additional space between the leaves of different roots, as a fraction of the leaf pitch. */
const ROOT_GAP_RATIO = 0.2;

export interface ChoiceTree {
  /** The options from a root to each leaf, from left to right. All paths have the same length. */
  paths: readonly (readonly number[])[];
  /** Builds the node at the end of a path prefix. The tree positions it. */
  buildNode: (id: string, prefix: readonly number[]) => Shape;
  /** Distance between the centres of consecutive levels. */
  levelPitch: number;
}

export interface TreeExpansion {
  /** Number of visible levels. Defaults to all. */
  levelCount?: number;
  /** Number of roots, from the left, whose branches are visible. Defaults to all. */
  expandedRootCount?: number;
}

export function getTreeNodeId(prefix: readonly number[]): string {
  return `tree-${prefix.join('-')}`;
}

function listLeaves({ paths }: ChoiceTree): { path: readonly number[]; rootIndex: number; x: number }[] {
  const roots = uniq(paths.map((path) => getItem(path, 0)));
  const lastSlot = paths.length - 1 + (roots.length - 1) * ROOT_GAP_RATIO;
  const pitch = Math.min(MAX_LEAF_PITCH, SCENE_WIDTH / (lastSlot + 1));
  return paths.map((path, pathIndex) => {
    const rootIndex = roots.indexOf(getItem(path, 0));
    return { path, rootIndex, x: (pathIndex + rootIndex * ROOT_GAP_RATIO - lastSlot / 2) * pitch };
  });
}

function buildBranch(parent: Shape, child: Shape): Shape {
  const points = [
    { x: parent.x, y: getBounds([parent]).bottom + 1 },
    { x: child.x, y: getBounds([child]).top - 1 },
  ];
  const { id, sequenceIndex } = child;
  return createPolyline({
    id: `${id}-branch`,
    points,
    stroke: TONES.purple.bright,
    entrance: 'draw',
    sequenceIndex,
  });
}

/** A top-down tree with its roots on y = 0. Node positions do not depend on `expansion`. */
export function buildChoiceTree(tree: ChoiceTree, expansion: TreeExpansion = {}): Shape[] {
  const { levelCount = getItem(tree.paths, 0).length, expandedRootCount = Infinity } = expansion;
  const leaves = listLeaves(tree);
  const nodesById = new Map<string, Shape>();

  return range(levelCount).flatMap((level) => {
    const entries = leaves
      .filter(({ rootIndex }) => level === 0 || rootIndex < expandedRootCount)
      .map(({ path, x }) => {
        const prefix = path.slice(0, level + 1);
        return { id: getTreeNodeId(prefix), prefix, x };
      });
    return uniqBy(entries, ({ id }) => id).flatMap(({ id, prefix }, sequenceIndex) => {
      const descendants = entries.filter((entry) => entry.id === id);
      const position = { x: meanBy(descendants, ({ x }) => x), y: level * tree.levelPitch };
      const node = { ...tree.buildNode(id, prefix), ...position, sequenceIndex };
      nodesById.set(id, node);
      const parent = nodesById.get(getTreeNodeId(prefix.slice(0, -1)));
      return parent ? [buildBranch(parent, node), node] : [node];
    });
  });
}
