import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems } from '../../../domain/random';
import { defineTemplate } from '../../define-template';
import { generatePicture, isOdd, type Graph } from './euler-graph';
import { buildChoiceExplanation, buildChoiceHint, buildGraphChoice, getChoiceId } from './graph-choices';
import { formatOddCount, STROKE_RULE } from './graph-steps';
import { PICTURE_PATTERNS } from './patterns';

const UNPAIRED_TEXT = 'Each odd dot needs an end of the stroke. A stroke has only 2 ends.';

function formatRejection(graph: Graph): string {
  return `The ${graph.name} has ${formatOddCount(graph)}. Too many!`;
}

export const oneStrokePicture = defineTemplate({
  id: 'euler-paths/one-stroke-picture',
  title: 'Just one stroke',
  kind: 'choice',
  params: { pictureSeed: { min: 1, max: 2000 } },
  variableWords: PICTURE_PATTERNS.map(({ name }) => name),
  deriveModel: ({ pictureSeed }) => {
    const random = createRandom(pictureSeed);
    // Only patterns that can be the answer, so that no outline is always wrong.
    const patterns = shuffleItems(
      PICTURE_PATTERNS.filter(({ variants }) => 2 in variants),
      random,
    );
    const correctGraph = generatePicture(random, [0, 2], [getItem(patterns, 0)]);
    const wrongGraphs = patterns.slice(1, 4).map((pattern) => generatePicture(random, [4, 6], [pattern]));
    return { correctGraph, graphs: shuffleItems([correctGraph, ...wrongGraphs], random) };
  },
  computeAnswer: ({ correctGraph }) => getChoiceId(correctGraph),
  buildChoices: ({ graphs }) => graphs.map((graph) => buildGraphChoice(graph)),
  buildQuestion: () => ({ text: `${STROKE_RULE} Which picture can you draw in one stroke?` }),
  buildHint: (model) => buildChoiceHint(model, UNPAIRED_TEXT),
  buildExplanation: ({ graphs, correctGraph }) => {
    const start = correctGraph.vertices.some(isOdd) ? 'at an odd dot' : 'anywhere';
    return buildChoiceExplanation(
      { graphs, correctGraph },
      {
        unpaired: UNPAIRED_TEXT,
        formatRejection,
        acceptance: `The ${correctGraph.name} has ${formatOddCount(correctGraph)}. That works!`,
        trace: `Start ${start}, and one stroke draws the ${correctGraph.name}.`,
      },
    );
  },
  listMistakes: ({ graphs }) =>
    graphs.map((graph) => ({ answer: getChoiceId(graph), feedback: formatRejection(graph) })),
});
