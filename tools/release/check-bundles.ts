import { readFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';
import { z } from 'zod';

import { OUTPUT_DIRECTORY } from '../paths';
import { runCommand, UsageError } from '../run-command';

const RELEASE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'release');
// A source map lists each module by its path from the project root.
const REQUIRED_PREFIXES = ['/index.ts', '/src/services/file-service.ts', '/node_modules/react-native-mmkv/'];
const FORBIDDEN_PREFIXES = ['/dev/', '/e2e/', '/test/', '/tools/', '/node_modules/react-native-web/'];

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

function listModulePaths(platform: string): string[] {
  const mapPaths = globSync(`_expo/static/js/${platform}/*.map`, { cwd: RELEASE_DIRECTORY, absolute: true });
  if (mapPaths.length === 0) {
    throw new UsageError(`${RELEASE_DIRECTORY} has no ${platform} source map. Run "npm run test:release".`);
  }
  return mapPaths
    .flatMap((mapPath) => sourceMapSchema.parse(JSON.parse(readFileSync(mapPath, 'utf8'))).sections)
    .flatMap((section) => section.map.sources);
}

function checkBundle(platform: string): void {
  const modulePaths = listModulePaths(platform);
  const listMatches = (prefix: string): string[] =>
    modulePaths.filter((modulePath) => modulePath.startsWith(prefix));

  const missingPrefixes = REQUIRED_PREFIXES.filter((prefix) => listMatches(prefix).length === 0);
  if (missingPrefixes.length > 0) {
    throw new Error(`The ${platform} bundle lacks ${missingPrefixes.join(', ')}`);
  }

  const forbiddenPaths = FORBIDDEN_PREFIXES.flatMap(listMatches);
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }

  console.log(`${platform}: ${modulePaths.length} modules, with MMKV and no stand-in`);
}

void runCommand(() => ['ios', 'android'].forEach(checkBundle));
