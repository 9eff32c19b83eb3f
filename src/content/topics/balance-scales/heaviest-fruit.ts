import { difference, range } from 'es-toolkit';

import { buildBalance } from '../../../diagrams/balance';
import { buildChoiceReview } from '../../../diagrams/choice-review';
import { buildHighlight } from '../../../diagrams/marks';
import { getItem, getPermutation } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import { translateShapes, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildFruits } from './pan-items';

const FRUITS = [
  { name: 'apple', sprite: 'red-apple' },
  { name: 'pear', sprite: 'pear' },
  { name: 'lemon', sprite: 'lemon' },
  { name: 'orange', sprite: 'tangerine' },
] as const;
const FRUIT_NAMES = FRUITS.map((fruit) => fruit.name);
const CHOICES: Choice[] = FRUITS.map(({ name, sprite }) => ({
  id: name,
  label: `The ${name}`,
  shapes: buildFruits(sprite, 1, 56),
}));
const SCALE_WIDTH = 90;
const SCALE_PITCH = 108;
const CHOICES_Y = 92;

interface Comparison {
  heavier: (typeof FRUITS)[number];
  lighter: (typeof FRUITS)[number];
  isLeftHeavier: boolean;
}

function buildComparison(
  { heavier, lighter, isLeftHeavier }: Comparison,
  index: number,
  isTipped = true,
): Shape[] {
  const heavyLoad = buildFruits(heavier.sprite, 1, 40, `heavier-${index}`);
  const lightLoad = buildFruits(lighter.sprite, 1, 40, `lighter-${index}`);
  const loads = isLeftHeavier ? { left: heavyLoad, right: lightLoad } : { left: lightLoad, right: heavyLoad };
  const heavierSide = isLeftHeavier ? 'left' : 'right';
  const shapes = buildBalance({
    id: `scale-${index}`,
    ...loads,
    width: SCALE_WIDTH,
    heavierSide: isTipped ? heavierSide : undefined,
  });
  return translateShapes(shapes, { x: (index - 1) * SCALE_PITCH });
}

function buildScales(comparisons: Comparison[], isTipped = true): Shape[] {
  return comparisons.flatMap((comparison, index) => buildComparison(comparison, index, isTipped));
}

/** The scales above the choices, without the lighter fruits of the first usedCount comparisons. */
function buildElimination(comparisons: Comparison[], usedCount: number): Shape[] {
  const lighterNames = comparisons.slice(0, usedCount).map(({ lighter }) => lighter.name);
  const review = buildChoiceReview(CHOICES, difference(FRUIT_NAMES, lighterNames));
  return [...buildScales(comparisons), ...translateShapes(review, { y: CHOICES_Y })];
}

function buildEliminationSteps(comparisons: Comparison[]): Step[] {
  const steps = comparisons.map((comparison, index) => ({
    text: `The ${comparison.lighter.name} goes up here, so it cannot be the heaviest.`,
    shapes: [
      buildHighlight({ id: 'focus', around: buildComparison(comparison, index) }),
      ...buildElimination(comparisons, index + 1),
    ],
  }));
  return [
    {
      text: 'The heavier side goes down. The lighter side goes up.',
      frames: [buildScales(comparisons, false)],
      shapes: buildElimination(comparisons, 0),
    },
    ...steps,
  ];
}

export const heaviestFruit = defineTemplate({
  id: 'balance-scales/heaviest-fruit',
  title: 'The heaviest fruit',
  kind: 'choice',
  params: { fruitOrder: { min: 0, max: 23 }, scaleOrder: { min: 0, max: 5 }, tiltMask: { min: 1, max: 6 } },
  variableWords: FRUIT_NAMES,
  deriveModel: ({ fruitOrder, scaleOrder, tiltMask }) => {
    const ranking = getPermutation(FRUITS, fruitOrder);
    const comparisons = getPermutation(range(3), scaleOrder).map((rank, index) => ({
      heavier: getItem(ranking, rank),
      lighter: getItem(ranking, rank + 1),
      isLeftHeavier: (tiltMask & (1 << index)) !== 0,
    }));
    return { comparisons, heaviestName: getItem(ranking, 0).name };
  },
  computeAnswer: ({ heaviestName }) => heaviestName,
  buildQuestion: ({ comparisons }) => ({
    text: 'Koala weighs four fruits, two at a time. Which fruit is the heaviest?',
    picture: {
      shapes: buildScales(comparisons),
      description: comparisons
        .map(({ heavier, lighter }) => `The ${heavier.name} is lower than the ${lighter.name}.`)
        .join(' '),
    },
  }),
  buildChoices: () => CHOICES,
  buildHint: ({ comparisons }) => buildEliminationSteps(comparisons).slice(0, 2),
  buildExplanation: ({ comparisons, heaviestName }) => [
    ...buildEliminationSteps(comparisons),
    {
      text: `Only the ${heaviestName} never goes up. It is the heaviest.`,
      shapes: buildElimination(comparisons, comparisons.length).map((shape): Shape =>
        shape.id === `choice-${heaviestName}` ? { ...shape, emphasis: 'hop' } : shape,
      ),
    },
  ],
  listMistakes: ({ comparisons }) =>
    comparisons.map(({ heavier, lighter }) => ({
      answer: lighter.name,
      feedback: `The ${lighter.name} goes up on one scale, so the ${heavier.name} is heavier.`,
    })),
});
