import {
  buildBaseTenBlocks,
  PLACE_VALUE_TONES,
  PLACE_VALUES,
  type PlaceValue,
} from '../../../diagrams/base-ten-blocks';
import { buildPlaceValueChart } from '../../../diagrams/place-value-chart';
import { getItem } from '../../../domain/lists';
import { markTone, type Shape } from '../../../scene';
import { formatCount } from '../../text';
import { buildDigitCard } from './digit-cards';

const BLOCK_NOUNS: Record<PlaceValue, string> = { 100: 'hundred', 10: 'ten', 1: 'one' };

export interface BlockGroup {
  placeValue: PlaceValue;
  count: number;
}

/** counts has 2 or 3 entries and ends with the ones. */
export function listBlockGroups(counts: readonly number[]): BlockGroup[] {
  return PLACE_VALUES.slice(-counts.length).map((placeValue, index) => ({
    placeValue,
    count: getItem(counts, index),
  }));
}

export function buildBlockColumns(counts: readonly number[]): Shape[][] {
  return listBlockGroups(counts).map(({ placeValue, count }) => buildBaseTenBlocks(placeValue, count));
}

/** Returns "3 tens" in the tone of the tens. */
export function formatBlockGroup({ placeValue, count }: BlockGroup): string {
  return markTone(PLACE_VALUE_TONES[placeValue], formatCount(count, BLOCK_NOUNS[placeValue]));
}

/** Returns "300 + 5" for the digits 3, 0 and 5. */
export function formatExpandedForm(digits: readonly number[]): string {
  return listBlockGroups(digits)
    .filter(({ count }) => count > 0)
    .map(({ placeValue, count }) => markTone(PLACE_VALUE_TONES[placeValue], placeValue * count))
    .join(' + ');
}

/** A chart with the blocks of every digit, and cards for the first visibleCardCount digits. */
export function buildBlockChart(
  digits: readonly number[],
  visibleCardCount: number = digits.length,
): Shape[] {
  const cards = digits.map((digit, index) =>
    index < visibleCardCount ? buildDigitCard(digit, { id: `digit-${index}`, syncWord: digit }) : null,
  );
  return buildPlaceValueChart({ cardRows: [cards], contents: buildBlockColumns(digits) });
}
