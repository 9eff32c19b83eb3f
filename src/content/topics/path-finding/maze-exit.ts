import { buildRouteTrace, continueRouteTrace } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import { createRandom } from '../../../domain/random';
import { markGreen, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { generateMaze, type Maze } from './maze';
import { buildGates, buildMaze, buildWalker, createSolutionTrace, GATE_NAMES } from './maze-picture';

/** A shorter branch leaves its gate in an enclosure that is small enough to rule out without a search. */
const MIN_BRANCH_LENGTH = 4;

function buildUnsolvedMaze(maze: Maze, fillDepth: number): Shape[] {
  return [...buildMaze(maze, fillDepth), ...buildGates(), buildWalker()];
}

function buildFloodFillSteps(maze: Maze, fillDepth: number): Step[] {
  return [
    { text: 'Colour the squares that Tiger can step to.', shapes: buildUnsolvedMaze(maze, 2) },
    {
      text: 'Spread the colour through every gap, but never through a wall.',
      shapes: buildUnsolvedMaze(maze, fillDepth),
    },
  ];
}

export const mazeExit = defineTemplate({
  id: 'path-finding/maze-exit',
  title: 'The ice maze',
  kind: 'choice',
  params: { gateIndex: { min: 0, max: GATE_NAMES.length - 1 }, layoutSeed: { min: 1, max: 500 } },
  variableWords: GATE_NAMES,
  deriveModel: ({ gateIndex, layoutSeed }) => ({
    maze: generateMaze(createRandom(layoutSeed), gateIndex),
    gateName: getItem(GATE_NAMES, gateIndex),
  }),
  satisfiesConstraint: ({ maze }) => maze.minBranchLength >= MIN_BRANCH_LENGTH,
  computeAnswer: ({ gateName }) => gateName,
  buildChoices: () => GATE_NAMES.map((name) => ({ id: name, label: `Gate ${name}` })),
  buildQuestion: ({ maze }) => ({
    text: 'Tiger is in an ice maze and cannot climb the walls. Which gate can Tiger reach?',
    picture: {
      shapes: buildUnsolvedMaze(maze, 0),
      description: 'Tiger in the middle of a maze, with gates A, B, C and D at its corners.',
    },
  }),
  buildHint: ({ maze }) => buildFloodFillSteps(maze, 4),
  buildExplanation: ({ maze, gateIndex, gateName }) => {
    const trace = createSolutionTrace(maze, gateIndex);
    return [
      ...buildFloodFillSteps(maze, Infinity),
      { text: 'Walls keep the colour away from three gates.', shapes: buildRouteTrace(trace, 0) },
      { text: `So Tiger can only reach gate ${markGreen(gateName)}.`, ...continueRouteTrace(trace) },
    ];
  },
  listMistakes: () =>
    GATE_NAMES.map((answer) => ({ answer, feedback: 'A wall blocks every way to that gate.' })),
});
