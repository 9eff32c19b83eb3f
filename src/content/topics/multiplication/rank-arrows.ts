import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import type { Shape } from '../../../scene';
import { formatOrdinal } from '../../text';
import type { SeatRanks } from './seat-plan';

/** Rabbit, with an arrow and a rank on each of the four sides. */
export function buildRankArrows({ frontRank, backRank, leftRank, rightRank }: SeatRanks): Shape[] {
  const sides = [
    { name: 'front', text: `${formatOrdinal(frontRank)} from the front`, x: 0, y: -1, tone: 'blue' },
    { name: 'back', text: `${formatOrdinal(backRank)} from the back`, x: 0, y: 1, tone: 'blue' },
    { name: 'left', text: `${formatOrdinal(leftRank)} from\nthe left`, x: -1, y: 0, tone: 'pink' },
    { name: 'right', text: `${formatOrdinal(rightRank)} from\nthe right`, x: 1, y: 0, tone: 'pink' },
  ] as const;
  return [
    buildCharacterHead({ id: 'Rabbit', name: 'Rabbit', size: 46 }),
    ...sides.flatMap(({ name, text, x, y, tone }) => [
      buildPill({ id: `${name}-rank`, text, tone, x: x * 104, y: y * 63, fontSize: 17 }),
      ...buildArrow({
        id: `${name}-arrow`,
        from: { x: x * 52, y: y * 44 },
        to: { x: x * 27, y: y * 27 },
        tone,
      }),
    ]),
  ];
}
