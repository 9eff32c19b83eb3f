import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildLamp } from '../../../diagrams/lamp';
import { appendNote } from '../../../diagrams/note';
import { buildDotPairs } from '../../../diagrams/pairs';
import { markGreen, translateShapes, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildLampChain, buildTwoPressesStep, formatLampState } from './lamp-steps';
import { describeRemainder, formatParity, isOdd } from './parity';

function buildPresses(pressCount: number): Shape[] {
  return translateShapes(buildDotPairs({ id: 'press', count: pressCount, pitch: 26 }), { y: 116 });
}

export const lampAfterPresses = defineTemplate({
  id: 'parity/lamp-after-presses',
  title: 'On or off',
  kind: 'choice',
  params: { pressCount: { min: 9, max: 24 }, initialState: { min: 0, max: 1 } },
  deriveModel: ({ pressCount, initialState }) => ({
    startsOn: initialState === 1,
    endsOn: isOdd(initialState + pressCount),
  }),
  computeAnswer: ({ endsOn }) => formatLampState(endsOn),
  buildChoices: () => [
    { id: 'on', label: 'The lamp is on' },
    { id: 'off', label: 'The lamp is off' },
  ],
  buildQuestion: ({ pressCount, startsOn }) => ({
    text: `A lamp is ${formatLampState(startsOn)}. Monkey presses its switch ${pressCount} times. Each press turns off to on, or on to off. Which is true at the end?`,
    picture: {
      shapes: [
        buildCharacter({ id: 'Monkey', name: 'Monkey', size: 66, x: -115, y: 64 }),
        buildLamp({ id: 'lamp', isOn: startsOn, size: 86, x: -30 }),
        buildPill({ id: 'count', text: `${pressCount} presses`, fontSize: 21, x: 90, y: 14 }),
      ],
      description: `Monkey stands beside a lamp that is ${formatLampState(startsOn)}.`,
    },
  }),
  buildHint: ({ pressCount, startsOn }) => [
    buildTwoPressesStep(startsOn),
    {
      text: `Put the ${pressCount} presses in pairs. What is left over?`,
      shapes: appendNote(buildLampChain(startsOn), { text: `${pressCount}: odd or even?` }),
    },
  ],
  buildExplanation: ({ pressCount, startsOn, endsOn }) => {
    const reason = isOdd(pressCount)
      ? 'The pairs change nothing, but that last press does.'
      : 'The pairs change nothing.';
    const summary = [
      ...buildLampChain(startsOn, 1),
      ...buildArrow({
        id: 'all-presses',
        from: { x: -72, y: 26 },
        to: { x: 72, y: 26 },
        label: `${pressCount} is ${formatParity(pressCount)}`,
        fontSize: 22,
      }),
      buildLamp({ id: 'final-state', isOn: endsOn, size: 70, x: 122, syncWord: 'So' }),
      buildPill({
        id: 'answer',
        text: formatLampState(endsOn),
        tone: 'green',
        x: 122,
        y: 73,
        syncWord: 'So',
      }),
    ];
    return [
      buildTwoPressesStep(startsOn),
      {
        text: `Put the ${pressCount} presses in pairs. ${describeRemainder(pressCount)}.`,
        shapes: [...buildLampChain(startsOn), ...buildPresses(pressCount)],
      },
      {
        text: `${reason} So the lamp ends up ${markGreen(formatLampState(endsOn))}.`,
        shapes: [...summary, ...buildPresses(pressCount)],
      },
    ];
  },
  listMistakes: ({ pressCount, endsOn }) => [
    {
      answer: formatLampState(!endsOn),
      feedback: isOdd(pressCount)
        ? 'An odd number of presses changes the lamp.'
        : 'An even number of presses leaves the lamp as it was.',
    },
  ],
});
