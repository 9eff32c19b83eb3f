import type { Bounds } from './shape';

/** Size of a lesson video in scene units. The video has VIDEO_PIXEL_RATIO pixels per unit. */
export const LESSON_FRAME = { width: 360, height: 480 } as const;
export const VIDEO_PIXEL_RATIO = 3;

/** Where the video draws the teacher. */
export const TEACHER_BOUNDS: Bounds = { left: 2, top: 348, right: 116, bottom: 471.5 };

/** The video draws only scenery here, so the player may cover it with captions or the cue overlay. */
export const OVERLAY_BOUNDS: Bounds = { left: 118, top: 356, right: 360, bottom: 480 };
