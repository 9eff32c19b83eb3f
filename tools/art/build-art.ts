import { createCanvas, loadImage } from '@napi-rs/canvas';
import { uniqBy } from 'es-toolkit';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  buildAdaptiveForegroundSvg,
  buildAdaptiveMonochromeSvg,
  buildAppIconSvg,
  buildFaviconSvg,
  buildSplashSvg,
} from '../../src/art/app-icons';
import { ASSETS_DIRECTORY } from '../paths';
import { rasterizeSvg } from '../render/images';
import { runCommand } from '../run-command';
import { generateArtIndex, getArtFileName, listArtImages } from './art-images';

const APP_ICONS = [
  { fileName: 'icon.png', sizePx: 1024, svg: buildAppIconSvg() },
  { fileName: 'adaptive-foreground.png', sizePx: 1024, svg: buildAdaptiveForegroundSvg() },
  { fileName: 'adaptive-monochrome.png', sizePx: 1024, svg: buildAdaptiveMonochromeSvg() },
  { fileName: 'splash.png', sizePx: 1024, svg: buildSplashSvg() },
  { fileName: 'favicon.png', sizePx: 96, svg: buildFaviconSvg() },
];

/** assetPath is relative to assets/. */
async function writePng(assetPath: string, svg: string, widthPx: number, heightPx: number): Promise<void> {
  const canvas = createCanvas(widthPx, heightPx);
  canvas.getContext('2d').drawImage(await rasterizeSvg(svg, widthPx, heightPx), 0, 0);
  const filePath = path.join(ASSETS_DIRECTORY, assetPath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await canvas.encode('png'));
  console.log(`Wrote assets/${assetPath}`);
}

async function writeArtImages(): Promise<void> {
  const images = listArtImages();
  await rm(path.join(ASSETS_DIRECTORY, 'art'), { recursive: true, force: true });
  for (const image of uniqBy(images, ({ svg }) => svg)) {
    const { svg, pixelsPerUnit } = image;
    const { width, height } = await loadImage(Buffer.from(svg));
    await writePng(
      `art/${getArtFileName(image, images)}`,
      svg,
      width * pixelsPerUnit,
      height * pixelsPerUnit,
    );
  }
  await writeFile(path.join(ASSETS_DIRECTORY, 'art-images.ts'), generateArtIndex(images));
}

async function buildArt(): Promise<void> {
  for (const { fileName, sizePx, svg } of APP_ICONS)
    await writePng(`app-icons/${fileName}`, svg, sizePx, sizePx);
  await writeArtImages();
}

void runCommand(buildArt);
