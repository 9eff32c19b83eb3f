import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { APP_STATES, declareStateTest } from './states/state-tests';
import { test } from './support/fixtures';

async function expectNoSeriousViolation(page) {
  // The app has no iframe, so legacy mode gives the same result without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], preload: false })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
  expect(seriousViolations).toEqual([]);
}

// The states share one window, because opening a window takes longer than reaching a state.
test.use({ reuseContext: true });

test.describe('axe reports no serious violation', () => {
  for (const state of APP_STATES.filter(({ isVariant }) => !isVariant)) {
    declareStateTest(state, expectNoSeriousViolation);
  }
});
