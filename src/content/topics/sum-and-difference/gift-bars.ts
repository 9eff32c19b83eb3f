import type { BarSegment } from '../../../diagrams/bar-model';
import type { Shape } from '../../../scene';
import { buildPlanks, createParts, type Plank } from './planks';
import type { TrimPuzzle } from './trim-puzzle';

/** After a gift of giftCount from Dog, Koala has koalaEndCount, and Dog has endGap more than that. */
export interface GiftAmounts {
  koalaEndCount: number;
  endGap: number;
  giftCount: number;
}

/** The amounts after the gift, at the scale of buildGiftBars. */
export function createEndPuzzle({ koalaEndCount, endGap, giftCount }: GiftAmounts): TrimPuzzle {
  return {
    amounts: [
      { name: 'Dog', tone: 'blue', extras: [{ value: endGap, tone: 'orange' }] },
      { name: 'Koala', tone: 'pink' },
    ],
    partSize: koalaEndCount,
    maxValue: koalaEndCount + endGap + giftCount,
  };
}

/** The bars with the gift as a segment of its own, at the end of giftOwner's bar. */
export function buildGiftBars(
  { koalaEndCount, endGap, giftCount }: GiftAmounts,
  { giftOwner, isSolved = false }: { giftOwner: 'Dog' | 'Koala'; isSolved?: boolean },
): Shape[] {
  const koalaStartCount = koalaEndCount - giftCount;
  const dogPart = { value: koalaEndCount, label: isSolved ? koalaEndCount : undefined };
  const koalaPart = { value: koalaStartCount, label: isSolved ? koalaStartCount : undefined };
  const extra: BarSegment = { id: 'Dog-extra-0', value: endGap, label: endGap, tone: 'orange' };
  const gift: BarSegment = { id: 'gift', value: giftCount, label: giftCount, tone: 'purple', arcHeight: 24 };
  const planksWithoutGift: Plank[] = [
    { name: 'Dog', segments: [...createParts('Dog', 1, { ...dogPart, tone: 'blue' }), extra] },
    { name: 'Koala', segments: createParts('Koala', 1, { ...koalaPart, tone: 'pink' }) },
  ];
  const planks = planksWithoutGift.map((plank) =>
    plank.name === giftOwner ? { ...plank, segments: [...plank.segments, gift] } : plank,
  );
  return buildPlanks(planks, {
    total: 2 * koalaEndCount + endGap,
    maxValue: koalaEndCount + endGap + giftCount,
  });
}
