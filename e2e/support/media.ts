import { expect, type Locator, type Page } from '@playwright/test';

const MIN_PLAYED_SEC = 0.3;

/** Returns the end of the last time range that was played. A seek does not extend it. */
function readPlayedEndSec(player: Locator): Promise<number> {
  return player.evaluate(({ played }: HTMLVideoElement) =>
    played.length > 0 ? played.end(played.length - 1) : 0,
  );
}

/** Waits until one of the two voice players plays, and returns it. Only they have an assembled source. */
export async function findVoicePlayer(page: Page): Promise<Locator> {
  const sourceUrl = await page.waitForFunction(
    () =>
      [...document.querySelectorAll('video')].find(({ src, paused }) => src.startsWith('blob:') && !paused)
        ?.src,
  );
  return page.locator(`video[src="${await sourceUrl.jsonValue()}"]`);
}

export async function expectPlayback(player: Locator, { isMuted = false } = {}): Promise<void> {
  await expect.poll(() => readPlayedEndSec(player)).toBeGreaterThan(MIN_PLAYED_SEC);
  await expect(player).toHaveJSProperty('muted', isMuted);
}

export async function setPlaybackRate(player: Locator, playbackRate: number): Promise<void> {
  await player.evaluate((video: HTMLVideoElement, rate) => {
    video.playbackRate = rate;
  }, playbackRate);
}
