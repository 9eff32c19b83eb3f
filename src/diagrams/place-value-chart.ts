import { getItem } from '../domain/lists';
import { createLabel, createRect, TONES, translateShapes, type Shape } from '../scene';
import { PLACE_VALUE_TONES, PLACE_VALUES, type PlaceValue } from './base-ten-blocks';
import { buildCard } from './card';
import { getCenteredOffset } from './spacing';

export const CHART_CARD_HEIGHT = 48;

const HEADINGS: Record<PlaceValue, string> = { 100: 'Hundreds', 10: 'Tens', 1: 'Ones' };
const HEADING_HEIGHT = 27;
const ROW_HEIGHT = 58;
const CONTENT_HEIGHT = 98;
const BOTTOM_PADDING = 4;
const CHART_WIDTH = 321;
const MAX_COLUMN_PITCH = 140;
const COLUMN_GAP = 4;

interface PlaceValueChartProps {
  /** Rows of 2 or 3 cards, ending with the ones. Null draws an empty slot. */
  cardRows: readonly (readonly (Shape | null)[])[];
  /** For each column, shapes around (0, 0) that are moved below its cards. At most 94 tall. */
  contents?: readonly (readonly Shape[])[];
}

/** Tinted hundreds, tens and ones columns with their top edge on y = 0. */
export function buildPlaceValueChart({ cardRows, contents = [] }: PlaceValueChartProps): Shape[] {
  const columnCount = getItem(cardRows, 0).length;
  const pitch = Math.min(MAX_COLUMN_PITCH, CHART_WIDTH / columnCount);
  const contentTop = HEADING_HEIGHT + cardRows.length * ROW_HEIGHT;
  const height = contentTop + (contents.length > 0 ? CONTENT_HEIGHT : 0) + BOTTOM_PADDING;

  function getColumnX(columnIndex: number): number {
    return getCenteredOffset(columnIndex, columnCount, pitch);
  }

  const columns = PLACE_VALUES.slice(-columnCount).flatMap((placeValue, columnIndex) => {
    const { main, tint } = TONES[PLACE_VALUE_TONES[placeValue]];
    const id = `column-${placeValue}`;
    const common = { x: getColumnX(columnIndex), entrance: 'fade' } as const;
    return [
      createRect({ id, ...common, y: height / 2, width: pitch - COLUMN_GAP, height, radius: 14, fill: tint }),
      createLabel({
        id: `${id}-heading`,
        ...common,
        y: 15,
        text: HEADINGS[placeValue],
        fontSize: 17,
        color: main,
      }),
    ];
  });
  const cards = cardRows.flatMap((row, rowIndex) =>
    row.map((card, columnIndex) => {
      const id = `slot-${rowIndex}-${columnIndex}`;
      const shape =
        card ?? buildCard({ id, text: '?', tone: 'grey', height: CHART_CARD_HEIGHT, isSlot: true });
      return { ...shape, x: getColumnX(columnIndex), y: HEADING_HEIGHT + (rowIndex + 0.5) * ROW_HEIGHT - 2 };
    }),
  );
  const contentShapes = contents.flatMap((shapes, columnIndex) =>
    translateShapes(shapes, { x: getColumnX(columnIndex), y: contentTop + CONTENT_HEIGHT / 2 }),
  );
  return [...columns, ...contentShapes, ...cards];
}
