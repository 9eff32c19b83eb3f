import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { createRect, createSprite, sequenceShapes, TONES, translateShapes, WHITE } from '../../../scene';
import type { Shape, Tone } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { ACROSS_LINE, DOWN_LINE, LOCK } from './lesson-lock';
import { buildNumberFigure } from './number-figure';

function buildPanel(figure: readonly Shape[], tone: Tone): Shape[] {
  const face = createRect({
    id: 'panel',
    x: 34,
    width: 280,
    height: 182,
    radius: 22,
    fill: WHITE,
    stroke: TONES[tone].bright,
    strokeWidth: 6,
    entrance: 'fade',
  });
  return translateShapes([face, ...figure], { x: -34, y: -222 });
}

const koala = buildCharacter({
  id: 'Koala',
  name: 'Koala',
  x: -122,
  y: 22,
  size: 80,
  entrance: 'slide-right',
});
const monkey = buildCharacter({
  id: 'Monkey',
  name: 'Monkey',
  x: 112,
  y: 22,
  size: 80,
  entrance: 'slide-left',
});
const rocket = createSprite({ id: 'rocket', name: 'rocket', y: -46, size: 136 });
// Hides the flame of the rocket's sprite until the launch.
const launchPad = createSprite({ id: 'launch-pad', name: 'package', x: -42, y: -9, size: 70 });
const scene = [rocket, launchPad, koala, monkey];
const allBlanksFilled = { filledIndexes: LOCK.blankIndexes };
const guessedPanel = buildPanel(
  buildNumberFigure(
    { ...LOCK, values: [2, 9, 5, 1, 9] },
    { ...allBlanksFilled, guessedIndexes: LOCK.blankIndexes },
  ),
  'red',
);
const smoke = [-56, 60, 112].map((x, index) =>
  createSprite({ id: `smoke-${index}`, name: 'cloud', x, y: -20 - index * 22, size: 84 }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Koala and Monkey have built a toy rocket. But it will not start!',
      shapes: [
        ...scene,
        buildSpeechBubble({ speaker: koala, text: '3, 2, 1… nothing?', fontSize: 28, syncWord: 'But' }),
      ],
    },
    {
      text: 'It has a number lock. Each line of three must add up to 10.',
      frames: [[...scene, ...buildPanel(buildNumberFigure(LOCK), 'purple')]],
      shapes: [
        ...scene,
        ...buildPanel(buildNumberFigure(LOCK, { highlightedLines: [ACROSS_LINE, DOWN_LINE] }), 'purple'),
      ],
    },
    {
      text: 'Monkey loves the number 9, and puts it in both blanks.',
      shapes: [rocket, launchPad, koala, { ...monkey, emphasis: 'hop' }, ...guessedPanel],
    },
    {
      text: 'Bang! The rocket coughs smoke all over Monkey. We need a better plan.',
      shapes: [
        { ...rocket, emphasis: 'shake' },
        launchPad,
        koala,
        monkey,
        ...guessedPanel,
        ...sequenceShapes(smoke),
      ],
    },
  ],
};

const cheeringFriends = [
  buildCharacter({ id: 'Koala', name: 'Koala', x: koala.x, y: koala.y, size: 80, isCheering: true }),
  buildCharacter({ id: 'Monkey', name: 'Monkey', x: monkey.x, y: monkey.y, size: 80, isCheering: true }),
];
const trail = [0, 1, 2].map((index) =>
  createSprite({
    id: `trail-${index}`,
    name: 'star',
    x: -30 + index * 26,
    y: -50 - index * 54,
    size: 30 + index * 10,
  }),
);

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Monkey puts in 3 and 6, and the lock turns green.',
      shapes: [...scene, ...buildPanel(buildNumberFigure(LOCK, allBlanksFilled), 'green')],
    },
    {
      text: 'Lift off! Now it is your turn.',
      shapes: [...sequenceShapes(trail), { ...rocket, x: 96, y: -240 }, launchPad, ...cheeringFriends],
    },
  ],
};
