import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer } from './preview-server';
import { buildStorageEntries, type Seed } from './seed';

interface TestFixtures {
  /** Matches the warnings and errors of a test that injects a fault. */
  expectedErrorPattern: RegExp | undefined;
  /** Fails the test on an external request, a console warning or error, or an uncaught exception. */
  errorGuard: undefined;
  /** Without a seed, storage is that of a fresh install. */
  launchApp: (route: string, seed?: Seed) => Promise<void>;
}

interface WorkerFixtures {
  /** Passed to startPreviewServer. */
  scriptOverrides: Record<string, string>;
  origin: string;
}

/** Runs in the page before the app. A relaunch keeps the records that the app has stored. */
function seedEmptyStorage(entries: Record<string, string>): void {
  if (localStorage.length === 0) Object.assign(localStorage, entries);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  scriptOverrides: [{}, { option: true, scope: 'worker' }],

  origin: [
    async ({ scriptOverrides }, provide) => {
      const server = await startPreviewServer(scriptOverrides);
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ origin }, provide) => provide(origin),

  expectedErrorPattern: [undefined, { option: true }],

  errorGuard: [
    async ({ context, origin, expectedErrorPattern }, provide) => {
      const externalUrls: string[] = [];
      const messages: string[] = [];
      await context.route(
        (url) => url.origin !== origin,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort('internetdisconnected');
        },
      );
      await context.routeWebSocket(/./, (socket) => externalUrls.push(socket.url()));
      context.on('weberror', (webError) => messages.push(String(webError.error())));
      context.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) messages.push(message.text());
      });

      await provide(undefined);

      const unexpectedMessages = messages.filter((message) => !expectedErrorPattern?.test(message));
      expect(externalUrls, 'External requests').toEqual([]);
      expect(unexpectedMessages, 'Warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  launchApp: ({ page }, provide) =>
    provide(async (route, seed) => {
      if (seed) await page.addInitScript(seedEmptyStorage, buildStorageEntries(seed));
      await page.goto(route, { waitUntil: 'domcontentloaded' });
    }),
});
