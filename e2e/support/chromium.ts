import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };

function findExecutablePath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH "${configuredPath}" does not exist`);
    return configuredPath;
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findExecutablePath(),
    // A native player needs no user gesture to start.
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
  };
}
