import type { Page } from '@playwright/test';

/** Takes effect at the next resize. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => (globalThis.fontScale = scale), fontScale);
}

/** Enlarges each mounted text as a phone does, within its allowFontScaling and maxFontSizeMultiplier props. */
export async function scaleTextElements(page: Page, fontScale: number) {
  await page.locator('[dir="auto"], input').evaluateAll((elements, scale) => {
    for (const element of elements) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      const hasScaleProps = (props) => props?.maxFontSizeMultiplier || props?.allowFontScaling === false;
      while (fiber && !hasScaleProps(fiber.memoizedProps)) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
      if (allowFontScaling) element.style.zoom = String(Math.min(scale, maxFontSizeMultiplier));
    }
  }, fontScale);
}
