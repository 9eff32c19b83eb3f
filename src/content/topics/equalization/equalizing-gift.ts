import { createCalculation } from '../../../diagrams/calculation';
import type { CharacterName } from '../../../diagrams/character';
import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markGreen, markPink, markPurple, type Shape, type Step } from '../../../scene';
import { buildAcornRows, type AcornRows } from './acorn-rows';
import { buildSpanBracket } from './row-spans';

/** A gift after which giver and receiver have the same number of acorns. */
export interface EqualizingGift {
  giver: CharacterName;
  receiver: CharacterName;
  giftCount: number;
  /** What each of them has after the gift. */
  equalCount: number;
  /** 1 if the question asks for the giver's starting amount, 0 for the receiver's. */
  isGiverAsked: number;
}

interface RowLabels {
  giver: string | number;
  receiver: string | number;
}

function buildLabelledRows(gift: EqualizingGift, movedCount: number, labels: RowLabels): Shape[] {
  const { giver, receiver, giftCount } = gift;
  const model: AcornRows = {
    rows: [
      { name: giver, sackLabel: '', startCount: 2 * giftCount, endCount: giftCount },
      { name: receiver, sackLabel: '', startCount: 0, endCount: giftCount },
    ],
    columnCount: 2 * giftCount,
  };
  const giverSpan = { rowIndex: 0, count: 2 * giftCount - movedCount, includesSack: true };
  const receiverSpan = { rowIndex: 1, count: movedCount, includesSack: true };
  return [
    ...buildAcornRows(model, movedCount),
    ...buildSpanBracket(model, { ...giverSpan, id: 'giver-total', label: labels.giver, tone: 'blue' }),
    ...buildSpanBracket(model, {
      ...receiverSpan,
      id: 'receiver-total',
      label: labels.receiver,
      tone: 'pink',
    }),
  ];
}

/** The gift is in the giver's row. A bracket labels the total of each row. */
export function buildRowsBeforeGift(gift: EqualizingGift, labels: RowLabels): Shape[] {
  return buildLabelledRows(gift, 0, labels);
}

/** The gift is in the receiver's row, so the rows are equally long. A bracket labels the total of each row. */
export function buildRowsAfterGift(gift: EqualizingGift, labels: RowLabels): Shape[] {
  return buildLabelledRows(gift, gift.giftCount, labels);
}

/** Undoes the gift, and calculates the starting amount that the question asks for. */
export function buildUndoStep(gift: EqualizingGift): Step {
  const { equalCount, giftCount, isGiverAsked } = gift;
  const askedRole = isGiverAsked ? 'giver' : 'receiver';
  const startCounts = { giver: equalCount + giftCount, receiver: equalCount - giftCount };
  const start = isGiverAsked
    ? createCalculation(`${markBlue(equalCount)} + ${markPurple(giftCount)}`, startCounts.giver)
    : createCalculation(`${markPink(equalCount)} − ${markPurple(giftCount)}`, startCounts.receiver);
  const labels = { ...startCounts, [askedRole]: markGreen(start.result) };
  return {
    text: `Send the gift back. At first, ${gift[askedRole]} had ${start.text}.`,
    shapes: appendEquation(buildRowsBeforeGift(gift, labels), start),
  };
}
