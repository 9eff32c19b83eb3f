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
import { ASSETS_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { rasterizeSvg } from '../render/images';
import { runCommand } from '../run-command';

const ICON_DIRECTORY = path.join(ASSETS_DIRECTORY, 'app-icons');
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, svg: buildAppIconSvg() },
  { fileName: 'adaptive-foreground.png', sizePx: 1024, svg: buildAdaptiveForegroundSvg() },
  { fileName: 'adaptive-monochrome.png', sizePx: 1024, svg: buildAdaptiveMonochromeSvg() },
  { fileName: 'splash.png', sizePx: 1024, svg: buildSplashSvg() },
  { fileName: 'favicon.png', sizePx: 96, svg: buildFaviconSvg() },
];

async function renderPng(svg: string, sizePx: number): Promise<Buffer> {
  const canvas = createCanvas(sizePx, sizePx);
  canvas.getContext('2d').drawImage(await rasterizeSvg(svg, sizePx, sizePx), 0, 0);
  return canvas.encode('png');
}

async function buildIcons(): Promise<void> {
  await mkdir(ICON_DIRECTORY, { recursive: true });
  for (const { fileName, sizePx, svg } of ICONS) {
    const filePath = path.join(ICON_DIRECTORY, fileName);
    await writeFile(filePath, await renderPng(svg, sizePx));
    console.log(`Wrote ${path.relative(ROOT_DIRECTORY, filePath)}`);
  }
}

void runCommand(buildIcons);
