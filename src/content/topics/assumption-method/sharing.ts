import { range } from 'es-toolkit';

import { buildCharacterHead } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createLabel,
  createRect,
  DIMMED_OPACITY,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import { buildCover } from './cover';
import { buildLegend } from './legend';

const WIDTH = 316;
const BERRY_PITCH = 15;
const FIRST_BERRY_Y = 29;
const MAX_COLUMN_PITCH = 64;
const TRAY_HEIGHT = 46;
const SHARE_CARD_WIDTH = 150;

export interface Sharing {
  guestCount: number;
  smallShare: number;
  largeShare: number;
  spareCount: number;
  missingCount: number;
}

interface SharingProgress {
  /** The number of guests who have the large share. Until all have it, a cover hides all but the first. */
  servedCount: number;
  showsMissing: boolean;
  tone?: Tone;
}

function buildBerry(props: ShapeProps, tone: Tone, isMissing = false): Shape {
  return createCircle({
    ...props,
    radius: 5.8,
    fill: isMissing ? WHITE : TONES[tone].bright,
    stroke: TONES[tone].main,
    strokeWidth: 2,
  });
}

/** The spare berries in one row, and the missing ones as outlines in the row below. */
function listTrayBerries(spareCount: number, missingCount: number, trayY: number): Shape[] {
  return [
    ...range(spareCount).map((index) =>
      buildBerry({ id: `spare-${index}`, x: -48 + index * BERRY_PITCH, y: trayY - 10 }, 'purple'),
    ),
    ...range(missingCount).map((index) =>
      buildBerry({ id: `missing-${index}`, x: -48 + index * BERRY_PITCH, y: trayY + 10 }, 'pink', true),
    ),
  ];
}

/** A column of berries per guest, above a tray with the berries that the larger share needs. */
export function buildSharing(
  sharing: Sharing,
  { servedCount, showsMissing, tone = 'blue' }: SharingProgress,
): Shape[] {
  const { guestCount, smallShare, largeShare, spareCount, missingCount } = sharing;
  const isComplete = servedCount === guestCount;
  const pitch = Math.min(MAX_COLUMN_PITCH, WIDTH / guestCount);
  const guestXs = isComplete
    ? range(guestCount).map((index) => getCenteredOffset(index, guestCount, pitch))
    : [-130];
  const height = 44 + largeShare * BERRY_PITCH;
  const column = { y: height / 2 - 20, height };
  const trayY = height + 10;
  const increase = largeShare - smallShare;

  const guestParts = [
    createRect({ id: 'panel', ...column, width: 37, radius: 12, fill: TONES[tone].tint }),
    buildCharacterHead({ id: 'head', name: 'Monkey', size: 36 }),
    ...range(smallShare).map((index) =>
      buildBerry({ id: `berry-${index}`, y: FIRST_BERRY_Y + index * BERRY_PITCH }, 'blue'),
    ),
  ];
  const guests = guestXs.map((x, index) =>
    createGroup({ id: `guest-${index}`, x, children: guestParts, sequenceIndex: index }),
  );
  const slots = listTrayBerries(spareCount, showsMissing ? missingCount : 0, trayY);
  const berries = slots.map((berry, index) => {
    const guestIndex = Math.floor(index / increase);
    if (guestIndex >= servedCount) return berry;
    const y = FIRST_BERRY_Y + (smallShare + (index % increase)) * BERRY_PITCH;
    return { ...berry, x: getItem(guestXs, guestIndex), y, sequenceIndex: guestIndex };
  });
  const labelStyle = { x: -106, fontSize: 15 };
  const labels = [
    createLabel({
      id: 'spare-label',
      text: `${spareCount} left over`,
      y: trayY - 10,
      color: TONES.purple.main,
      ...labelStyle,
    }),
    createLabel({
      id: 'missing-label',
      text: `${missingCount} more`,
      y: trayY + 10,
      color: TONES.pink.main,
      ...labelStyle,
    }),
  ];
  return [
    createRect({
      id: 'tray',
      y: trayY,
      width: WIDTH,
      height: TRAY_HEIGHT,
      radius: 12,
      fill: TONES.grey.tint,
      entrance: 'fade',
    }),
    createGroup({ id: 'tray-slots', children: slots, opacity: DIMMED_OPACITY, entrance: 'fade' }),
    ...(showsMissing ? labels : labels.slice(0, 1)),
    ...(isComplete ? [] : [buildCover({ x: 28, ...column, width: 256 })]),
    ...guests,
    ...berries,
  ];
}

/** A card centred on x, with one guest's share above the outcome of giving every guest that share. */
export function buildShareCard(share: number, outcome: string, x: number): Shape {
  const shapes = [
    buildCharacterHead({ id: 'head', name: 'Monkey', size: 44 }),
    ...range(share).map((index) =>
      buildBerry({ id: `berry-${index}`, x: getCenteredOffset(index, share, BERRY_PITCH), y: 33 }, 'blue'),
    ),
  ];
  const legend = { entries: [{ shapes, caption: `${share} each` }], summary: outcome };
  return createGroup({ id: `share-${share}`, x, children: buildLegend(legend, SHARE_CARD_WIDTH) });
}
