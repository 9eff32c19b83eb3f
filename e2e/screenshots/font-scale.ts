import { expect, type Page } from '@playwright/test';

/** react-native-web reports this constant, because a browser has no system font scale. */
const CONSTANT_FONT_SCALE = /fontScale:1(?=[,}])/g;

/** Makes useWindowDimensions() in the served bundle report the value of setFontScale. Call it before launch. */
export async function exposeFontScale(page: Page) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    expect(source.match(CONSTANT_FONT_SCALE), 'Matches of CONSTANT_FONT_SCALE').not.toBeNull();
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: source.replace(CONSTANT_FONT_SCALE, 'fontScale:globalThis.fontScale??1'),
    });
  });
}

/** Takes effect at the next resize. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => (globalThis.fontScale = scale), fontScale);
}

/** Enlarges each mounted text as a phone does, within its allowFontScaling and maxFontSizeMultiplier props. */
export async function scaleTextElements(page: Page, fontScale: number) {
  await page.locator('[dir="auto"], input').evaluateAll((elements, scale) => {
    for (const element of elements) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
      if (allowFontScaling) element.style.zoom = String(Math.min(scale, maxFontSizeMultiplier));
    }
  }, fontScale);
}
