import { buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildPriceTag } from '../../../diagrams/price-tag';
import { createLabel, createSprite, TONES, type Shape } from '../../../scene';

const PURCHASE = { id: 'purchase', verb: 'buys', heading: 'Money out', tone: 'blue', x: -78 } as const;
const SALE = { id: 'sale', verb: 'sells', heading: 'Money in', tone: 'pink', x: 78 } as const;

/** `prices` alternate between a purchase and a sale. */
export function buildTrades(prices: readonly number[]): Shape[] {
  const tags = prices.flatMap((price, index) => {
    const { verb, tone } = index % 2 === 0 ? PURCHASE : SALE;
    const x = (index - 1.5) * 78;
    return [
      createLabel({ id: `verb-${index}`, text: verb, x, y: 86, color: TONES[tone].main }),
      buildPriceTag({ id: `price-${index}`, price, tone, x, y: 118 }),
    ];
  });
  return [
    buildCharacter({ id: 'Tiger', name: 'Tiger', x: -38, y: 66, size: 54 }),
    createSprite({ id: 'hat', name: 'top-hat', x: 38, y: 34, size: 64 }),
    ...tags,
  ];
}

export function buildLedger(
  prices: readonly number[],
  totals: Record<'purchase' | 'sale', number | '?'>,
): Shape[] {
  const columns = [PURCHASE, SALE].flatMap(({ id, heading, tone, x }) => [
    createLabel({ id: `${id}-heading`, text: heading, x, color: TONES[tone].main, fontSize: 22 }),
    buildPill({ id: `${id}-total`, text: `${totals[id]}¢ in all`, tone, x, y: 126, fontSize: 22 }),
  ]);
  const tags = prices.map((price, index) => {
    const { tone, x } = index % 2 === 0 ? PURCHASE : SALE;
    return buildPriceTag({
      id: `price-${index}`,
      price,
      tone,
      x,
      y: 38 + Math.floor(index / 2) * 40,
      sequenceIndex: index,
    });
  });
  return [...columns, ...tags];
}
