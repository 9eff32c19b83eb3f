import { groupBy, meanBy, sortBy, sum, sumBy } from 'es-toolkit';

import { buildLitRegion } from '../../../diagrams/line-figure';
import type { Region } from '../../../diagrams/polygon-regions';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  fitShapes,
  getBounds,
  getCenter,
  getHeight,
  getWidth,
  scaleShapes,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';
import { formatCount } from '../../text';
import { ROW_TONES, type Tally, type TallyRow } from './tally';

const FIGURE_X = -86;
const ROW_CENTER_X = 62;
const ROW_WIDTH = 132;
const SHAPE_GAP = 3;
const ROW_GAP = 8;
const MIN_ROW_PITCH = 28;
const MAX_SCALE = 0.5;
/** Limit for the sum of each row's tallest shape. */
const MAX_CONTENT_HEIGHT = 125;

interface RegionTallyProps {
  noun: string;
  /** At most 144 wide. */
  figure: Shape[];
  overlay?: Shape[];
  /** Drawn on every region, so that congruent regions differ in the tally. */
  marker?: Shape;
  regions: Region[];
  /** Defaults to the number of pieces. */
  getSize?: (region: Region) => number;
  describeSize?: (size: number) => string;
}

function getMaxHeight(shapes: Shape[]): number {
  return Math.max(...shapes.map((shape) => getHeight(shape.localBounds)));
}

function getTallyScale(shapeRows: Shape[][]): number {
  const widthScales = shapeRows.map(
    (shapes) =>
      (ROW_WIDTH - (shapes.length - 1) * SHAPE_GAP) / sumBy(shapes, (shape) => getWidth(shape.localBounds)),
  );
  return Math.min(MAX_SCALE, MAX_CONTENT_HEIGHT / sumBy(shapeRows, getMaxHeight), ...widthScales);
}

/** Positions the figure on the left, and small copies of its regions on the right in one row per size. */
export function createRegionTally({
  noun,
  figure,
  overlay = [],
  marker,
  regions,
  getSize = (region) => region.pieces.length,
  describeSize = (size) => `made of ${formatCount(size, 'piece')}`,
}: RegionTallyProps): Tally {
  const center = getCenter(getBounds([...figure, ...overlay]));
  const offset = { x: FIGURE_X - center.x, y: -center.y };
  const sortedRegions = sortBy(regions, [
    (region) => region.pieces.length,
    (region) => meanBy(region.outline, ({ x }) => x),
  ]);
  const groups = Object.entries(groupBy(sortedRegions, getSize)).map(([size, members], rowIndex) => {
    const tone = getItem(ROW_TONES, rowIndex);
    const shapes = members.map((region, index) => {
      const id = `${noun}-${size}-${index}`;
      const litRegion = buildLitRegion({ id, region, tone });
      return marker ? createGroup({ id, children: [litRegion, marker], entrance: 'fade' }) : litRegion;
    });
    return {
      name: `${noun} ${describeSize(Number(size))}`,
      tone,
      litShapes: translateShapes(shapes, offset),
    };
  });
  const scale = getTallyScale(groups.map((group) => group.litShapes));
  const pitches = groups.map((group) =>
    Math.max(MIN_ROW_PITCH, scale * getMaxHeight(group.litShapes) + ROW_GAP),
  );
  const rows = groups.map((group, rowIndex): TallyRow => {
    const y = sum(pitches.slice(0, rowIndex)) + (getItem(pitches, rowIndex) - sum(pitches)) / 2;
    const row = arrangeRow(scaleShapes(group.litShapes, scale), SHAPE_GAP);
    return { ...group, y, talliedShapes: translateShapes(row, { x: ROW_CENTER_X, y }) };
  });
  return { noun, figure: translateShapes(figure, offset), overlay: translateShapes(overlay, offset), rows };
}

/** The figure alone, centred and enlarged for a question. */
export function buildQuestionFigure({ figure, overlay }: Tally): Shape[] {
  return fitShapes([...figure, ...overlay], { width: 260, height: 156 });
}
