import { uniq } from 'es-toolkit';

import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import type { Cell } from '../../../diagrams/grid';
import { describeCells, mirrorCells, subtractCells } from '../../../diagrams/polyomino';
import { getPermutation } from '../../../domain/lists';
import { scaleShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildSheets, buildSingleSheet, SHEET_CELLS, SHEET_SIZE } from './dotted-sheets';

/** The number of ways to select five of SHEET_CELLS in order. */
const ORDER_COUNT = 15_120;

export const clearSheets = defineTemplate({
  id: 'symmetry/clear-sheets',
  title: 'See-through sheets',
  kind: 'choice',
  params: { leftCount: { min: 2, max: 3 }, cellOrder: { min: 0, max: ORDER_COUNT - 1 } },
  deriveModel: ({ leftCount, cellOrder }) => {
    const stackedCells = getPermutation(SHEET_CELLS, cellOrder).slice(0, leftCount + 2);
    const leftCells = mirrorCells(stackedCells.slice(0, leftCount), SHEET_SIZE);
    const rightCells = stackedCells.slice(leftCount);
    function overlayCells(cells: Cell[]): Cell[] {
      return [...rightCells, ...subtractCells(cells, rightCells)];
    }
    const translatedCells = overlayCells(leftCells);
    const rowReversedCells = overlayCells(
      leftCells.map(({ row, column }) => ({ row: SHEET_SIZE - 1 - row, column })),
    );
    const mirroredCells = mirrorCells(stackedCells, SHEET_SIZE);
    return {
      leftCells,
      rightCells,
      stackedCells,
      translatedCells,
      rowReversedCells,
      mirroredCells,
      options: [stackedCells, translatedCells, rowReversedCells, mirroredCells],
    };
  },
  satisfiesConstraint: ({ options }) => uniq(options.map(describeCells)).length === options.length,
  computeAnswer: ({ stackedCells }) => describeCells(stackedCells),
  buildQuestion: (model) => ({
    text: 'These sheets are see-through. Cat flips the left sheet onto the right one, like a page. What does Cat see?',
    picture: {
      shapes: scaleShapes(buildSheets(model, 'blue', false), 0.7),
      description: `Dots on the left sheet: ${describeCells(model.leftCells)} Dots on the right sheet: ${describeCells(model.rightCells)}`,
    },
  }),
  buildChoices: ({ options }) =>
    sortChoices(
      options.map((cells) => ({
        id: describeCells(cells),
        label: `Dots. ${describeCells(cells)}`,
        shapes: scaleShapes(buildSingleSheet(cells), 0.54),
      })),
    ),
  buildHint: ({ leftCells, rightCells }) => {
    const singleDot = {
      leftCells: leftCells.filter(({ column }) => column !== 1).slice(0, 1),
      rightCells: [],
    };
    return [
      {
        text: 'The right sheet stays still. Only the dots on the left sheet move.',
        shapes: buildSheets({ leftCells, rightCells }, 'pink', false),
      },
      {
        text: 'Follow one dot as the sheet flips. Now do the same for the others.',
        frames: [buildSheets(singleDot, 'pink', false)],
        shapes: buildSheets(singleDot, 'pink', true),
      },
    ];
  },
  buildExplanation: (model) => [
    {
      text: 'The right sheet stays still. Only the dots on the left sheet move.',
      shapes: buildSheets(model, 'pink', false),
    },
    {
      text: 'Flip! Each dot stays in its row, and lands just as far from the line.',
      shapes: buildSheets(model, 'pink', true),
    },
    {
      text: 'Cat sees the dots of both sheets together.',
      shapes: attachVerdict(buildSheets(model, 'blue', true), true),
    },
  ],
  listMistakes: ({ translatedCells, rowReversedCells, mirroredCells }) => [
    {
      answer: describeCells(translatedCells),
      feedback: 'That slides the sheet across. A flip swaps its left and right.',
    },
    {
      answer: describeCells(rowReversedCells),
      feedback: 'That swaps top and bottom. Each dot must stay in its row.',
    },
    {
      answer: describeCells(mirroredCells),
      feedback: 'That flips the wrong sheet. The right sheet stays still.',
    },
  ],
});
