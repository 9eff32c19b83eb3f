import { buildPostPolygon } from './post-polygon';

describe('buildPostPolygon', () => {
  it('assigns each corner of a square to exactly one side', () => {
    const { sides } = buildPostPolygon({ sideCount: 4, gapsPerSide: 3 });

    const cornerCounts = sides.map((posts) => posts.filter(({ x, y }) => Math.hypot(x, y) > 100).length);

    expect(cornerCounts).toEqual([1, 1, 1, 1]);
  });

  it('moves the bottom side down when isSplit is true', () => {
    const { sides } = buildPostPolygon({ sideCount: 4, gapsPerSide: 2, isSplit: true });

    expect(sides[0].map(({ y }) => Math.round(y))).toEqual([84, 84]);
  });
});
