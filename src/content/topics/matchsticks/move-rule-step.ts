import { buildArrow } from '../../../diagrams/arrow';
import { buildMatchstickText } from '../../../diagrams/matchstick-text';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markGreen, markPink, translateShapes, type Shape, type Step } from '../../../scene';
import { animateChange } from './change-pictures';

const STICK_LENGTH = 56;
const DIGIT_X = 84;
/** An equation has three digits, so it lacks at least one startText. */
const SAMPLE_MOVES = [
  { startText: '2', endText: '3' },
  { startText: '5', endText: '3' },
  { startText: '6', endText: '9' },
  { startText: '9', endText: '6' },
];

/** Demonstrates one move on a digit that equationText lacks, so that the step does not reveal the answer. */
export function buildMoveRuleStep(equationText: string): Step {
  const unrelatedMoves = SAMPLE_MOVES.filter(({ startText }) => !equationText.includes(startText));
  const move = getItem(unrelatedMoves, 0);
  const { frames, shapes, gaps } = animateChange(move, STICK_LENGTH);
  const original = [
    buildMatchstickText({ id: 'sample', text: move.startText, length: STICK_LENGTH, x: -DIGIT_X }),
    ...buildArrow({ id: 'sample-arrow', from: { x: -28, y: 0 }, to: { x: 28, y: 0 }, tone: 'grey' }),
  ];

  function buildFrame(digit: readonly Shape[]): Shape[] {
    return [...original, ...translateShapes(digit, { x: DIGIT_X })];
  }

  return {
    text: 'Watch one stick move. It leaves one gap, and fills one new place.',
    frames: frames.map(buildFrame),
    shapes: appendNote(buildFrame([...gaps, ...shapes]), {
      text: `${markPink('1 gap')} and ${markGreen('1 new place')}`,
      tone: 'grey',
      syncWord: 'gap',
    }),
  };
}
