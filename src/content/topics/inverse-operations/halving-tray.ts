import { range } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import {
  createGroup,
  createLabel,
  createRect,
  createSprite,
  getCenter,
  getHeight,
  getWidth,
  padBounds,
  stackHorizontally,
  TONES,
} from '../../../scene';
import type { Bounds, Shape, ShapeProps, Tone } from '../../../scene';

const TRAY: Bounds = { left: -92, top: 0, right: 156, bottom: 152 };
const MIN_LARGE_WIDTH = 100;

/** The part of the tray that remains after dayCount days. The cuts are vertical and horizontal in turn. */
function getRemainingBounds(dayCount: number): Bounds {
  const width = getWidth(TRAY) / 2 ** Math.ceil(dayCount / 2);
  const height = getHeight(TRAY) / 2 ** Math.floor(dayCount / 2);
  return { ...TRAY, left: TRAY.right - width, top: TRAY.bottom - height };
}

function getEatenBounds(day: number): Bounds {
  const before = getRemainingBounds(day - 1);
  const after = getRemainingBounds(day);
  return day % 2 === 1 ? { ...before, right: after.left } : { ...before, bottom: after.top };
}

interface PieceProps extends ShapeProps {
  bounds: Bounds;
  text: string;
  tone: Tone;
  /** Adds a nut before the text, if the piece has room for it. Default true. */
  hasIcon?: boolean;
}

function buildPiece({ bounds, text, tone, hasIcon = true, ...props }: PieceProps): Shape {
  const face = padBounds(bounds, -2);
  const size = { width: getWidth(face), height: getHeight(face) };
  const { main, bright, tint } = TONES[tone];
  const isLarge = size.width > MIN_LARGE_WIDTH;
  const label = createLabel({ id: 'text', text, color: main, fontSize: isLarge ? 23 : 15 });
  const icons = isLarge && hasIcon ? [createSprite({ id: 'icon', name: 'chestnut', size: 28 })] : [];
  const children = [
    createRect({ id: 'face', ...size, radius: 8, fill: tint, stroke: bright, strokeWidth: 2 }),
    ...stackHorizontally([icons, [label]], 4),
  ];
  return createGroup({ ...props, ...getCenter(bounds), children });
}

interface HalvingTrayProps {
  dayCount: number;
  remainingText: string;
  /** Replaces the label of the piece that is eaten on the last day, and highlights that piece. */
  lastDayText?: string;
  /** The amount in the whole tray. When given, each eaten piece shows its amount instead of its day. */
  start?: number;
}

/** Mouse beside a rectangle that is halved once a day. */
export function buildHalvingTray({ dayCount, remainingText, lastDayText, start }: HalvingTrayProps): Shape[] {
  const eatenPieces = range(1, dayCount + 1).map((day) => {
    const piece = { id: `day-${day}`, bounds: getEatenBounds(day) };
    if (day === dayCount && lastDayText) return buildPiece({ ...piece, text: lastDayText, tone: 'pink' });
    const text = start === undefined ? `Day ${day}` : `${start / 2 ** day}`;
    return buildPiece({ ...piece, text, tone: 'blue', hasIcon: start !== undefined, sequenceIndex: day - 1 });
  });
  return [
    buildCharacter({ id: 'Mouse', name: 'Mouse', size: 60, x: -128, y: 122 }),
    createSprite({ id: 'nut', name: 'chestnut', size: 24, x: -108, y: 102 }),
    ...eatenPieces,
    buildPiece({
      id: 'remaining',
      bounds: getRemainingBounds(dayCount),
      text: remainingText,
      tone: 'purple',
    }),
  ];
}
