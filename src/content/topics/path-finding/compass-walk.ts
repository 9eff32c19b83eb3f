import { range } from 'es-toolkit';

import { listCells } from '../../../diagrams/grid';
import { includesCell, subtractCells } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import { createRandom, shuffleItems } from '../../../domain/random';
import { createSprite, markGreen, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { COMPASS_DIRECTIONS } from './compass';
import {
  buildFinishedWalk,
  buildMapAfterMoves,
  buildMoveStep,
  buildQuestionMap,
  formatMove,
  isCellOnWalk,
  listMoves,
  MAP_SIZE,
  type CompassMap,
} from './compass-map';

const SNACKS = [
  'carrot',
  'cookie',
  'doughnut',
  'lemon',
  'popcorn',
  'pear',
  'tangerine',
  'strawberry',
  'pineapple',
] as const;
const MOVE_COUNT = 4;
const CHOICE_COUNT = 4;

/** Returns the first element of shuffledIndices that differs from index by 1. */
function getAdjacentIndex(shuffledIndices: readonly number[], index: number): number {
  const adjacentIndices = shuffledIndices.filter((candidate) => Math.abs(candidate - index) === 1);
  return getItem(adjacentIndices, 0);
}

function buildCompassStep(map: CompassMap): Step {
  return {
    text: 'North is up and south is down. East is right and west is left.',
    shapes: buildMapAfterMoves(map, 0),
  };
}

export const compassWalk = defineTemplate({
  id: 'path-finding/compass-walk',
  title: 'Follow the compass',
  kind: 'choice',
  params: { layoutSeed: { min: 1, max: 2000 } },
  variableWords: [...COMPASS_DIRECTIONS, ...SNACKS],
  deriveModel: ({ layoutSeed }) => {
    const random = createRandom(layoutSeed);
    const rows = shuffleItems(range(MAP_SIZE.rowCount), random);
    const columns = shuffleItems(range(MAP_SIZE.columnCount), random);
    // The moves alternate between a change of column and a change of row.
    const stops = range(MOVE_COUNT + 1).map((index) => ({
      row: getItem(rows, Math.floor(index / 2)),
      column: getItem(columns, Math.ceil(index / 2)),
    }));
    const end = getItem(stops, -1);
    // A block of 2 x 2 cells, with `end` first.
    const choiceCells = [end.row, getAdjacentIndex(rows, end.row)].flatMap((row) =>
      [end.column, getAdjacentIndex(columns, end.column)].map((column) => ({ row, column })),
    );
    const freeCells = subtractCells(listCells(MAP_SIZE), choiceCells).filter(
      (cell) => !isCellOnWalk(stops, cell),
    );
    const itemCells = [...choiceCells, ...shuffleItems(freeCells, random)];
    const snacks = shuffleItems(SNACKS, random);
    const items = snacks.map((sprite, index) => ({ ...getItem(itemCells, index), sprite }));
    return { map: { stops, items }, snack: getItem(snacks, 0), choiceSnacks: snacks.slice(0, CHOICE_COUNT) };
  },
  satisfiesConstraint: ({ map }) => !includesCell(map.items, getItem(map.stops, 0)),
  computeAnswer: ({ snack }) => snack,
  buildChoices: ({ choiceSnacks }) =>
    choiceSnacks.map((name) => ({
      id: name,
      label: name,
      shapes: [createSprite({ id: name, name, size: 56 })],
    })),
  buildQuestion: ({ map }) => ({
    text: `Each hop is one square. Frog hops ${listMoves(map).map(formatMove).join(', then ')}. Which snack does Frog end on?`,
    picture: {
      shapes: buildQuestionMap(map),
      description: 'Frog and some snacks on a grid, beside a compass with north at the top.',
    },
  }),
  buildHint: ({ map }) => [buildCompassStep(map), buildMoveStep(map, 0)],
  buildExplanation: ({ map, snack }) => [
    buildCompassStep(map),
    ...range(MOVE_COUNT).map((moveIndex) => buildMoveStep(map, moveIndex)),
    { text: `Frog ends on the ${markGreen(snack)}.`, shapes: buildFinishedWalk(map, snack) },
  ],
  listMistakes: ({ choiceSnacks }) =>
    choiceSnacks.map((answer) => ({
      answer,
      feedback: 'That is close. Count a hop each time Frog lands on a new square.',
    })),
});
