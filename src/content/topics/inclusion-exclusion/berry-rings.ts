import { mapValues } from 'es-toolkit';

import { createSpriteTokens } from '../../../diagrams/token-row';
import { buildVenn, type Venn, type VennRegion } from '../../../diagrams/venn';
import { dimShapes, sequenceShapes, type Shape } from '../../../scene';

export type BerryCounts = Record<VennRegion, number>;

interface BerryView extends Pick<Venn, 'highlightedRegions' | 'counts'> {
  /** Berries in the other regions are dimmed. Defaults to every region. */
  activeRegions?: readonly VennRegion[];
}

/** The berries of a region that has a count pulse one by one. */
export function buildBerryRings(
  berryCounts: BerryCounts,
  { activeRegions, ...venn }: BerryView = {},
): Shape[] {
  const items = mapValues(berryCounts, (count, region) => {
    const berries = createSpriteTokens({ id: `berry-${region}`, name: 'strawberry', count, size: 28 });
    if (activeRegions && !activeRegions.includes(region)) return dimShapes(berries);
    return venn.counts?.[region] ? sequenceShapes(berries, { emphasis: 'pulse' }) : berries;
  });
  return buildVenn({ titles: { first: 'Blue', second: 'Pink' }, items, ...venn });
}
