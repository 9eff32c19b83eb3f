import type { Point } from '../scene/shape';
import { buildSvg } from './svg';
import { drawBody, drawLeftArm, drawRightArm, drawTail } from './teacher-parts/body';
import { drawEyes, drawHead, drawMouth } from './teacher-parts/head';
import type { TeacherMouth, TeacherPose } from './teacher-parts/teacher-types';

export * from './teacher-parts/teacher-types';

export const TEACHER_SIZE = { width: 240, height: 260 } as const;

/** In paint order. Left and right are the viewer's; rightArm holds the pointer in the talk pose. */
const LAYER_IDS = ['tail', 'body', 'head', 'eyes', 'mouth', 'leftArm', 'rightArm'] as const;

export type TeacherLayerId = (typeof LAYER_IDS)[number];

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

const POSE_DEFAULTS: Record<TeacherPose, { mouth: TeacherMouth; headTiltDeg: number }> = {
  idle: { mouth: 'closed', headTiltDeg: 0 },
  talk: { mouth: 'small', headTiltDeg: 0 },
  think: { mouth: 'closed', headTiltDeg: -6 },
  cheer: { mouth: 'wide', headTiltDeg: 0 },
  wave: { mouth: 'wide', headTiltDeg: -5 },
};

interface TeacherOptions {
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

function drawLayer(id: TeacherLayerId, { pose, mouth, isBlinking = false }: TeacherOptions): string {
  const defaults = POSE_DEFAULTS[pose];
  function applyHeadTilt(markup: string): string {
    return `<g transform="rotate(${defaults.headTiltDeg} ${NECK.x} ${NECK.y})">${markup}</g>`;
  }
  switch (id) {
    case 'tail':
      return drawTail();
    case 'body':
      return drawBody();
    case 'head':
      return applyHeadTilt(drawHead());
    case 'eyes':
      return applyHeadTilt(drawEyes(pose, isBlinking));
    case 'mouth':
      return applyHeadTilt(drawMouth(pose, mouth ?? defaults.mouth));
    case 'leftArm':
      return drawLeftArm(pose);
    case 'rightArm':
      return drawRightArm(pose);
  }
}

export function buildTeacherLayerSvg(id: TeacherLayerId, options: TeacherOptions): string {
  return buildSvg(TEACHER_SIZE, [drawLayer(id, options)]);
}

/** Returns the layers in paint order. Stacked without rotation, they equal buildTeacherSvg(options). */
export function buildTeacherLayers(options: TeacherOptions): TeacherLayer[] {
  return LAYER_IDS.map((id) => ({ id, svg: buildTeacherLayerSvg(id, options), pivot: TEACHER_PIVOTS[id] }));
}

/** Returns the elements without an svg root, for use inside another drawing. */
export function drawTeacher(options: TeacherOptions): string {
  return LAYER_IDS.map((id) => drawLayer(id, options)).join('');
}

export function buildTeacherSvg(options: TeacherOptions): string {
  return buildSvg(TEACHER_SIZE, [drawTeacher(options)]);
}
