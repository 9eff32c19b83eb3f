import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import {
  createGroup,
  createLabel,
  createRect,
  sequenceShapes,
  TONES,
  type Shape,
  type Tone,
} from '../../../scene';
import { formatOrdinal } from '../../text';

interface SeatRanks {
  frontRank: number;
  backRank: number;
  leftRank: number;
  rightRank: number;
}

interface SeatPlan extends SeatRanks {
  rowCount: number;
  columnCount: number;
}

const PITCH = 31;

/** Rabbit, with an arrow and a rank on each of the four sides. */
export function buildRankCompass({ frontRank, backRank, leftRank, rightRank }: SeatRanks): Shape[] {
  const sides = [
    { name: 'front', text: `${formatOrdinal(frontRank)} from the front`, x: 0, y: -1, tone: 'blue' },
    { name: 'back', text: `${formatOrdinal(backRank)} from the back`, x: 0, y: 1, tone: 'blue' },
    { name: 'left', text: `${formatOrdinal(leftRank)} from\nthe left`, x: -1, y: 0, tone: 'pink' },
    { name: 'right', text: `${formatOrdinal(rightRank)} from\nthe right`, x: 1, y: 0, tone: 'pink' },
  ] as const;
  return [
    buildCharacterHead({ id: 'Rabbit', name: 'Rabbit', size: 46 }),
    ...sides.flatMap(({ name, text, x, y, tone }) => [
      buildPill({ id: `${name}-rank`, text, tone, x: x * 104, y: y * 63, fontSize: 17 }),
      ...buildArrow({
        id: `${name}-arrow`,
        from: { x: x * 52, y: y * 44 },
        to: { x: x * 27, y: y * 27 },
        tone,
      }),
    ]),
  ];
}

function buildSeat({
  row,
  column,
  tone,
  text,
}: {
  row: number;
  column: number;
  tone: Tone;
  text?: number;
}): Shape {
  const { main, bright, tint } = TONES[tone];
  const children = [
    createRect({
      id: 'cushion',
      width: 24,
      height: 24,
      radius: 6,
      fill: tint,
      stroke: bright,
      strokeWidth: 1.5,
    }),
    createRect({ id: 'backrest', y: 11, width: 27, height: 6, radius: 3, fill: bright }),
    ...(text === undefined ? [] : [createLabel({ id: 'rank', text, y: -2, fontSize: 16, color: main })]),
  ];
  return createGroup({ id: `seat-${row}-${column}`, x: column * PITCH, y: row * PITCH, children });
}

/** Seats seen from above, front row on top. Seats in line with Rabbit are numbered from each edge towards Rabbit. */
export function buildSeatPlan(plan: SeatPlan, extent: 'column' | 'cross' | 'all'): Shape[] {
  const { frontRank, leftRank, rowCount, columnCount } = plan;
  const middleRow = (rowCount + 1) / 2;
  const middleColumn = (columnCount + 1) / 2;
  const rabbitSeat = { row: frontRank - middleRow, column: leftRank - middleColumn };
  const otherRows = range(1, rowCount + 1).filter((rank) => rank !== frontRank);
  const otherColumns = range(1, columnCount + 1).filter((rank) => rank !== leftRank);
  const columnSeats = otherRows.map((rank) =>
    buildSeat({
      ...rabbitSeat,
      row: rank - middleRow,
      tone: 'blue',
      text: rank < frontRank ? rank : rowCount + 1 - rank,
    }),
  );
  const column = [
    ...sequenceShapes(columnSeats),
    buildSeat({ ...rabbitSeat, tone: 'yellow' }),
    buildCharacterHead({
      id: 'Rabbit',
      name: 'Rabbit',
      size: 30,
      x: rabbitSeat.column * PITCH,
      y: rabbitSeat.row * PITCH,
    }),
  ];
  if (extent === 'column') {
    const style = {
      x: rabbitSeat.column * PITCH - 22,
      align: 'right',
      fontSize: 18,
      color: TONES.blue.main,
    } as const;
    const backY = (rowCount - middleRow) * PITCH;
    return [
      ...column,
      createLabel({ id: 'front', text: 'front', y: -backY, ...style }),
      createLabel({ id: 'back', text: 'back', y: backY, ...style }),
    ];
  }

  const rowSeats = otherColumns.map((rank) =>
    buildSeat({
      ...rabbitSeat,
      column: rank - middleColumn,
      tone: 'pink',
      text: rank < leftRank ? rank : columnCount + 1 - rank,
    }),
  );
  const cross = [...sequenceShapes(rowSeats), ...column];
  if (extent === 'cross') return cross;

  const otherSeats = otherRows.flatMap((rowRank, sequenceIndex) =>
    otherColumns.map((columnRank) => ({
      ...buildSeat({ row: rowRank - middleRow, column: columnRank - middleColumn, tone: 'green' }),
      sequenceIndex,
    })),
  );
  return [...otherSeats, ...cross];
}
