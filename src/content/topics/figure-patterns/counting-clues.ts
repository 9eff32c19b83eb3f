import { buildChoiceGrid, sortChoices } from '../../../diagrams/choice-review';
import { getItem, getPermutation } from '../../../domain/lists';
import { createLabel, markBlue, markPink, scaleShapes, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import {
  buildCollection,
  COLLECTION_FIGURES,
  countFigures,
  createCollection,
  describeCollection,
} from './figure-collection';
import type { Collection, CollectionFigure } from './figure-collection';
import { panelFace } from './panel';

const CLUE_COUNT = 3;

interface Option {
  id: string;
  collection: Collection;
  /** The number of clues, in order, that hold before one fails. */
  passedClueCount: number;
}

/** Counts highlightedNames in each option, and crosses out the options that fail one of the first clueCount clues. */
function buildClueCheck(options: Option[], highlightedNames: CollectionFigure[], clueCount: number): Shape[] {
  const entries = options.map(({ collection, passedClueCount }) => {
    const counts = highlightedNames.map((name) => formatCount(countFigures(collection, name), name));
    const text =
      highlightedNames.length === COLLECTION_FIGURES.length
        ? `${collection.length} in all`
        : counts.join(', ');
    const isDecided = passedClueCount < clueCount || clueCount === CLUE_COUNT;
    return {
      shapes: [
        ...scaleShapes([panelFace, ...buildCollection(collection, highlightedNames)], 1.35),
        createLabel({ id: text, text, y: 60, fontSize: 15 }),
      ],
      isCorrect: isDecided ? passedClueCount === CLUE_COUNT : undefined,
    };
  });
  return buildChoiceGrid(entries, 124);
}

function buildFirstStep({
  options,
  exactName,
  exactCount,
}: {
  options: Option[];
  exactName: CollectionFigure;
  exactCount: number;
}): Step {
  return {
    text: `Count only the ${exactName}s. Cross out the picture that does not have ${markBlue(exactCount)}.`,
    shapes: buildClueCheck(options, [exactName], 1),
  };
}

export const countingClues = defineTemplate({
  id: 'figure-patterns/counting-clues',
  title: 'Follow the clues',
  kind: 'choice',
  params: {
    exactCount: { min: 2, max: 4 },
    largerCount: { min: 2, max: 4 },
    smallerCount: { min: 1, max: 2 },
    figureOrder: { min: 0, max: 5 },
  },
  variableWords: COLLECTION_FIGURES.map((name) => `${name}s`),
  deriveModel: ({ exactCount, largerCount, smallerCount, figureOrder }) => {
    const names = getPermutation(COLLECTION_FIGURES, figureOrder);
    const collections = [
      createCollection(names, [exactCount - 1, largerCount + 1, smallerCount]),
      createCollection(names, [exactCount, smallerCount, largerCount]),
      createCollection(names, [exactCount, largerCount + 1, smallerCount]),
      createCollection(names, [exactCount, largerCount, smallerCount]),
    ];
    const options = collections.map((collection, passedClueCount) => ({
      id: describeCollection(collection),
      collection,
      passedClueCount,
    }));
    return {
      names,
      exactName: getItem(names, 0),
      comparison: `more ${getItem(names, 1)}s than ${getItem(names, 2)}s`,
      ids: options.map(({ id }) => id),
      options: sortChoices(options),
      total: exactCount + largerCount + smallerCount,
    };
  },
  satisfiesConstraint: ({ largerCount, smallerCount, total }) => largerCount > smallerCount && total <= 8,
  computeAnswer: ({ ids }) => getItem(ids, CLUE_COUNT),
  buildQuestion: ({ exactCount, exactName, comparison, total }) => ({
    text: 'Cat made a sticker picture. Which picture is it?',
    clues: [
      `It has exactly ${markBlue(exactCount)} ${exactName}s.`,
      `It has ${comparison}.`,
      `It has ${markPink(total)} stickers in all.`,
    ],
  }),
  buildChoices: ({ options }) =>
    options.map(({ id, collection }) => ({
      id,
      label: id,
      shapes: scaleShapes(buildCollection(collection), 1.3),
    })),
  buildHint: (model) => [
    buildFirstStep(model),
    {
      text: 'Now take the next clue. Which picture can you cross out?',
      shapes: buildClueCheck(model.options, model.names.slice(1), 1),
    },
  ],
  buildExplanation: (model) => [
    buildFirstStep(model),
    {
      text: `We need ${model.comparison}. That crosses out one more picture.`,
      shapes: buildClueCheck(model.options, model.names.slice(1), 2),
    },
    {
      text: `Two pictures are left. Only one of them has ${markPink(model.total)} stickers in all.`,
      shapes: buildClueCheck(model.options, model.names, CLUE_COUNT),
    },
  ],
  listMistakes: ({ ids, exactName, comparison }) => [
    { answer: getItem(ids, 0), feedback: `That picture has too few ${exactName}s.` },
    { answer: getItem(ids, 1), feedback: `We need ${comparison}. That picture has it the other way round.` },
    { answer: getItem(ids, 2), feedback: 'That picture fits two clues, but it has too many stickers.' },
  ],
});
