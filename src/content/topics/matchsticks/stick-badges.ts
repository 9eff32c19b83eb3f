import { buildBadge } from '../../../diagrams/marks';
import type { Matchstick } from '../../../diagrams/matchstick';
import { getMidpoint } from '../../../diagrams/segments';
import type { Shape, Tone } from '../../../scene';

/** Numbers the sticks from 1, with badges that enter one by one. */
export function buildStickBadges(sticks: readonly Matchstick[], tone: Tone): Shape[] {
  return sticks.map((stick, index) =>
    buildBadge({
      id: `badge-${stick.id}`,
      ...getMidpoint(stick),
      text: index + 1,
      tone,
      sequenceIndex: index + 2,
    }),
  );
}
