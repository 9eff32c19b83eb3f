import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/components/theme';

const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = ['input', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join();

/** Returns the name and size of each visible control whose width or height is below MIN_TOUCH_SIZE. */
export async function listUndersizedControls(page: Page) {
  // The query and the measurement are one task, because a virtualized list can unmount a row between two.
  const controls = await page.evaluate(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .map((element) => ({
          name: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    CONTROL_SELECTOR,
  );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE);
}
