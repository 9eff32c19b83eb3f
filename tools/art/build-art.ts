import { createCanvas } from '@napi-rs/canvas';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  buildAdaptiveForegroundSvg,
  buildAdaptiveMonochromeSvg,
  buildAppIconSvg,
  buildFaviconSvg,
  buildSplashSvg,
} from '../../src/art/app-icons';
import { BACKDROP_IDS } from '../../src/art/backdrop-ids';
import { BANNER_ASPECT_RATIO, buildBannerSvg } from '../../src/art/backdrops';
import { ASSETS_DIRECTORY } from '../paths';
import { rasterizeSvg } from '../render/images';
import { runCommand } from '../run-command';

interface ArtImage {
  /** Relative to assets/. */
  assetPath: string;
  svg: string;
  widthPx: number;
  /** Default 1. */
  aspectRatio?: number;
}

const IMAGES: ArtImage[] = [
  { assetPath: 'app-icons/icon.png', widthPx: 1024, svg: buildAppIconSvg() },
  { assetPath: 'app-icons/adaptive-foreground.png', widthPx: 1024, svg: buildAdaptiveForegroundSvg() },
  { assetPath: 'app-icons/adaptive-monochrome.png', widthPx: 1024, svg: buildAdaptiveMonochromeSvg() },
  { assetPath: 'app-icons/splash.png', widthPx: 1024, svg: buildSplashSvg() },
  { assetPath: 'app-icons/favicon.png', widthPx: 96, svg: buildFaviconSvg() },
  ...BACKDROP_IDS.map((id) => ({
    assetPath: `banners/${id}.png`,
    widthPx: 1260,
    aspectRatio: BANNER_ASPECT_RATIO,
    svg: buildBannerSvg(id),
  })),
];

async function renderPng({ svg, widthPx, aspectRatio = 1 }: ArtImage): Promise<Buffer> {
  const heightPx = Math.round(widthPx / aspectRatio);
  const canvas = createCanvas(widthPx, heightPx);
  canvas.getContext('2d').drawImage(await rasterizeSvg(svg, widthPx, heightPx), 0, 0);
  return canvas.encode('png');
}

/** Renders the drawings of src/art that the app uses as images. */
async function buildArt(): Promise<void> {
  for (const image of IMAGES) {
    const filePath = path.join(ASSETS_DIRECTORY, image.assetPath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await renderPng(image));
    console.log(`Wrote assets/${image.assetPath}`);
  }
}

void runCommand(buildArt);
