import { range } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { arrangeArray } from '../../../diagrams/token-row';
import { markBlue, markPink, type Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { impossibleScore } from './impossible-score';
import { lampAfterPresses } from './lamp-after-presses';
import { buildCrabPairs, emphasizeUnpairedDancers, joinedGroups, separateGroups } from './lesson-dancers';
import { ending, story } from './lesson-story';
import { buildNumberPairs } from './number-pairs';
import { getParityTone } from './parity';
import { parityOfSum } from './parity-of-sum';

const ODD = markPink('odd');
const EVEN = markBlue('even');
const ODD_DIGITS = range(1, 10, 2);
const EVEN_DIGITS = range(0, 10, 2);

function buildDigitCards(digits: readonly number[]): Shape[] {
  const cards = digits.map((text) =>
    buildCard({ id: `digit-${text}`, text, tone: getParityTone(text), height: 62, syncWord: text }),
  );
  return arrangeArray(cards, { columnCount: 5, pitch: 62, rowPitch: 76 });
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: `With 4 crabs, everyone has a partner. We say that 4 is ${EVEN}.`,
      shapes: appendNote(buildCrabPairs(4), { text: '4 is even', tone: 'blue', syncWord: 'say' }),
    },
    {
      text: `With 5 crabs, one is left over. We say that 5 is ${ODD}.`,
      shapes: appendNote(buildCrabPairs(5), { text: '5 is odd', tone: 'pink', syncWord: 'say' }),
    },
    {
      text: '13 is 10 and 3. Tens always pair up, so only the last digit matters.',
      shapes: appendNote(buildNumberPairs([10, 3], 38), {
        text: `1${markPink(3)} is ${ODD}`,
        tone: 'grey',
        syncWord: 'last',
      }),
    },
    {
      text: `An ${ODD} number ends in 1, 3, 5, 7 or 9.`,
      shapes: appendNote(buildDigitCards(ODD_DIGITS), { text: 'Odd last digits', tone: 'pink' }),
    },
    {
      text: `An ${EVEN} number ends in 0, 2, 4, 6 or 8.`,
      shapes: appendNote(buildDigitCards([...ODD_DIGITS, ...EVEN_DIGITS]), {
        text: 'Even last digits',
        tone: 'blue',
      }),
    },
  ],
};

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: `5 is ${ODD}, and 3 is ${ODD}. Koala thinks that together they must be odd too.`,
      shapes: appendNote(separateGroups, { text: 'odd + odd = odd?', tone: 'red', syncWord: 'Koala' }),
    },
    {
      text: 'But look! The two left over make a new pair.',
      frames: [emphasizeUnpairedDancers(separateGroups, 'hop')],
      shapes: appendNote(joinedGroups, { text: 'A new pair!', tone: 'blue' }),
    },
    {
      text: `Now nobody is left over. So ${ODD} + ${ODD} = ${EVEN}.`,
      shapes: appendEquation(joinedGroups, { expression: `${ODD} + ${ODD}`, result: 'even', tone: 'blue' }),
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: `An ${EVEN} number is all pairs. An ${ODD} number has one left over.`,
      shapes: buildNumberPairs([6, 7], 40),
    },
    {
      text: 'When you add, watch only the leftovers. Two of them make a pair.',
      frames: [separateGroups],
      shapes: appendNote(joinedGroups, { text: 'Two leftovers pair up', syncWord: 'Two' }),
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(lampAfterPresses, { pressCount: 9, initialState: 0 }),
  buildExample(parityOfSum, { halfBase: 5, answerOddCount: 2, answerIndex: 2, orderIndex: 0 }),
  buildExample(impossibleScore, { outerScore: 1, ballCount: 4, possibleOffset: 3, impossibleOffset: 3 }),
  recap,
  ending,
];
