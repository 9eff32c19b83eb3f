import { createCircle, createGroup, createPath, TONES, WHITE, type Shape } from '../scene';
import { buildCharacter, type CharacterProps } from './character';

const DRAWING_SIZE = 40;
const HELMET = { y: -41, radius: 22 };

/** A character in a glass helmet, with its feet at (x, y). The helmet makes it visible on a dark backdrop. */
export function buildAstronaut(props: CharacterProps & { isCheering?: boolean }): Shape {
  const { name, size, isCheering } = props;
  const scale = size / DRAWING_SIZE;
  const children = [
    createCircle({
      id: 'helmet',
      ...HELMET,
      fill: TONES.blue.tint,
      stroke: TONES.blue.bright,
      strokeWidth: 1.5,
    }),
    buildCharacter({ id: 'character', name, size: DRAWING_SIZE, isCheering }),
    createPath({ id: 'reflection', data: 'M-18 -47Q-15 -56 -7 -59', stroke: WHITE, strokeWidth: 2 }),
  ];
  return createGroup({ ...props, scaleX: scale, scaleY: scale, origin: { x: 0, y: 0 }, children });
}
