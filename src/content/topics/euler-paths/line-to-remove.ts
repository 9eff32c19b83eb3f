import { partition, without } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems } from '../../../domain/random';
import {
  createPolyline,
  interpolatePoint,
  markGreen,
  markPink,
  sequenceShapes,
  TONES,
  type Point,
  type Shape,
  type Step,
  type Tone,
} from '../../../scene';
import { defineTemplate } from '../../define-template';
import { generatePicture, isOdd, type Edge, type Graph } from './euler-graph';
import { buildGraphFigure, CHOICE_LETTERS } from './graph-picture';
import { buildRingedFigure, buildUnpairedStep, formatOddCount, STROKE_RULE } from './graph-steps';

/** The distance that a letter keeps from the midpoint of every other edge, so that it labels one edge only. */
const MIN_LETTER_CLEARANCE = 29;
const HIGHLIGHT_INSET = 13;

function getMidpoint({ from, to }: Edge): Point {
  return interpolatePoint(from, to, 0.5);
}

function hasRoomForLetter({ edges }: Graph, edge: Edge): boolean {
  const midpoint = getMidpoint(edge);
  return without(edges, edge)
    .map(getMidpoint)
    .every(({ x, y }) => Math.hypot(x - midpoint.x, y - midpoint.y) >= MIN_LETTER_CLEARANCE);
}

function joinsOddVertices({ from, to }: Edge): boolean {
  return isOdd(from) && isOdd(to);
}

/** A square tag, which cannot be mistaken for a vertex. */
function buildTag(letter: string, edge: Edge, tone: Tone): Shape {
  return buildCard({
    id: `letter-${letter}`,
    text: letter,
    tone,
    width: 19,
    height: 18,
    fontSize: 15,
    ...getMidpoint(edge),
  });
}

/** Highlights an edge between its vertices, and tags it. */
function buildLetteredEdge(letter: string, edge: Edge, tone: Tone): Shape[] {
  const { from, to } = edge;
  const inset = HIGHLIGHT_INSET / Math.hypot(to.x - from.x, to.y - from.y);
  const points = [inset, 1 - inset].map((fraction) => interpolatePoint(from, to, fraction));
  return [
    createPolyline({ id: `edge-${letter}`, points, stroke: TONES[tone].bright, strokeWidth: 7 }),
    buildTag(letter, edge, tone),
  ];
}

function buildLetters(edges: readonly Edge[]): Shape[] {
  return edges.flatMap((edge, index) => buildLetteredEdge(getItem(CHOICE_LETTERS, index), edge, 'orange'));
}

/** The graph without `edge`, which remains as a dashed line, and with the degrees that result. */
function buildRemoval(graph: Graph, edge: Edge): Shape[] {
  const ends = [edge.from, edge.to];
  const vertices = graph.vertices.map((vertex) =>
    ends.includes(vertex) ? { ...vertex, degree: vertex.degree - 1 } : vertex,
  );
  return [
    createPolyline({
      id: 'removed-edge',
      points: ends,
      stroke: TONES.grey.bright,
      isDashed: true,
      entrance: 'fade',
    }),
    ...buildRingedFigure({ vertices, edges: without(graph.edges, edge) }),
  ];
}

function buildHintSteps(graph: Graph, letteredEdges: readonly Edge[]): Step[] {
  return [
    {
      text: `There are ${formatOddCount(graph)}. A stroke has only 2 ends.`,
      shapes: buildRingedFigure(graph),
    },
    {
      text: 'Rubbing out a line changes both its dots. Two odd dots must turn even.',
      shapes: [...buildRingedFigure(graph), ...sequenceShapes(buildLetters(letteredEdges))],
    },
  ];
}

export const lineToRemove = defineTemplate({
  id: 'euler-paths/line-to-remove',
  title: 'Rub out one line',
  kind: 'choice',
  params: { pictureSeed: { min: 1, max: 2000 } },
  variableWords: CHOICE_LETTERS,
  deriveModel: ({ pictureSeed }) => {
    const random = createRandom(pictureSeed);
    const graph = generatePicture(random, [4]);
    const [correctEdges, wrongEdges] = partition(shuffleItems(graph.edges, random), joinsOddVertices);
    const letteredEdges = shuffleItems([...correctEdges.slice(0, 1), ...wrongEdges.slice(0, 3)], random);
    return { graph, letteredEdges, answerIndex: letteredEdges.findIndex(joinsOddVertices) };
  },
  satisfiesConstraint: ({ graph, letteredEdges }) =>
    letteredEdges.length === CHOICE_LETTERS.length &&
    letteredEdges.every((edge) => hasRoomForLetter(graph, edge)),
  computeAnswer: ({ answerIndex }) => getItem(CHOICE_LETTERS, answerIndex),
  buildChoices: () => CHOICE_LETTERS.map((letter) => ({ id: letter, label: `Line ${letter}` })),
  buildQuestion: ({ graph, letteredEdges }) => ({
    text: `${STROKE_RULE} Which orange line can you rub out, so that the rest takes just one stroke?`,
    picture: {
      shapes: [buildGraphFigure(graph), ...buildLetters(letteredEdges)],
      description: `A ${graph.name}. Lines at the two ends of A to D: ${letteredEdges.map(({ from, to }) => `${from.degree} and ${to.degree}`).join(', ')}.`,
    },
  }),
  buildHint: ({ graph, letteredEdges }) => buildHintSteps(graph, letteredEdges),
  buildExplanation: ({ graph, letteredEdges, answerIndex }) => {
    const edge = getItem(letteredEdges, answerIndex);
    const letter = getItem(CHOICE_LETTERS, answerIndex);
    return [
      buildUnpairedStep(graph),
      ...buildHintSteps(graph, letteredEdges),
      {
        text: `Of the orange lines, only line ${markGreen(letter)} joins two odd dots.`,
        shapes: [...buildRingedFigure(graph), ...buildLetteredEdge(letter, edge, 'green')],
      },
      {
        text: `Rub out line ${markGreen(letter)}. Just ${markPink(2)} odd dots are left, so one stroke is enough.`,
        shapes: appendNote([...buildRemoval(graph, edge), buildTag(letter, edge, 'green')], {
          text: '2 odd dots: one stroke',
          tone: 'green',
          syncWord: 'Just',
        }),
      },
    ];
  },
  listMistakes: () =>
    CHOICE_LETTERS.map((answer) => ({ answer, feedback: 'Rubbing that out turns an even dot odd.' })),
});
