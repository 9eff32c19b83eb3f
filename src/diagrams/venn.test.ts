import { getBounds, getShape } from '../scene';
import { createSpriteTokens } from './token-row';
import { buildVenn } from './venn';

function listEnclosingRings(shapes, item) {
  return ['first', 'second'].filter((name) => {
    const ring = getShape(shapes, `venn-ring-${name}`);
    const { right, bottom } = getBounds([ring]);
    return Math.hypot((item.x - ring.x) / (right - ring.x), item.y / bottom) < 1;
  });
}

describe('buildVenn', () => {
  it.each([
    ['first', 8, ['first']],
    ['both', 6, ['first', 'second']],
    ['second', 8, ['second']],
    ['neither', 8, []],
  ])(
    'positions the items of region %s, at its capacity of %i, in rings %j',
    (region, count, expectedRings) => {
      const stars = createSpriteTokens({ id: 'star', name: 'star', count, size: 26 });

      const shapes = buildVenn({ items: { [region]: stars } });

      const enclosingRings = stars.map(({ id }) => listEnclosingRings(shapes, getShape(shapes, id)));
      expect(enclosingRings).toEqual(stars.map(() => expectedRings));
    },
  );

  it('separates the rings when isApart is set', () => {
    const shapes = buildVenn({ isApart: true });

    expect(getBounds([getShape(shapes, 'venn-ring-first')]).right).toBeLessThan(
      getBounds([getShape(shapes, 'venn-ring-second')]).left,
    );
  });

  it('ends the lit first region at the crossing points', () => {
    const shapes = buildVenn({ litRegions: ['first'] });

    expect(getBounds([getShape(shapes, 'venn-lit-first')]).right).toBeCloseTo(0);
  });
});
