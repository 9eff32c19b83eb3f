import { range } from 'es-toolkit';

import { buildCharacter, buildCharacterHead } from '../../../diagrams/character';
import { listPilePositions } from '../../../diagrams/spacing';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import {
  applyMotion,
  createRect,
  createSprite,
  sequenceShapes,
  TONES,
  WHITE,
  type Point,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

export const PIG_APPLE_COUNT = 5;
const PILE_ROW_LENGTHS = [3, 3, 2];
const PILE_PITCH = 33;

/** The id equals that of the same apple in a picture graph, so that it moves there. */
function buildApple(owner: string, index: number, position: Point): Shape {
  return createSprite({ id: `${owner}-icon-${index}`, name: 'red-apple', size: 38, ...position });
}

/** base is the centre of the bottom row. */
export function buildMousePile(base: Point): Shape[] {
  const positions = listPilePositions(PILE_ROW_LENGTHS, PILE_PITCH, base);
  return positions.map((position, index) => buildApple('Mouse', index, position));
}

/** A row of PIG_APPLE_COUNT apples that starts at (x, y). */
export function buildAppleRow(owner: string, { x, y }: Point, pitch: number): Shape[] {
  return range(PIG_APPLE_COUNT).map((index) => buildApple(owner, index, { x: x + index * pitch, y }));
}

const pigProps = { id: 'Pig', name: 'Pig', x: -118, y: -18, size: 88 } as const;
const mouseProps = { id: 'Mouse', name: 'Mouse', x: 138, y: -18, size: 68 } as const;
const pig = buildCharacter(pigProps);
const cheeringPig = buildCharacter({ ...pigProps, isCheering: true });
const mouse = buildCharacter(mouseProps);
const pile = buildMousePile({ x: 46, y: -38 });
const shortRow = buildAppleRow('Pig', { x: -154, y: 5 }, 35);
const longRow = buildAppleRow('Pig', { x: -154, y: 5 }, 77);
const crown = createSprite({ id: 'crown', name: 'crown', x: pig.x, y: -160, size: 60, arcHeight: 40 });
const prizeCrown: Shape = { ...crown, x: 0, y: -235, scaleX: 2, scaleY: 2 };
const mouseCrown: Shape = { ...crown, x: mouse.x, y: -126, scaleX: 0.8, scaleY: 0.8 };

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Pig and Mouse have been picking apples. Whoever has more wins the crown!',
      shapes: [
        pig,
        mouse,
        ...sequenceShapes([...shortRow, ...pile], { entrance: 'drop' }),
        { ...prizeCrown, syncWord: 'wins' },
      ],
    },
    {
      text: 'Pig has a sneaky plan. He rolls his apples far, far apart.',
      shapes: [
        { ...pig, emphasis: 'hop' },
        mouse,
        ...pile,
        prizeCrown,
        ...applyMotion(longRow, { syncWord: 'rolls' }),
        buildSpeechBubble({ speaker: pig, text: 'Hee hee!' }),
      ],
    },
    {
      text: 'Pig shouts: My line is longer, so I have more!',
      shapes: [
        cheeringPig,
        mouse,
        ...pile,
        crown,
        ...longRow,
        buildSpeechBubble({ speaker: crown, text: 'Longer line!\nI have more!', fontSize: 26 }),
      ],
    },
    {
      text: 'Mouse looks at her little pile. Is Pig right? Let us find out.',
      shapes: [
        pig,
        mouse,
        ...sequenceShapes(pile, { emphasis: 'pulse' }),
        crown,
        ...longRow,
        buildSpeechBubble({ speaker: mouse, text: 'Are you\nsure?', fontSize: 30 }),
      ],
    },
  ],
};

const blanket = createRect({
  id: 'blanket',
  y: -256,
  width: 344,
  height: 104,
  radius: 18,
  fill: WHITE,
  stroke: TONES.pink.bright,
  entrance: 'fade',
});
const pairedApples = [
  buildCharacterHead({ id: 'Mouse-heading', name: 'Mouse', x: -145, y: -279, size: 42 }),
  buildCharacterHead({ id: 'Pig-heading', name: 'Pig', x: -145, y: -233, size: 42 }),
  ...buildAppleRow('Mouse', { x: -102, y: -279 }, 36),
  ...buildAppleRow('Pig', { x: -102, y: -233 }, 36),
];
const extraApples = pile
  .slice(PIG_APPLE_COUNT)
  .map((apple, index): Shape => ({ ...apple, x: 78 + index * 36, y: -279 }));
const pie = buildStandingSprite({ id: 'pie', name: 'pie', x: 14, y: 4, size: 124 });
const droppedApples = extraApples.map((apple, index): Shape => ({ ...apple, x: -22 + index * 36, y: -50 }));
const endScene = [blanket, ...pairedApples, pig, mouse];

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Sorry, Pig! Mouse has 3 more apples, so the crown is hers.',
      frames: [[...endScene, ...extraApples, crown]],
      shapes: [
        ...endScene,
        ...sequenceShapes(extraApples, { emphasis: 'hop', syncWord: 3 }),
        { ...mouseCrown, syncWord: 'crown' },
      ],
    },
    {
      text: 'She bakes the extra apples into a pie to share. Now it is your turn!',
      frames: [[...endScene, mouseCrown, ...sequenceShapes(droppedApples)]],
      shapes: [
        blanket,
        ...pairedApples,
        cheeringPig,
        buildCharacter({ ...mouseProps, isCheering: true }),
        mouseCrown,
        pie,
      ],
    },
  ],
};
