import { range } from 'es-toolkit';

import { createRect, createSprite, TONES, type Shape, type SpriteName, type Tone } from '../scene';
import { filterByIdPrefix } from './shape-ids';

const ROW_WIDTH = 316;
const ROW_HEIGHT = 42;
const HEADING_WIDTH = 46;
const MAX_ICON_PITCH = 40;
const MAX_ICON_SIZE = 34;
const MIN_ICON_GAP = 2;

export interface PictureGraphRow {
  /** Shown at the start of the row, such as a character's head. At most 40 wide. */
  heading: Shape;
  iconCount: number;
  tone: Tone;
}

interface PictureGraphProps {
  rows: readonly PictureGraphRow[];
  icon: SpriteName;
  /** The number of icons that a row has room for. Keep it the same in every step of a clip. */
  columnCount: number;
  rowPitch?: number;
}

/** Left-aligned rows of icons, with the ids `${heading.id}-icon-${index}`. The first row is on y = 0. */
export function buildPictureGraph({
  rows,
  icon,
  columnCount,
  rowPitch = ROW_HEIGHT + 3,
}: PictureGraphProps): Shape[] {
  const pitch = Math.min(MAX_ICON_PITCH, (ROW_WIDTH - HEADING_WIDTH - 4) / columnCount);
  const size = Math.min(MAX_ICON_SIZE, pitch - MIN_ICON_GAP);
  const left = -ROW_WIDTH / 2;
  const bands = rows.flatMap(({ heading, tone }, rowIndex) => {
    const y = rowIndex * rowPitch;
    const style = { width: ROW_WIDTH, height: ROW_HEIGHT, radius: 12, fill: TONES[tone].tint };
    return [
      createRect({ id: `${heading.id}-band`, ...style, y, entrance: 'fade' }),
      { ...heading, x: left + HEADING_WIDTH / 2, y },
    ];
  });
  const icons = rows.flatMap(({ heading, iconCount }, rowIndex) =>
    range(iconCount).map((index) => {
      const x = left + HEADING_WIDTH + (index + 0.5) * pitch;
      return createSprite({ id: `${heading.id}-icon-${index}`, name: icon, size, x, y: rowIndex * rowPitch });
    }),
  );
  return [...bands, ...icons];
}

/** Returns the icons of the row whose heading has headingId, from left to right. */
export function listRowIcons(graph: readonly Shape[], headingId: string): Shape[] {
  return filterByIdPrefix(graph, `${headingId}-icon-`);
}
