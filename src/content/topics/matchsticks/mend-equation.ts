import { buildMatchstickText } from '../../../diagrams/matchstick-text';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markGreen, markPink, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { animateChange, buildComparison, buildWrongOptionStep } from './change-pictures';
import { countChanges, listMovedTexts } from './glyph-changes';
import {
  formatSpacedEquation,
  formatTrueEquation,
  isTrueEquation,
  listUnreachableEquations,
} from './stick-equations';

const STICK_LENGTH = 42;
const OPTION_STICK_LENGTH = 19.2;
const DISTRACTOR_COUNT = 3;

function buildStart(text: string): Shape[] {
  return [buildMatchstickText({ id: 'start', text, length: STICK_LENGTH })];
}

function buildRuleStep(startText: string): Step {
  return {
    text: 'One move leaves one gap, and puts one stick in a new place.',
    shapes: appendNote(buildStart(startText), {
      text: `${markPink('1 gap')} and ${markGreen('1 new place')}`,
      tone: 'grey',
      syncWord: 'gap',
    }),
  };
}

function hasSameStickCount(startText: string, endText: string): boolean {
  const { addedCount, removedCount } = countChanges({ startText, endText });
  return addedCount === removedCount;
}

export const mendEquation = defineTemplate({
  id: 'matchsticks/mend-equation',
  title: 'Move one stick',
  kind: 'choice',
  params: {
    whole: { min: 3, max: 9 },
    part: { min: 1, max: 8 },
    isSubtraction: { min: 0, max: 1 },
    moveIndex: { min: 0, max: 11 },
  },
  deriveModel: ({ whole, part, isSubtraction, moveIndex }) => {
    const endText = isSubtraction
      ? formatTrueEquation(whole, '−', part)
      : formatTrueEquation(whole - part, '+', part);
    const movedTexts = part < whole ? listMovedTexts(endText) : [];
    const startText = movedTexts[moveIndex % movedTexts.length] ?? endText;
    const isPuzzle = startText !== endText && !isTrueEquation(startText);
    const distractors = isPuzzle
      ? listUnreachableEquations({ startText, endText }).slice(0, DISTRACTOR_COUNT)
      : [];
    return { startText, endText, distractors, optionTexts: [endText, ...distractors].sort() };
  },
  satisfiesConstraint: ({ distractors }) => distractors.length === DISTRACTOR_COUNT,
  computeAnswer: ({ endText }) => endText,
  buildQuestion: ({ startText }) => ({
    text: 'This is wrong! Monkey moves just one stick to make it right. Which of these can Monkey make?',
    picture: {
      shapes: buildStart(startText),
      description: `${formatSpacedEquation(startText)}, made of matchsticks.`,
    },
  }),
  buildChoices: ({ optionTexts }) =>
    optionTexts.map((text) => ({
      id: text,
      label: formatSpacedEquation(text),
      shapes: [buildMatchstickText({ id: 'option', text, length: OPTION_STICK_LENGTH })],
    })),
  buildHint: ({ startText, distractors }) => [
    buildRuleStep(startText),
    buildWrongOptionStep({ startText, endText: getItem(distractors, 0) }, STICK_LENGTH),
  ],
  buildExplanation: ({ startText, endText, distractors, optionTexts }) => {
    const comparison = { startText, optionTexts, length: OPTION_STICK_LENGTH };
    const unequalTexts = distractors.filter((text) => !hasSameStickCount(startText, text));
    const { frames, shapes } = animateChange({ startText, endText }, STICK_LENGTH);
    const equation = formatSpacedEquation(endText);
    const steps = [
      buildRuleStep(startText),
      {
        text: `Sticks in new places are ${markGreen('green')}. Gaps are ${markPink('pink')}.`,
        shapes: buildComparison(comparison),
      },
    ];
    if (unequalTexts.length > 0) {
      steps.push({
        text: 'No stick is added or lost, so green sticks and gaps must pair up.',
        shapes: buildComparison(comparison, unequalTexts),
      });
    }
    if (unequalTexts.length < DISTRACTOR_COUNT) {
      steps.push({
        text: 'More than one green stick means more than one move.',
        shapes: buildComparison(comparison, distractors),
      });
    }
    const solution = appendNote(shapes, { text: equation, tone: 'green' });
    return [...steps, { text: `Move this one stick, and ${markGreen(equation)}.`, frames, shapes: solution }];
  },
  listMistakes: ({ startText, distractors }) =>
    distractors.map((text) => ({
      answer: text,
      feedback: hasSameStickCount(startText, text)
        ? 'That is true, but Monkey would have to move more than one stick.'
        : 'That has a different number of sticks. A move does not add or lose any.',
    })),
});
