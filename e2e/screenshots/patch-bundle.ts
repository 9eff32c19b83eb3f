import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from '../support/preview-server';

const PATCHES = [
  // react-native-web reports a constant font scale. setFontScale assigns the global.
  { pattern: /fontScale:1(?=[,}])/g, replacement: 'fontScale:globalThis.fontScale??1' },
  // expo-router provides zero insets in a browser. SafeAreaProvider reads the emulated ones.
  {
    pattern: /(SafeAreaFrameContext\.Provider,.{1,60}?)SafeAreaInsetsContext\.Provider,\{value:\w+,/,
    replacement: '$1SafeAreaProvider,{',
  },
];

/** Returns scriptOverrides with a bundle that follows the emulated font scale and safe-area insets. */
export function patchBundle(): Record<string, string> {
  const html = readFileSync(path.join(PREVIEW_DIRECTORY, 'index.html'), 'utf8');
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`index.html in ${PREVIEW_DIRECTORY} has no script element`);
  let script = readFileSync(path.join(PREVIEW_DIRECTORY, bundlePath), 'utf8');
  for (const { pattern, replacement } of PATCHES) {
    if (!script.match(pattern)) throw new Error(`The preview bundle has no match for ${pattern}`);
    script = script.replace(pattern, replacement);
  }
  return { [bundlePath]: script };
}
