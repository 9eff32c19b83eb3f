import { groupBy, meanBy, sortBy } from 'es-toolkit';

import { buildHighlightedRegion } from '../../../diagrams/line-figure';
import type { Region } from '../../../diagrams/polygon-regions';
import { getItem } from '../../../domain/lists';
import { createGroup, fitShapes, getBounds, getCenter, translateShapes, type Shape } from '../../../scene';
import { formatCount } from '../../text';
import { ROW_TONES, type Tally, type TallyRow } from './tally';
import { arrangeTallyRows } from './tally-layout';

const FIGURE_X = -86;

interface RegionTallyProps {
  noun: string;
  /** At most 144 wide. */
  figure: Shape[];
  overlay?: Shape[];
  /** Drawn on every region, so that congruent regions differ in the tally. */
  marker?: Shape;
  regions: Region[];
  /** Counts the regions in array order, instead of from left to right. */
  isOrdered?: boolean;
  /** Defaults to the number of pieces. */
  getSize?: (region: Region) => number;
  describeSize?: (size: number) => string;
}

/** Positions the figure on the left, and small copies of its regions on the right in one row per size. */
export function createRegionTally({
  noun,
  figure,
  overlay = [],
  marker,
  regions,
  isOrdered = false,
  getSize = (region) => region.pieces.length,
  describeSize = (size) => `made of ${formatCount(size, 'piece')}`,
}: RegionTallyProps): Tally {
  const center = getCenter(getBounds([...figure, ...overlay]));
  const offset = { x: FIGURE_X - center.x, y: -center.y };
  const sortedRegions = isOrdered
    ? regions
    : sortBy(regions, [(region) => region.pieces.length, (region) => meanBy(region.outline, ({ x }) => x)]);
  const groups = Object.entries(groupBy(sortedRegions, getSize)).map(([size, members], rowIndex) => {
    const tone = getItem(ROW_TONES, rowIndex);
    const shapes = members.map((region, index) => {
      const id = `${noun}-${size}-${index}`;
      const highlightedRegion = buildHighlightedRegion({ id, region, tone });
      return marker
        ? createGroup({ id, children: [highlightedRegion, marker], entrance: 'fade' })
        : highlightedRegion;
    });
    return {
      name: `${noun} ${describeSize(Number(size))}`,
      tone,
      highlightedShapes: translateShapes(shapes, offset),
    };
  });
  const layouts = arrangeTallyRows(groups.map((group) => group.highlightedShapes));
  const rows = groups.map((group, rowIndex): TallyRow => ({ ...group, ...getItem(layouts, rowIndex) }));
  return { noun, figure: translateShapes(figure, offset), overlay: translateShapes(overlay, offset), rows };
}

/** The figure alone, centred and enlarged for a question. */
export function buildQuestionFigure({ figure, overlay }: Tally): Shape[] {
  return fitShapes([...figure, ...overlay], { width: 260, height: 156 });
}
