import { once } from 'es-toolkit';

import { buildOutline } from '../../../diagrams/marks';
import { buildMatchstick, layOutMatchstickPile } from '../../../diagrams/matchstick';
import { countGlyphSticks, getGlyphX, layOutMatchstickText } from '../../../diagrams/matchstick-text';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { createRect, markBlue, markGreen, markPink, TONES } from '../../../scene';
import type { Shape, Step, Tone } from '../../../scene';
import { buildStickCountStrip, buildStripHighlight } from './digit-chart';
import { STICKS_PER_DIGIT, type DigitChoice } from './digit-choices';

const STICK_LENGTH = 42;
const STRIP_Y = 98;

const getStickCountStrip = once(() => buildStickCountStrip(STRIP_Y));

/** The first builtCount digits of text are on their cards. The unused sticks are above, and last in the list. */
export function buildBoard(text: string, builtCount: number): Shape[] {
  const layout = { text, length: STICK_LENGTH };
  const glyphs = layOutMatchstickText(layout);
  const usedSticks = glyphs
    .slice(0, builtCount)
    .flatMap((sticks) => sticks.map((stick, sequenceIndex) => ({ ...stick, sequenceIndex })));
  const pile = layOutMatchstickPile({
    id: 'stick',
    count: glyphs.flat().length,
    length: STICK_LENGTH,
    pitch: 15,
    x: 0,
    y: -86,
  });
  const cards = glyphs.map((_, index) =>
    createRect({
      id: `card-${index}`,
      x: getGlyphX(layout, index),
      width: 64,
      height: 102,
      radius: 8,
      fill: TONES.blue.tint,
    }),
  );
  const sticks = pile.map((stick, index) =>
    buildMatchstick({ ...(usedSticks[index] ?? stick), id: stick.id }),
  );
  return [getStickCountStrip(), ...cards, ...sticks];
}

export function buildDigitSteps(choice: DigitChoice, text: string, goal: string): Step[] {
  const { digit, idealDigit, availableCount, laterDigitCount } = choice;
  const builtCount = text.length - laterDigitCount;
  const shapes = [buildStripHighlight(digit, STRIP_Y), ...buildBoard(text, builtCount)];
  const conclusion = `The ${goal} digit like that is ${markGreen(digit)}.`;
  if (laterDigitCount === 0) {
    return [
      { text: `The last digit must use exactly ${markBlue(availableCount)} sticks. ${conclusion}`, shapes },
    ];
  }
  if (digit === idealDigit) {
    const remainingCount = availableCount - countGlyphSticks(digit);
    return [
      {
        text: `The ${goal} digit that can go here is ${markGreen(digit)}. That leaves ${markBlue(remainingCount)} sticks.`,
        shapes,
      },
    ];
  }
  const minLaterCount = laterDigitCount * STICKS_PER_DIGIT.min;
  const hasShortage = availableCount - countGlyphSticks(idealDigit) < minLaterCount;
  const laterCount = hasShortage ? minLaterCount : laterDigitCount * STICKS_PER_DIGIT.max;
  const board = buildBoard(text, builtCount - 1);
  const bound = hasShortage ? 'at most' : 'at least';
  const difference = `${availableCount} − ${markPink(laterCount)} = ${markBlue(availableCount - laterCount)}`;
  const limit = hasShortage
    ? `Every digit needs at least ${STICKS_PER_DIGIT.min} sticks. So save ${markPink(laterCount)} for later.`
    : `No digit uses more than ${STICKS_PER_DIGIT.max} sticks. So only ${markPink(laterCount)} can wait for later.`;
  return [
    {
      text: limit,
      shapes: [
        ...board,
        buildOutline({
          id: 'later',
          around: board.slice(-laterCount),
          tone: 'pink',
          padding: 3,
          syncWord: laterCount,
        }),
      ],
    },
    {
      text: `This digit gets ${bound} ${difference} sticks. The ${goal} digit that can go here is ${markGreen(digit)}.`,
      shapes,
    },
  ];
}

export function buildOpeningStep(text: string, isSmallest: number): Step {
  const advice = isSmallest ? 'Make it small, but it cannot be 0.' : 'Make it as big as you can.';
  return {
    text: `The first digit matters most. ${advice}`,
    shapes: outlineCards(buildBoard(text, 0), { endIndex: 1, tone: 'blue' }),
  };
}

/** Outlines the cards in [startIndex, endIndex), by default all of them. */
export function outlineCards(
  board: readonly Shape[],
  { startIndex, endIndex, tone }: { startIndex?: number; endIndex?: number; tone: Tone },
): Shape[] {
  const around = filterByIdPrefix(board, 'card').slice(startIndex, endIndex);
  return [...board, buildOutline({ id: 'cards-outline', around, tone, padding: 3 })];
}
