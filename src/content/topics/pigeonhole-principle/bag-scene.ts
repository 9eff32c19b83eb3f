import { clamp, range } from 'es-toolkit';

import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import type { Picture } from '../../../domain/template';
import {
  createCircle,
  createGroup,
  createRect,
  fitShapes,
  getBounds,
  getWidth,
  stripMarks,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Pose, Shape } from '../../../scene';
import { buildBall, countBalls, formatBalls, listBallColors, type BallGroup } from './balls';
import { buildSack } from './sack';

const PITCH = 26;
const SACK_X = 36;
const SACK_SIZE = { minWidth: 150, maxWidth: 240, height: 96, margin: 24 };
const SACK_CONTENT_SIZE = { width: 212, height: 78 };
const MAX_SACK_ROW_COUNT = 3;
const TRAY = { top: 58, contentWidth: 310, padding: 4, minColumnCount: 7, maxColumnCount: 10 };
/** The row pitch at which balls on the tray have scale 1. */
const TRAY_UNIT_PITCH = 28;

export const MAX_PICK_COUNT = 2 * TRAY.maxColumnCount;

export interface BagSetup {
  picker: CharacterName;
  bag: readonly BallGroup[];
}

export interface Draw extends BagSetup {
  /** The final number of balls on the tray, which determines their size. At most MAX_PICK_COUNT. */
  pickCount: number;
}

function buildBlindfoldedPicker(name: CharacterName): Shape {
  const children = [
    buildCharacter({ id: 'body', name, size: 66 }),
    createRect({ id: 'blindfold', y: -66, width: 52, height: 17, radius: 6, fill: TONES.purple.main }),
  ];
  return createGroup({ id: 'picker', origin: { x: 0, y: 0 }, y: 44, children });
}

/** One row of up to 8 balls per colour, or two colours of up to 4 balls per row when there are more than 3. */
function buildBaggedBalls(bag: readonly BallGroup[]): Shape[] {
  const groupsPerRow = Math.ceil(bag.length / MAX_SACK_ROW_COUNT);
  const balls = bag.flatMap(({ color, count }, groupIndex) => {
    const centerX = (groupIndex % groupsPerRow) * 4.3 * PITCH;
    const y = Math.floor(groupIndex / groupsPerRow) * PITCH;
    return range(count).map((index) =>
      buildBall(color, { id: `${color}-${index}`, x: centerX + getCenteredOffset(index, count, PITCH), y }),
    );
  });
  return translateShapes(fitShapes(balls, SACK_CONTENT_SIZE), { x: SACK_X });
}

function listBallIds(picks: readonly BallGroup[]): string[] {
  const colors = listBallColors(picks);
  return colors.map(
    (color, index) => `${color}-${colors.slice(0, index).filter((other) => other === color).length}`,
  );
}

function getTrayPose({ pickCount }: Draw, pickIndex: number): Omit<Pose, 'rotation' | 'opacity'> {
  const columnCount = clamp(pickCount, TRAY.minColumnCount, TRAY.maxColumnCount);
  const pitch = TRAY.contentWidth / columnCount;
  const rowPitch = pickCount > columnCount ? TRAY_UNIT_PITCH : pitch;
  const scale = rowPitch / TRAY_UNIT_PITCH;
  const x = ((pickIndex % columnCount) + 0.5) * pitch - TRAY.contentWidth / 2;
  const y = TRAY.top + TRAY.padding + (Math.floor(pickIndex / columnCount) + 0.5) * rowPitch;
  return { x, y, scaleX: scale, scaleY: scale };
}

/** A tray with enough rows for ballCount balls, and at least one row. */
function buildTray(draw: Draw, ballCount: number): Shape {
  const rowCount = Math.max(1, Math.ceil(ballCount / TRAY.maxColumnCount));
  const rowPitch = TRAY_UNIT_PITCH * getTrayPose(draw, 0).scaleY;
  const size = {
    width: TRAY.contentWidth + 2 * TRAY.padding,
    height: rowCount * rowPitch + 2 * TRAY.padding,
  };
  const y = TRAY.top + size.height / 2;
  return createRect({ id: 'tray', y, ...size, radius: 16, fill: TONES.purple.tint, entrance: 'fade' });
}

function buildFullBag({ picker, bag }: BagSetup): Shape[] {
  const { minWidth, maxWidth, height, margin } = SACK_SIZE;
  const balls = buildBaggedBalls(bag);
  const width = clamp(getWidth(getBounds(balls)) + 2 * margin, minWidth, maxWidth);
  return [
    { ...buildBlindfoldedPicker(picker), x: SACK_X - width / 2 - 40 },
    { ...buildSack({ width, height }), x: SACK_X },
    ...balls,
  ];
}

/** The bag above a tray, to which `picks` and then the ringed `finalPicks` have moved. */
export function buildDrawScene(
  draw: Draw,
  picks: readonly BallGroup[],
  finalPicks: readonly BallGroup[] = [],
): Shape[] {
  const pickedIds = listBallIds([...picks, ...finalPicks]);
  const firstFinalIndex = countBalls(picks);
  const firstMovingIndex = finalPicks.length > 0 ? firstFinalIndex : 0;
  const rings = range(firstFinalIndex, pickedIds.length).map((pickIndex) =>
    createCircle({
      id: `ring-${pickIndex}`,
      ...getTrayPose(draw, pickIndex),
      radius: 14.4,
      fill: TONES.green.main,
      sequenceIndex: pickIndex - firstFinalIndex + 1,
    }),
  );
  const shapes = buildFullBag(draw).map((shape) => {
    const pickIndex = pickedIds.indexOf(shape.id);
    if (pickIndex < 0) return shape;
    const sequenceIndex = Math.max(0, pickIndex - firstMovingIndex);
    return { ...shape, ...getTrayPose(draw, pickIndex), arcHeight: 16, sequenceIndex };
  });
  return [buildTray(draw, pickedIds.length), ...rings, ...shapes];
}

export function buildBagPicture(setup: BagSetup): Picture {
  return {
    shapes: buildFullBag(setup),
    description: `${setup.picker} wears a blindfold. The bag has ${stripMarks(formatBalls(setup.bag))}.`,
  };
}
