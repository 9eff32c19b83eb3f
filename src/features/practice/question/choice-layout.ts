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
/** Short labels are larger, because they differ in one character, as "12 ÷ 4" and "12 + 4" do. */
const MAX_SHORT_LABEL_LENGTH = 6;
const SHORT_LABEL_FONT_INCREASE = 5;
const PICTURE_HEIGHT_FRACTION = 0.125;
const MAX_PICTURE_WIDTH_FRACTION = 0.88;
/** In spare height, a choice can exceed the scale limit of other pictures by this factor. */
const EXPANDED_SCALE_FACTOR = 1.6;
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

/** The height of a cell when the rows share availableHeight. Each row has a gap below it. */
function getAvailableCellHeight(availableHeight: number, rowCount: number): number {
  return Math.floor(availableHeight / rowCount) - CHOICE_GAP;
}

function getTextLayout(choices: Choice[], viewport: Viewport, availableHeight: number): ChoiceLayout {
  const { fontSize: regularFontSize, cellHeight } = getTextSizes(viewport);
  const areLabelsShort = choices.every(({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH);
  const fontSize = regularFontSize + (areLabelsShort ? SHORT_LABEL_FONT_INCREASE : 0);
  const labelWidth = Math.max(...choices.map(({ label }) => estimateTextWidth(label, fontSize)));
  const minCellWidth = labelWidth * Math.min(viewport.fontScale, MAX_LABEL_FONT_SCALE) + LABEL_INSET;
  const maxColumnCount = choices.length === 3 ? 3 : 2;
  const isGridTooNarrow = getCellWidth(viewport, maxColumnCount) < minCellWidth;
  const isColumnFitting = getAvailableCellHeight(availableHeight, choices.length) >= cellHeight;
  const columnCount = isGridTooNarrow || isColumnFitting ? 1 : maxColumnCount;
  const rowCount = Math.ceil(choices.length / columnCount);
  const cellWidth = getCellWidth(viewport, columnCount);
  const maxFontScale = clamp((cellWidth - LABEL_INSET) / labelWidth, 1, MAX_LABEL_FONT_SCALE);
  return { rowCount, cellWidth, cellHeight, fontSize, maxFontScale, pictureScale: 1 };
}

function getPictureLayout(choices: Choice[], viewport: Viewport, availableHeight: number): ChoiceLayout {
  const allBounds = choices.map(({ shapes = [] }) => getBounds(shapes));
  const { fontSize, cellHeight: minCellHeight } = getTextSizes(viewport);
  const verticalInset = PICTURE_INSET + (viewport.isShort ? 0 : SPACING.sm);

  function getScale(cellWidth: number, maxHeight: number, maxScale: number): number {
    const maxWidth = Math.min(cellWidth - PICTURE_INSET, cellWidth * MAX_PICTURE_WIDTH_FRACTION);
    return Math.min(...allBounds.map((bounds) => getFitScale(bounds, { maxWidth, maxHeight, maxScale })));
  }

  function getCompactLayout(columnCount: number): ChoiceLayout {
    const rowCount = Math.ceil(choices.length / columnCount);
    const cellWidth = getCellWidth(viewport, columnCount);
    const maxHeight = viewport.height * PICTURE_HEIGHT_FRACTION;
    const pictureScale = getScale(cellWidth, maxHeight, viewport.pictureLimits.maxScale);
    const pictureHeights = allBounds.map((bounds) => getCanvasLayout(bounds, pictureScale).height);
    const cellHeight = Math.max(minCellHeight, Math.max(...pictureHeights) + verticalInset);
    return { rowCount, cellWidth, cellHeight, fontSize, maxFontScale: 1, pictureScale };
  }

  function getExpandedLayout(columnCount: number): ChoiceLayout {
    const rowCount = Math.ceil(choices.length / columnCount);
    const cellWidth = getCellWidth(viewport, columnCount);
    const maxCellHeight = Math.min(viewport.height * MAX_CELL_HEIGHT_FRACTION, cellWidth);
    const cellHeight = Math.min(getAvailableCellHeight(availableHeight, rowCount), maxCellHeight);
    const maxScale = EXPANDED_SCALE_FACTOR * viewport.pictureLimits.maxScale;
    const pictureScale = getScale(cellWidth, cellHeight - verticalInset, maxScale);
    return { rowCount, cellWidth, cellHeight, fontSize, maxFontScale: 1, pictureScale };
  }

  const singleRow = getCompactLayout(choices.length);
  const twoColumns = getCompactLayout(2);
  const isSingleRow = singleRow.pictureScale >= MIN_SINGLE_ROW_SCALE_RATIO * twoColumns.pictureScale;
  return [getExpandedLayout(choices.length), getExpandedLayout(2)]
    .filter(({ cellHeight }) => cellHeight >= minCellHeight)
    .reduce(
      (largest, layout) => (layout.pictureScale >= largest.pictureScale ? layout : largest),
      isSingleRow ? singleRow : twoColumns,
    );
}

/** The choices grow into availableHeight. The default gives the smallest layout. */
export function getChoiceLayout(choices: Choice[], viewport: Viewport, availableHeight = 0): ChoiceLayout {
  const getLayout = choices.some(({ shapes }) => shapes) ? getPictureLayout : getTextLayout;
  return getLayout(choices, viewport, availableHeight);
}
