import { clamp, range } from 'es-toolkit';

import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import type { Picture } from '../../../domain/template';
import {
  centerShapes,
  createCircle,
  createGroup,
  createRect,
  getBounds,
  getWidth,
  INK,
  scaleShapes,
  stripMarks,
  TONES,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';
import { buildBall, formatBalls, type BallColor, type BallGroup } from './balls';
import { buildSack } from './sack';

const PITCH = 26;
const SACK_X = 36;
const SACK_SIZE = { minWidth: 150, maxWidth: 240, height: 96, margin: 24 };
const MAX_SACK_ROW_COUNT = 3;
const TRAY_TOP = 58;
const TRAY_COLUMN_COUNT = 11;
const TRAY_PITCH = 28;

export interface Draw {
  picker: CharacterName;
  bag: readonly BallGroup[];
  /** Enlarges the balls of a bag that has few of them. Default 1. */
  ballScale?: number;
}

function buildBlindfoldedPicker(name: CharacterName): Shape {
  const children = [
    buildCharacter({ id: 'body', name, size: 66 }),
    createRect({ id: 'blindfold', y: -64, width: 52, height: 13, radius: 5, fill: INK }),
  ];
  return createGroup({ id: 'picker', origin: { x: 0, y: 0 }, y: 44, children });
}

/** One row of up to 8 balls per colour, or two colours of up to 4 balls per row when there are more than 3. */
function buildBaggedBalls({ bag, ballScale = 1 }: Draw): Shape[] {
  const groupsPerRow = Math.ceil(bag.length / MAX_SACK_ROW_COUNT);
  const balls = bag.flatMap(({ color, count }, groupIndex) => {
    const centerX = (groupIndex % groupsPerRow) * 4.3 * PITCH;
    const y = Math.floor(groupIndex / groupsPerRow) * PITCH;
    return range(count).map((index) =>
      buildBall(color, { id: `${color}-${index}`, x: centerX + (index - (count - 1) / 2) * PITCH, y }),
    );
  });
  return centerShapes(scaleShapes(balls, ballScale), { x: SACK_X });
}

export function listBallColors(groups: readonly BallGroup[]): BallColor[] {
  return groups.flatMap(({ color, count }) => range(count).map(() => color));
}

function listBallIds(picks: readonly BallGroup[]): string[] {
  const colors = listBallColors(picks);
  return colors.map(
    (color, index) => `${color}-${colors.slice(0, index).filter((other) => other === color).length}`,
  );
}

function getTrayPosition(pickIndex: number, pitch: number): Point {
  return {
    x: ((pickIndex % TRAY_COLUMN_COUNT) + 0.5) * pitch - (TRAY_COLUMN_COUNT * TRAY_PITCH) / 2,
    y: TRAY_TOP + 4 + (Math.floor(pickIndex / TRAY_COLUMN_COUNT) + 0.5) * pitch,
  };
}

function buildFullBag(draw: Draw): Shape[] {
  const { minWidth, maxWidth, height, margin } = SACK_SIZE;
  const balls = buildBaggedBalls(draw);
  const width = clamp(getWidth(getBounds(balls)) + 2 * margin, minWidth, maxWidth);
  return [
    { ...buildBlindfoldedPicker(draw.picker), x: SACK_X - width / 2 - 40 },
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
  const firstFinalIndex = listBallColors(picks).length;
  const firstMovingIndex = finalPicks.length > 0 ? firstFinalIndex : 0;
  const pitch = TRAY_PITCH * (draw.ballScale ?? 1);
  const height = 8 + pitch * Math.max(1, Math.ceil(pickedIds.length / TRAY_COLUMN_COUNT));
  const tray = createRect({
    id: 'tray',
    y: TRAY_TOP + height / 2,
    width: 318,
    height,
    radius: 16,
    fill: TONES.purple.tint,
    entrance: 'fade',
  });
  const rings = range(firstFinalIndex, pickedIds.length).map((pickIndex) =>
    createCircle({
      id: `ring-${pickIndex}`,
      ...getTrayPosition(pickIndex, pitch),
      radius: 0.55 * pitch,
      fill: TONES.green.main,
      sequenceIndex: pickIndex - firstFinalIndex + 1,
    }),
  );
  const shapes = buildFullBag(draw).map((shape) => {
    const pickIndex = pickedIds.indexOf(shape.id);
    if (pickIndex < 0) return shape;
    return {
      ...shape,
      ...getTrayPosition(pickIndex, pitch),
      arcHeight: 16,
      sequenceIndex: Math.max(0, pickIndex - firstMovingIndex),
    };
  });
  return [tray, ...rings, ...shapes];
}

export function buildBagPicture(draw: Draw): Picture {
  return {
    shapes: buildFullBag(draw),
    description: `${draw.picker} wears a blindfold. The bag has ${stripMarks(formatBalls(draw.bag))}.`,
  };
}
