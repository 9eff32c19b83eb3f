import { buildCharacter, buildCharacterHead } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { createCircle, createEllipse, createGroup, createRect, TONES } from '../../../scene';
import type { PathStyle, Shape, ShapeProps, Tone } from '../../../scene';
import { buildEmblem, SWATCHES, type Swatch } from './swatches';

/** The parts are drawn at this size and scaled as a group. */
const DRAWING_SIZE = 40;

const { red, blue, green, yellow, purple, orange } = SWATCHES;
export const HAT_SWATCHES: Swatch[] = [red, blue, green, yellow, purple, orange];
export const SCARF_SWATCHES: Swatch[] = [yellow, green, purple, red, blue, orange];

type SizedProps = ShapeProps & { size: number };

export interface Outfit {
  hatIndex: number;
  scarfIndex: number;
}

function getWoolStyle(tone: Tone): PathStyle {
  return { fill: TONES[tone].bright, stroke: TONES[tone].main, strokeWidth: 1.5 };
}

function createSizedGroup({ size, ...props }: SizedProps, children: Shape[]): Shape {
  return createGroup({ ...props, scaleX: size / DRAWING_SIZE, scaleY: size / DRAWING_SIZE, children });
}

export function buildHat(hatIndex: number, props: SizedProps): Shape {
  const swatch = getItem(HAT_SWATCHES, hatIndex);
  const { tone } = swatch;
  const style = getWoolStyle(tone);
  return createSizedGroup(props, [
    createRect({ id: 'crown', ...style, y: 2, width: 33, height: 32, radius: 15 }),
    createRect({ id: 'brim', ...style, y: 14.5, width: 37, height: 8, radius: 4, fill: TONES[tone].main }),
    createCircle({ id: 'pompom', ...style, y: -16, radius: 4, fill: TONES[tone].main }),
    buildEmblem(swatch, { id: 'emblem', y: 0, size: 17 }),
  ]);
}

function buildScarfTails(tone: Tone): Shape[] {
  const children = [
    createRect({ id: 'wool', ...getWoolStyle(tone), width: 11, height: 25, radius: 2 }),
    createRect({ id: 'stripe', y: 8, width: 9.5, height: 2.5, fill: TONES[tone].main }),
  ];
  return [-1, 1].map((side) =>
    createGroup({ id: `tail${side}`, x: side * 7, y: 6, rotation: side * -24, children }),
  );
}

export function buildScarf(scarfIndex: number, props: SizedProps): Shape {
  const swatch = getItem(SCARF_SWATCHES, scarfIndex);
  const { tone } = swatch;
  return createSizedGroup(props, [
    ...buildScarfTails(tone),
    createEllipse({ id: 'loop', ...getWoolStyle(tone), y: -10, radiusX: 18, radiusY: 9 }),
    createEllipse({ id: 'opening', y: -13, radiusX: 11, radiusY: 3.2, fill: TONES[tone].main }),
    buildEmblem(swatch, { id: 'emblem', y: 1, size: 18 }),
  ]);
}

/** Pig in a hat and a scarf, centred on (x, y). It is about 1.8 times as tall as `size`. */
export function buildDressedPig({ hatIndex, scarfIndex }: Outfit, props: SizedProps): Shape {
  return createSizedGroup(props, [
    buildCharacter({ id: 'pig', name: 'Pig', size: DRAWING_SIZE }),
    buildScarf(scarfIndex, { id: 'scarf', size: 33, y: -14 }),
    buildCharacterHead({ id: 'head', name: 'Pig', size: DRAWING_SIZE, y: -39 }),
    buildHat(hatIndex, { id: 'hat', size: 27, y: -59 }),
  ]);
}
