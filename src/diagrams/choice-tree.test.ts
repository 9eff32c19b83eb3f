import { createCircle, getShape } from '../scene';
import { buildChoiceTree } from './choice-tree';

const TREE = {
  paths: [
    [1, 2],
    [1, 3],
    [2, 1],
  ],
  buildNode: (id) => createCircle({ id, radius: 10 }),
  levelPitch: 50,
};

describe('buildChoiceTree', () => {
  it('centres a node above its leaves', () => {
    const shapes = buildChoiceTree(TREE);

    const expectedX = (getShape(shapes, 'tree-1-2').x + getShape(shapes, 'tree-1-3').x) / 2;
    expect(getShape(shapes, 'tree-1').x).toBeCloseTo(expectedX);
  });

  it('shows only the roots when levelCount is 1', () => {
    const shapes = buildChoiceTree(TREE, { levelCount: 1 });

    expect(shapes.map(({ id }) => id)).toEqual(['tree-1', 'tree-2']);
  });

  it('draws branches for the first expandedRootCount roots only', () => {
    const ids = buildChoiceTree(TREE, { expandedRootCount: 1 }).map(({ id }) => id);

    expect(ids.filter((id) => id.endsWith('branch'))).toEqual(['tree-1-2-branch', 'tree-1-3-branch']);
  });

  it('keeps every shape unchanged when more roots are expanded', () => {
    const partialTree = buildChoiceTree(TREE, { expandedRootCount: 1 });

    expect(buildChoiceTree(TREE)).toEqual(expect.arrayContaining(partialTree));
  });
});
