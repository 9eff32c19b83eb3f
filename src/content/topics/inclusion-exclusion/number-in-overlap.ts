import { mapValues, sortBy } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { arrangeRow } from '../../../diagrams/token-row';
import { buildVenn, getVennRegionCenter, type Venn, type VennRegion } from '../../../diagrams/venn';
import { getItem } from '../../../domain/lists';
import {
  markBlue,
  markGreen,
  markPink,
  translateShapes,
  type Point,
  type Shape,
  type Step,
} from '../../../scene';
import { defineTemplate } from '../../define-template';

const REGIONS: VennRegion[] = ['first', 'both', 'second', 'neither'];
const CARD_ROW_Y = 92;

interface NumberRings {
  numbers: Record<VennRegion, number>;
  parity: string;
  sizeRule: string;
}

/** Cards without an entry in `positions` stay in a row below the rings. */
function buildSorting(
  model: NumberRings,
  positions: Partial<Record<VennRegion, Point>>,
  venn: Venn,
): Shape[] {
  const cards = sortBy(
    REGIONS.map((region) => ({ region, value: model.numbers[region] })),
    ['value'],
  );
  const row = arrangeRow(
    cards.map(({ region, value }) => buildCard({ id: region, text: value, height: 40, width: 42 })),
  );
  return [
    ...buildVenn({ titles: { first: model.parity, second: model.sizeRule }, ...venn }),
    ...translateShapes(row, { y: CARD_ROW_Y }).map((card, index) => ({
      ...card,
      ...positions[getItem(cards, index).region],
    })),
  ];
}

function buildBothRulesStep(model: NumberRings): Step {
  return {
    text: 'The middle is inside both rings. A number there must fit both rules.',
    shapes: buildSorting(model, {}, { litRegions: ['both'] }),
  };
}

export const numberInOverlap = defineTemplate({
  id: 'inclusion-exclusion/number-in-overlap',
  title: 'Two rules at once',
  kind: 'choice',
  params: {
    limitTens: { min: 2, max: 8 },
    remainder: { min: 0, max: 1 },
    comparisonIndex: { min: 0, max: 1 },
    insideOffset: { min: 1, max: 6 },
    outsideOffset: { min: 1, max: 6 },
  },
  variableWords: ['even', 'odd', 'more than', 'less than'],
  deriveModel: ({ limitTens, remainder, comparisonIndex, insideOffset, outsideOffset }) => {
    const limit = limitTens * 10;
    const direction = comparisonIndex === 0 ? 1 : -1;
    // Signed distances from the even limit. A positive distance satisfies the size rule.
    const distances = {
      both: 2 * insideOffset - remainder,
      second: 2 * outsideOffset + 1 - remainder,
      first: remainder - 2 * outsideOffset,
      neither: remainder - 1 - 2 * insideOffset,
    };
    return {
      numbers: mapValues(distances, (distance) => limit + direction * distance),
      parity: remainder === 0 ? 'even' : 'odd',
      sizeRule: `${direction === 1 ? 'more' : 'less'} than ${limit}`,
    };
  },
  computeAnswer: ({ numbers }) => String(numbers.both),
  buildChoices: ({ numbers }) =>
    Object.values(numbers).map((value) => ({ id: String(value), label: String(value) })),
  buildQuestion: ({ parity, sizeRule }) => ({
    text: `The blue ring holds ${markBlue(parity)} numbers. The pink ring holds numbers that are ${markPink(sizeRule)}. Which number belongs in the middle?`,
    picture: {
      shapes: buildVenn({ titles: { first: parity, second: sizeRule }, counts: { both: '?' } }),
      description: 'Two rings overlap. A question mark is in the middle.',
    },
  }),
  buildHint: (model) => [
    buildBothRulesStep(model),
    {
      text: `Use one rule at a time. Which numbers are ${markBlue(model.parity)}?`,
      shapes: buildSorting(model, {}, { litRegions: ['first', 'both'] }),
    },
  ],
  buildExplanation: (model) => {
    const { numbers, parity, sizeRule } = model;
    const first = getVennRegionCenter('first');
    const second = getVennRegionCenter('second');
    const neither = { x: -134, y: 80 };
    return [
      buildBothRulesStep(model),
      {
        text: `${numbers.second} and ${numbers.neither} are not ${markBlue(parity)}. They stay out of the blue ring.`,
        shapes: buildSorting(model, { second, neither }, { litRegions: ['first', 'both'] }),
      },
      {
        text: `${numbers.first} is not ${markPink(sizeRule)}. It stays out of the pink ring.`,
        shapes: buildSorting(model, { second, neither, first }, { litRegions: ['second', 'both'] }),
      },
      {
        text: `${markGreen(numbers.both)} is ${markBlue(parity)} and ${markPink(sizeRule)}. It belongs in the middle.`,
        shapes: buildSorting(
          model,
          { second, neither, first, both: getVennRegionCenter('both') },
          { litRegions: ['both'] },
        ),
      },
    ];
  },
  listMistakes: ({ numbers }) => [
    { answer: String(numbers.first), feedback: 'That number fits only the rule of the blue ring.' },
    { answer: String(numbers.second), feedback: 'That number fits only the rule of the pink ring.' },
    {
      answer: String(numbers.neither),
      feedback: 'That number breaks both rules. It belongs outside the rings.',
    },
  ],
});
