import { chunk } from 'es-toolkit';

import { repeatBeads } from '../../../diagrams/bead-string';
import { buildGraphNode } from '../../../diagrams/graph';
import { buildBadge, buildHighlight, buildOutline } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createSprite, type Shape, type SpriteName } from '../../../scene';

const FRUIT_NAMES: SpriteName[] = ['pear', 'strawberry', 'lemon'];
const FRUIT_SIZE = 46;
const FRUIT_PITCH = 48;
const BLOCK_PITCH = 162;
const ROW_PITCH = 88;
const BADGE_OFFSET = 38;

export const FRUIT_BLOCK = FRUIT_NAMES.map((name) => createSprite({ id: name, name, size: FRUIT_SIZE }));

interface FruitView {
  count: number;
  /** Later fruit is drawn as a question mark. */
  knownCount?: number;
  isBoxed?: boolean;
  /** The ranks that get a numbered badge. */
  ranks?: readonly number[];
  answerRank?: number;
}

/** The story's fruit, two blocks to a row. */
export function buildFruitRows({
  count,
  knownCount = count,
  isBoxed = true,
  ranks = [],
  answerRank,
}: FruitView): Shape[] {
  const blocks = chunk(repeatBeads(FRUIT_BLOCK, count, 'fruit'), FRUIT_BLOCK.length).map(
    (block, blockIndex) =>
      block.map((fruit, index) => ({
        ...fruit,
        x: ((blockIndex % 2) - 0.5) * BLOCK_PITCH + (index - 1) * FRUIT_PITCH,
        y: Math.floor(blockIndex / 2) * ROW_PITCH,
        sequenceIndex: blockIndex,
      })),
  );
  const boxes = blocks
    .filter((block) => isBoxed && block.length === FRUIT_BLOCK.length)
    .map((around, index) =>
      buildHighlight({ id: `box-${index}`, around, tone: 'purple', sequenceIndex: index }),
    );
  const fruits = blocks
    .flat()
    .map((fruit, index) =>
      index < knownCount
        ? fruit
        : buildGraphNode({ id: fruit.id, x: fruit.x, y: fruit.y, text: '?', tone: 'pink', isSlot: true }),
    );
  const badges = ranks.map((rank) => {
    const { x, y } = getItem(fruits, rank - 1);
    const tone = rank % FRUIT_BLOCK.length === 0 ? 'purple' : 'pink';
    return buildBadge({
      id: `rank-${rank}`,
      text: rank,
      tone,
      x,
      y: y + BADGE_OFFSET,
      scaleX: 1.2,
      scaleY: 1.2,
      syncWord: rank,
    });
  });
  const outlines =
    answerRank === undefined
      ? []
      : [
          buildOutline({
            id: 'answer',
            around: [getItem(fruits, answerRank - 1)],
            tone: 'green',
            padding: 2,
          }),
        ];
  return [...boxes, ...fruits, ...outlines, ...badges];
}
