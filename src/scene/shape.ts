import type { SpriteName } from './sprites';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Renderers translate to (x, y), then rotate, then scale. A negative scale mirrors the shape. */
export interface Pose extends Point {
  scaleX: number;
  scaleY: number;
  /** Degrees, clockwise. */
  rotation: number;
  opacity: number;
}

/** How and when a shape animates in one step. Ignored on the children of a group. */
export interface Motion {
  /** Default 'pop'. 'draw' traces the stroke of a path. */
  entrance?: 'pop' | 'fade' | 'drop' | 'draw' | 'grow-right' | 'grow-up' | 'slide-left' | 'slide-right';
  /** Height of the arc along which the shape moves to a new position. Default 0, a straight line. */
  arcHeight?: number;
  /** Plays once on a shape that is otherwise unchanged from the previous frame. */
  emphasis?: 'pulse' | 'hop' | 'shake';
  /** The animation starts when this word of the step's text is spoken. */
  syncWord?: string | number;
  /** Delays the animation by this many intervals, so that shapes animate one by one. */
  sequenceIndex?: number;
}

export interface PathStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  isDashed?: boolean;
}

export interface PathDrawing extends PathStyle {
  kind: 'path';
  /** SVG path data. */
  data: string;
}

/** One run of same-coloured text. (x, y) is the start of its baseline. */
export interface TextRun extends Point {
  text: string;
  color: string;
}

export interface LabelDrawing {
  kind: 'label';
  runs: TextRun[];
  fontSize: number;
}

/** The sprite fills the shape's localBounds. */
export interface SpriteDrawing {
  kind: 'sprite';
  name: SpriteName;
}

export interface GroupDrawing {
  kind: 'group';
  children: Shape[];
}

export type Drawing = PathDrawing | LabelDrawing | SpriteDrawing | GroupDrawing;

export interface Shape extends Pose, Motion {
  /** Unique within a frame. A shape that keeps its id in the next frame moves instead of entering again. */
  id: string;
  drawing: Drawing;
  /** Extent of the drawing in its own coordinates, stroke included. */
  localBounds: Bounds;
  /** The point of the drawing that is positioned at (x, y): the pivot of rotation and scale. */
  origin: Point;
}
