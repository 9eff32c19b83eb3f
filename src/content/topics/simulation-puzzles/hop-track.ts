import { range, uniq } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildCharacter } from '../../../diagrams/character';
import { getLinePoint } from '../../../diagrams/number-line';
import { createLabel, createRect, TONES, type Shape } from '../../../scene';

const TRACK_WIDTH = 252;
const MIN_HOP_WIDTH = 12.5;
const MIN_ARROW_WIDTH = 20;
const HOPPER_SIZE = 36;
const LANE_HEIGHT = 28;
const HOPPER_TONES = { Frog: 'blue', Rabbit: 'pink' } as const;

interface Hopper {
  name: keyof typeof HOPPER_TONES;
  start: number;
  /** Metres per hop. Negative for hops to the left. */
  hopLength: number;
  laneY: number;
}

export interface HopTrack {
  /** Metres. */
  length: number;
  left: Hopper;
  right: Hopper;
}

export function doHopLabelsFit({ length, left, right }: HopTrack): boolean {
  return [left, right].every(
    ({ hopLength }) => (Math.abs(hopLength) / length) * TRACK_WIDTH >= MIN_HOP_WIDTH,
  );
}

function getPosition({ start, hopLength }: Hopper, hopCount: number): number {
  return start + hopCount * hopLength;
}

function getHopperX({ length }: HopTrack, hopper: Hopper, hopCount: number): number {
  return getLinePoint({ min: 0, max: length, length: TRACK_WIDTH }, getPosition(hopper, hopCount)).x;
}

function buildLanes({ left, right }: HopTrack): Shape[] {
  const grass = {
    width: 316,
    height: LANE_HEIGHT,
    radius: 10,
    fill: TONES.green.tint,
    stroke: TONES.green.bright,
    strokeWidth: 1.5,
  };
  return uniq([left.laneY, right.laneY]).map((y) =>
    createRect({ id: `lane-${y}`, y: y + LANE_HEIGHT / 2, ...grass, entrance: 'fade' }),
  );
}

/** A band behind the lanes and a labelled bar below them, as wide as the gap after hopCount hops. Empty for gap 0. */
export function buildGap(track: HopTrack, hopCount: number): Shape[] {
  const gap = getPosition(track.right, hopCount) - getPosition(track.left, hopCount);
  if (gap === 0) return [];
  const width = (gap / track.length) * TRACK_WIDTH;
  const x = getHopperX(track, track.left, hopCount) + width / 2;
  const top = -HOPPER_SIZE;
  const bottom = track.left.laneY + LANE_HEIGHT;
  const span = { x, width, entrance: 'grow-right' } as const;
  return [
    createRect({ id: 'gap', ...span, y: (top + bottom) / 2, height: bottom - top, fill: TONES.orange.tint }),
    createRect({ id: 'gap-bar', ...span, y: bottom + 5, height: 5, radius: 2, fill: TONES.orange.bright }),
    createLabel({ id: 'gap-label', text: `${gap} m`, x, y: bottom + 18, color: TONES.orange.main }),
  ];
}

function buildHopArcs(track: HopTrack, hopper: Hopper, hopCount: number): Shape[][] {
  const y = hopper.laneY + 1;
  return range(hopCount).map((index) =>
    buildArrow({
      id: `${hopper.name}-hop-${index}`,
      from: { x: getHopperX(track, hopper, index), y },
      to: { x: getHopperX(track, hopper, index + 1), y },
      bend: -5,
      hasHead: false,
      label: Math.abs(hopper.hopLength),
      fontSize: 16,
      tone: HOPPER_TONES[hopper.name],
    }),
  );
}

/** Element n shows both hoppers after n hops, with the length of each hop and the gap that remains. */
export function listHopFrames(track: HopTrack, lastHopCount: number): Shape[][] {
  const lanes = buildLanes(track);
  const drawnHoppers = [track.left, track.right].map((hopper) => ({
    hopper,
    arcs: buildHopArcs(track, hopper, lastHopCount),
    character: buildCharacter({
      id: hopper.name,
      name: hopper.name,
      size: HOPPER_SIZE,
      y: hopper.laneY,
      arcHeight: 20,
    }),
  }));
  // Hoppers that face each other stand behind their positions, so that they meet side by side.
  const positionOffset = track.right.hopLength < 0 ? 15 : 0;
  return range(lastHopCount + 1).map((hopCount) => [
    ...buildGap(track, hopCount),
    ...lanes,
    ...drawnHoppers.flatMap(({ hopper, arcs, character }) => [
      ...arcs.slice(0, hopCount).flat(),
      { ...character, x: getHopperX(track, hopper, hopCount) - Math.sign(hopper.hopLength) * positionOffset },
    ]),
  ]);
}

/** The hoppers on one lane, each with an arrow for its first hop. Both arrows have the same scale. */
export function buildStartPicture({ left, right }: HopTrack): Shape[] {
  const length = right.start + Math.max(0, right.hopLength);
  const sketch: HopTrack = { length, left: { ...left, laneY: 0 }, right };
  const shortestHop = Math.min(Math.abs(left.hopLength), Math.abs(right.hopLength));
  const meterWidth = Math.max(TRACK_WIDTH / length, MIN_ARROW_WIDTH / shortestHop);
  const arrows = [left, right].flatMap((hopper) => {
    const from = { x: getHopperX(sketch, hopper, 0), y: -58 };
    const to = { ...from, x: from.x + hopper.hopLength * meterWidth };
    const label = `${Math.abs(hopper.hopLength)} m`;
    return buildArrow({
      id: `${hopper.name}-arrow`,
      from,
      to,
      bend: 12,
      label,
      fontSize: 20,
      tone: HOPPER_TONES[hopper.name],
    });
  });
  return [...listHopFrames(sketch, 0).flat(), ...arrows];
}
