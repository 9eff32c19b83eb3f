import { weakMapMemoize } from 'reselect';

import { createEllipse, createGroup, createPolyline, createRect, createSprite, INK, TONES } from '../scene';
import type { Shape, ShapeProps, SpriteName, Tone } from '../scene';

interface Appearance {
  head: SpriteName;
  furColor: string;
  shirtTone: Tone;
}

const APPEARANCES = {
  Frog: { head: 'frog', furColor: '#00B85F', shirtTone: 'red' },
  Panda: { head: 'panda', furColor: '#433B6B', shirtTone: 'green' },
  Pig: { head: 'pig-face', furColor: '#FF8687', shirtTone: 'blue' },
  Lion: { head: 'lion', furColor: '#E8992E', shirtTone: 'purple' },
  Rabbit: { head: 'rabbit-face', furColor: '#BFB7C9', shirtTone: 'pink' },
  Bear: { head: 'bear', furColor: '#8A5B4B', shirtTone: 'yellow' },
  Koala: { head: 'koala', furColor: '#9B9B9B', shirtTone: 'orange' },
  Cat: { head: 'cat-face', furColor: '#FFB02E', shirtTone: 'blue' },
  Monkey: { head: 'monkey-face', furColor: '#8A5B4B', shirtTone: 'green' },
  Mouse: { head: 'mouse-face', furColor: '#BFB7C9', shirtTone: 'purple' },
  Tiger: { head: 'tiger-face', furColor: '#F59B2E', shirtTone: 'pink' },
  Dog: { head: 'dog-face', furColor: '#D9A066', shirtTone: 'red' },
} satisfies Record<string, Appearance>;

export type CharacterName = keyof typeof APPEARANCES;

/** Every character in the course. */
export const CHARACTER_NAMES = Object.keys(APPEARANCES) as CharacterName[];

/** The parts are drawn for a head of this size and scaled as a group. */
const DRAWING_SIZE = 40;

export type CharacterProps = ShapeProps & { name: CharacterName; size: number };

function buildParts(name: CharacterName, isCheering: boolean): Shape[] {
  const { head, furColor, shirtTone } = APPEARANCES[name];
  const hand = isCheering ? { x: 19, y: -28 } : { x: 14.5, y: -12 };
  const limbs = [-1, 1].flatMap((side) => {
    const points = [
      { x: side * 9, y: -20 },
      { x: side * hand.x, y: hand.y },
    ];
    return [
      createPolyline({ id: `arm${side}`, points, stroke: furColor, strokeWidth: 5.5 }),
      createRect({
        id: `leg${side}`,
        x: side * 5.2,
        y: -5,
        width: 7.5,
        height: 10,
        radius: 3.6,
        fill: furColor,
      }),
    ];
  });
  return [
    createEllipse({ id: 'shadow', radiusX: 15, radiusY: 2.6, fill: INK, opacity: 0.12 }),
    ...limbs,
    createRect({ id: 'shirt', y: -16.5, width: 23, height: 22, radius: 8, fill: TONES[shirtTone].bright }),
    createSprite({ id: 'head', name: head, size: DRAWING_SIZE, y: -39 }),
  ];
}

const getParts = weakMapMemoize(buildParts);

/** A standing animal with its feet at (x, y). It is `size` wide and about 1.5 times as tall. */
export function buildCharacter(props: CharacterProps & { isCheering?: boolean }): Shape {
  const scale = props.size / DRAWING_SIZE;
  const children = getParts(props.name, props.isCheering ?? false);
  return createGroup({ ...props, scaleX: scale, scaleY: scale, origin: { x: 0, y: 0 }, children });
}

/** The animal's head alone, centred on (x, y), as a marker or row heading. */
export function buildCharacterHead(props: CharacterProps): Shape {
  return createSprite({ ...props, name: APPEARANCES[props.name].head });
}
