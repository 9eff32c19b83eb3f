import { range } from 'es-toolkit';

import { buildBalance, type Balance } from '../../../diagrams/balance';
import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { arrangeArray, arrangeRow } from '../../../diagrams/token-row';
import {
  applyMotion,
  createGroup,
  createLabel,
  createRect,
  markBlue,
  markPink,
  scaleShapes,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildFruits } from './pan-items';

const pineapple = buildFruits('pineapple', 1, 76);
const berries = applyMotion(buildFruits('strawberry', 6, 31), { entrance: 'drop' });
const rabbit = buildCharacter({ id: 'Rabbit', name: 'Rabbit', x: -140, size: 70 });
const monkey = buildCharacter({ id: 'Monkey', name: 'Monkey', x: 140, size: 70 });
const heldPineapple = translateShapes(scaleShapes(pineapple, 0.75), { x: -128, y: -24 });

function buildSign(id: string, x: number, left: Shape[], right: Shape[]): Shape {
  const content = arrangeRow([...left, createLabel({ id: 'equals', text: '=', fontSize: 28 }), ...right], 1);
  const card = createRect({ id: 'card', width: 166, height: 72, radius: 16, fill: WHITE, stroke: '#B9814A' });
  return createGroup({ id, x, y: -266, children: [card, ...content], entrance: 'drop' });
}

const awningStripes = range(9).map((index) =>
  createRect({
    id: `stripe-${index}`,
    x: (index - 4) * 27,
    y: -196,
    width: 28,
    height: 44,
    radius: 12,
    fill: index % 2 === 0 ? TONES.green.bright : WHITE,
  }),
);
const wall = createRect({
  id: 'wall',
  y: -94,
  width: 218,
  height: 196,
  radius: 6,
  fill: TONES.blue.tint,
  stroke: '#B9814A',
  strokeWidth: 6,
});
const booth = createGroup({ id: 'booth', children: [wall, ...awningStripes], entrance: 'fade' });

function buildStall(balance: Balance): Shape[] {
  return translateShapes(buildBalance({ ...balance, width: 206 }), { y: -36 });
}

const pineappleSign = buildSign(
  'pineapple-sign',
  -87,
  buildFruits('pineapple', 1, 56),
  buildFruits('pear', 2, 40),
);
const pearSign = buildSign('pear-sign', 87, buildFruits('pear', 1, 42), buildFruits('strawberry', 3, 30));
const scene = [booth, pineappleSign, pearSign, rabbit, monkey];
const emptyStall = buildStall({ left: [], right: [] });
const unfairStall = buildStall({ left: pineapple, right: berries.slice(0, 5), heavierSide: 'left' });
const fairStall = buildStall({ left: pineapple, right: berries });

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'It is market day in town! Rabbit wants to swap her pineapple for strawberries.',
      shapes: [
        booth,
        monkey,
        ...emptyStall,
        ...applyMotion([rabbit, ...heldPineapple], { entrance: 'slide-right', syncWord: 'Rabbit' }),
        buildSpeechBubble({ speaker: monkey, text: 'Fair swaps here!', fontSize: 26 }),
      ],
    },
    {
      text: `Monkey’s sign says that one pineapple weighs as much as ${markBlue(2)} pears.`,
      shapes: [booth, pineappleSign, rabbit, monkey, ...emptyStall, ...heldPineapple],
    },
    {
      text: `And one pear weighs as much as ${markPink(3)} giant strawberries.`,
      shapes: [...scene, ...emptyStall, ...heldPineapple],
    },
    {
      text: 'Monkey adds 2 and 3, and counts out 5 strawberries.',
      shapes: [
        ...scene,
        ...buildStall({ left: [], right: sequenceShapes(berries.slice(0, 5)), heavierSide: 'right' }),
        ...heldPineapple,
        buildSpeechBubble({ speaker: monkey, text: `${markBlue(2)} + ${markPink(3)} = 5`, fontSize: 26 }),
      ],
    },
    {
      text: 'On goes the pineapple. Clonk! That swap is not fair. What went wrong?',
      shapes: [
        ...scene,
        ...unfairStall,
        buildSpeechBubble({ speaker: rabbit, text: 'Not fair!', fontSize: 28, syncWord: 'Clonk' }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Monkey adds one more strawberry. Now there are 6, and the scale is level!',
      frames: [[...scene, ...unfairStall]],
      shapes: [
        ...scene,
        ...fairStall,
        buildSpeechBubble({
          speaker: monkey,
          text: `${markBlue(2)} × ${markPink(3)} = 6`,
          fontSize: 26,
          syncWord: 'Now',
        }),
      ],
    },
    {
      text: 'Rabbit has her berries, and Monkey has a new hat! Now it is your turn.',
      shapes: [
        booth,
        pineappleSign,
        pearSign,
        buildCharacter({ id: 'Rabbit', name: 'Rabbit', x: -138, size: 70, isCheering: true }),
        buildCharacter({ id: 'Monkey', name: 'Monkey', x: 138, size: 70, isCheering: true }),
        ...emptyStall,
        ...applyMotion(translateShapes(pineapple, { x: 136, y: -128 }), {
          arcHeight: 60,
          syncWord: 'Monkey',
        }),
        ...sequenceShapes(
          translateShapes(arrangeArray(berries, { columnCount: 3, pitch: 27 }), { x: -134, y: -20 }),
          { arcHeight: 40 },
        ),
      ],
    },
  ],
};
