import { buildArrow } from '../../../diagrams/arrow';
import { buildCard } from '../../../diagrams/card';
import { buildBadge } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import type { Shape } from '../../../scene';

const CHAIN_Y = 96;
const CHAIN_PITCH = 68;

/** Element n is the card of counts[n], with the numbered arrow of the weighing that leads to it. */
export function listChainLinks(counts: readonly number[]): Shape[][] {
  return counts.map((count, index) => {
    const x = getCenteredOffset(index, counts.length, CHAIN_PITCH);
    const card = buildCard({
      id: `candidates-${index}`,
      text: count,
      tone: 'yellow',
      width: 34,
      height: 34,
      x,
      y: CHAIN_Y,
    });
    if (index === 0) return [card];
    const middleX = x - CHAIN_PITCH / 2;
    const y = CHAIN_Y + 14;
    return [
      ...buildArrow({
        id: `weighing-${index}`,
        from: { x: middleX - 11, y },
        to: { x: middleX + 11, y },
        tone: 'green',
      }),
      buildBadge({ id: `weighing-badge-${index}`, text: index, tone: 'green', x: middleX, y: CHAIN_Y - 7 }),
      card,
    ];
  });
}
