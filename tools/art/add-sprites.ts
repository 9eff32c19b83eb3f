import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons } from '@iconify-json/fluent-emoji-flat';

import { ASSETS_DIRECTORY } from '../paths';
import { runCommand, UsageError } from '../run-command';

const SPRITES_PATH = path.join(ASSETS_DIRECTORY, 'sprites.json');

function getSpriteBody(name: string): string {
  const icon = icons.icons[name];
  if (icon) return icon.body;
  const similarNames = Object.keys(icons.icons).filter((candidate) => candidate.includes(name));
  const suggestions = similarNames.slice(0, 12).join(', ') || 'none';
  throw new UsageError(`Unknown sprite name "${name}". Similar names: ${suggestions}`);
}

/** Copies the named Fluent Emoji drawings into assets/sprites.json. */
function addSprites(): void {
  const newNames = process.argv.slice(2);
  if (newNames.length === 0) throw new UsageError('Expected at least one sprite name');
  const existingNames = Object.keys(JSON.parse(readFileSync(SPRITES_PATH, 'utf8')) as object);
  const entries = [...existingNames, ...newNames].sort().map((name) => [name, getSpriteBody(name)]);
  writeFileSync(SPRITES_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 1)}\n`);
}

void runCommand(addSprites);
