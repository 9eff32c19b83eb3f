import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { chunk, sum } from 'es-toolkit';

import { createLabel, getBounds, padBounds, TONES, WHITE } from '../../src/scene';
import { renderShapes } from '../render/render-shapes';

const GAP = 6;
const CAPTION_PADDING = 5;

export interface SheetCell {
  image: Canvas;
  caption: string;
}

async function renderCell({ image, caption }: SheetCell): Promise<Canvas> {
  const maxWidth = image.width - 2 * CAPTION_PADDING;
  const label = createLabel({ id: 'caption', text: caption, fontSize: 15, align: 'left', maxWidth });
  const captionImage = await renderShapes([label], padBounds(getBounds([label]), CAPTION_PADDING), 1);
  const canvas = createCanvas(image.width, image.height + captionImage.height);
  const context = canvas.getContext('2d');
  context.fillStyle = WHITE;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0);
  context.drawImage(captionImage, 0, image.height);
  return canvas;
}

/** Writes captioned images of equal width as one PNG and prints its path. */
export async function writeContactSheet(
  outputPath: string,
  cells: readonly SheetCell[],
  columnCount: number,
): Promise<void> {
  const images = await Promise.all(cells.map(renderCell));
  const rows = chunk(images, columnCount);
  const columnPitch = Math.max(...images.map((image) => image.width)) + GAP;
  const rowPitches = rows.map((row) => Math.max(...row.map((image) => image.height)) + GAP);
  const sheet = createCanvas(columnCount * columnPitch + GAP, sum(rowPitches) + GAP);
  const context = sheet.getContext('2d');
  context.fillStyle = TONES.grey.bright;
  context.fillRect(0, 0, sheet.width, sheet.height);
  rows.forEach((row, rowIndex) => {
    const y = GAP + sum(rowPitches.slice(0, rowIndex));
    row.forEach((image, columnIndex) => context.drawImage(image, GAP + columnIndex * columnPitch, y));
  });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await sheet.encode('png'));
  console.log(path.relative(process.cwd(), outputPath));
}
