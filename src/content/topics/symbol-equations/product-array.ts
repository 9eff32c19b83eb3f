import { range } from 'es-toolkit';

import { createLabel, createPath, markTone, TONES, type Shape } from '../../../scene';
import { markSymbol } from './symbols';

const MAX_CELL_SIZE = 30;
/** The space for the array, below a board of two lines. */
const ARRAY_BOX = { left: -156, top: 94, width: 160, height: 126 };
const LABEL_LEFT = 16;

interface ProductArrayProps {
  total: number;
  /** The column count of this array. Its row count is total − columnCount. */
  columnCount: number;
  /** The column count of the solution, which is the widest array of the clip. */
  solutionColumnCount: number;
  isProductHidden?: boolean;
}

/** An array whose side lengths add up to `total`, with their sum and product beside it. */
export function buildProductArray({
  total,
  columnCount,
  solutionColumnCount,
  isProductHidden,
}: ProductArrayProps): Shape[] {
  const rowCount = total - columnCount;
  const cellSize = Math.floor(
    Math.min(MAX_CELL_SIZE, ARRAY_BOX.width / solutionColumnCount, ARRAY_BOX.height / (total / 2)),
  );
  const width = columnCount * cellSize;
  const height = rowCount * cellSize;
  const { top } = ARRAY_BOX;
  const left = ARRAY_BOX.left + (ARRAY_BOX.width - width) / 2;
  const data = [
    `M${left} ${top}h${width}v${height}H${left}Z`,
    ...range(1, columnCount).map((index) => `M${left + index * cellSize} ${top}v${height}`),
    ...range(1, rowCount).map((index) => `M${left} ${top + index * cellSize}h${width}`),
  ].join('');
  const terms = [markSymbol('circle', columnCount), markSymbol('heart', rowCount)];
  const product = markTone(columnCount === solutionColumnCount ? 'green' : 'red', columnCount * rowCount);
  const sumText = `${terms.join(' + ')} = ${total}`;
  const texts = isProductHidden ? [sumText] : [sumText, `${terms.join(' × ')} = ${product}`];
  const labels = texts.map((text, index) =>
    createLabel({
      id: `array-label-${index}`,
      text,
      x: LABEL_LEFT,
      y: top + 14 + index * 34,
      fontSize: 24,
      align: 'left',
    }),
  );
  return [
    createPath({ id: 'array', data, fill: TONES.purple.tint, stroke: TONES.purple.main, strokeWidth: 1.5 }),
    ...labels,
  ];
}
