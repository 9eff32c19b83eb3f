import type { CDPSession, Page } from '@playwright/test';

import { scaleTextElements, setFontScale } from './font-scale';

/** A resize takes several renders: the window size, the insets, and then each onLayout measurement. */
const STABLE_FRAME_COUNT = 10;

export const DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: '360x640', width: 360, height: 640, insets: { top: 24, bottom: 24 }, fontScale: 1 },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  { name: '820x1180', width: 820, height: 1180, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  { name: '360x640-large-text', width: 360, height: 640, insets: { top: 24, bottom: 24 }, fontScale: 1.6 },
];

function waitForStableLayout(page: Page) {
  return page.evaluate(async (expectedFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < expectedFrameCount) {
      await new Promise(requestAnimationFrame);
      const isSeeking = [...document.querySelectorAll('video')].some((video) => video.seeking);
      stableFrameCount = isSeeking ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function emulateDevice(page: Page, session: CDPSession, { width, height, insets, fontScale }) {
  await setFontScale(page, fontScale);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await waitForStableLayout(page);
  if (fontScale === 1) return;
  await scaleTextElements(page, fontScale);
  await waitForStableLayout(page);
}
