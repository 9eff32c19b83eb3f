import { sum } from 'es-toolkit';

import {
  createCircle,
  createEllipse,
  createGroup,
  createLabel,
  createPath,
  createRect,
  formatPoint,
  TONES,
  WHITE,
} from '../scene';
import type { Point, Shape } from '../scene';
import { buildCard } from './card';
import { getCenteredOffset } from './spacing';

const RING_SIZE = { radiusX: 100, radiusY: 62 };
const RING_X = 52;
const CROSSING_Y = RING_SIZE.radiusY * Math.sqrt(1 - (RING_X / RING_SIZE.radiusX) ** 2);
const APART_RING = { x: 78, scaleX: 0.75 };
const FRAME_TOP = -80;
const RINGS = [
  { name: 'first', side: -1, tone: 'blue' },
  { name: 'second', side: 1, tone: 'pink' },
] as const;
const COUNT_RADIUS = 12.5;
const REGION_TONES = { first: 'blue', both: 'orange', second: 'pink', neither: 'grey' } as const;
const REGIONS = ['first', 'both', 'second', 'neither'] as const;

/** 'first' and 'second' exclude the overlap. */
export type VennRegion = (typeof REGIONS)[number];

export interface Venn {
  /** Cards on the top edges of the blue and the pink ring. */
  titles?: { first: string; second: string };
  /** Draws a frame with this title around the rings. */
  frameTitle?: string;
  /** Separates the rings, so that 'first' and 'second' are whole rings of up to 13 items. */
  isApart?: boolean;
  /** Requires overlapping rings. */
  highlightedRegions?: readonly VennRegion[];
  /** Shapes about 26 wide: up to 6 in 'both', 8 in 'neither' and 7 elsewhere. `neither` adds a row to the frame. */
  items?: Partial<Record<VennRegion, readonly Shape[]>>;
  /** Drawn large in the centre of a region without items, otherwise on a disc beside them. */
  counts?: Partial<Record<VennRegion, string | number>>;
}

export function getVennRegionCenter(region: VennRegion, isApart = false): Point {
  if (region === 'both') return { x: 0, y: 0 };
  if (region === 'neither') return { x: 0, y: 79 };
  const distance = isApart ? APART_RING.x : 96;
  return { x: region === 'first' ? -distance : distance, y: 0 };
}

/** The number of items in each row. The middle of three rows is the longest, because a ring is widest there. */
function listRowLengths(itemCount: number, region: VennRegion): number[] {
  if (region === 'neither' || itemCount <= 2) return [itemCount];
  if (region === 'both' || itemCount <= 5) return [Math.floor(itemCount / 2), Math.ceil(itemCount / 2)];
  return [Math.round(itemCount / 3), Math.ceil(itemCount / 3), Math.floor(itemCount / 3)];
}

/** Positions items in centred rows within a region. */
function arrangeInVennRegion({ items, isApart, counts }: Venn, region: VennRegion): Shape[] {
  const regionItems = items?.[region] ?? [];
  const center = getVennRegionCenter(region, isApart);
  const pitch = isApart || region === 'both' ? 26 : 28;
  // The overlap is too short for two centred rows and a count below them.
  const offsetY = region === 'both' && counts?.both !== undefined ? -4 : 0;
  const rowLengths = listRowLengths(regionItems.length, region);
  return rowLengths.flatMap((rowLength, rowIndex) => {
    const startIndex = sum(rowLengths.slice(0, rowIndex));
    return regionItems.slice(startIndex, startIndex + rowLength).map((item, columnIndex) => ({
      ...item,
      x: center.x + getCenteredOffset(columnIndex, rowLength, pitch),
      y: center.y + offsetY + getCenteredOffset(rowIndex, rowLengths.length, pitch),
    }));
  });
}

function getFrameBottom({ items }: Venn): number {
  return items?.neither ? 96 : 78;
}

function buildFrame(venn: Venn): Shape {
  const bottom = getFrameBottom(venn);
  const fill = TONES[venn.highlightedRegions?.includes('neither') ? 'yellow' : 'grey'].tint;
  const outline = { width: 317, height: bottom - FRAME_TOP, radius: 18, strokeWidth: 2 };
  return createRect({
    id: 'venn-frame',
    ...outline,
    y: (FRAME_TOP + bottom) / 2,
    fill,
    stroke: TONES.purple.bright,
  });
}

