import { clamp } from 'es-toolkit';

import { SPACING } from '../../../components/theme';
import { getFitScale } from '../../../playback/canvas-layout';
import { getBounds, getCenter, getHeight, type Point, type Shape, type Size } from '../../../scene';
import type { Viewport } from '../viewport';

/** In dp. Fits two lines of digits written with a finger. */
const MIN_BLANK_HEIGHT = 112;
const MIN_BLANK_FRACTION = 0.35;
const TOP_PADDING = SPACING.sm;
const MIN_CANVAS_HEIGHT = 200;
/** The question text scrolls before the background goes below this scale. */
const PREFERRED_MIN_SCALE = 0.75;
/** Upper limit of the canvas's minimum height, as a fraction of Viewport.height. */
const MAX_RESERVED_FRACTION = 0.54;

export interface DrawingLayout extends Size {
  /** dp per scene unit. */
  scale: number;
  /** The scene point at the top left corner of the canvas. */
  origin: Point;
  /** Height in dp of the blank area below the background. */
  blankHeight: number;
}

export function getMinCanvasHeight(background: readonly Shape[], viewport: Viewport): number {
  const preferredHeight =
    TOP_PADDING + PREFERRED_MIN_SCALE * getHeight(getBounds(background)) + MIN_BLANK_HEIGHT;
  return clamp(preferredHeight, MIN_CANVAS_HEIGHT, MAX_RESERVED_FRACTION * viewport.height);
}

/** Centres the background at the top of the canvas, at the largest scale that leaves a blank area below it. */
export function getDrawingLayout(
  background: readonly Shape[],
  size: Size,
  { maxWidth, maxScale }: Viewport['pictureLimits'],
): DrawingLayout {
  // Svg truncates its size.
  const width = Math.floor(size.width);
  const height = Math.floor(size.height);
  const bounds = getBounds(background);
  const maxHeight = height - TOP_PADDING - Math.max(MIN_BLANK_HEIGHT, MIN_BLANK_FRACTION * height);
  const scale = getFitScale(bounds, { maxWidth, maxHeight, maxScale });
  const origin = { x: getCenter(bounds).x - width / scale / 2, y: bounds.top - TOP_PADDING / scale };
  return { width, height, scale, origin, blankHeight: height - TOP_PADDING - getHeight(bounds) * scale };
}

/** canvasPoint is in dp from the top left corner of the canvas. */
export function convertToScenePoint(canvasPoint: Point, { origin, scale }: DrawingLayout): Point {
  return { x: origin.x + canvasPoint.x / scale, y: origin.y + canvasPoint.y / scale };
}
