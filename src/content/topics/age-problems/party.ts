import { buildPill } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import type { Picture } from '../../../domain/template';
import { createCircle, createGroup, createPolygon, SCENE_WIDTH, TONES } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import { formatList } from '../../text';
import { buildAgeCake } from './cake';

export const GUEST_TONES = ['blue', 'pink', 'yellow'] as const;
const MAX_GUEST_WIDTH = 158;

/** A pointed hat with the centre of its brim at (x, y). */
export function buildPartyHat({
  width,
  height,
  tone,
  ...props
}: ShapeProps & { width: number; height: number; tone: Tone }): Shape {
  const bands = [1, 0.8, 0.6, 0.4].map((fraction, index) => {
    const baseCorners = [-1, 1].map((side) => ({
      x: (side * fraction * width) / 2,
      y: (fraction - 1) * height,
    }));
    const fill = index % 2 === 0 ? TONES[tone].main : TONES[tone].bright;
    return createPolygon({ id: `band-${index}`, points: [...baseCorners, { x: 0, y: -height }], fill });
  });
  const pompom = createCircle({ id: 'pompom', y: -height, radius: width / 6, fill: TONES.yellow.bright });
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children: [...bands, pompom] });
}

/** A character in a party hat, with its feet at (x, 0). */
export function buildGuest(props: {
  name: CharacterName;
  tone: Tone;
  x: number;
  size: number;
  isCheering?: boolean;
}): [character: Shape, hat: Shape] {
  const { name, tone, x, size } = props;
  const hatSize = { width: 0.36 * size, height: 0.42 * size };
  return [
    buildCharacter({ id: name, ...props }),
    buildPartyHat({ id: `${name}-hat`, tone, x, y: -1.26 * size, ...hatSize }),
  ];
}

interface Guest {
  name: CharacterName;
  age: string | number;
  /** Shown below this guest. */
  note?: string;
}

/** The picture of a question: two or three guests, each beside a cake. `note` is shown below all of them. */
export function buildPartyPicture(guests: readonly Guest[], note?: string): Picture {
  const guestWidth = Math.min(MAX_GUEST_WIDTH, SCENE_WIDTH / guests.length);
  const size = 0.42 * guestWidth;
  const noteStyle = { tone: 'yellow', y: 27 } as const;
  const guestShapes = guests.flatMap((guest, index) => {
    const { name, age } = guest;
    const tone = getItem(GUEST_TONES, index);
    const x = (index - (guests.length - 1) / 2) * guestWidth;
    const cakeSide = guests.length === 2 && index === 1 ? -1 : 1;
    return [
      ...buildGuest({ name, tone, x: x - cakeSide * 0.54 * size, size }),
      buildAgeCake({ id: `${name}-cake`, age, tone, x: x + cakeSide * 0.5 * size, size }),
      ...(guest.note ? [buildPill({ id: `${name}-note`, text: guest.note, x, ...noteStyle })] : []),
    ];
  });
  return {
    shapes: note ? [...guestShapes, buildPill({ id: 'party-note', text: note, ...noteStyle })] : guestShapes,
    description: `${formatList(guests.map(({ name }) => name))} wear party hats, and each has a birthday cake.`,
  };
}
