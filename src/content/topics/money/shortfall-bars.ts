import { buildBarModel, type Bar, type BarSegment } from '../../../diagrams/bar-model';
import { buildCharacterHead } from '../../../diagrams/character';
import { buildOutline } from '../../../diagrams/marks';
import { createSprite, getShape, type Shape } from '../../../scene';

export interface Shortfalls {
  catShortfall: number;
  dogShortfall: number;
  /** The amount that is still missing after Cat and Dog pool their money. */
  jointShortfall: number;
  price: number;
}

/** 'apart' shows both gaps, 'pooled' copies both amounts onto the price bar, and later stages label the amounts. */
type Stage = 'apart' | 'pooled' | 'dog-known' | 'both-known';

/** A narrower segment cannot hold its label. */
export const MIN_SEGMENT_FRACTION = 0.36;

export function buildShortfallBars(shortfalls: Shortfalls, stage: Stage): Shape[] {
  const { catShortfall, dogShortfall, jointShortfall, price } = shortfalls;
  const isCatKnown = stage === 'both-known';
  const isDogKnown = isCatKnown || stage === 'dog-known';
  const catMoney: BarSegment = {
    id: 'cat-money',
    value: price - catShortfall,
    tone: 'blue',
    label: isCatKnown ? price - catShortfall : 'Cat',
  };
  const dogMoney: BarSegment = {
    id: 'dog-money',
    value: price - dogShortfall,
    tone: 'pink',
    label: isDogKnown ? price - dogShortfall : 'Dog',
  };
  const catGap: BarSegment = {
    id: 'cat-gap',
    value: catShortfall,
    tone: 'pink',
    label: `needs ${catShortfall}`,
    isDashed: true,
  };
  const dogGap: BarSegment = {
    id: 'dog-gap',
    value: dogShortfall,
    tone: 'blue',
    label: `needs ${dogShortfall}`,
    isDashed: true,
  };
  const jointGap: BarSegment = {
    id: 'joint-gap',
    value: jointShortfall,
    tone: 'purple',
    label: jointShortfall,
    isDashed: true,
  };
  const priceSegments: BarSegment[] =
    stage === 'apart'
      ? [{ id: 'price', value: price, tone: 'yellow', label: 'price' }]
      : [
          { ...catMoney, id: 'cat-share' },
          ...(jointShortfall > 0 ? [jointGap] : []),
          { ...dogMoney, id: 'dog-share' },
        ];
  const bars: Bar[] = [
    { heading: buildCharacterHead({ id: 'cat-head', name: 'Cat', size: 40 }), segments: [catMoney, catGap] },
    { heading: createSprite({ id: 'crown-icon', name: 'crown', size: 40 }), segments: priceSegments },
    { heading: buildCharacterHead({ id: 'dog-head', name: 'Dog', size: 40 }), segments: [dogGap, dogMoney] },
  ];
  return buildBarModel({ bars, maxValue: price });
}

export function outlineSegments(bars: readonly Shape[], segmentIds: readonly string[]): Shape[] {
  return [
    ...bars,
    buildOutline({ id: 'match', around: segmentIds.map((id) => getShape(bars, id)), padding: 2 }),
  ];
}
