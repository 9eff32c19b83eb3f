import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildBadge, buildHighlight } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { buildSpeechBubble } from '../../../diagrams/story';
import { arrangeArray } from '../../../diagrams/token-row';
import {
  createSprite,
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  translateShapes,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const HEAP_ROW_SIZES = [2, 3, 4, 5, 6];
const MONKEY = { id: 'Monkey', name: 'Monkey', x: -132, size: 82 } as const;
const RABBIT = { id: 'Rabbit', name: 'Rabbit', x: 132, size: 78 } as const;

const monkey = buildCharacter({ ...MONKEY, entrance: 'slide-right' });
const rabbit = buildCharacter({ ...RABBIT, entrance: 'slide-left' });
const bee = createSprite({
  id: 'bee',
  name: 'honeybee',
  x: -92,
  y: -108,
  size: 50,
  entrance: 'slide-left',
  arcHeight: 50,
});
const distantBee: Shape = { ...bee, x: 135, y: -255 };

const heap = HEAP_ROW_SIZES.flatMap((rowSize, rowIndex) =>
  range(rowSize).map((index) =>
    createSprite({
      id: `apple-${rowIndex}-${index}`,
      name: 'red-apple',
      x: getCenteredOffset(index, rowSize, 31),
      y: -124 + rowIndex * 27,
      size: 36,
      entrance: 'drop',
      sequenceIndex: HEAP_ROW_SIZES.length - rowIndex,
    }),
  ),
);
const rows = translateShapes(arrangeArray(heap, { columnCount: 5, pitch: 34, rowPitch: 36 }), { y: -130 });
const crate = buildHighlight({ id: 'crate', around: rows, padding: 4, entrance: 'fade' });
const cheeringFriends = [MONKEY, RABBIT].map((friend) => buildCharacter({ ...friend, isCheering: true }));

function buildHeapBadges(count: number): Shape[] {
  return sequenceShapes(
    heap
      .slice(0, count)
      .map(({ x, y }, index) => buildBadge({ id: `count-${index}`, text: index + 1, x, y: y + 2 })),
  );
}

/** The bubble is raised so that it clears the apples. */
function buildRaisedBubble(speaker: Shape, text: string): Shape {
  return buildSpeechBubble({ speaker: { ...speaker, y: speaker.y - 22 }, text, fontSize: 28 });
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    { text: 'Hello! Monkey has picked a big heap of apples. How many are there?', shapes: [monkey, ...heap] },
    {
      text: 'Monkey counts them one by one. It takes a long time.',
      shapes: [monkey, ...heap, ...buildHeapBadges(9), distantBee, buildRaisedBubble(monkey, '7, 8, 9…')],
    },
    {
      text: 'Buzz! A bee tickles his ear, and Monkey loses count.',
      shapes: [{ ...monkey, emphasis: 'shake' }, ...heap, bee, buildRaisedBubble(monkey, 'Where was I?')],
    },
    {
      text: 'He starts again. Buzz! Back comes the bee.',
      frames: [[monkey, ...heap, ...buildHeapBadges(4), distantBee]],
      shapes: [{ ...monkey, emphasis: 'shake' }, ...heap, bee, buildRaisedBubble(monkey, 'Not again!')],
    },
    {
      text: 'Rabbit knows how to beat that bee. Put the apples in equal rows!',
      shapes: [
        monkey,
        crate,
        ...rows,
        rabbit,
        { ...distantBee, x: -125 },
        buildRaisedBubble(rabbit, 'Equal rows!'),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Here comes the bee again. But Monkey has already finished!',
      shapes: [
        monkey,
        crate,
        ...rows,
        rabbit,
        distantBee,
        buildRaisedBubble(monkey, `${markBlue(4)} × ${markPink(5)} = ${markGreen(20)}`),
      ],
    },
    {
      text: 'Too slow, little bee! Now it is your turn.',
      shapes: [
        crate,
        ...rows,
        ...cheeringFriends,
        { ...bee, x: 70, y: -180 },
        buildRaisedBubble(monkey, 'Too slow!'),
      ],
    },
  ],
};
