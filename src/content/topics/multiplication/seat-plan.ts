import { range } from 'es-toolkit';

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

export interface SeatRanks {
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
