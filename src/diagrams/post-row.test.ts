import { createRect } from '../scene';
import { buildPostRow, RING_RADIUS } from './post-row';

const createPost = (size) => [createRect({ id: 'post', width: 4, height: size })];

describe('buildPostRow', () => {
  it('centres each gap between two posts', () => {
    const { posts, gaps } = buildPostRow({ gapCount: 2, createPost });

    expect(posts.map(({ x }) => x)).toEqual([-132, 0, 132]);
    expect(gaps.map(({ x }) => x)).toEqual([-66, 66]);
  });

  it('positions the first and last posts at the bottom of the ring when bend is 1', () => {
    const { posts } = buildPostRow({ gapCount: 5, createPost, bend: 1 });
    const expectedPoint = { x: expect.closeTo(0), y: expect.closeTo(RING_RADIUS) };

    expect([posts[0], posts[5]]).toMatchObject([expectedPoint, expectedPoint]);
  });

  it('pairs a gap badge with every post except the first', () => {
    const { pairedBadges } = buildPostRow({ gapCount: 2, createPost });

    expect(pairedBadges.map(({ x }) => x)).toEqual([0, 132]);
  });
});
