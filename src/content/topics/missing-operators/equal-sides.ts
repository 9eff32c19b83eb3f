import { intersection } from 'es-toolkit';

import { getItem } from '../../../domain/lists';
import { markGreen, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { CHOICE_COUNT, selectOptions } from './choices';
import { applySign } from './expression';
import { buildSideOptions, SIDE_SIGNS, type Side } from './side-options';
import { buildSignRow, type SignRow } from './sign-row';
import { describeRow } from './target-pictures';

type SignPair = Record<'leftSign' | 'rightSign', (typeof SIDE_SIGNS)[number]>;

const SIGN_PAIRS: SignPair[] = [
  { leftSign: '+', rightSign: '−' },
  { leftSign: '−', rightSign: '×' },
  { leftSign: '×', rightSign: '+' },
  { leftSign: '+', rightSign: '×' },
  { leftSign: '−', rightSign: '+' },
  { leftSign: '×', rightSign: '−' },
];
const INVERSE_SIGNS = { '+': '−', '−': '+', '×': '÷' } as const;
const MAX_PRODUCT = 40;

interface Model {
  row: SignRow;
  left: Side;
  right: Side;
}

function listResults({ first, second }: Side): number[] {
  return SIDE_SIGNS.map((sign) => applySign(first, sign, second));
}

function isValidSide({ first, second }: Side): boolean {
  return Number.isInteger(first) && first > second && first * second <= MAX_PRODUCT;
}

function formatEquation({ left, right }: Model, { leftSign, rightSign }: SignPair): string {
  return `${left.first} ${leftSign} ${left.second} = ${right.first} ${rightSign} ${right.second}`;
}

function formatChoiceId({ leftSign, rightSign }: SignPair): string {
  return `${leftSign}=${rightSign}`;
}

function buildListingSteps({ row, left, right }: Model): Step[] {
  return [
    {
      text: 'Take one side at a time. The left side can make only these numbers.',
      shapes: [...buildSignRow({ ...row, highlight: { from: 0, to: 1 } }), ...buildSideOptions(left)],
    },
    {
      text: 'The right side must make one of those numbers too.',
      shapes: [...buildSignRow({ ...row, highlight: { from: 2, to: 3 } }), ...buildSideOptions(left)],
    },
  ];
}

export const equalSides = defineTemplate({
  id: 'missing-operators/equal-sides',
  title: 'Signs that make two sides equal',
  kind: 'choice',
  params: {
    result: { min: 4, max: 15 },
    leftSecond: { min: 2, max: 4 },
    rightSecond: { min: 1, max: 4 },
    pairIndex: { min: 0, max: SIGN_PAIRS.length - 1 },
    choiceOffset: { min: 0, max: CHOICE_COUNT - 1 },
  },
  deriveModel: ({ result, leftSecond, rightSecond, pairIndex, choiceOffset }) => {
    const pair = getItem(SIGN_PAIRS, pairIndex);
    const left: Side = {
      name: 'left',
      first: applySign(result, INVERSE_SIGNS[pair.leftSign], leftSecond),
      second: leftSecond,
    };
    const right: Side = {
      name: 'right',
      first: applySign(result, INVERSE_SIGNS[pair.rightSign], rightSecond),
      second: rightSecond,
    };
    const row: SignRow = {
      numbers: [left.first, leftSecond, right.first, rightSecond],
      signs: ['?', '=', '?'],
    };
    return { pair, left, right, row, options: selectOptions(SIGN_PAIRS, pairIndex, choiceOffset) };
  },
  satisfiesConstraint: ({ left, right }) =>
    isValidSide(left) &&
    isValidSide(right) &&
    intersection(listResults(left), listResults(right)).length === 1,
  computeAnswer: ({ pair }) => formatChoiceId(pair),
  buildChoices: (model) =>
    model.options.map((pair) => ({ id: formatChoiceId(pair), label: formatEquation(model, pair) })),
  buildQuestion: ({ row }) => ({
    text: 'Each circle needs a plus, a minus or a times sign. Which signs make the two sides equal?',
    picture: { shapes: buildSignRow(row), description: describeRow(row) },
  }),
  buildHint: (model) => buildListingSteps(model),
  buildExplanation: (model) => {
    const { row, left, right, pair, result } = model;
    const matches = [...buildSideOptions(left, pair.leftSign), ...buildSideOptions(right, pair.rightSign)];
    return [
      ...buildListingSteps(model),
      {
        text: 'Here is what the right side can make.',
        shapes: [...buildSignRow(row), ...buildSideOptions(left), ...buildSideOptions(right)],
      },
      { text: `Only ${markGreen(result)} is in both lists.`, shapes: [...buildSignRow(row), ...matches] },
      {
        text: `That gives the signs: ${formatEquation(model, pair)}.`,
        shapes: [...buildSignRow({ ...row, signs: [pair.leftSign, '=', pair.rightSign] }), ...matches],
      },
    ];
  },
  listMistakes: ({ options, left, right }) =>
    options.map((pair) => ({
      answer: formatChoiceId(pair),
      feedback: `One side makes ${applySign(left.first, pair.leftSign, left.second)}, but the other side makes ${applySign(right.first, pair.rightSign, right.second)}.`,
    })),
});
