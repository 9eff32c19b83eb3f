import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import { createSprite, type Shape, type SpriteName } from '../../../scene';
import { formatOrdinal } from '../../text';

interface Garment {
  word: string;
  sprite: SpriteName;
  /** The position when the garment is not worn. */
  x: number;
}

const MOUSE_X = -96;
const SOCKS: Garment = { word: 'socks', sprite: 'socks', x: 16 };
const BOOTS: Garment = { word: 'boots', sprite: 'hiking-boot', x: 112 };

function buildGarment({ word, sprite, x }: Garment, isWorn: boolean, offsetX: number): Shape {
  const pose = isWorn
    ? { x: MOUSE_X + offsetX, y: -14, scaleX: 0.7, scaleY: 0.7 }
    : { x: x + offsetX / 2, y: -62 + offsetX / 2 };
  return createSprite({
    id: `${word}${offsetX}`,
    name: sprite,
    size: 66,
    ...pose,
    arcHeight: 30,
    syncWord: word,
  });
}

/** Mouse with the socks and boots on its feet when isWorn, and otherwise beside it. */
export function buildDressing(isWorn: boolean): Shape[] {
  return [
    buildCharacter({ id: 'Mouse', name: 'Mouse', size: 116, x: MOUSE_X }),
    buildGarment(SOCKS, isWorn, 0),
    ...[-19, 19].map((offsetX) => buildGarment(BOOTS, isWorn, offsetX)),
  ];
}

export function buildDressingOrder(): Shape[] {
  return [SOCKS, BOOTS].map(({ word }, index) =>
    buildPill({
      id: `${word}-order`,
      text: `${formatOrdinal(index + 1)}: ${word} on`,
      tone: 'blue',
      fontSize: 22,
      x: 66,
      y: -112 + index * 58,
      syncWord: word,
    }),
  );
}

/** Numbers the garments in the order in which they come off. */
export function buildUndressingOrder(): Shape[] {
  return [
    buildBadge({
      id: 'first',
      text: 1,
      tone: 'pink',
      x: BOOTS.x,
      y: -116,
      scaleX: 1.4,
      scaleY: 1.4,
      syncWord: BOOTS.word,
    }),
    ...buildArrow({
      id: 'order',
      from: { x: BOOTS.x - 22, y: -122 },
      to: { x: SOCKS.x + 22, y: -122 },
      bend: 8,
      tone: 'pink',
      syncWord: SOCKS.word,
    }),
    buildBadge({
      id: 'second',
      text: 2,
      tone: 'pink',
      x: SOCKS.x,
      y: -116,
      scaleX: 1.4,
      scaleY: 1.4,
      syncWord: SOCKS.word,
    }),
  ];
}
