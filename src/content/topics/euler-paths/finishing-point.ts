import { orderBy } from 'es-toolkit';

import { animateRouteTrace } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems } from '../../../domain/random';
import { markGreen, markPink, translateShapes, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { generatePicture, isOdd, type Graph, type Vertex } from './euler-graph';
import {
  buildDegreeBadges,
  buildGraphFigure,
  buildLetter,
  buildRaisedPen,
  buildTarget,
  CHOICE_LETTERS,
  createPenTrace,
} from './graph-picture';
import {
  buildPairedFigure,
  buildRingedFigure,
  PAIRING_TEXT,
  STROKE_RULE,
  UNPAIRED_TEXT,
} from './graph-steps';

/** Moves a letter off its vertex, to make room for the degree. */
const LETTER_OFFSET = { x: -12, y: -23 };

function buildLetters(vertices: readonly Vertex[]): Shape[] {
  return vertices.map((vertex, index) => buildLetter(getItem(CHOICE_LETTERS, index), vertex));
}

/** Shows the degree of `vertex` only, so that a hint does not reveal the other odd vertex. */
function buildPairingStep(text: string, graph: Graph, vertex: Vertex): Step {
  return { text, shapes: buildPairedFigure(graph, vertex, [vertex]) };
}

export const finishingPoint = defineTemplate({
  id: 'euler-paths/finishing-point',
  title: 'Where does it end?',
  kind: 'choice',
  params: { pictureSeed: { min: 1, max: 1000 }, isReversed: { min: 0, max: 1 } },
  variableWords: CHOICE_LETTERS,
  deriveModel: ({ pictureSeed, isReversed }) => {
    const random = createRandom(pictureSeed);
    const graph = generatePicture(random, [2]);
    const forwardTrail = getItem(graph.trails, 0);
    const trail = isReversed ? [...forwardTrail].reverse() : forwardTrail;
    const end = getItem(trail, -1);
    const evenVertices = graph.vertices.filter((vertex) => !isOdd(vertex));
    // High degrees first, so that the answer is not simply the vertex with the most edges.
    const distractors = orderBy(shuffleItems(evenVertices, random), ['degree'], ['desc']);
    const letteredVertices = shuffleItems([end, ...distractors.slice(0, 3)], random);
    const endLetter = getItem(CHOICE_LETTERS, letteredVertices.indexOf(end));
    return {
      graph,
      trail,
      start: getItem(trail, 0),
      end,
      evenVertex: getItem(distractors, 0),
      letteredVertices,
      endLetter,
    };
  },
  computeAnswer: ({ endLetter }) => endLetter,
  buildChoices: () => CHOICE_LETTERS.map((letter) => ({ id: letter, label: `Dot ${letter}` })),
  buildQuestion: ({ graph, start, letteredVertices }) => ({
    text: `${STROKE_RULE} Koala draws this picture in one stroke, starting at the ${markPink('big pink dot')}. Which dot does Koala end on?`,
    picture: {
      shapes: [buildGraphFigure(graph), ...buildLetters(letteredVertices), buildTarget(start)],
      description: `A ${graph.name}. Lines at the pink dot: ${start.degree}. Lines at dots A to D: ${letteredVertices.map(({ degree }) => degree).join(', ')}.`,
    },
  }),
  buildHint: ({ graph, evenVertex, start }) => [
    buildPairingStep(PAIRING_TEXT, graph, evenVertex),
    buildPairingStep(UNPAIRED_TEXT, graph, start),
  ],
  buildExplanation: ({ graph, trail, evenVertex, start, end, endLetter }) => {
    const letters = translateShapes([buildLetter(endLetter, end, 'green')], LETTER_OFFSET);
    const trace = createPenTrace(graph, [...buildDegreeBadges(graph.vertices), ...letters]);
    return [
      buildPairingStep(PAIRING_TEXT, graph, evenVertex),
      buildPairingStep(UNPAIRED_TEXT, graph, start),
      {
        text: `Koala starts at one odd dot. The only other one is dot ${markGreen(endLetter)}.`,
        shapes: [...buildRingedFigure(graph), ...letters, buildRaisedPen(start)],
      },
      {
        text: `So the stroke must end at dot ${markGreen(endLetter)}.`,
        ...animateRouteTrace({ ...trace, points: trail }),
      },
    ];
  },
  listMistakes: () =>
    CHOICE_LETTERS.map((answer) => ({
      answer,
      feedback: 'That dot is even, so there is always a way out again.',
    })),
});
