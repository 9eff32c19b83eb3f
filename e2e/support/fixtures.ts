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

export const test = baseTest.extend<TestFixtures, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const server = await startPreviewServer();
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

  launchApp: ({ context, page, origin }, provide) =>
    provide(async (route, seed) => {
      if (seed) {
        const localStorage = Object.entries(buildStorageEntries(seed)).map(([name, value]) => ({
          name,
          value,
        }));
        await context.setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
      }
      await page.goto(route, { waitUntil: 'domcontentloaded' });
    }),
});
