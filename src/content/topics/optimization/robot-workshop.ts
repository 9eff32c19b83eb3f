import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import {
  createCircle,
  createGroup,
  createLabel,
  createPath,
  createRect,
  INK,
  TONES,
  WHITE,
} from '../../../scene';
import type { Point, Shape, ShapeProps } from '../../../scene';

const ROBOTS_PER_ROW = 4;
const PARTS_PER_TRAY_ROW = 10;
const PART_PITCH = 14.5;
const PART_STYLES = {
  eye: { trayX: -80, tone: 'blue', mountY: -17 },
  wheel: { trayX: 80, tone: 'pink', mountY: 25 },
} as const;

export interface PartSupply {
  name: keyof typeof PART_STYLES;
  count: number;
  countPerRobot: number;
}

export function countSuppliedRobots({ count, countPerRobot }: PartSupply): number {
  return Math.floor(count / countPerRobot);
}

function buildPart(name: PartSupply['name'], props: ShapeProps): Shape {
  const isEye = name === 'eye';
  const children = [
    createCircle({ id: 'rim', radius: 6.2, fill: isEye ? WHITE : INK, stroke: INK, strokeWidth: 1 }),
    createCircle({ id: 'center', radius: 2.8, fill: isEye ? TONES.blue.main : TONES.pink.bright }),
  ];
  return createGroup({ ...props, children });
}

function buildRobotBody(props: ShapeProps): Shape {
  const line = { stroke: TONES.purple.main, strokeWidth: 1.5 };
  const children = [
    createPath({ id: 'limbs', data: 'M0 -36V0M-33 -2V9H33V-2', stroke: TONES.grey.main }),
    createRect({ id: 'head', y: -17, width: 50, height: 24, radius: 8, fill: TONES.purple.bright, ...line }),
    createRect({ id: 'torso', y: 10, width: 56, height: 24, radius: 6, fill: TONES.yellow.bright, ...line }),
    createPath({ id: 'grille', data: 'M-9 5H9M-9 10H9', ...line }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

function getMountPoint({ name, countPerRobot }: PartSupply, robot: Point, partIndex: number): Point {
  const column = (partIndex % countPerRobot) - (countPerRobot - 1) / 2;
  return { x: robot.x + column * PART_PITCH, y: robot.y + PART_STYLES[name].mountY };
}

/** Robots without parts, in centred rows below the trays. */
export function buildRobotBodies(robotCount: number): Shape[] {
  return range(robotCount).map((index) => {
    const row = Math.floor(index / ROBOTS_PER_ROW);
    const rowLength = Math.min(ROBOTS_PER_ROW, robotCount - row * ROBOTS_PER_ROW);
    const column = (index % ROBOTS_PER_ROW) - (rowLength - 1) / 2;
    return buildRobotBody({ id: `robot-${index}`, x: column * 79, y: 86 + row * 86 });
  });
}

/** A labelled tray of parts on y = 0. Each of `robots` takes one full set, for as long as the supply has one. */
export function buildSupply(supply: PartSupply, robots: readonly Point[] = []): Shape[] {
  const { name, count, countPerRobot } = supply;
  const { trayX, tone } = PART_STYLES[name];
  const suppliedRobots = robots.slice(0, countSuppliedRobots(supply));
  const trayColumnCount = Math.min(count, PARTS_PER_TRAY_ROW);
  const parts = range(count).map((index) => {
    const robotIndex = Math.floor(index / countPerRobot);
    const robot = suppliedRobots[robotIndex];
    const trayPoint = {
      x: trayX + getCenteredOffset(index % PARTS_PER_TRAY_ROW, trayColumnCount, PART_PITCH),
      y: 4 + Math.floor(index / PARTS_PER_TRAY_ROW) * PART_PITCH,
    };
    const pose = robot ? { ...getMountPoint(supply, robot, index), sequenceIndex: robotIndex } : trayPoint;
    return buildPart(name, { id: `${name}-${index}`, ...pose });
  });
  return [
    createRect({ id: `${name}-tray`, x: trayX, width: 155, height: 62, radius: 12, fill: TONES[tone].tint }),
    createLabel({
      id: `${name}-count`,
      text: `${count} ${name}s`,
      x: trayX,
      y: -17,
      fontSize: 18,
      color: TONES[tone].main,
    }),
    ...parts,
  ];
}

/** One finished robot, above the trays. */
export function buildSampleRobot(supplies: readonly PartSupply[]): Shape {
  const body = buildRobotBody({ id: 'body' });
  const parts = supplies.flatMap((supply) =>
    range(supply.countPerRobot).map((index) =>
      buildPart(supply.name, { id: `${supply.name}-${index}`, ...getMountPoint(supply, body, index) }),
    ),
  );
  return createGroup({ id: 'sample-robot', y: -84, scaleX: 1.3, scaleY: 1.3, children: [body, ...parts] });
}
