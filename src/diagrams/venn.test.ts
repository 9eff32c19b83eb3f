import { range, uniqBy } from 'es-toolkit';

import { getBounds, getPointOnCircle, getShape } from '../scene';
import { createSpriteTokens } from './token-row';
import { buildVenn } from './venn';

function listEnclosingRings(shapes, point) {
  return ['first', 'second'].filter((name) => {
    const ring = getShape(shapes, `venn-ring-${name}`);
    const { right, bottom } = getBounds([ring]);
    return Math.hypot((point.x - ring.x) / (right - ring.x), point.y / bottom) < 1;
  });
}

/** Returns the distinct lists of rings that enclose a point on the outline of a shape 26 wide. */
function listOutlineMemberships(shapes, ids) {
  const points = ids.flatMap((id) =>
    range(0, 360, 30).map((angleDeg) => getPointOnCircle(13, angleDeg, getShape(shapes, id))),
  );
  return uniqBy(
    points.map((point) => listEnclosingRings(shapes, point)),
    String,
  );
}

describe('buildVenn', () => {
  describe.each([
    { region: 'first', capacity: 7, expectedRings: ['first'] },
    { region: 'both', capacity: 6, expectedRings: ['first', 'second'] },
    { region: 'second', capacity: 7, expectedRings: ['second'] },
    { region: 'neither', capacity: 8, expectedRings: [] },
  ])('with $capacity items in region $region', ({ region, capacity, expectedRings }) => {
    const stars = createSpriteTokens({ id: 'star', name: 'star', count: capacity, size: 26 });
    const shapes = buildVenn({ items: { [region]: stars }, counts: { [region]: capacity } });

    it('keeps every item wholly within the region', () => {
      const starIds = stars.map(({ id }) => id);

      expect(listOutlineMemberships(shapes, starIds)).toEqual([expectedRings]);
    });

    it('keeps the count wholly within the region', () => {
      expect(listOutlineMemberships(shapes, [`venn-count-${region}`])).toEqual([expectedRings]);
    });
  });

  it('separates the rings when isApart is set', () => {
    const shapes = buildVenn({ isApart: true });

    expect(getBounds([getShape(shapes, 'venn-ring-first')]).right).toBeLessThan(
      getBounds([getShape(shapes, 'venn-ring-second')]).left,
    );
  });

  it('ends the highlighted first region at the crossing points', () => {
    const shapes = buildVenn({ highlightedRegions: ['first'] });

    expect(getBounds([getShape(shapes, 'venn-lit-first')]).right).toBeCloseTo(0);
  });
});
