import path from 'node:path';

import { icons } from '@iconify-json/fluent-emoji-flat';

import { writeJsonFile } from '../json-file';
import { ASSETS_DIRECTORY } from '../paths';
import { runCommand } from '../run-command';
import { selectDrawings } from './select-drawings';

const SPRITES_PATH = path.join(ASSETS_DIRECTORY, 'sprites.json');

/** Copies the named Fluent Emoji drawings into assets/sprites.json, so that the app bundles only those in use. */
async function addSprites(): Promise<void> {
  const drawings = selectDrawings(icons.icons, SPRITES_PATH, process.argv.slice(2));
  const bodies = Object.fromEntries(drawings.map(({ name, body }) => [name, body]));
  await writeJsonFile(SPRITES_PATH, bodies);
}

void runCommand(addSprites);
