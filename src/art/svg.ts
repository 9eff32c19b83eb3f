import { getHeight, getWidth } from '../scene/geometry';
import type { Bounds, Size } from '../scene/shape';

/** Applied in the order translate, rotate, scale. isMirrored negates the x scale. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
  rotationDeg?: number;
  isMirrored?: boolean;
}

export function buildSvg({ width, height }: Size, elements: readonly string[]): string {
  const attributes = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${elements.join('')}</svg>`;
}

/** Returns the part of the drawing that lies within bounds. */
export function buildCroppedSvg(bounds: Bounds, elements: readonly string[]): string {
  const size = { width: getWidth(bounds), height: getHeight(bounds) };
  return buildSvg(size, [drawGroup({ x: -bounds.left, y: -bounds.top }, elements)]);
}

export function drawPath(color: string, pathData: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawStroke(color: string, width: number, pathData: string, opacity = 1): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"`;
  return `<path d="${pathData}" fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Fills pathData and strokes it in the same colour, which rounds its corners by cornerRadius. */
export function drawRoundedPath(color: string, cornerRadius: number, pathData: string): string {
  const stroke = `stroke="${color}" stroke-width="${cornerRadius * 2}" stroke-linejoin="round"`;
  return `<path d="${pathData}" fill="${color}" ${stroke}/>`;
}

export function drawGroup(placement: Placement, elements: readonly string[]): string {
  const { x, y, scale = 1, rotationDeg = 0, isMirrored = false } = placement;
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${x} ${y}) rotate(${rotationDeg}) scale(${scaleX} ${scale})">${elements.join('')}</g>`;
}

/** Draws elements and their reflection in the vertical line x = axisX. */
export function drawMirroredPair(axisX: number, elements: readonly string[]): string {
  return elements.join('') + drawGroup({ x: axisX * 2, y: 0, isMirrored: true }, elements);
}

interface VerticalGradient {
  /** Unique among all drawings. Referenced as the colour `url(#id)`. */
  id: string;
  topY: number;
  topColor: string;
  bottomY: number;
  bottomColor: string;
}

export function defineVerticalGradient({
  id,
  topY,
  topColor,
  bottomY,
  bottomColor,
}: VerticalGradient): string {
  const axis = `gradientUnits="userSpaceOnUse" x1="0" y1="${topY}" x2="0" y2="${bottomY}"`;
  const stops = `<stop offset="0" stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>`;
  return `<defs><linearGradient id="${id}" ${axis}>${stops}</linearGradient></defs>`;
}
