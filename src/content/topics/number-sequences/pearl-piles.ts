import { range } from 'es-toolkit';

import { buildFigure } from '../../../diagrams/figure';
import { buildCardRow, buildJumps, type Jump } from '../../../diagrams/jump-row';
import { getItem } from '../../../domain/lists';
import { createGroup, createLabel, TONES, type Shape } from '../../../scene';

const COLUMN_COUNT = 3;
const PITCH = 18;
const BOTTOM_ROW_Y = -58;
const DAY_LABEL_Y = -37;

interface PearlPilesProps {
  /** The number of pearls on each day. */
  counts: readonly number[];
  /** Later days show a question mark and no pearls. */
  knownDayCount?: number;
  jumps?: readonly Jump[];
}

function buildPearls(count: number, previousCount: number, centerX: number): Shape[] {
  return range(count).map((index) =>
    buildFigure({
      id: `pearl-${index}`,
      name: 'circle',
      tone: index < previousCount ? 'yellow' : 'blue',
      size: PITCH - 1,
      x: centerX + ((index % COLUMN_COUNT) - 1) * PITCH,
      y: BOTTOM_ROW_Y - Math.floor(index / COLUMN_COUNT) * PITCH,
    }),
  );
}

/** A pile and a card for each day. The pearls in excess of the previous day's count are blue. */
export function buildPearlPiles({
  counts,
  knownDayCount = counts.length,
  jumps = [],
}: PearlPilesProps): Shape[] {
  const cards = buildCardRow(
    counts.map((text, index) =>
      index < knownDayCount ? { text, sequenceIndex: index } : { text: '?', tone: 'purple', isSlot: true },
    ),
  );
  const dayLabels = cards.map(({ x }, index) =>
    createLabel({
      id: `day-${index}`,
      text: `Day ${index + 1}`,
      x,
      y: DAY_LABEL_Y,
      fontSize: 15,
      color: TONES.grey.main,
    }),
  );
  const piles = counts.slice(0, knownDayCount).map((count, index) => {
    const children = buildPearls(count, counts[index - 1] ?? count, getItem(cards, index).x);
    return createGroup({ id: `pile-${index}`, children, entrance: 'grow-up', sequenceIndex: index });
  });
  return [...cards, ...dayLabels, ...piles, ...buildJumps(cards, jumps)];
}
