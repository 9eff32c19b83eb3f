import { clamp } from 'es-toolkit';

import { MIN_TOUCH_SIZE, SPACING } from '../../../components/theme';
import type { Choice } from '../../../domain/template';
import { getCanvasLayout, getFitScale } from '../../../playback/canvas-layout';
import { getBounds } from '../../../scene/geometry';
import { estimateTextWidth } from '../text-metrics';
import type { Viewport } from '../viewport';

export const CHOICE_GAP = SPACING.sm;
/** Border, edge and padding around a picture, along each axis. */
const PICTURE_INSET = 14;
/** Border, padding and the radio indicator beside a label. */
const LABEL_INSET = 56;
const MAX_LABEL_FONT_SCALE = 1.3;
const PICTURE_HEIGHT_FRACTION = 0.125;
/** A cell grows into spare height up to this fraction of Viewport.height. */
const MAX_CELL_HEIGHT_FRACTION = 0.18;
/** Pictures share one row when that keeps this fraction of their scale in two columns. */
const MIN_SINGLE_ROW_SCALE_RATIO = 0.8;

export interface ChoiceLayout {
  rowCount: number;
  cellWidth: number;
  cellHeight: number;
  fontSize: number;
  /** Limit of the system font scale, so that labels do not wrap and displace the question. */
  maxFontScale: number;
  /** dp per scene unit. All pictures share it, because their relative size can be the answer. */
  pictureScale: number;
}

function getCellWidth(viewport: Viewport, columnCount: number): number {
  return Math.floor((viewport.contentWidth - (columnCount - 1) * CHOICE_GAP) / columnCount);
}

function getTextSizes({ isShort, isTablet }: Viewport): Pick<ChoiceLayout, 'fontSize' | 'cellHeight'> {
  if (isShort) return { fontSize: 17, cellHeight: MIN_TOUCH_SIZE };
  return isTablet ? { fontSize: 26, cellHeight: 76 } : { fontSize: 20, cellHeight: 60 };
}

function getTextLayout(choices: Choice[], viewport: Viewport): ChoiceLayout {
  const { fontSize, cellHeight } = getTextSizes(viewport);
  const labelWidth = Math.max(...choices.map(({ label }) => estimateTextWidth(label, fontSize)));
  const minCellWidth = labelWidth * Math.min(viewport.fontScale, MAX_LABEL_FONT_SCALE) + LABEL_INSET;
  const maxColumnCount = choices.length === 3 ? 3 : 2;
  const columnCount = getCellWidth(viewport, maxColumnCount) >= minCellWidth ? maxColumnCount : 1;
  const rowCount = Math.ceil(choices.length / columnCount);
  const cellWidth = getCellWidth(viewport, columnCount);
  const maxFontScale = clamp((cellWidth - LABEL_INSET) / labelWidth, 1, MAX_LABEL_FONT_SCALE);
  return { rowCount, cellWidth, cellHeight, fontSize, maxFontScale, pictureScale: 1 };
}

/** The height of a cell when the rows share availableHeight. */
function getAvailableCellHeight(availableHeight: number, rowCount: number): number {
  return Math.floor(availableHeight / rowCount) - CHOICE_GAP;
}

function getPictureLayout(choices: Choice[], viewport: Viewport, availableHeight: number): ChoiceLayout {
  const allBounds = choices.map(({ shapes = [] }) => getBounds(shapes));
  const { fontSize, cellHeight: minCellHeight } = getTextSizes(viewport);
  const verticalInset = PICTURE_INSET + (viewport.isShort ? 0 : SPACING.md);

  function getGridLayout(columnCount: number): ChoiceLayout {
    const rowCount = Math.ceil(choices.length / columnCount);
    const cellWidth = getCellWidth(viewport, columnCount);
    const preferredCellHeight = Math.min(
      getAvailableCellHeight(availableHeight, rowCount),
      viewport.height * MAX_CELL_HEIGHT_FRACTION,
      cellWidth,
    );
    const limits = {
      maxWidth: cellWidth - PICTURE_INSET,
      maxHeight: Math.max(viewport.height * PICTURE_HEIGHT_FRACTION, preferredCellHeight - verticalInset),
      maxScale: viewport.pictureLimits.maxScale,
    };
    const pictureScale = Math.min(...allBounds.map((bounds) => getFitScale(bounds, limits)));
    const pictureHeight = Math.max(
      ...allBounds.map((bounds) => getCanvasLayout(bounds, pictureScale).height),
    );
    const cellHeight = Math.max(minCellHeight, preferredCellHeight, pictureHeight + verticalInset);
    return { rowCount, cellWidth, cellHeight, fontSize, maxFontScale: 1, pictureScale };
  }

  const singleRow = getGridLayout(choices.length);
  const twoColumns = getGridLayout(2);
  const isSingleRowTooSmall = singleRow.pictureScale < MIN_SINGLE_ROW_SCALE_RATIO * twoColumns.pictureScale;
  const isFullGridFitting = choices.length % 2 === 0 && getChoicesHeight(twoColumns) <= availableHeight;
  return isSingleRowTooSmall || isFullGridFitting ? twoColumns : singleRow;
}

/** Includes the gap below the last row. */
export function getChoicesHeight({ rowCount, cellHeight }: ChoiceLayout): number {
  return rowCount * (cellHeight + CHOICE_GAP);
}

/** Picture choices grow into availableHeight. The default gives the smallest layout. */
export function getChoiceLayout(choices: Choice[], viewport: Viewport, availableHeight = 0): ChoiceLayout {
  const hasPictures = choices.some(({ shapes }) => shapes);
  return hasPictures
    ? getPictureLayout(choices, viewport, availableHeight)
    : getTextLayout(choices, viewport);
}
