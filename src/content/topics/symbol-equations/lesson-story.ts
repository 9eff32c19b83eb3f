import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import {
  applyMotion,
  createRect,
  createSprite,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildBoard, type EquationLine } from './equation-board';
import { buildLock, CHEST_X, lid, openLid } from './lesson-chest';
import { markSymbol } from './symbols';

export const mixedLine: EquationLine = { text: 'circle + heart = 9' };
export const circlesLine: EquationLine = { text: 'circle + circle + circle = 12' };

function buildClue(values?: EquationLine['values']): Shape[] {
  const paper = createRect({
    id: 'paper',
    y: -248,
    width: 320,
    height: 122,
    radius: 16,
    fill: WHITE,
    stroke: TONES.yellow.bright,
    strokeWidth: 4,
  });
  const board = buildBoard([mixedLine, circlesLine].map((line) => ({ ...line, values })));
  return [paper, ...translateShapes(board, { y: -273 })];
}

const monkeyProps = { id: 'Monkey', name: 'Monkey', x: -104, size: 86 } as const;
const monkey = buildCharacter({ ...monkeyProps, entrance: 'slide-right' });
const cheeringMonkey = buildCharacter({ ...monkeyProps, isCheering: true });
const pie = createSprite({ id: 'pie', name: 'pie', x: CHEST_X - 40, y: -96, size: 64 });
const thrownPie: Shape = { ...pie, x: monkey.x, y: -88, rotation: -180, arcHeight: 50 };
const packedBananas = range(6).map((index) =>
  createSprite({ id: `banana-${index}`, name: 'banana', x: CHEST_X - 50 + index * 8, y: -88, size: 64 }),
);
const flyingBananas = packedBananas.map((banana, index) => ({
  ...banana,
  x: -130 + index * 52,
  y: index % 2 === 0 ? -196 : -256,
  rotation: index * 50,
  arcHeight: 20,
}));

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Monkey finds a locked chest in the workshop. It smells of bananas!',
      shapes: [
        monkey,
        ...buildLock(),
        lid,
        buildSpeechBubble({ speaker: monkey, text: 'Bananas!', fontSize: 28, syncWord: 'smells' }),
      ],
    },
    {
      text: 'The lock needs two secret numbers. A note gives the clues.',
      shapes: [
        monkey,
        ...buildLock(),
        lid,
        ...applyMotion(buildClue(), { entrance: 'drop', syncWord: 'note' }),
      ],
    },
    {
      text: `Monkey is in a hurry. He sees 12, so he sets the ${markSymbol('circle')} to 12.`,
      shapes: [cheeringMonkey, ...buildLock({ circle: 12 }), lid, ...buildClue()],
    },
    {
      text: 'Splat! Wrong number. Let us help him before the next pie comes.',
      frames: [[monkey, pie, ...buildLock({ circle: 12 }), openLid, ...buildClue()]],
      shapes: [monkey, thrownPie, ...buildLock({ circle: 12 }), lid, ...buildClue()],
    },
  ],
};

const solution = { circle: 4, heart: 5 };

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Monkey sets the ${markSymbol('circle')} to 4, and the ${markSymbol('heart')} to 5.`,
      frames: [[monkey, ...buildLock(), lid, ...buildClue()]],
      shapes: [monkey, ...buildLock(solution), lid, ...buildClue(solution)],
    },
    {
      text: 'Click! Bananas at last, and no more pies. Now it is your turn!',
      frames: [[monkey, ...packedBananas, ...buildLock(solution), openLid]],
      shapes: [cheeringMonkey, ...sequenceShapes(flyingBananas), ...buildLock(solution), openLid],
    },
  ],
};
