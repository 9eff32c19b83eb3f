import { getBounds, getWidth } from '../scene';
import { buildDealing } from './counter-rings';
import { filterByIdPrefix } from './shape-ids';

const dealing = { counterCount: 14, ringCount: 3, ringCapacity: 4, sprite: 'pear', order: 'share' } as const;

function listRingSizes(shapes) {
  return filterByIdPrefix(shapes, 'ring').map(
    (ring) =>
      filterByIdPrefix(shapes, 'counter').filter(
        ({ x, y }) => Math.hypot(x - ring.x, y - ring.y) < getWidth(getBounds([ring])) / 2,
      ).length,
  );
}

describe('buildDealing', () => {
  it('gives each ring one counter per round when order is share', () => {
    expect(listRingSizes(buildDealing(dealing, 2))).toEqual([2, 2, 2]);
  });

  it('fills one ring per round when order is group', () => {
    expect(listRingSizes(buildDealing({ ...dealing, order: 'group' }, 2))).toEqual([4, 4]);
  });

  it('keeps the remainder outside the rings', () => {
    expect(listRingSizes(buildDealing(dealing))).toEqual([4, 4, 4]);
  });

  it('draws a slot for each missing counter', () => {
    expect(filterByIdPrefix(buildDealing({ ...dealing, counterCount: 10 }), 'slot')).toHaveLength(2);
  });
});
