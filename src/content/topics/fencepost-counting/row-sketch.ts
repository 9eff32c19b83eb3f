import { buildBracket } from '../../../diagrams/bracket';
import type { PostFactory } from '../../../diagrams/post-row';
import { createCircle, createGroup, createLabel, createRect, TONES, type Shape } from '../../../scene';

const END_X = 128;
const POST_SIZE = 60;

interface RowSketchProps {
  /** Receives postIndex 0 and 1 for the first two posts, and -1 for the last. */
  createPost: PostFactory;
  gapLabel: string;
  totalLabel: string;
  gapWidth?: number;
}

/** The first gap and the last post of a row. Dots replace the other posts, so that they cannot be counted. */
export function buildRowSketch({ createPost, gapLabel, totalLabel, gapWidth = 66 }: RowSketchProps): Shape[] {
  const gapX = gapWidth / 2 - END_X;
  const ground = [
    createRect({ id: 'ground', width: 2 * END_X, height: 6, radius: 3, fill: TONES.yellow.tint }),
    createRect({ id: 'first-gap', x: gapX, width: gapWidth, height: 6, radius: 3, fill: TONES.pink.bright }),
    createLabel({ id: 'first-gap-label', text: gapLabel, x: gapX, y: 18, color: TONES.purple.main }),
  ];
  const posts = [
    { postIndex: 0, x: -END_X },
    { postIndex: 1, x: gapWidth - END_X },
    { postIndex: -1, x: END_X },
  ].map(({ postIndex, x }) =>
    createGroup({
      id: `sketch-post-${postIndex}`,
      x,
      origin: { x: 0, y: 0 },
      children: createPost(POST_SIZE, postIndex),
    }),
  );
  const dots = [-16, 0, 16].map((offset) =>
    createCircle({ id: `dot-${offset}`, x: gapWidth / 2 + offset, y: -22, radius: 4, fill: TONES.grey.main }),
  );
  const bracket = buildBracket({
    id: 'total',
    around: ground,
    side: 'below',
    label: totalLabel,
    tone: 'orange',
  });
  return [...ground, ...posts, ...dots, ...bracket];
}
