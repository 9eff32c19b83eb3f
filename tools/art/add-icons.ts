import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { icons } from '@iconify-json/ph';
import svg2ttf from 'svg2ttf';
import svgpath from 'svgpath';

import { FONTS } from '../../src/components/theme';
import { writeJsonFile } from '../json-file';
import { ASSETS_DIRECTORY } from '../paths';
import { runCommand } from '../run-command';
import { selectDrawings, type NamedDrawing } from './select-drawings';

const GLYPHS_PATH = path.join(ASSETS_DIRECTORY, 'icons/glyphs.json');
const FONT_PATH = path.join(ASSETS_DIRECTORY, 'icons/icons.ttf');
const VIEW_BOX_SIZE = 256;
const UNITS_PER_EM = 1024;
/** The start of Unicode's Private Use Area. */
const FIRST_CODE_POINT = 0xe000;

function formatGlyph({ name, body }: NamedDrawing, index: number): string {
  const pathData = Array.from(body.matchAll(/ d="([^"]+)"/g), (match) => match[1]).join('');
  const scale = UNITS_PER_EM / VIEW_BOX_SIZE;
  // A font's y axis points up from the baseline.
  const outline = svgpath(pathData).unarc().scale(scale, -scale).translate(0, UNITS_PER_EM).toString();
  return `<glyph glyph-name="${name}" unicode="&#${FIRST_CODE_POINT + index};" d="${outline}"/>`;
}

function buildFont(drawings: readonly NamedDrawing[]): Uint8Array {
  const face = `<font-face font-family="${FONTS.icons}" units-per-em="${UNITS_PER_EM}" ascent="${UNITS_PER_EM}" descent="0"/>`;
  const glyphs = drawings.map(formatGlyph).join('');
  const font = `<font id="${FONTS.icons}" horiz-adv-x="${UNITS_PER_EM}">${face}${glyphs}</font>`;
  // A constant timestamp makes the file reproducible.
  return svg2ttf(`<svg xmlns="http://www.w3.org/2000/svg"><defs>${font}</defs></svg>`, { ts: 0 }).buffer;
}

/** Adds the named Phosphor icons, such as play-fill or x-bold, to the icon font. */
async function addIcons(): Promise<void> {
  const drawings = selectDrawings(icons.icons, GLYPHS_PATH, process.argv.slice(2));
  const codePoints = Object.fromEntries(drawings.map(({ name }, index) => [name, FIRST_CODE_POINT + index]));
  await writeFile(FONT_PATH, buildFont(drawings));
  await writeJsonFile(GLYPHS_PATH, codePoints);
}

void runCommand(addIcons);
