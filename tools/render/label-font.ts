import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { range, round } from 'es-toolkit';

const FONT_FAMILY = 'Nunito_800ExtraBold';
const MEASUREMENT_FONT_SIZE = 1000;
const PRINTABLE_ASCII = String.fromCharCode(...range(32, 127));
const LABEL_CHARACTERS = `${PRINTABLE_ASCII}\u00A0×÷−¢°½¼¾…’“”·•`;

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  FONT_FAMILY,
);

export function getCanvasFont(fontSize: number): string {
  return `${fontSize}px ${FONT_FAMILY}`;
}

/** Returns the contents of assets/font-metrics.json: the advance width of each label character, in em. */
export function measureAdvanceWidths(): Record<string, number> {
  const context = createCanvas(1, 1).getContext('2d');
  context.font = getCanvasFont(MEASUREMENT_FONT_SIZE);
  const entries = Array.from(LABEL_CHARACTERS, (character): [string, number] => [
    character,
    round(context.measureText(character).width / MEASUREMENT_FONT_SIZE, 3),
  ]);
  return Object.fromEntries(entries);
}
