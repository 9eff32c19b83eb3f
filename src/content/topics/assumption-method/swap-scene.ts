import { range } from 'es-toolkit';

import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import { createGroup, createRect, scaleShapes, TONES, translateShapes, type Shape } from '../../../scene';
import { buildTray } from './swap-tray';

const WIDTH = 316;
const MAX_SINGLE_ROW_COUNT = 5;
const MAX_PITCH = 76;
const ROW_PITCH = 72;
/** The pitch at which the items of a single row have scale 1. */
const UNIT_PITCH = 53;
const ITEM_BOTTOM_Y = 32;
const TRAY_OFFSET_Y = 26;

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
  const isSingleRow = itemCount <= MAX_SINGLE_ROW_COUNT;
  const columnCount = isSingleRow ? itemCount : Math.ceil(itemCount / 2);
  const pitch = Math.min(MAX_PITCH, WIDTH / columnCount);
  const scale = isSingleRow ? pitch / UNIT_PITCH : 1;
  const pose = { origin: { x: 0, y: 0 }, scaleX: scale, scaleY: scale };
  const assumed = createGroup({ id: 'assumed', ...pose, children: art.assumedItem });
  const swapped = createGroup({ id: 'swapped', ...pose, children: art.swappedItem });
  const items = range(itemCount).map((index) => ({
    ...(index < swappedCount ? swapped : assumed),
    id: `item-${index}`,
    sequenceIndex: index,
  }));
  return arrangeArray(items, { columnCount, pitch, rowPitch: ROW_PITCH });
}

/** Moves shapes from the coordinates of an item into those of the scene. */
function attachShapes(shapes: readonly Shape[], item: Shape): Shape[] {
  return translateShapes(scaleShapes(shapes, item.scaleX), item).map((shape) => ({
    ...shape,
    id: `${item.id}-${shape.id}`,
    sequenceIndex: item.sequenceIndex,
  }));
}

function buildItemHighlight({ id, x, y, scaleX, scaleY }: Shape, sequenceIndex: number): Shape {
  const { tint, bright } = TONES.green;
  const style = { width: 50, height: 68, radius: 10, fill: tint, stroke: bright, strokeWidth: 1.5 };
  return createRect({ id: `${id}-highlight`, x, y: y - 2, scaleX, scaleY, ...style, sequenceIndex });
}

/** Rows of items, of which the first swappedCount are swapped. A part keeps its id between item and tray. */
export function buildSwapScene(swap: Swap, { swappedCount, trayLabel, highlight }: SwapProgress): Shape[] {
  const { parts, removesParts } = swap.art;
  const items = buildItems(swap, swappedCount);
  const itemsByState = { swapped: items.slice(0, swappedCount), assumed: items.slice(swappedCount) };
  const highlights = highlight ? itemsByState[highlight].map(buildItemHighlight) : [];
  const attachedParts = itemsByState[removesParts ? 'assumed' : 'swapped'].flatMap((item) =>
    attachShapes(parts, item),
  );
  if (trayLabel === undefined) return [...highlights, ...attachedParts, ...items];

  const lastItem = getItem(items, -1);
  const trayY = lastItem.y + ITEM_BOTTOM_Y * lastItem.scaleY + TRAY_OFFSET_Y;
  const partsBySwap = items.slice(0, swap.swapCount).map((item) => attachShapes(parts, item));
  const tray = buildTray(trayLabel, partsBySwap, trayY);
  const movedCount = swappedCount * parts.length;
  const trayParts = removesParts ? tray.parts.slice(0, movedCount) : tray.parts.slice(movedCount);
  return [...tray.background, ...highlights, ...trayParts, ...attachedParts, ...items];
}
