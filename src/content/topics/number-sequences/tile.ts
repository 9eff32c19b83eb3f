import { buildCardRow, buildJumps, listJumps, type Jump } from '../../../diagrams/jump-row';
import type { Shape } from '../../../scene';

const cards = buildCardRow([
  { text: 2, tone: 'blue' },
  { text: 5, tone: 'pink' },
  { text: '?', tone: 'purple', isSlot: true },
]);
const jumps = listJumps([2, 5, 8]).map((jump): Jump => ({ ...jump, side: 'above' }));

export const tile: Shape[] = [...cards, ...buildJumps(cards, jumps)];
