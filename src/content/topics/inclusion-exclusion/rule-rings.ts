import { buildCard } from '../../../diagrams/card';
import { buildVenn, getVennRegionCenter, type VennRegion } from '../../../diagrams/venn';
import type { Shape } from '../../../scene';

/** The order in which the explanation moves the cards. The answer is last. */
export const SORTING_ORDER: VennRegion[] = ['neither', 'first', 'second', 'both'];

const CARD_SIZE = { width: 44, height: 40 };
const CARD_ROW_Y = 96;
const OUTSIDE_POSITION = { x: -135, y: 78 };

export interface RuleRings {
  /** The choice that belongs in each region. */
  numbers: Record<VennRegion, number>;
  parity: string;
  sizeRule: string;
}

/** A question mark in the overlap, and in each other part of a ring a sample number that is not a choice. */
export function buildRuleSketch(
  { parity, sizeRule }: RuleRings,
  samples: Record<'first' | 'second', number>,
): Shape[] {
  const items = {
    first: [buildCard({ id: 'first-sample', text: samples.first, tone: 'blue', ...CARD_SIZE })],
    both: [buildCard({ id: 'unknown', text: '?', tone: 'green', isSlot: true, ...CARD_SIZE })],
    second: [buildCard({ id: 'second-sample', text: samples.second, tone: 'pink', ...CARD_SIZE })],
  };
  return buildVenn({ titles: { first: parity, second: sizeRule }, items });
}

/** The first sortedCount cards of SORTING_ORDER are in their regions. The others are in a row below. */
export function buildSorting(
  { numbers, parity, sizeRule }: RuleRings,
  sortedCount: number,
  highlightedRegions: readonly VennRegion[],
): Shape[] {
  const sortedRegions = SORTING_ORDER.slice(0, sortedCount);
  const ascendingRegions = [...SORTING_ORDER].sort((first, second) => numbers[first] - numbers[second]);
  const cards = ascendingRegions.map((region, index) => {
    const card = { id: region, text: numbers[region], ...CARD_SIZE, arcHeight: 20 };
    if (!sortedRegions.includes(region)) return buildCard({ ...card, x: (index - 1.5) * 52, y: CARD_ROW_Y });
    const position = region === 'neither' ? OUTSIDE_POSITION : getVennRegionCenter(region);
    return buildCard({ ...card, ...position, tone: region === 'both' ? 'green' : undefined, syncWord: 'It' });
  });
  return [...buildVenn({ titles: { first: parity, second: sizeRule }, highlightedRegions }), ...cards];
}
