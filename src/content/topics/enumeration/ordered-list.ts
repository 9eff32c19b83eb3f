import { sumBy } from 'es-toolkit';

import { buildCard } from '../../../diagrams/card';
import { buildBadge } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { markTone, measureText, type Shape, type Tone } from '../../../scene';

const MAX_ROW_WIDTH = 290;
const MAX_ROW_PITCH = 46;
const MAX_FONT_SIZE = 24;
const ROW_TONES: Tone[] = ['blue', 'pink', 'orange', 'purple', 'green', 'red'];

export function getRowTone(rowIndex: number): Tone {
  return getItem(ROW_TONES, rowIndex);
}

/** For each row, its cards and then its count. The rows lie between y = 0 and y = maxHeight. */
export function buildListRows(rows: readonly (readonly string[])[], maxHeight: number): Shape[][] {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const textWidthEm = Math.max(...rows.flat().map((text) => measureText(text, 1)));
  const rowPitch = Math.min(MAX_ROW_PITCH, maxHeight / rows.length);
  const maxPitch = MAX_ROW_WIDTH / columnCount;
  const fontSize = Math.floor(Math.min(MAX_FONT_SIZE, rowPitch * 0.66, (maxPitch - 7) / textWidthEm));
  const pitch = Math.min(maxPitch, textWidthEm * fontSize + 36);
  const left = -(columnCount * pitch) / 2 - 14;
  const size = { width: pitch - 4, height: rowPitch - 7, fontSize };

  return rows.map((row, rowIndex) => {
    const style = { tone: getRowTone(rowIndex), y: (rowIndex + 0.5) * rowPitch };
    const cards = row.map((text, index) =>
      buildCard({
        id: `entry-${text}`,
        text,
        ...size,
        ...style,
        x: left + (index + 0.5) * pitch,
        entrance: 'drop',
        sequenceIndex: index,
      }),
    );
    const badgeX = left + row.length * pitch + 15;
    return [
      ...cards,
      buildBadge({
        id: `row-count-${rowIndex}`,
        text: row.length,
        ...style,
        x: badgeX,
        sequenceIndex: row.length,
      }),
    ];
  });
}

/** The sum of the row lengths, each in the tone of its row. */
export function getRowSum(rows: readonly (readonly unknown[])[]): { expression: string; result: number } {
  return {
    expression: rows.map((row, index) => markTone(getRowTone(index), row.length)).join(' + '),
    result: sumBy(rows, (row) => row.length),
  };
}
