import { buildCardRow, buildJumps } from '../../../diagrams/jump-row';
import type { Shape } from '../../../scene';

const cards = buildCardRow([
  { text: '?', tone: 'green', isSlot: true },
  { text: 10 },
  { text: 6, tone: 'purple' },
]);

export const tile: Shape[] = [
  ...cards,
  ...buildJumps(cards, [
    { from: 2, to: 1, label: '+ 4', side: 'above', tone: 'pink' },
    { from: 1, to: 0, label: '÷ 2', side: 'above', tone: 'pink' },
  ]),
];
