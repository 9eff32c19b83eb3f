import { range } from 'es-toolkit';

import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { applyMotion, markGreen, translateShapes, type Shape, type Step } from '../../../scene';
import { buildListRows, getRowSum } from './ordered-list';
import { formatSplit } from './piles';

const LIST_HEIGHT = 166;
/** A longer list moves up and replaces the piles, to make space for its total. */
const MAX_ROW_COUNT_WITH_PILES = 2;
/** A longer row omits the spaces within its entries, which allows a larger font. */
const MAX_SPACED_ROW_LENGTH = 5;

interface SplitList {
  /** Every split in order, as pile sizes, grouped into the rows of the list. */
  rows: number[][][];
  /** Draws one split, standing on y = 0 and at most 72 tall. */
  buildSplit: (sizes: readonly number[]) => Shape[];
}

type Animation = Omit<Step, 'text'>;

export interface SplitAnimations {
  firstSplit: Animation;
  /** The piles of the second split, before it is added to the list. */
  secondSplit: Animation;
  firstRow: Animation;
  otherRows: Animation;
  /** Every entry, with space below for an equation. */
  fullList: Shape[];
  totalStep: Step;
}

/** The piles change from split to split while the list below them fills up. */
export function animateSplitList({ rows, buildSplit }: SplitList): SplitAnimations {
  const separator = getItem(rows, 0).length > MAX_SPACED_ROW_LENGTH ? ',' : ', ';
  const listRows = buildListRows(
    rows.map((row) => row.map((sizes) => formatSplit(sizes, separator))),
    LIST_HEIGHT,
  );
  const firstRowShapes = applyMotion(getItem(listRows, 0), { sequenceIndex: 1 });

  function buildFrame(sizes: readonly number[], list: Shape[]): Shape[] {
    return [...translateShapes(buildSplit(sizes), { y: -9 }), ...list];
  }
  function buildRowFrame(rowIndex: number): Shape[] {
    return buildFrame(getItem(getItem(rows, rowIndex), -1), listRows.slice(0, rowIndex + 1).flat());
  }

  const splitFrames = getItem(rows, 0)
    .slice(0, -1)
    .map((sizes, index) => buildFrame(sizes, firstRowShapes.slice(0, index + 1)));
  const rowFrames = range(rows.length).map(buildRowFrame);
  const raisedList = translateShapes(applyMotion(listRows.flat(), { sequenceIndex: 0 }), { y: -66 });
  const fullList = rows.length <= MAX_ROW_COUNT_WITH_PILES ? getItem(rowFrames, -1) : raisedList;
  return {
    firstSplit: { shapes: getItem(splitFrames, 0) },
    secondSplit: { shapes: buildFrame(getItem(rows.flat(), 1), firstRowShapes.slice(0, 1)) },
    firstRow: { frames: splitFrames.slice(1), shapes: getItem(rowFrames, 0) },
    otherRows: { frames: rowFrames.slice(1, -1), shapes: getItem(rowFrames, -1) },
    fullList,
    totalStep: buildTotalStep(rows, fullList),
  };
}

function buildTotalStep(rows: SplitList['rows'], list: Shape[]): Step {
  const { expression, result } = getRowSum(rows);
  if (rows.length === 1) {
    return {
      text: `The list has ${markGreen(result)} ways.`,
      shapes: appendNote(list, { text: `${result} ways`, tone: 'green' }),
    };
  }
  return {
    text: `The list has ${expression} = ${markGreen(result)} ways.`,
    shapes: appendEquation(list, { expression, result }),
  };
}
