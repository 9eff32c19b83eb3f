import { createCanvas, loadImage } from '@napi-rs/canvas';
import { range } from 'es-toolkit';

import { getPointBounds } from '../src/scene/geometry';

const PORTABLE_ELEMENT_NAMES = ['svg', 'g', 'path', 'defs', 'linearGradient', 'stop'];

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

export function listElementNames(svg: string) {
  return Array.from(svg.matchAll(/<(\w+)/g), (match) => match[1]);
}

/** Elements that react-native-svg and @napi-rs/canvas may render differently. */
export function listUnportableElementNames(svg: string) {
  return listElementNames(svg).filter((name) => !PORTABLE_ELEMENT_NAMES.includes(name));
}

function getRelativeLuminance(color: string) {
  const [red, green, blue] = Array.from(Buffer.from(color.slice(1), 'hex'), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two "#RRGGBB" colours. */
export function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
