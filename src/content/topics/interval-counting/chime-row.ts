import { buildPostRow, type PostRow } from '../../../diagrams/post-row';
import { buildStandingSprite } from '../../../diagrams/story';

/** One bell for each chime, with the time intervals between them as gaps. */
export function buildChimeRow(chimeCount: number): PostRow {
  return buildPostRow({
    gapCount: chimeCount - 1,
    createPost: (size) => [buildStandingSprite({ id: 'bell', name: 'bell', size: size * 0.9, y: -3 })],
  });
}
