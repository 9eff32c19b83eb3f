import type { Page } from '@playwright/test';

const PATCHES = [
  // react-native-web reports a constant font scale. setFontScale assigns the global.
  { pattern: /fontScale:1(?=[,}])/g, replacement: 'fontScale:globalThis.fontScale??1' },
  // expo-router provides zero insets in a browser. SafeAreaProvider reads the emulated ones.
  {
    pattern: /(SafeAreaFrameContext\.Provider,.{1,60}?)SafeAreaInsetsContext\.Provider,\{value:\w+,/,
    replacement: '$1SafeAreaProvider,{',
  },
];

/** Makes the served bundle follow the emulated font scale and safe-area insets. Call it before launch. */
export async function patchBundle(page: Page) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    let body = await response.text();
    for (const { pattern, replacement } of PATCHES) {
      if (!body.match(pattern)) throw new Error(`The preview bundle has no match for ${pattern}`);
      body = body.replace(pattern, replacement);
    }
    await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body });
  });
}
