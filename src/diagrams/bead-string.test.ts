import { createCircle, getBounds, getShape, getWidth, SCENE_WIDTH } from '../scene';
import { BEAD_SIZE, buildBeadBlocks, buildNecklace, repeatBeads } from './bead-string';
import { filterByIdPrefix } from './shape-ids';

const BEADS = repeatBeads([createCircle({ id: 'bead', radius: BEAD_SIZE / 2 })], 14);

describe('buildBeadBlocks', () => {
  it('boxes full blocks only', () => {
    const shapes = buildBeadBlocks({ beads: BEADS, blockSize: 4 });

    expect(filterByIdPrefix(shapes, 'block-')).toHaveLength(3);
  });

  it('starts a new row at a block boundary', () => {
    const shapes = buildBeadBlocks({ beads: BEADS, blockSize: 5 });

    expect(getShape(shapes, 'bead-10').x).toBe(getShape(shapes, 'bead-0').x);
  });

  it.each([2, 3, 4, 5])('fits the scene width with blockSize %i', (blockSize) => {
    expect(getWidth(getBounds(buildBeadBlocks({ beads: BEADS, blockSize })))).toBeLessThanOrEqual(
      SCENE_WIDTH,
    );
  });
});

describe('buildNecklace', () => {
  it('hangs a middle bead lower than the first bead', () => {
    const shapes = buildNecklace(BEADS);

    expect(getShape(shapes, 'bead-7').y).toBeGreaterThan(getShape(shapes, 'bead-0').y);
  });
});
