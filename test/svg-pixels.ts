import { createCanvas, loadImage } from '@napi-rs/canvas';
import { range } from 'es-toolkit';

import { getPointBounds } from '../src/scene/geometry';

const BYTES_PER_PIXEL = 4;

/** Rasterizes svg at one RGBA pixel per unit. */
async function renderPixels(svg: string) {
  const image = await loadImage(Buffer.from(svg));
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  return { width, height, bytes: context.getImageData(0, 0, width, height).data };
}

/** The distinct "#RRGGBB" colours of the rows in [startRow, endRow). */
export async function listRowColors(svg: string, startRow: number, endRow: number) {
  const { width, bytes } = await renderPixels(svg);
  const pixels = new Set(new Uint32Array(bytes.buffer).subarray(startRow * width, endRow * width));
  return Array.from(
    pixels,
    (pixel) => `#${Buffer.from(Uint32Array.of(pixel).buffer).toString('hex', 0, 3).toUpperCase()}`,
  );
}

/** The positions of the pixels whose alpha is at least minAlpha. */
export async function listPaintedPoints(svg: string, minAlpha = 1) {
  const { width, height, bytes } = await renderPixels(svg);
  return range(width * height)
    .filter((index) => bytes[index * BYTES_PER_PIXEL + 3] >= minAlpha)
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}

/** The bounds of the pixels that are not transparent. right and bottom are inclusive. */
export async function measurePaintedBounds(svg: string) {
  return getPointBounds(await listPaintedPoints(svg));
}

/** The smallest distance in pixels between a painted pixel and an edge of the image. */
export async function measureMinMargin(svg: string) {
  const { width, height } = await renderPixels(svg);
  const { left, top, right, bottom } = await measurePaintedBounds(svg);
  return Math.min(left, top, width - 1 - right, height - 1 - bottom);
}
