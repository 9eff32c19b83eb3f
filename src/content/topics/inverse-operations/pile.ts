import { range, sortBy, sumBy } from 'es-toolkit';

import { buildHighlight } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { createSprite, dimShapes, stackHorizontally } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';

const MAX_WIDTH = 260;
const MAX_HEIGHT = 87;
const MAX_PITCH = 43;
const GROUP_GAP = 7;
/** In descending order, so that the fewest rows win a tie. */
const ROW_COUNTS = [4, 3, 2, 1];

export interface PileGroup {
  count: number;
  tone: Tone;
  isRemoved?: boolean;
}

/** Returns the layout in which the tokens are largest. */
function selectLayout(groups: readonly PileGroup[]): { rowCount: number; pitch: number } {
  const layouts = ROW_COUNTS.map((rowCount) => {
    const columnCount = sumBy(groups, ({ count }) => Math.ceil(count / rowCount));
    return { rowCount, pitch: Math.min(MAX_PITCH, MAX_HEIGHT / rowCount, MAX_WIDTH / columnCount) };
  });
  return getItem(sortBy(layouts, ['pitch']), -1);
}

/** Tokens on one tray per group, centred on (0, 0). Token ids are consecutive across groups, so regrouping moves them. */
export function buildGroupedPile(sprite: SpriteName, groups: readonly PileGroup[]): Shape[] {
  const { rowCount, pitch } = selectLayout(groups);
  const scale = pitch / MAX_PITCH;
  const token = createSprite({ id: 'token', name: sprite, size: MAX_PITCH, scaleX: scale, scaleY: scale });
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
