import { buildBalance, type Balance, type BalanceSide } from '../../../diagrams/balance';
import { buildCard } from '../../../diagrams/card';
import { createSpriteTokens } from '../../../diagrams/token-row';
import { buildWeight } from '../../../diagrams/weight';
import type { Shape, SpriteName, Step, Tone } from '../../../scene';

export const unknownCard = buildCard({ id: 'unknown', text: '?', tone: 'green', height: 40, isSlot: true });

export function buildFruits(name: SpriteName, count: number, size: number, id: string = name): Shape[] {
  return createSpriteTokens({ id, name, count, size });
}

export function buildKilogramWeight(id: string, value: number | string, tone: Tone): Shape {
  return buildWeight({ id, value, unit: 'kg', tone });
}

/** Lifts equal loads off: the left one first, which tips the balance, and then the right one. */
export function buildRemoval(
  remaining: Balance,
  removed: Record<BalanceSide, Shape[]>,
): Required<Omit<Step, 'text'>> {
  const tipped = buildBalance({
    ...remaining,
    right: [...remaining.right, ...removed.right],
    lifted: { left: removed.left },
    heavierSide: 'right',
  });
  return { frames: [tipped], shapes: buildBalance({ ...remaining, lifted: removed }) };
}
