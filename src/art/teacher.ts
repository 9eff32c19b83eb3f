import { getHeight, getWidth } from '../scene/geometry';
import type { Bounds, Point } from '../scene/shape';
import { buildSvg, drawGroup } from './svg';
import { drawBody, drawLeftArm, drawRightArm, drawTail } from './teacher-parts/body';
import { drawEyes, drawHead, drawMouth } from './teacher-parts/head';
import { TEACHER_MOUTHS, type TeacherMouth, type TeacherPose } from './teacher-parts/teacher-types';

export * from './teacher-parts/teacher-types';

export const TEACHER_SIZE = { width: 240, height: 260 } as const;

/** In paint order. Left and right are the viewer's; rightArm holds the pointer in the talk pose. */
export const TEACHER_LAYER_IDS = ['tail', 'body', 'head', 'eyes', 'mouth', 'leftArm', 'rightArm'] as const;

export type TeacherLayerId = (typeof TEACHER_LAYER_IDS)[number];

const HEAD_LAYER_IDS: TeacherLayerId[] = ['head', 'eyes', 'mouth'];

const NECK: Point = { x: 120, y: 152 };

/** head, eyes and mouth share a pivot and must be rotated by the same angle. */
export const TEACHER_PIVOTS: Record<TeacherLayerId, Point> = {
  tail: { x: 96, y: 220 },
  body: { x: 120, y: 253 },
  head: NECK,
  eyes: NECK,
  mouth: NECK,
  leftArm: { x: 88, y: 178 },
  rightArm: { x: 152, y: 178 },
};

/** Each contains its layer in every pose, without the head tilt. */
export const TEACHER_LAYER_BOUNDS: Record<TeacherLayerId, Bounds> = {
  tail: { left: 10, top: 147, right: 100, bottom: 241 },
  body: { left: 77, top: 150, right: 163, bottom: 255 },
  head: { left: 27, top: 11, right: 213, bottom: 166 },
  eyes: { left: 71, top: 56, right: 172, bottom: 119 },
  mouth: { left: 102, top: 129, right: 138, bottom: 159 },
  leftArm: { left: 21, top: 142, right: 100, bottom: 225 },
  rightArm: { left: 126, top: 105, right: 236, bottom: 225 },
};

const POSE_DEFAULTS: Record<TeacherPose, { mouth: TeacherMouth; headTiltDeg: number }> = {
  idle: { mouth: 'closed', headTiltDeg: 0 },
  talk: { mouth: 'small', headTiltDeg: 0 },
  think: { mouth: 'closed', headTiltDeg: -6 },
  cheer: { mouth: 'wide', headTiltDeg: 0 },
  wave: { mouth: 'wide', headTiltDeg: -5 },
};

export interface TeacherOptions {
  pose: TeacherPose;
  /** Defaults to the mouth of the pose. */
  mouth?: TeacherMouth;
  isBlinking?: boolean;
}

export interface TeacherLayer {
  id: TeacherLayerId;
  /** Has TEACHER_SIZE, so all layers are drawn at the same position. */
  svg: string;
  pivot: Point;
}

export function getHeadTiltDeg(pose: TeacherPose): number {
  return POSE_DEFAULTS[pose].headTiltDeg;
}

/** Draws the layer without the pose's head tilt. */
export function drawUntiltedLayer(id: TeacherLayerId, options: TeacherOptions): string {
  const { pose, mouth = POSE_DEFAULTS[pose].mouth, isBlinking = false } = options;
  switch (id) {
    case 'tail':
      return drawTail();
    case 'body':
      return drawBody();
    case 'head':
      return drawHead();
    case 'eyes':
      return drawEyes(pose, isBlinking);
    case 'mouth':
      return drawMouth(pose, mouth);
    case 'leftArm':
      return drawLeftArm(pose);
    case 'rightArm':
      return drawRightArm(pose);
  }
}

function drawLayer(id: TeacherLayerId, options: TeacherOptions): string {
  const markup = drawUntiltedLayer(id, options);
  if (!HEAD_LAYER_IDS.includes(id)) return markup;
  return `<g transform="rotate(${getHeadTiltDeg(options.pose)} ${NECK.x} ${NECK.y})">${markup}</g>`;
}

/** Returns a column of the talk pose's mouths, in the order of TEACHER_MOUTHS. Each cell has the mouth layer's bounds. */
export function buildMouthStripSvg(): string {
  const bounds = TEACHER_LAYER_BOUNDS.mouth;
  const cellHeight = getHeight(bounds);
  const cells = TEACHER_MOUTHS.map((mouth, index) =>
    drawGroup({ x: -bounds.left, y: index * cellHeight - bounds.top }, [drawMouth('talk', mouth)]),
  );
  return buildSvg({ width: getWidth(bounds), height: cells.length * cellHeight }, cells);
}

/** Returns the layers in paint order. Stacked without rotation, they equal buildTeacherSvg(options). */
export function buildTeacherLayers(options: TeacherOptions): TeacherLayer[] {
  return TEACHER_LAYER_IDS.map((id) => ({
    id,
    svg: buildSvg(TEACHER_SIZE, [drawLayer(id, options)]),
    pivot: TEACHER_PIVOTS[id],
  }));
}

/** Returns the elements without an svg root, for use inside another drawing. */
export function drawTeacher(options: TeacherOptions): string {
  return TEACHER_LAYER_IDS.map((id) => drawLayer(id, options)).join('');
}

export function buildTeacherSvg(options: TeacherOptions): string {
  return buildSvg(TEACHER_SIZE, [drawTeacher(options)]);
}
