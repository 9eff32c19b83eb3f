import { clamp, range, sumBy } from 'es-toolkit';

import { buildHighlight } from '../../../diagrams/marks';
import { createSprite, dimShapes, stackHorizontally } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

const COLUMN_COUNT = 8;
/** Splitting a pile leaves up to this many columns partly empty. */
const SPARE_COLUMN_COUNT = 2;
const MAX_WIDTH = 264;
const MAX_HEIGHT = 87;
const MAX_PITCH = 40;
const GROUP_GAP = 7;

export interface PileGroup {
  count: number;
  tone: Tone;
  isRemoved?: boolean;
}

interface PileProps {
  sprite: SpriteName;
  /** Determines the size of the tokens. Keep it the same in every step of a clip. */
  maxCount: number;
  groups: readonly PileGroup[];
}

/** Tokens on one tray per group, centred on (0, 0). Token ids run through the groups, so regrouping moves them. */
export function buildGroupedPile({ sprite, maxCount, groups }: PileProps): Shape[] {
  const rowCount = clamp(Math.ceil(maxCount / COLUMN_COUNT), 2, 4);
  const columnCount = Math.ceil(maxCount / rowCount) + SPARE_COLUMN_COUNT;
  const pitch = Math.min(MAX_PITCH, MAX_HEIGHT / rowCount, MAX_WIDTH / columnCount);
  const token = createSprite({ id: 'token', name: sprite, size: pitch });
  const blocks = groups.map(({ count, tone, isRemoved }, groupIndex) => {
    const firstIndex = sumBy(groups.slice(0, groupIndex), (group) => group.count);
    const tokens = range(count).map((index) => ({
      ...token,
      id: `token-${firstIndex + index}`,
      x: Math.floor(index / rowCount) * pitch,
      y: (index % rowCount) * pitch,
    }));
    const tray = buildHighlight({
      id: `tray-${groupIndex}`,
      around: tokens,
      tone,
      padding: 4,
      entrance: 'fade',
    });
    return [tray, ...(isRemoved ? dimShapes(tokens) : tokens)];
  });
  return stackHorizontally(blocks, GROUP_GAP);
}
