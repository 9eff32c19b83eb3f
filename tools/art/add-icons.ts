import { icons } from '@iconify-json/ph';

import { runCommand } from '../run-command';
import { extractDrawings } from './extract-drawings';

function extractPathData(body: string): string {
  return Array.from(body.matchAll(/ d="([^"]+)"/g), (match) => match[1]).join('');
}

/** Copies the path data of the named Phosphor icons, such as play-fill or x-bold, into assets/icons.json. */
function addIcons(): void {
  extractDrawings(
    { kind: 'icon', drawings: icons.icons, outputFileName: 'icons.json', convertBody: extractPathData },
    process.argv.slice(2),
  );
}

void runCommand(addIcons);