/** Each region is bounded by two arcs between the points where the rings cross. */
function buildHighlightedRegion(region: Exclude<VennRegion, 'neither'>): Shape {
  const arcFlags = {
    first: { down: '1 0', up: '0 1' },
    both: { down: '0 1', up: '0 1' },
    second: { down: '1 1', up: '0 0' },
  }[region];
  const arc = `A${RING_SIZE.radiusX} ${RING_SIZE.radiusY} 0`;
  const top = formatPoint({ x: 0, y: -CROSSING_Y });
  const bottom = formatPoint({ x: 0, y: CROSSING_Y });
  const data = `M${top}${arc} ${arcFlags.down} ${bottom}${arc} ${arcFlags.up} ${top}Z`;
  return createPath({ id: `venn-lit-${region}`, data, fill: TONES.yellow.tint, entrance: 'fade' });
}

function buildRings({ isApart = false, highlightedRegions = [] }: Venn): Shape[] {
  const { x, scaleX } = isApart ? APART_RING : { x: RING_X, scaleX: 1 };
  const rings = RINGS.map(({ name, side, tone }) => ({
    name,
    colors: TONES[tone],
    outline: { ...RING_SIZE, x: side * x, scaleX },
  }));
  return [
    ...rings.map(({ name, outline }) => createEllipse({ id: `venn-base-${name}`, ...outline, fill: WHITE })),
    ...rings.map(({ name, outline, colors }) =>
      createEllipse({ id: `venn-tint-${name}`, ...outline, fill: colors.bright, opacity: 0.2 }),
    ),
    ...highlightedRegions.filter((region) => region !== 'neither').map(buildHighlightedRegion),
    ...rings.map(({ name, outline, colors }) =>
      createEllipse({ id: `venn-ring-${name}`, ...outline, stroke: colors.main }),
    ),
  ];
}

function buildTitles({ titles, frameTitle, isApart }: Venn): Shape[] {
  const size = { height: 26, fontSize: 17 };
  const ringTitles = RINGS.flatMap(({ name, tone }) => {
    const { x } = getVennRegionCenter(name, isApart);
    return titles
      ? [buildCard({ id: `venn-title-${name}`, text: titles[name], tone, ...size, x, y: -61 })]
      : [];
  });
  if (frameTitle === undefined) return ringTitles;
  return [
    ...ringTitles,
    buildCard({ id: 'venn-title-frame', text: frameTitle, tone: 'purple', ...size, y: FRAME_TOP }),
  ];
}

function buildCount(venn: Venn, region: VennRegion): Shape[] {
  const text = venn.counts?.[region];
  if (text === undefined) return [];
  const id = `venn-count-${region}`;
  const itemCount = venn.items?.[region]?.length ?? 0;
  if (region !== 'neither' && itemCount === 0) {
    return [createLabel({ id, text, fontSize: 32, ...getVennRegionCenter(region, venn.isApart) })];
  }
  const position = {
    first: { x: -51, y: 44 },
    both: { x: 0, y: 35 },
    second: { x: 51, y: 44 },
    neither: { x: 140, y: getFrameBottom(venn) - 18 },
  }[region];
  const color = TONES[REGION_TONES[region]].main;
  const children = [
    createCircle({ id: 'disc', radius: COUNT_RADIUS, fill: color }),
    createLabel({ id: 'text', text, fontSize: 17, color: WHITE }),
  ];
  return [createGroup({ id, ...position, children })];
}

/** A blue and a pink ring centred on (0, 0). They slide together, with their items, when isApart becomes false. */
export function buildVenn(venn: Venn): Shape[] {
  return [
    ...(venn.frameTitle === undefined ? [] : [buildFrame(venn)]),
    ...buildRings(venn),
    ...REGIONS.flatMap((region) => arrangeInVennRegion(venn, region)),
    ...buildTitles(venn),
    ...REGIONS.flatMap((region) => buildCount(venn, region)),
  ];
}
