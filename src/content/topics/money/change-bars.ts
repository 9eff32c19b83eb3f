import { buildBarModel, type BarSegment } from '../../../diagrams/bar-model';
import { createSprite, getShape } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

export interface Item {
  id: string;
  name: SpriteName;
  price: number;
  tone: Tone;
}

export const PAYMENT = 50;

export function buildChangeBars(
  items: readonly Item[],
  change?: Pick<BarSegment, 'value' | 'label' | 'isDashed'>,
): Shape[] {
  const segments = items.map(({ id, price, tone }, sequenceIndex): BarSegment => ({
    id: `${id}-bar`,
    value: price,
    label: price,
    tone,
    sequenceIndex,
  }));
  if (change) segments.push({ id: 'change', tone: 'green', ...change });
  const bars = buildBarModel({
    maxValue: PAYMENT,
    rowPitch: 44,
    bars: [
      { segments },
      { segments: [{ id: 'payment', value: PAYMENT, label: `${PAYMENT}¢ paid`, tone: 'yellow' }] },
    ],
  });
  const icons = items.map(({ id, name }, sequenceIndex) =>
    createSprite({
      id: `${id}-icon`,
      name,
      size: 38,
      x: getShape(bars, `${id}-bar`).x,
      y: -43,
      sequenceIndex,
    }),
  );
  return [...bars, ...icons];
}
