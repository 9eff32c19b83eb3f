import { range } from 'es-toolkit';

import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { createRect, TONES } from '../../../scene';
import type { Motion, Point, Shape } from '../../../scene';
import { buildAcorn, buildSack, type AcornProps } from './acorn';

export const ROW_TONES = ['blue', 'pink', 'purple'] as const;
const ROW_WIDTH = 316;
const ROW_LEFT = -ROW_WIDTH / 2;
const ROW_GAP = 5;
const HEAD_WIDTH = 44;
export const SACK_WIDTH = 48;
const SINGLE_ROW = { height: 54, maxColumnHeight: 32 };
const STACKED_ROW = { height: 68, maxColumnHeight: 56 };

interface AcornRow {
  name: CharacterName;
  /** Occupied columns before the transfer. */
  startCount: number;
  /** Occupied columns after the transfer. Defaults to startCount. */
  endCount?: number;
  sackLabel?: string | number;
}

export interface AcornRows {
  rows: readonly AcornRow[];
  /** The number of columns that a row has room for. Keep it the same in every step of a clip. */
  columnCount: number;
  /** Acorns in each column, at most 3. Default 1. */
  stackHeight?: number;
}

interface Slot {
  rowIndex: number;
  columnIndex: number;
}

interface Layout {
  pitch: number;
  rowHeight: number;
  getSlotCenter: (slot: Slot) => Point;
}

export function computeRowLayout({ rows, columnCount, stackHeight = 1 }: AcornRows): Layout {
  const { height, maxColumnHeight } = stackHeight > 1 ? STACKED_ROW : SINGLE_ROW;
  const hasSacks = rows.some(({ sackLabel }) => sackLabel !== undefined);
  const left = ROW_LEFT + HEAD_WIDTH + (hasSacks ? SACK_WIDTH : 0);
  const pitch = Math.min(maxColumnHeight / stackHeight, (ROW_WIDTH / 2 - 4 - left) / columnCount);
  return {
    pitch,
    rowHeight: height,
    getSlotCenter: ({ rowIndex, columnIndex }) => ({
      x: left + (columnIndex + 0.5) * pitch,
      y: rowIndex * (height + ROW_GAP),
    }),
  };
}

function listSlots(rowIndex: number, startIndex: number, endIndex: number): Slot[] {
  return range(startIndex, endIndex).map((columnIndex) => ({ rowIndex, columnIndex }));
}

function buildRowBackground({ name, sackLabel }: AcornRow, rowIndex: number, height: number): Shape[] {
  const tone = getItem(ROW_TONES, rowIndex);
  const y = rowIndex * (height + ROW_GAP);
  const bandStyle = { width: ROW_WIDTH, height, radius: 14, fill: TONES[tone].tint };
  const shapes = [
    createRect({ id: `${name}-band`, y, ...bandStyle, entrance: 'fade' }),
    buildCharacterHead({ id: `${name}-head`, name, x: ROW_LEFT + HEAD_WIDTH / 2 + 1, y, size: 40 }),
  ];
  if (sackLabel === undefined) return shapes;
  const x = ROW_LEFT + HEAD_WIDTH + SACK_WIDTH / 2 - 1;
  return [...shapes, buildSack({ id: `${name}-sack`, label: sackLabel, tone, x, y: y + 22, size: 44 })];
}

/**
 * One row of acorns per character, with the first row on y = 0. The acorns beyond a row's endCount are golden,
 * and movedCount of them have moved to the rows whose endCount exceeds their startCount.
 */
export function buildAcornRows(model: AcornRows, movedCount = 0, giftMotion: Motion = {}): Shape[] {
  const { stackHeight = 1 } = model;
  const { pitch, rowHeight, getSlotCenter } = computeRowLayout(model);
  const rows = model.rows.map((row) => ({ ...row, endCount: row.endCount ?? row.startCount }));

  function getAcornProps(source: Slot, position: Slot = source): AcornProps {
    const { x, y } = getSlotCenter(position);
    const id = `${getItem(rows, source.rowIndex).name}-acorn-${source.columnIndex}`;
    return { id, x, y: y + (pitch * (stackHeight + 0.15)) / 2, size: pitch, stackHeight };
  }

  const fixedSlots = rows.flatMap((row, index) =>
    listSlots(index, 0, Math.min(row.startCount, row.endCount)),
  );
  const sources = rows.flatMap((row, index) => listSlots(index, row.endCount, row.startCount).reverse());
  const targets = rows.flatMap((row, index) => listSlots(index, row.startCount, row.endCount));
  const vacancies = sources.slice(0, movedCount).map((slot, index) =>
    buildAcorn({
      ...getAcornProps(slot),
      id: `vacancy-${index}`,
      variant: 'vacant',
      opacity: 0.5,
      entrance: 'fade',
    }),
  );
  const gifts = sources.map((source, index) => {
    const position = index < movedCount ? getItem(targets, index) : source;
    const motion = { arcHeight: 30, sequenceIndex: index, ...giftMotion };
    return buildAcorn({ ...getAcornProps(source, position), variant: 'gift', ...motion });
  });
  return [
    ...rows.flatMap((row, rowIndex) => buildRowBackground(row, rowIndex, rowHeight)),
    ...vacancies,
    ...fixedSlots.map((slot) => buildAcorn(getAcornProps(slot))),
    ...gifts,
  ];
}
