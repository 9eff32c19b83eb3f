import { buildMatchstickText } from '../../../diagrams/matchstick-text';
import { getItem } from '../../../domain/lists';
import { markGreen, markPink } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildComparison, buildSolutionStep, buildWrongOptionStep } from './change-steps';
import { countChanges, listMovedTexts } from './glyph-changes';
import { buildMoveRuleStep } from './move-rule-step';
import {
  formatSpacedEquation,
  formatTrueEquation,
  isTrueEquation,
  listUnreachableEquations,
} from './stick-equations';

const STICK_LENGTH = 42;
const OPTION_STICK_LENGTH = 19.2;
const DISTRACTOR_COUNT = 3;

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
    text: 'Monkey moves just one stick to fix this mistake. Which of these can Monkey make?',
    picture: {
      shapes: [buildMatchstickText({ id: 'start', text: startText, length: STICK_LENGTH })],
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
    buildMoveRuleStep(startText),
    buildWrongOptionStep({ startText, endText: getItem(distractors, 0) }),
  ],
  buildExplanation: ({ startText, endText, distractors, optionTexts }) => {
    const comparison = { startText, optionTexts, length: OPTION_STICK_LENGTH };
    const unequalTexts = distractors.filter((text) => !hasSameStickCount(startText, text));
    const equation = formatSpacedEquation(endText);
    const steps = [
      buildMoveRuleStep(startText),
      {
        text: `Sticks in new places are ${markGreen('green')}. Gaps are ${markPink('pink dots')}.`,
        shapes: buildComparison(comparison),
      },
    ];
    if (unequalTexts.length > 0) {
      steps.push({
        text: 'No stick is added or lost. We need as many green sticks as gaps.',
        shapes: buildComparison(comparison, unequalTexts),
      });
    }
    if (unequalTexts.length < DISTRACTOR_COUNT) {
      steps.push({
        text: 'More than one green stick means more than one move.',
        shapes: buildComparison(comparison, distractors),
      });
    }
    const text = `Move this one stick, and ${markGreen(equation)}.`;
    const solution = { text, note: equation, length: STICK_LENGTH };
    return [...steps, buildSolutionStep({ startText, endText }, solution)];
  },
  listMistakes: ({ startText, distractors }) =>
    distractors.map((text) => ({
      answer: text,
      feedback: hasSameStickCount(startText, text)
        ? 'That is true, but Monkey would have to move more than one stick.'
        : 'That has a different number of sticks. A move does not add or lose any.',
    })),
});
