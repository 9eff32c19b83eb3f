import { getCenter, getHeight, getWidth, padBounds, type Bounds } from '../scene';

/** In scene units. Covers antialiasing, and the descenders that extend below a label's bounds. */
const CANVAS_PADDING = 3;
const DEFAULT_MAX_SCALE = 1.4;

export interface SizeLimits {
  maxWidth: number;
  maxHeight: number;
  /** Upper limit of dp per scene unit. Default 1.4. */
  maxScale?: number;
}

interface CanvasLayout {
  width: number;
  height: number;
  viewBox: string;
}

/** Returns the largest scale, in dp per scene unit, at which the canvas of `bounds` is within the limits. */
export function getFitScale(bounds: Bounds, limits: SizeLimits): number {
  const { maxWidth, maxHeight, maxScale = DEFAULT_MAX_SCALE } = limits;
  const paddedBounds = padBounds(bounds, CANVAS_PADDING);
  // A limit is 0 until its container has been measured, and a scale of 0 has no valid viewBox.
  const widthScale = Math.max(1, Math.floor(maxWidth)) / getWidth(paddedBounds);
  const heightScale = Math.max(1, Math.floor(maxHeight)) / getHeight(paddedBounds);
  return Math.min(widthScale, heightScale, maxScale);
}

/** Returns the props of an Svg centred on `bounds`. The size is integral, because Svg truncates it. */
export function getCanvasLayout(bounds: Bounds, scale: number): CanvasLayout {
  const paddedBounds = padBounds(bounds, CANVAS_PADDING);
  const width = Math.round(getWidth(paddedBounds) * scale);
  const height = Math.round(getHeight(paddedBounds) * scale);
  const center = getCenter(bounds);
  const left = center.x - width / scale / 2;
  const top = center.y - height / scale / 2;
  return { width, height, viewBox: `${left} ${top} ${width / scale} ${height / scale}` };
}
