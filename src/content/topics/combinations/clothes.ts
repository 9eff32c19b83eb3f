import { buildCharacter, buildCharacterHead } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { createCircle, createEllipse, createGroup, createRect, TONES, WHITE } from '../../../scene';
import type { PathStyle, Shape, ShapeProps, Tone } from '../../../scene';

/** The parts are drawn at this size and scaled as a group. */
const DRAWING_SIZE = 40;

export const HAT_TONES: Tone[] = ['red', 'blue', 'green', 'yellow', 'purple', 'orange'];
export const SCARF_TONES: Tone[] = ['yellow', 'green', 'purple', 'red', 'blue', 'orange'];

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
  const tone = getItem(HAT_TONES, hatIndex);
  const style = getWoolStyle(tone);
  return createSizedGroup(props, [
    createRect({ id: 'crown', ...style, y: 3, width: 31, height: 28, radius: 14 }),
    createRect({ id: 'brim', ...style, y: 12, width: 37, height: 11, radius: 4, fill: TONES[tone].main }),
    createCircle({ id: 'pompom', ...style, y: -13, radius: 5, fill: WHITE }),
  ]);
}

function buildScarfTails(tone: Tone): Shape[] {
  const children = [
    createRect({ id: 'wool', ...getWoolStyle(tone), width: 11, height: 25, radius: 2 }),
    ...[2, 7].map((y) => createRect({ id: `stripe-${y}`, y, width: 9.5, height: 2.5, fill: WHITE })),
  ];
  return [-1, 1].map((side) =>
    createGroup({ id: `tail${side}`, x: side * 7, y: 6, rotation: side * -24, children }),
  );
}

export function buildScarf(scarfIndex: number, props: SizedProps): Shape {
  const tone = getItem(SCARF_TONES, scarfIndex);
  return createSizedGroup(props, [
    ...buildScarfTails(tone),
    createEllipse({ id: 'loop', ...getWoolStyle(tone), y: -10, radiusX: 18, radiusY: 9 }),
    createEllipse({ id: 'opening', y: -13, radiusX: 11, radiusY: 3.2, fill: TONES[tone].main }),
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
