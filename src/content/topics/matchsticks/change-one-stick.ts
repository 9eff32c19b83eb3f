import { buildCharacter } from '../../../diagrams/character';
import { buildMatchstickText } from '../../../diagrams/matchstick-text';
import { getItem } from '../../../domain/lists';
import { markBlue, markGreen, markPink, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildComparison, buildSolutionStep, buildWrongOptionStep } from './change-steps';
import { DIGIT_PAIRS, replaceGlyph } from './glyph-changes';
import { countDirectedChanges, selectDistractors, SIMILAR_DIGIT_COUNT } from './similar-numbers';

const STICK_LENGTH = 44;
const ACTIONS = [
  {
    question: 'adds just one stick to this number',
    rule: 'Every old stick must stay, and just one stick is new.',
    opposite: 'Cat only adds, so no old stick can be gone.',
    excess: 'Cat cannot add more than one stick.',
    solution: 'Add this one stick',
  },
  {
    question: 'takes just one stick away from this number',
    rule: 'Just one old stick must go, and no stick is new.',
    opposite: 'Cat only takes away, so no stick can be in a new place.',
    excess: 'Cat cannot take away more than one stick.',
    solution: 'Take away this one stick',
  },
];

function buildStart(text: string): Shape[] {
  return [
    buildCharacter({ id: 'Cat', name: 'Cat', x: -116, y: 48, size: 62 }),
    buildMatchstickText({ id: 'start', text, length: STICK_LENGTH }),
  ];
}

export const changeOneStick = defineTemplate({
  id: 'matchsticks/change-one-stick',
  title: 'One stick more or less',
  kind: 'choice',
  params: {
    pairIndex: { min: 0, max: DIGIT_PAIRS.length - 1 },
    isRemoval: { min: 0, max: 1 },
    changesTens: { min: 0, max: 1 },
    fixedDigit: { min: 1, max: 9 },
    distractorIndex: { min: 0, max: SIMILAR_DIGIT_COUNT - 1 },
  },
  deriveModel: ({ pairIndex, isRemoval, changesTens, fixedDigit, distractorIndex }) => {
    const { fewer, more } = getItem(DIGIT_PAIRS, pairIndex);
    const changedIndex = changesTens ? 0 : 1;
    const startText = replaceGlyph(`${fixedDigit}${fixedDigit}`, changedIndex, isRemoval ? more : fewer);
    const endText = replaceGlyph(startText, changedIndex, isRemoval ? fewer : more);
    const distractors = selectDistractors(startText, { changedIndex, isRemoval, distractorIndex });
    const oppositeTexts = distractors.filter(
      (text) => countDirectedChanges({ startText, endText: text }, isRemoval).oppositeCount > 0,
    );
    const optionTexts = [endText, ...distractors].sort();
    const action = getItem(ACTIONS, isRemoval);
    return { startText, endText, distractors, oppositeTexts, optionTexts, action };
  },
  satisfiesConstraint: ({ startText, endText }) => !startText.startsWith('0') && !endText.startsWith('0'),
  computeAnswer: ({ endText }) => endText,
  buildQuestion: ({ startText, action }) => ({
    text: `Cat ${action.question}. The other sticks do not move. Which number can Cat make?`,
    picture: { shapes: buildStart(startText), description: `The number ${startText}, made of matchsticks.` },
  }),
  buildChoices: ({ optionTexts }) =>
    optionTexts.map((text) => ({
      id: text,
      label: text,
      shapes: [buildMatchstickText({ id: 'option', text, length: 32 })],
    })),
  buildHint: ({ startText, distractors, action }) => [
    { text: action.rule, shapes: buildStart(startText) },
    buildWrongOptionStep({ startText, endText: getItem(distractors, 0) }),
  ],
  buildExplanation: ({ startText, endText, distractors, oppositeTexts, optionTexts, action }) => {
    const comparison = { startText, optionTexts, length: 26 };
    const result = `${markBlue(startText)} becomes ${markGreen(endText)}`;
    const solution = { text: `${action.solution}, and ${result}.`, note: result, length: STICK_LENGTH };
    const hasExcess = oppositeTexts.length < distractors.length;
    return [
      { text: action.rule, shapes: buildStart(startText) },
      {
        text: `New sticks are ${markGreen('green')}. ${markPink('Pink dots')} show where a stick is gone.`,
        shapes: buildComparison(comparison),
      },
      ...(oppositeTexts.length > 0
        ? [{ text: action.opposite, shapes: buildComparison(comparison, oppositeTexts) }]
        : []),
      ...(hasExcess ? [{ text: action.excess, shapes: buildComparison(comparison, distractors) }] : []),
      buildSolutionStep({ startText, endText }, solution),
    ];
  },
  listMistakes: ({ distractors, oppositeTexts, action }) =>
    distractors.map((text) => ({
      answer: text,
      feedback: oppositeTexts.includes(text) ? action.opposite : action.excess,
    })),
});
