import { range } from 'es-toolkit';

import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildFigure } from '../../../diagrams/figure';
import { buildPin } from '../../../diagrams/rigid-motion';
import {
  createCircle,
  createGroup,
  createPath,
  formatPoint,
  getPointOnCircle,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';

export const SEAT_COUNT = 6;
const SEAT_ANGLE_DEG = 360 / SEAT_COUNT;
const RADIUS = 68;

export interface Wheel {
  /** Clockwise from the top. */
  riders: CharacterName[];
  /** The position beside which the star stands. It does not turn with the wheel. */
  starIndex: number;
}

const stand = createPath({
  id: 'stand',
  data: 'M-52 104L0 0L52 104M-66 104H66',
  stroke: TONES.grey.bright,
  strokeWidth: 6,
  entrance: 'fade',
});
const rim = createCircle({ id: 'rim', radius: RADIUS, stroke: TONES.purple.bright, strokeWidth: 6 });
const spokesData = range(SEAT_COUNT)
  .map((index) => `M0 0L${formatPoint(getPointOnCircle(RADIUS - 8, index * SEAT_ANGLE_DEG))}`)
  .join('');

/** The wheel after turning clockwise by turnCount seats. */
export function buildWheel(
  { riders, starIndex }: Wheel,
  turnCount: number,
  tonesByRider: Partial<Record<CharacterName, Tone>> = {},
): Shape[] {
  const seats = riders.map((name, index) => {
    const tone = tonesByRider[name];
    const colors = tone
      ? { fill: TONES[tone].bright, stroke: TONES[tone].main }
      : { fill: WHITE, stroke: TONES.purple.bright };
    const children = [
      createCircle({ id: 'cabin', radius: 32, ...colors }),
      buildCharacterHead({ id: name, name, size: 54 }),
    ];
    return createGroup({
      id: `seat-${name}`,
      ...getPointOnCircle(RADIUS, (index + turnCount) * SEAT_ANGLE_DEG),
      children,
    });
  });
  const spokes = createPath({
    id: 'spokes',
    data: spokesData,
    stroke: TONES.purple.bright,
    rotation: turnCount * SEAT_ANGLE_DEG,
  });
  const starSeat = getPointOnCircle(RADIUS, starIndex * SEAT_ANGLE_DEG);
  const star = buildFigure({
    id: 'star',
    name: 'star',
    tone: 'yellow',
    size: 40,
    x: starSeat.x + Math.sign(starSeat.x) * 56,
    y: starSeat.y,
  });
  return [stand, rim, spokes, buildPin({ id: 'hub' }), ...seats, star];
}
