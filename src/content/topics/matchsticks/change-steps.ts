import { buildArrow } from '../../../diagrams/arrow';
import { buildHighlight, buildVerdict } from '../../../diagrams/marks';
import { buildMatchstickText } from '../../../diagrams/matchstick-text';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import {
  createRect,
  markGreen,
  markPink,
  stackVertically,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { animateChange, buildDifference } from './change-pictures';
import { countChanges, type TextChange } from './glyph-changes';

const HINT_STICK_LENGTH = 38;
const CARD_STYLE = { width: 152, height: 70, radius: 12, fill: WHITE, strokeWidth: 2 };
/** On the top edge of a card, clear of its sticks and of the next card. */
const VERDICT_POSITION = { x: 56, y: -37 };

interface Comparison {
  startText: string;
  optionTexts: readonly string[];
  /** Length of one stick. */
  length: number;
}

/** A hint step that compares one wrong option with startText. */
export function buildWrongOptionStep(change: TextChange): Step {
  const start = buildMatchstickText({ id: 'start', text: change.startText, length: HINT_STICK_LENGTH });
  const difference = buildDifference(change, HINT_STICK_LENGTH);
  const panel = buildHighlight({ id: 'option', around: [start, ...difference], tone: 'grey', padding: 8 });
  const texts = stackVertically([[{ ...start, y: -22 }], [panel, ...difference]], 12);
  const { addedCount, removedCount } = countChanges(change);
  const shapes = appendNote(texts, {
    text: `${markGreen(`${addedCount} new`)}, ${markPink(`${removedCount} gone`)}`,
    tone: 'grey',
    syncWord: 'new',
  });
  const { y } = getItem(shapes, -1);
  return {
    text: 'Compare each answer with the old sticks. What is new, and what is gone? This one does not work.',
    shapes: [...shapes, buildVerdict({ id: 'verdict', isCorrect: false, x: 108, y, syncWord: 'not' })],
  };
}

/** The text before the change, above the cards of buildComparison or the solution of buildSolutionStep. */
function buildReference(startText: string): Shape {
  return buildMatchstickText({ id: 'reference', text: startText, length: 24, y: -82 });
}

/** startText above a card for each option that shows its difference. rejectedTexts are crossed out. */
export function buildComparison(
  { startText, optionTexts, length }: Comparison,
  rejectedTexts: readonly string[] = [],
): Shape[] {
  const cards = optionTexts.flatMap((endText, index) => {
    const isRejected = rejectedTexts.includes(endText);
    const stroke = TONES[isRejected ? 'red' : 'grey'].bright;
    const card = [
      createRect({ id: `${endText}-card`, ...CARD_STYLE, stroke }),
      ...buildDifference({ startText, endText }, length),
    ];
    if (isRejected)
      card.push(buildVerdict({ id: `${endText}-verdict`, isCorrect: false, ...VERDICT_POSITION }));
    return translateShapes(card, { x: index % 2 === 0 ? -81 : 81, y: index < 2 ? 0 : 90 });
  });
  return [buildReference(startText), ...cards];
}

/** Plays the change below a small copy of startText, so that the last picture shows both texts. */
export function buildSolutionStep(
  change: TextChange,
  { text, note, length }: { text: string; note: string; length: number },
): Step {
  const reference = [
    buildReference(change.startText),
    ...buildArrow({ id: 'becomes', from: { x: 0, y: -48 }, to: { x: 0, y: -22 }, tone: 'grey' }),
  ];
  const offset = { y: length - 10 };
  const { frames, shapes } = animateChange(change, length);
  return {
    text,
    frames: frames.map((frame) => [...reference, ...translateShapes(frame, offset)]),
    shapes: appendNote([...reference, ...translateShapes(shapes, offset)], { text: note, tone: 'green' }),
  };
}
