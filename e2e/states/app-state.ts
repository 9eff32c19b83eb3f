import type { Page } from '@playwright/test';

import type { PreparedQuestion } from '../../src/domain/prepare-question';
import type { Seed } from '../support/seed';

/** The default of every state: a 12-character nickname and a 5-digit balance. */
export const WIDEST_PROFILE = { nickname: 'Maximilianna', coins: 28_880 };

/** How to reach one state of a screen. The steps run in the order of the fields. */
export interface AppState {
  name: string;
  /** Has the same controls as another state, so the accessibility test omits it. */
  isVariant?: boolean;
  injectFault?: (page: Page) => Promise<unknown>;
  expectedErrorPattern?: RegExp;
  seed?: Seed;
  /** Seeds an active set with the first question of the course that matches. */
  matchesQuestion?: (question: PreparedQuestion) => boolean;
  route: string;
  runActions?: (page: Page) => Promise<unknown>;
  /** The buttons to tap, in order. */
  buttonNames?: (string | RegExp)[];
  /** Is visible once the state is reached. A screenshot scrolls it into view. */
  expectedText: string | RegExp;
  /** The app hides expectedText after a timeout, which the test disables. */
  isTransient?: boolean;
}
