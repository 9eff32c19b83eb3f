import { range, sum, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listChoiceIdsByLabel, parseNumbers } from '../../../../test/read-question';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { enumerateParams } from '../../../domain/params';
import { impossibleScore } from './impossible-score';
import { reachableSquare } from './reachable-square';
import { templates } from './templates';

const ODD_NUMBERS = range(1, 400, 2);
const CELLS = range(1, 4).flatMap((row) => range(1, 7).map((column) => ({ row, column })));

function pressSwitch(startsOn, pressCount) {
  return range(pressCount).reduce((isOn) => !isOn, startsOn);
}

function findCell(description, label) {
  const [row, column] = parseNumbers(description.split(label)[1]);
  return { row, column };
}

function getManhattanDistance(first, second) {
  return Math.abs(first.row - second.row) + Math.abs(first.column - second.column);
}

describeSolvers(templates, {
  'count-odd-numbers': ({ numbers: [limit], question }) => [
    parseNumbers(question.picture?.description).filter(
      (value) => value > limit && ODD_NUMBERS.includes(value),
    ).length,
  ],

  'evens-in-range': ({ numbers: [first, last] }) => [
    range(0, 100, 2).filter((value) => value >= first && value <= last).length,
  ],

  'parity-of-sum': ({ text, question }) =>
    listChoiceIdsByLabel(
      question,
      (label) => ODD_NUMBERS.includes(sum(parseNumbers(label))) === text.includes('odd'),
    ),

  'lamp-after-presses': ({ text, numbers: [pressCount] }) => [
    pressSwitch(text.startsWith('A lamp is on'), pressCount) ? 'on' : 'off',
  ],

  'count-lit-lamps': ({ text, question }) => {
    const startsOn = text.startsWith('All these lamps are on');
    return [
      parseNumbers(question.picture?.description).filter((pressCount) => pressSwitch(startsOn, pressCount))
        .length,
    ];
  },

  'consecutive-odd-numbers': ({ numbers: [total] }) =>
    ODD_NUMBERS.filter((value, index) => ODD_NUMBERS[index - 1] + value === total),

  'impossible-score': ({ numbers: [ballCount], question }) => {
    const ringScores = parseNumbers(question.picture?.description);
    const totals = range(ballCount).reduce(
      (previousTotals) => uniq(previousTotals.flatMap((total) => ringScores.map((score) => total + score))),
      [0],
    );
    return listChoiceIdsByLabel(question, (label) => !totals.includes(Number(label)));
  },

  'reachable-square': ({ numbers: [stepCount], question }) => {
    const description = question.picture?.description;
    const finalCells = range(stepCount).reduce(
      (cells) =>
        CELLS.filter((candidate) => cells.some((cell) => getManhattanDistance(cell, candidate) === 1)),
      [findCell(description, 'crab')],
    );
    return listChoiceIdsByLabel(question, (label) =>
      finalCells.some((cell) => getManhattanDistance(cell, findCell(description, label)) === 0),
    );
  },
});

describe('impossibleScore', () => {
  it('has two odd choices when outerScore is even', () => {
    const paramSets = [...enumerateParams(impossibleScore)].filter(({ outerScore }) => outerScore % 2 === 0);

    const oddChoiceCounts = paramSets.map(
      (params) =>
        listChoiceIdsByLabel(impossibleScore.createQuestion(params), (label) => label % 2 === 1).length,
    );

    expect(uniq(oddChoiceCounts)).toEqual([2]);
  });
});

describe('reachableSquare', () => {
  it('fills every cell of the question picture with one color', () => {
    const { picture } = reachableSquare.createQuestion({
      startIndex: 0,
      stepCount: 7,
      layoutIndex: 0,
      itemIndex: 0,
    });

    const parts = picture.shapes.flatMap(({ drawing }) => drawing.children ?? []);
    const cells = filterByIdPrefix(parts, 'cell');
    expect(uniq(cells.map(({ drawing }) => drawing.fill))).toHaveLength(1);
  });
});
