import { uniq, uniqBy } from 'es-toolkit';

import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import { listCells, type Cell } from '../../../diagrams/grid';
import { describeCells } from '../../../diagrams/polyomino';
import { getItem } from '../../../domain/lists';
import { markGreen, scaleShapes, type Point, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildFoldingStrip, buildPaper, buildQuarter, QUARTERS, type Paper } from './folded-paper';

const HOLE_CELLS = listCells({ rowCount: 2, columnCount: 2 });
const SLIDE_FEEDBACK = 'Some of those holes slid across. Opening a fold flips them, like a mirror.';

/** How holes are copied across each crease. The first rule is the correct one. */
interface UnfoldRule {
  translatesX?: boolean;
  translatesY?: boolean;
  skippedAxis?: 'x' | 'y';
}

const UNFOLD_RULES: UnfoldRule[] = [
  {},
  { translatesX: true, translatesY: true },
  { skippedAxis: 'x' },
  { translatesX: true },
  { translatesY: true },
  { skippedAxis: 'y' },
];

function listQuarterHoles(
  { baseQuarter, holes }: Paper,
  quarter: Point,
  { translatesX, translatesY, skippedAxis }: UnfoldRule,
): Cell[] {
  if (skippedAxis && quarter[skippedAxis] !== baseQuarter[skippedAxis]) return [];
  return holes.map(({ row, column }) => ({
    row: translatesY && quarter.y !== baseQuarter.y ? 1 - row : row,
    column: translatesX && quarter.x !== baseQuarter.x ? 1 - column : column,
  }));
}

/** Converts a quarter's holes to cells of the whole 4 x 4 sheet. */
function listSheetCells(holes: Cell[], quarter: Point): Cell[] {
  return holes.map(({ row, column }) => ({
    row: quarter.y < 0 ? 1 - row : 2 + row,
    column: quarter.x < 0 ? 1 - column : 2 + column,
  }));
}

function describeSheet(paper: Paper, rule: UnfoldRule): string {
  return describeCells(
    QUARTERS.flatMap((quarter) => listSheetCells(listQuarterHoles(paper, quarter, rule), quarter)),
  );
}

function buildFirstSteps(paper: Paper): Step[] {
  return [
    {
      text: 'Two folds make four layers. The punch goes through them all.',
      frames: [0, 1, 2].map((foldCount) => buildPaper({ ...paper, holes: [] }, foldCount)),
      shapes: buildPaper(paper, 2),
    },
    { text: 'Open the last fold first. Each hole gets a mirror twin.', shapes: buildPaper(paper, 1) },
  ];
}

export const punchedPaper = defineTemplate({
  id: 'symmetry/punched-paper',
  title: 'Fold and punch',
  kind: 'choice',
  // Equal hole indexes give a single hole.
  params: {
    quarterIndex: { min: 0, max: 3 },
    firstHoleIndex: { min: 0, max: 3 },
    secondHoleIndex: { min: 0, max: 3 },
  },
  deriveModel: ({ quarterIndex, firstHoleIndex, secondHoleIndex }) => {
    const holes = uniq([firstHoleIndex, secondHoleIndex]).map((index) => getItem(HOLE_CELLS, index));
    const paper = { baseQuarter: getItem(QUARTERS, quarterIndex), holes };
    const candidates = UNFOLD_RULES.map((rule) => ({ id: describeSheet(paper, rule), rule }));
    return { paper, options: sortChoices(uniqBy(candidates, ({ id }) => id).slice(0, 4)) };
  },
  satisfiesConstraint: ({ firstHoleIndex, secondHoleIndex }) => firstHoleIndex <= secondHoleIndex,
  computeAnswer: ({ paper }) => describeSheet(paper, {}),
  buildQuestion: ({ paper }) => ({
    text: 'Rabbit folds some paper two times and uses a hole punch. What does the opened paper look like?',
    picture: {
      shapes: buildFoldingStrip(paper),
      description: `Paper with four rows and four columns is folded into one quarter. Holes: ${describeCells(listSheetCells(paper.holes, paper.baseQuarter))}`,
    },
  }),
  buildChoices: ({ paper, options }) =>
    options.map(({ id, rule }) => {
      const quarters = QUARTERS.map((quarter, index) =>
        buildQuarter(`quarter-${index}`, listQuarterHoles(paper, quarter, rule), quarter),
      );
      return { id, label: `Holes. ${id}`, shapes: scaleShapes(quarters, 0.39) };
    }),
  buildHint: ({ paper }) => buildFirstSteps(paper),
  buildExplanation: ({ paper }) => [
    ...buildFirstSteps(paper),
    { text: 'Open the other fold. Each hole gets a mirror twin.', shapes: buildPaper(paper, 0) },
    {
      text: `There are ${markGreen(QUARTERS.length * paper.holes.length)} holes, and they match across both folds.`,
      shapes: attachVerdict(buildPaper(paper, 0), true),
    },
  ],
  listMistakes: ({ options }) =>
    options.map(({ id, rule }) => ({
      answer: id,
      feedback: rule.skippedAxis
        ? 'That has too few holes. The punch goes through four layers.'
        : SLIDE_FEEDBACK,
    })),
});
