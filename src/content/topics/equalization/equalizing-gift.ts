import type { CharacterName } from '../../../diagrams/character';
import type { Shape } from '../../../scene';
import { buildAcornRows, type AcornRows } from './acorn-rows';
import { buildSpanBracket } from './row-spans';

/** A gift after which giver and receiver have the same number of acorns. */
export interface EqualizingGift {
  giver: CharacterName;
  receiver: CharacterName;
  giftCount: number;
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
