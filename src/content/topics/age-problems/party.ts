import { buildBracket } from '../../../diagrams/bracket';
import { buildPill } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import type { Picture } from '../../../domain/template';
import { createCircle, createGroup, createPolygon, TONES } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import { formatList } from '../../text';
import { buildAgeCake } from './cake';

export const GUEST_TONES = ['blue', 'pink', 'yellow'] as const;
const GUEST_SIZE = 66;
const GUEST_X = 116;
const CAKE_X = 44;
const GROUP_PITCH = 92;
const NOTE_STYLE = { tone: 'yellow', y: 27 } as const;
/** The height of a hat's brim as a multiple of the character's size. Tall ears put the top of the head lower. */
const DEFAULT_BRIM_RATIO = 1.26;
const BRIM_RATIOS: Partial<Record<CharacterName, number>> = { Cat: 1.15, Mouse: 1.1, Rabbit: 1.1 };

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
  const brimY = -(BRIM_RATIOS[name] ?? DEFAULT_BRIM_RATIO) * size;
  return [
    buildCharacter({ id: name, ...props }),
    buildPartyHat({ id: `${name}-hat`, tone, x, y: brimY, ...hatSize }),
  ];
}

interface Guest {
  name: CharacterName;
  age: string | number;
  /** Shown below this guest. */
  note?: string;
}

/** The picture of a question: two guests, each beside a cake. `note` is shown below both. */
export function buildPartyPicture(guests: readonly [Guest, Guest], note?: string): Picture {
  const guestShapes = guests.flatMap((guest, index) => {
    const { name, age } = guest;
    const tone = getItem(GUEST_TONES, index);
    const side = index === 0 ? -1 : 1;
    const noteX = (side * (GUEST_X + CAKE_X)) / 2;
    return [
      ...buildGuest({ name, tone, x: side * GUEST_X, size: GUEST_SIZE }),
      buildAgeCake({ id: `${name}-cake`, age, tone, x: side * CAKE_X, size: GUEST_SIZE }),
      ...(guest.note ? [buildPill({ id: `${name}-note`, text: guest.note, x: noteX, ...NOTE_STYLE })] : []),
    ];
  });
  return {
    shapes: note ? [...guestShapes, buildPill({ id: 'party-note', text: note, ...NOTE_STYLE })] : guestShapes,
    description: `${formatList(guests.map(({ name }) => name))} wear party hats, and each has a birthday cake.`,
  };
}

/** The picture of a question that gives only the total of the guests' ages. */
export function buildGroupPicture(names: readonly CharacterName[], total: number): Picture {
  const guests = names.flatMap((name, index) => {
    const x = getCenteredOffset(index, names.length, GROUP_PITCH);
    return buildGuest({ name, tone: getItem(GUEST_TONES, index), x, size: GUEST_SIZE, isCheering: true });
  });
  const label = `Total now: ${total} years`;
  return {
    shapes: [...guests, ...buildBracket({ id: 'group', around: guests, side: 'below', label, tone: 'grey' })],
    description: `${formatList(names)} wear party hats. Their ages add up to ${total}.`,
  };
}
