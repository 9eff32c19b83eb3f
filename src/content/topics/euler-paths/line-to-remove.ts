import { partition } from 'es-toolkit';

import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems } from '../../../domain/random';
import { markGreen, markPink, sequenceShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { generatePicture, isOdd, type Edge } from './euler-graph';
import { buildGraphFigure, CHOICE_LETTERS } from './graph-picture';
import {
  buildPairedFigure,
  buildRingedFigure,
  buildUnpairedStep,
  formatOddCount,
  STROKE_RULE,
} from './graph-steps';
import { buildLetters, buildRemoval, buildTag, hasLetterClearance } from './lettered-edges';

const REMOVAL_TEXT = 'Rubbing out a line changes both its dots. Two odd dots must turn even.';

function joinsOddVertices({ from, to }: Edge): boolean {
  return isOdd(from) && isOdd(to);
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
    letteredEdges.every((edge) => hasLetterClearance(graph, edge)),
  computeAnswer: ({ answerIndex }) => getItem(CHOICE_LETTERS, answerIndex),
  buildChoices: () => CHOICE_LETTERS.map((letter) => ({ id: letter, label: `Line ${letter}` })),
  buildQuestion: ({ graph, letteredEdges }) => ({
    text: `${STROKE_RULE} Which orange line can you rub out, so that the rest takes just one stroke?`,
    picture: {
      shapes: [buildGraphFigure(graph), ...buildLetters(letteredEdges)],
      description: `A ${graph.name}. Lines at the two ends of A to D: ${letteredEdges.map(({ from, to }) => `${from.degree} and ${to.degree}`).join(', ')}.`,
    },
  }),
  buildHint: ({ graph, letteredEdges }) => {
    const oddVertex = getItem(graph.vertices.filter(isOdd), 0);
    return [
      {
        text: `This dot is ${markPink('odd')}. Find the other odd dots. One stroke allows only 2.`,
        shapes: buildPairedFigure(graph, oddVertex, [oddVertex]),
      },
      {
        text: REMOVAL_TEXT,
        shapes: [buildGraphFigure(graph), ...sequenceShapes(buildLetters(letteredEdges))],
      },
    ];
  },
  buildExplanation: ({ graph, letteredEdges, answerIndex }) => {
    const edge = getItem(letteredEdges, answerIndex);
    const letter = getItem(CHOICE_LETTERS, answerIndex);
    const figure = buildRingedFigure(graph);
    return [
      buildUnpairedStep(graph),
      { text: `There are ${formatOddCount(graph)}. A stroke has only 2 ends.`, shapes: figure },
      { text: REMOVAL_TEXT, shapes: [...figure, ...sequenceShapes(buildLetters(letteredEdges))] },
      {
        text: `Of the orange lines, only line ${markGreen(letter)} joins two odd dots.`,
        shapes: [...figure, ...buildLetters(letteredEdges, edge)],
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
