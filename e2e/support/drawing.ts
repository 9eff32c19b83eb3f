import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../src/scene';

/** The canvas, or the question's picture when it has strokes. */
export function getDrawing(page: Page): Locator {
  return page.getByRole('img', { name: /^Your drawing/ });
}

/** Drags one touch through `points`, whose coordinates are fractions of the canvas size. */
export async function drawStroke(page: Page, points: Point[]): Promise<void> {
  const canvas = getDrawing(page);
  // Waits until the double-tap guard no longer covers the canvas.
  await canvas.hover();
  const box = await canvas.evaluate((element) => element.getBoundingClientRect());
  const session = await page.context().newCDPSession(page);
  for (const [index, { x, y }] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Draws one stroke across the picture and one on the blank area. */
export async function drawTwoStrokes(page: Page): Promise<void> {
  await drawStroke(page, [
    { x: 0.4, y: 0.2 },
    { x: 0.6, y: 0.05 },
  ]);
  await drawStroke(page, [
    { x: 0.3, y: 0.9 },
    { x: 0.45, y: 0.7 },
    { x: 0.25, y: 0.7 },
  ]);
}
