import { getWeekdayName } from '../../../diagrams/calendar-page';
import { buildCard } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { createLabel, type Shape, type Tone } from '../../../scene';

const ROW_PITCH = 33;
const DAY_OFFSETS = [-2, -1, 0, 1, 2];
const RELATIVE_DAY_NAMES = [
  'the day before yesterday',
  'yesterday',
  'today',
  'tomorrow',
  'the day after tomorrow',
];

/** An offset is a number of days after today, in [-2, 2]. */
export interface DayRiddle {
  today: number;
  knownOffset: number;
  askedOffset: number;
}

export function getRelativeDayName(offset: number): string {
  return getItem(RELATIVE_DAY_NAMES, DAY_OFFSETS.indexOf(offset));
}

/** One row for each day around today. The weekdays from knownOffset to markerOffset are filled in. */
export function buildDayList({ today, knownOffset, askedOffset }: DayRiddle, markerOffset: number): Shape[] {
  const tonesByOffset: Record<number, Tone> = { 0: 'pink', [knownOffset]: 'blue', [askedOffset]: 'green' };
  const rows = DAY_OFFSETS.flatMap((offset) => {
    const y = offset * ROW_PITCH;
    const isFilled =
      offset >= Math.min(knownOffset, markerOffset) && offset <= Math.max(knownOffset, markerOffset);
    const placeholder = offset === askedOffset ? '?' : '';
    return [
      createLabel({
        id: `name${offset}`,
        text: getRelativeDayName(offset).replace('the ', ''),
        x: 2,
        y,
        align: 'right',
        fontSize: 16,
      }),
      buildCard({
        id: `day${offset}`,
        text: isFilled ? getWeekdayName(today + offset) : placeholder,
        tone: tonesByOffset[offset] ?? 'grey',
        isSlot: !isFilled,
        x: 66,
        y,
        width: 108,
        height: 25,
        fontSize: 17,
      }),
    ];
  });
  return [
    ...rows,
    buildCharacterHead({
      id: 'list-marker',
      name: 'Frog',
      x: 141,
      y: markerOffset * ROW_PITCH,
      size: 32,
      arcHeight: 12,
    }),
  ];
}
