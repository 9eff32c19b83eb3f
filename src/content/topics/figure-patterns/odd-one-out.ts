import { buildCharacter } from '../../../diagrams/character';
import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import { FIGURE_NAMES } from '../../../diagrams/figure';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem, getPermutation } from '../../../domain/lists';
import { createSprite, getShape, scaleShapes, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import { buildSetFigures, buildSetPanel, buildSortedRows, FEATURES } from './figure-set';
import type { Feature, FigureSet } from './figure-set';
import { PATTERN_TONES, prependFeatureName } from './panel';

/** For each panel, which of two values it takes in each feature. Only the last feature splits 3 to 1. */
const VALUE_INDEXES = [
  [0, 0, 0],
  [0, 1, 0],
  [1, 0, 0],
  [1, 1, 1],
];

function buildPairsStep(sets: FigureSet[], feature: Feature): Step {
  return {
    text: `Sort by ${feature}. They make two pairs, so no picture is alone.`,
    shapes: buildSortedRows(sets, feature),
  };
}

export const oddOneOut = defineTemplate({
  id: 'figure-patterns/odd-one-out',
  title: 'Odd one out',
  kind: 'choice',
  params: {
    featureOrder: { min: 0, max: 5 },
    figureOrder: { min: 0, max: 29 },
    toneOrder: { min: 0, max: 5 },
    countOrder: { min: 0, max: 11 },
  },
  deriveModel: ({ featureOrder, figureOrder, toneOrder, countOrder }) => {
    const features = getPermutation(FEATURES, featureOrder);
    const sets = VALUE_INDEXES.map((indexes): FigureSet => {
      const getValueIndex = (feature: Feature): number => getItem(indexes, features.indexOf(feature));
      const name = getItem(getPermutation(FIGURE_NAMES, figureOrder), getValueIndex('shape'));
      const tone = getItem(getPermutation(PATTERN_TONES, toneOrder), getValueIndex('colour'));
      const count = getItem(getPermutation([1, 2, 3, 4], countOrder), getValueIndex('number'));
      return {
        id: formatCount(count, `${tone} ${name}`),
        values: { shape: name, colour: tone, number: count },
      };
    });
    return {
      sets: sortChoices(sets),
      oddId: getItem(sets, -1).id,
      pairedFeatures: features.slice(0, 2),
      oddFeature: getItem(features, -1),
    };
  },
  computeAnswer: ({ oddId }) => oddId,
  buildQuestion: () => ({
    text: 'Three of the pictures have the same shape, the same colour or the same number. Which picture is the odd one out?',
    picture: {
      shapes: [
        buildCharacter({ id: 'Panda', name: 'Panda', x: -20, size: 58 }),
        createSprite({
          id: 'lens',
          name: 'magnifying-glass-tilted-left',
          x: 22,
          y: -38,
          size: 50,
          scaleX: -1,
        }),
      ],
      description: 'Panda looks through a magnifying glass.',
    },
  }),
  buildChoices: ({ sets }) =>
    sets.map((set) => ({ id: set.id, label: set.id, shapes: buildSetFigures(set) })),
  buildHint: ({ sets, pairedFeatures }) => [
    buildPairsStep(sets, getItem(pairedFeatures, 0)),
    {
      text: 'Now sort them another way. When is one picture left alone?',
      shapes: prependFeatureName(
        'Shape? Colour? Number?',
        arrangeArray(scaleShapes(sets.map(buildSetPanel), 1.2), { columnCount: 2, pitch: 100 }),
      ),
    },
  ],
  buildExplanation: ({ sets, oddId, pairedFeatures, oddFeature }) => {
    const rows = buildSortedRows(sets, oddFeature);
    return [
      ...pairedFeatures.map((feature) => buildPairsStep(sets, feature)),
      { text: `Sort by ${oddFeature}. Now three pictures go together!`, shapes: rows },
      {
        text: `Only this picture has a different ${oddFeature}. It is the odd one out.`,
        shapes: [...rows.filter(({ id }) => id !== oddId), ...attachVerdict([getShape(rows, oddId)], true)],
      },
    ];
  },
  listMistakes: ({ sets, oddFeature }) =>
    sets.map(({ id }) => ({
      answer: id,
      feedback: `Two other pictures have the same ${oddFeature} as that one.`,
    })),
});
