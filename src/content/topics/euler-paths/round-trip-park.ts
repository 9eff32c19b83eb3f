import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems, type Random } from '../../../domain/random';
import { createRect } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { createGraph, drawSign, listVariants, type Graph } from './euler-graph';
import { buildChoiceExplanation, buildChoiceHint, buildGraphChoice, getChoiceId } from './graph-choices';
import { formatOddCount } from './graph-steps';
import { PARK_PATTERN } from './patterns';

const LAWN_COLOR = '#BDEBC8';
const UNPAIRED_TEXT = 'On a round trip, every way in needs a way out. So no dot can be odd.';

function formatRejection(graph: Graph): string {
  return `This park has ${formatOddCount(graph)}. No round trip here!`;
}

/** Returns parkCount different parks with oddCount odd vertices each. */
function generateParks(random: Random, oddCount: number, parkCount: number): Graph[] {
  return shuffleItems(listVariants([PARK_PATTERN], [oddCount]), random)
    .slice(0, parkCount)
    .map((variant) => createGraph(variant, { x: drawSign(random), y: drawSign(random) }));
}

export const roundTripPark = defineTemplate({
  id: 'euler-paths/round-trip-park',
  title: 'Round the moon park',
  kind: 'choice',
  params: { parkSeed: { min: 1, max: 2000 } },
  deriveModel: ({ parkSeed }) => {
    const random = createRandom(parkSeed);
    const correctGraph = getItem(generateParks(random, 0, 1), 0);
    const wrongGraphs = [...generateParks(random, 2, 2), ...generateParks(random, 4, 1)];
    return { correctGraph, graphs: shuffleItems([correctGraph, ...wrongGraphs], random) };
  },
  computeAnswer: ({ correctGraph }) => getChoiceId(correctGraph),
  buildChoices: ({ graphs }) => {
    const lawn = createRect({ id: 'lawn', width: 292, height: 184, radius: 24, fill: LAWN_COLOR });
    return graphs.map((graph) => buildGraphChoice(graph, [lawn]));
  },
  buildQuestion: () => ({
    text: 'The lines are paths in four moon parks. A round trip uses every path exactly once, and ends where it started. Which park has a round trip?',
  }),
  buildHint: (model) => buildChoiceHint(model, UNPAIRED_TEXT),
  buildExplanation: (model) =>
    buildChoiceExplanation(model, {
      unpaired: UNPAIRED_TEXT,
      formatRejection,
      acceptance: 'In this park, every dot is even.',
      trace: 'So you can walk every path and get back to the start.',
    }),
  listMistakes: ({ graphs }) =>
    graphs.map((graph) => ({ answer: getChoiceId(graph), feedback: formatRejection(graph) })),
});
