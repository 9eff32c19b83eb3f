import { createLabel, createPath, createPolyline, getPointOnCircle, TONES } from '../../../scene';
import type { Point, Shape } from '../../../scene';
import { getOtherJug, type JugMove, type JugName, type Volumes } from './jug-plans';

const JUG_NAMES: JugName[] = ['small', 'big'];
const HALF_WIDTH = 27;
const BIG_WATER_HEIGHT = 80;
const RIM_HEIGHT = 9;
const REST_X = 48;
const TILT_DEG = 42;
const TAP_Y = -108;

export const JUG_STYLES = {
  small: { side: -1, tone: 'pink' },
  big: { side: 1, tone: 'purple' },
} as const;

/** (x, y) is the centre of the jug's base. */
interface JugPose extends Point {
  rotation: number;
}

function getWaterHeight(capacities: Volumes, jug: JugName): number {
  return Math.round((BIG_WATER_HEIGHT * capacities[jug]) / capacities.big);
}

function buildJug(capacities: Volumes, jug: JugName, volume: number, tiltedPose?: JugPose): Shape[] {
  const { side, tone } = JUG_STYLES[jug];
  const pose = tiltedPose ?? { x: side * REST_X, y: 0, rotation: 0 };
  const waterHeight = getWaterHeight(capacities, jug);
  const height = waterHeight + RIM_HEIGHT;
  const origin = { x: 0, y: 0 };
  const outline = `M${-HALF_WIDTH - 4} ${-height}l4 5V0H${HALF_WIDTH}V${5 - height}l4 -5`;
  const handle = `M${side * HALF_WIDTH} ${8 - height}c${side * 17} 0 ${side * 17} ${height / 2} 0 ${height / 2}`;
  const color = TONES[tone].main;
  return [
    createPath({
      id: `${jug}-water`,
      data: `M${-HALF_WIDTH} 0V${-waterHeight}H${HALF_WIDTH}V0Z`,
      origin,
      ...pose,
      scaleY: volume / capacities[jug],
      fill: TONES.blue.bright,
    }),
    createPath({
      id: `${jug}-glass`,
      data: outline + handle,
      origin,
      ...pose,
      stroke: color,
      strokeWidth: 4,
    }),
    createLabel({ id: `${jug}-volume`, text: volume, ...getPointOnCircle(13, pose.rotation, pose) }),
    createLabel({
      id: `${jug}-capacity`,
      text: `holds\n${capacities[jug]} L`,
      x: side * 128,
      y: -18,
      fontSize: 18,
      color,
    }),
  ];
}

/** Both jugs, standing on y = 0 unless tiltedPoses has a pose for them. */
export function buildJugs(
  capacities: Volumes,
  volumes: Volumes,
  tiltedPoses: Partial<Record<JugName, JugPose>> = {},
): Shape[] {
  return JUG_NAMES.flatMap((jug) => buildJug(capacities, jug, volumes[jug], tiltedPoses[jug]));
}

export function buildTap(jug: JugName): Shape {
  return createPath({
    id: 'tap',
    data: 'M0 0v-4q0 -8 -8 -8h-26m14 0v-9m-6 0h12',
    origin: { x: 0, y: 0 },
    x: JUG_STYLES[jug].side * REST_X,
    y: TAP_Y,
    stroke: TONES.grey.main,
    strokeWidth: 8,
    entrance: 'fade',
  });
}

/** The pose that puts the lower corner of the rim at `spout`. direction is 1 for a tilt to the right, else -1. */
function getTiltedPose(height: number, spout: Point, direction: number): JugPose {
  const rotation = direction * TILT_DEG;
  const rimCenter = getPointOnCircle(HALF_WIDTH, rotation - direction * 90, spout);
  return { ...getPointOnCircle(height, rotation + 180, rimCenter), rotation };
}

/** The two frames of a move: readyFrame positions the tap or the jug, and flowFrame shows volumesAfter. */
export function buildMoveFrames(
  capacities: Volumes,
  move: JugMove,
): { readyFrame: Shape[]; flowFrame: Shape[] } {
  const { action, jug } = move;
  const { side } = JUG_STYLES[jug];
  const pourY = -Math.max(70, getWaterHeight(capacities, getOtherJug(jug)) + RIM_HEIGHT + 6);
  const spout = {
    fill: { x: side * REST_X, y: TAP_Y },
    pour: { x: -side * (REST_X - HALF_WIDTH + 6), y: pourY },
    empty: { x: side * 4, y: -70 },
  }[action];
  const height = getWaterHeight(capacities, jug) + RIM_HEIGHT;
  const poses = action === 'fill' ? {} : { [jug]: getTiltedPose(height, spout, -side) };
  const tap = action === 'fill' ? [buildTap(jug)] : [];
  const stream = createPolyline({
    id: `${action}-stream`,
    points: [spout, { x: spout.x, y: -4 }],
    stroke: TONES.blue.bright,
    strokeWidth: 6,
    entrance: 'draw',
  });
  return {
    readyFrame: [...buildJugs(capacities, move.volumesBefore, poses), ...tap],
    flowFrame: [stream, ...buildJugs(capacities, move.volumesAfter, poses), ...tap],
  };
}
