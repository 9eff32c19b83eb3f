import { icons } from '@iconify-json/fluent-emoji-flat';
import { identity } from 'es-toolkit';

import { runCommand } from '../run-command';
import { extractDrawings } from './extract-drawings';

/** Copies the named Fluent Emoji drawings into assets/sprites.json. */
function addSprites(): void {
  extractDrawings(
    { kind: 'sprite', drawings: icons.icons, outputFileName: 'sprites.json', convertBody: identity },
    process.argv.slice(2),
  );
}

void runCommand(addSprites);
