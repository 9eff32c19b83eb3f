import { range } from 'es-toolkit';

import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  centerShapes,
  createGroup,
  createLabel,
  createRect,
  DIMMED_OPACITY,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape } from '../../../scene';

const WIDTH = 316;
const MAX_SINGLE_ROW_COUNT = 5;
const MAX_PITCH = 76;
const ROW_PITCH = 72;
const TRAY_OFFSET_Y = 58;
const TRAY_CONTENT = { x: 46, width: 212, maxColumnCount: 18, maxPitch: 24 };

/** Drawings in the coordinates of one item, which spans x from −25 to 25 and y from −36 to 32. */
export interface SwapArt {
  assumedItem: Shape[];
  swappedItem: Shape[];
  /** The units by which one swap changes the total. */
  parts: Shape[];
  /** Whether a swap moves parts from the item to the tray, instead of from the tray to the item. */
  removesParts?: boolean;
}

export interface Swap {
  art: SwapArt;
  itemCount: number;
  swapCount: number;
}

interface SwapProgress {
  swappedCount: number;
  /** Adds a tray with room for the parts of all swaps. */
  trayLabel?: string;
  highlight?: 'swapped' | 'assumed';
}

function buildItems({ art, itemCount }: Swap, swappedCount: number): Shape[] {
  const columnCount = itemCount <= MAX_SINGLE_ROW_COUNT ? itemCount : Math.ceil(itemCount / 2);
  const assumed = createGroup({ id: 'assumed', origin: { x: 0, y: 0 }, children: art.assumedItem });
  const swapped = createGroup({ id: 'swapped', origin: { x: 0, y: 0 }, children: art.swappedItem });
  const items = range(itemCount).map((index) => ({
    ...(index < swappedCount ? swapped : assumed),
    id: `item-${index}`,
    sequenceIndex: index,
  }));
  return arrangeArray(items, {
    columnCount,
    pitch: Math.min(MAX_PITCH, WIDTH / columnCount),
    rowPitch: ROW_PITCH,
  });
}

function attachParts(parts: readonly Shape[], item: Shape): Shape[] {
  return translateShapes(parts, item).map((part) => ({
    ...part,
    id: `${item.id}-${part.id}`,
    sequenceIndex: item.sequenceIndex,
  }));
}

function arrangeOnTray(parts: readonly Shape[], y: number): Shape[] {
  const rowCount = Math.ceil(parts.length / TRAY_CONTENT.maxColumnCount);
  const columnCount = Math.ceil(parts.length / rowCount);
  const pitch = Math.min(TRAY_CONTENT.maxPitch, TRAY_CONTENT.width / columnCount);
  return centerShapes(arrangeArray(parts, { columnCount, pitch, rowPitch: 14 }), { x: TRAY_CONTENT.x, y });
}

function buildTray(label: string, slots: Shape[], y: number): Shape[] {
  return [
    createRect({
      id: 'tray',
      y,
      width: WIDTH,
      height: 42,
      radius: 12,
      fill: TONES.pink.tint,
      entrance: 'fade',
    }),
    createLabel({ id: 'tray-label', text: label, x: -110, y, fontSize: 15, color: TONES.pink.main }),
    createGroup({ id: 'tray-slots', children: slots, opacity: DIMMED_OPACITY, entrance: 'fade' }),
  ];
}

function buildItemHighlight({ id, x, y }: Shape, sequenceIndex: number): Shape {
  const style = {
    width: 50,
    height: 68,
    radius: 10,
    fill: TONES.green.tint,
    stroke: TONES.green.bright,
    strokeWidth: 1.5,
  };
  return createRect({ id: `${id}-highlight`, x, y: y - 2, ...style, sequenceIndex });
}

/** Rows of items, of which the first swappedCount are swapped. A part keeps its id between item and tray. */
export function buildSwapScene(swap: Swap, { swappedCount, trayLabel, highlight }: SwapProgress): Shape[] {
  const { parts, removesParts } = swap.art;
  const items = buildItems(swap, swappedCount);
  const itemsByState = { swapped: items.slice(0, swappedCount), assumed: items.slice(swappedCount) };
  const highlights = highlight ? itemsByState[highlight].map(buildItemHighlight) : [];
  const attachedParts = itemsByState[removesParts ? 'assumed' : 'swapped'].flatMap((item) =>
    attachParts(parts, item),
  );
  if (trayLabel === undefined) return [...highlights, ...attachedParts, ...items];

  const trayY = getItem(items, -1).y + TRAY_OFFSET_Y;
  const movingParts = items.slice(0, swap.swapCount).flatMap((item) => attachParts(parts, item));
  const slots = arrangeOnTray(movingParts, trayY);
  const movedCount = swappedCount * parts.length;
  const trayParts = removesParts ? slots.slice(0, movedCount) : slots.slice(movedCount);
  return [...buildTray(trayLabel, slots, trayY), ...highlights, ...trayParts, ...attachedParts, ...items];
}
