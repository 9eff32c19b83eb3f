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

function getPictureLayout(choices: Choice[], viewport: Viewport): ChoiceLayout {
  const allBounds = choices.map(({ shapes = [] }) => getBounds(shapes));

  function getScale(columnCount: number): number {
    const limits = {
      maxWidth: getCellWidth(viewport, columnCount) - PICTURE_INSET,
      maxHeight: viewport.height * PICTURE_HEIGHT_FRACTION,
      maxScale: viewport.pictureLimits.maxScale,
    };
    return Math.min(...allBounds.map((bounds) => getFitScale(bounds, limits)));
  }

  const isSingleRow = getScale(choices.length) >= MIN_SINGLE_ROW_SCALE_RATIO * getScale(2);
  const columnCount = isSingleRow ? choices.length : 2;
  const pictureScale = getScale(columnCount);
  const pictureHeight = Math.max(...allBounds.map((bounds) => getCanvasLayout(bounds, pictureScale).height));
  const { fontSize, cellHeight: minCellHeight } = getTextSizes(viewport);
  return {
    rowCount: Math.ceil(choices.length / columnCount),
    cellWidth: getCellWidth(viewport, columnCount),
    cellHeight: Math.max(minCellHeight, pictureHeight + PICTURE_INSET + (viewport.isShort ? 0 : SPACING.sm)),
    fontSize,
    maxFontScale: 1,
    pictureScale,
  };
}

export function getChoiceLayout(choices: Choice[], viewport: Viewport): ChoiceLayout {
  const hasPictures = choices.some(({ shapes }) => shapes);
  return hasPictures ? getPictureLayout(choices, viewport) : getTextLayout(choices, viewport);
}
