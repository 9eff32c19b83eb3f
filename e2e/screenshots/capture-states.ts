import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage, type Image } from '@napi-rs/canvas';
import { expect } from '@playwright/test';
import { sumBy } from 'es-toolkit';

import { OUTPUT_DIRECTORY } from '../../tools/paths';
import { APP_STATES, declareStateTest } from '../states/state-tests';
import { test } from '../support/fixtures';
import { DEVICES, emulateDevice } from './devices';
import { patchBundle } from './patch-bundle';
import { listUndersizedControls } from './touch-targets';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const GAP = 12;

async function writeContactSheet(outputPath: string, images: Image[]) {
  const width = GAP + sumBy(images, (image) => image.width + GAP);
  const height = 2 * GAP + Math.max(...images.map((image) => image.height));
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'slategray';
  context.fillRect(0, 0, width, height);
  for (const image of images) {
    context.drawImage(image, GAP, GAP);
    context.translate(image.width + GAP, 0);
  }
  await writeFile(outputPath, await canvas.encode('png'));
}

test.use({ reuseContext: true, scriptOverrides: patchBundle() });

for (const state of APP_STATES) {
  declareStateTest(state, async (page, expectedElement) => {
    const session = await page.context().newCDPSession(page);
    const images = [];
    for (const device of DEVICES) {
      await emulateDevice(page, session, device);
      await expectedElement.scrollIntoViewIfNeeded();
      const outputPath = path.join(SCREENSHOT_DIRECTORY, state.name, `${device.name}.png`);
      images.push(await loadImage(await page.screenshot({ path: outputPath })));
      expect.soft(await listUndersizedControls(page), `Undersized controls at ${device.name}`).toEqual([]);
    }
    await session.detach();
    await writeContactSheet(path.join(SCREENSHOT_DIRECTORY, `${state.name}.png`), images);
  });
}
