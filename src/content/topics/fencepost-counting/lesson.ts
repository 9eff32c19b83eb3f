import { buildCharacter } from '../../../diagrams/character';
import { appendEquation, buildEquation } from '../../../diagrams/equation';
import { buildHighlight, buildVerdict } from '../../../diagrams/marks';
import { appendNote } from '../../../diagrams/note';
import { buildGapLabels, buildPostRow } from '../../../diagrams/post-row';
import { getItem } from '../../../domain/lists';
import {
  createLabel,
  createPath,
  markBlue,
  markGreen,
  markPink,
  markPurple,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
  TONES,
} from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { ending, story } from './lesson-story';
import { createTree } from './post-factories';
import { postsWithSharedCorners } from './posts-with-shared-corners';
import { rowLength } from './row-length';
import { buildExtraBadge, formatSpacing } from './row-steps';
import { buildBentRow, duck, listBendingRows, omitFirstPost, pond } from './tree-ring';
import { treesWithBlockedEnds } from './trees-with-blocked-ends';

const RING_GAP_COUNT = 6;
const row = buildPostRow({ gapCount: 3, createPost: createTree });
const longRow = buildBentRow(RING_GAP_COUNT, 0);
const ring = buildBentRow(RING_GAP_COUNT, 1);
const bendingFrames = listBendingRows(RING_GAP_COUNT).map(({ shapes, gapBadges }) => [
  ...shapes,
  ...gapBadges,
]);
const plantedRing = [pond, ...omitFirstPost(ring)];

const hammocks = row.gaps.map(({ id, x }) =>
  createPath({
    id: `${id}-hammock`,
    data: 'M-42 0Q0 36 42 0Q0 14 -42 0Z',
    x,
    y: -15,
    fill: TONES.yellow.bright,
    stroke: TONES.yellow.main,
    strokeWidth: 2,
  }),
);

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `A hammock hangs in a gap between two trees. Here are ${markPink(3)} gaps.`,
      shapes: [
        ...sequenceShapes(hammocks),
        ...row.shapes,
        ...sequenceShapes(row.gapBadges, { syncWord: 'Here' }),
      ],
    },
    {
      text: 'Match each gap with the tree at its end.',
      shapes: [...hammocks, ...row.shapes, ...sequenceShapes(row.pairedBadges)],
    },
    {
      text: `The first tree is left over! So there are ${markPink(3)} + 1 = ${markBlue(4)} trees.`,
      shapes: appendEquation([...hammocks, ...row.shapes, ...row.pairedBadges, buildExtraBadge(row)], {
        expression: `${markPink(3)} + 1`,
        result: 4,
        tone: 'blue',
      }),
    },
    {
      text: `A longer row has one extra tree too: ${markPink(6)} gaps and ${markBlue(7)} trees.`,
      shapes: [
        ...longRow.shapes,
        ...longRow.gapBadges,
        ...sequenceShapes(longRow.postBadges, { syncWord: 'gaps' }),
      ],
    },
    {
      text: 'Now bend the row into a ring. The two end trees become one!',
      frames: bendingFrames,
      shapes: [pond, duck, ...ring.shapes, ...ring.gapBadges],
    },
    {
      text: `In a ring, no tree is left over: ${markPink(6)} gaps and ${markBlue(6)} trees.`,
      shapes: [...plantedRing, duck, ...sequenceShapes(ring.pairedBadges)],
    },
  ],
};

const gapLabels = buildGapLabels(row, formatSpacing(5));
const walkingFrames = row.posts.map(({ x }, gapCount) => [
  ...row.shapes,
  ...gapLabels,
  ...row.gapBadges.slice(0, gapCount),
  buildCharacter({ id: 'walker', name: 'Pig', x, y: -54, size: 44, arcHeight: 24 }),
]);
const wrongProduct = `${markBlue(4)} × ${markPurple(5)}`;
const correctProduct = `${markPink(3)} × ${markPurple(5)}`;
const wrongEquation = stackHorizontally([
  buildEquation({ id: 'wrong-product', expression: wrongProduct, result: 20, tone: 'red' }),
  [buildVerdict({ id: 'verdict', isCorrect: false, syncWord: 'long' })],
]);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `These ${markBlue(4)} trees are ${formatSpacing(5)} apart. How long is the row?`,
      shapes: [...row.shapes, ...sequenceShapes(gapLabels, { syncWord: 'apart' })],
    },
    {
      text: `Pig counts the trees. He says this row is ${wrongProduct} = 20 metres long.`,
      shapes: stackVertically([getItem(walkingFrames, 0), wrongEquation]),
    },
    {
      text: `Hop along it, Pig! There are only ${markPink(3)} gaps to cross.`,
      frames: walkingFrames.slice(1, -1),
      shapes: getItem(walkingFrames, -1),
    },
    {
      text: `Count gaps, not trees. The row is ${correctProduct} = ${markGreen(15)} metres long.`,
      shapes: appendEquation(getItem(walkingFrames, -1), { expression: correctProduct, result: 15 }),
    },
  ],
};

const endHighlights = [0, -1].map((postIndex) =>
  buildHighlight({ id: `end-${postIndex}`, around: [getItem(longRow.posts, postIndex)], syncWord: 'ends' }),
);

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Count the gaps first, then look at the ends.',
      shapes: appendNote([...endHighlights, ...longRow.shapes, ...sequenceShapes(longRow.gapBadges)], {
        text: 'Gaps first, then ends',
      }),
    },
    {
      text: 'With a tree at each end, there is one more tree than gaps.',
      shapes: appendNote(
        [
          ...longRow.shapes,
          ...sequenceShapes(longRow.pairedBadges),
          { ...buildExtraBadge(longRow), syncWord: 'more' },
        ],
        { text: 'trees = gaps + 1', syncWord: 'more' },
      ),
    },
    {
      text: 'In a ring, the trees and the gaps match exactly.',
      frames: bendingFrames,
      shapes: [
        ...plantedRing,
        ...ring.pairedBadges,
        createLabel({
          id: 'ring-rule',
          text: 'trees = gaps',
          fontSize: 16,
          color: TONES.purple.main,
          syncWord: 'match',
        }),
      ],
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(rowLength, { treeCount: 6, spacing: 2 }),
  buildExample(treesWithBlockedEnds, { gapCount: 5, spacing: 3, houseCount: 2 }),
  buildExample(postsWithSharedCorners, { sideCount: 4, postsPerSide: 6 }),
  recap,
  ending,
];
