import type { Image } from '@napi-rs/canvas';
import { uniq } from 'es-toolkit';

import { buildTeacherLayers, TEACHER_MOUTHS, TEACHER_POSES, TEACHER_SIZE } from '../../src/art/teacher';
import type { TeacherLayerId, TeacherPose } from '../../src/art/teacher';
import { getCyclicItem, getItem } from '../../src/domain/lists';
import { convertToRadians, findStepIndex, getWidth, padBounds, TEACHER_BOUNDS } from '../../src/scene';
import type { Surface } from '../render/draw-shape';
import { rasterizeSvg } from '../render/images';
import type { MouthShape } from '../voice/mouth-shapes';
import { getAnimatedValue } from './animate-value';
import type { LayerSource } from './frame-layer';
import type { TimedLessonStep } from './lesson-timing';

const RASTER_SCALE = 2;
const BLINK_INTERVAL_SEC = 3.7;
const BLINK_DURATION_SEC = 0.13;
/** Cartoon lip sync holds each mouth for several frames. */
const MOUTH_UPDATES_PER_SEC = 10;
const WAVE = { amplitudeDeg: 14, periodSec: 0.6, durationSec: 1.8 };

/** Each step takes the next angle, in degrees. The lengths differ, so the combinations keep changing. */
const HEAD_ANGLES = [0, 3, 3, -2, -2];
const GESTURE_ANGLES: Record<TeacherLayerId, number[]> = {
  tail: [0, 0, 7, 7],
  body: [0],
  head: HEAD_ANGLES,
  eyes: HEAD_ANGLES,
  mouth: HEAD_ANGLES,
  leftArm: [0],
  rightArm: [0, -12, 4],
};

async function rasterizeLayers(): Promise<Map<string, Image>> {
  const variants = TEACHER_POSES.flatMap((pose) =>
    TEACHER_MOUTHS.flatMap((mouth) => [true, false].map((isBlinking) => ({ pose, mouth, isBlinking }))),
  );
  const imagesBySvg = new Map<string, Image>();
  for (const svg of uniq(variants.flatMap(buildTeacherLayers).map((layer) => layer.svg))) {
    imagesBySvg.set(
      svg,
      await rasterizeSvg(svg, TEACHER_SIZE.width * RASTER_SCALE, TEACHER_SIZE.height * RASTER_SCALE),
    );
  }
  return imagesBySvg;
}

/** The arms swing at the start of a wave or a cheer. */
function getSwingAngle(layerId: TeacherLayerId, pose: TeacherPose, elapsedSec: number): number {
  if (elapsedSec > WAVE.durationSec) return 0;
  const angleDeg = WAVE.amplitudeDeg * Math.sin((2 * Math.PI * elapsedSec) / WAVE.periodSec);
  if (layerId === 'rightArm' && (pose === 'wave' || pose === 'cheer')) return angleDeg;
  return layerId === 'leftArm' && pose === 'cheer' ? -angleDeg : 0;
}

/** The teacher, with lip sync from mouthShapes, blinks, a gesture per step and the 'think' pose at a cue. */
export async function createTeacherLayers(
  steps: readonly TimedLessonStep[],
  mouthShapes: readonly MouthShape[],
): Promise<LayerSource> {
  const imagesBySvg = await rasterizeLayers();
  const timings = steps.map((step) => step.timing);
  const scale = getWidth(TEACHER_BOUNDS) / TEACHER_SIZE.width;

  return (timeSec) => {
    const { teacherPose, timing, endsAtCue } = getItem(steps, findStepIndex(timings, timeSec));
    const pose = endsAtCue && timeSec >= timing.endSec ? 'think' : teacherPose;
    const mouthTimeSec = (Math.floor(timeSec * MOUTH_UPDATES_PER_SEC) + 0.5) / MOUTH_UPDATES_PER_SEC;
    const mouth = mouthShapes.filter((shape) => shape.startSec <= mouthTimeSec).at(-1)?.mouth ?? 'closed';
    // No blink at a cue, where the paused frame stays on screen.
    const isBlinking =
      pose !== 'think' && timeSec % BLINK_INTERVAL_SEC > BLINK_INTERVAL_SEC - BLINK_DURATION_SEC;
    const parts = buildTeacherLayers({ pose, mouth, isBlinking }).map((part) => {
      const gestureAngle = getAnimatedValue(steps, timeSec, (_, stepIndex) =>
        getCyclicItem(GESTURE_ANGLES[part.id], stepIndex),
      );
      return { ...part, angleDeg: gestureAngle + getSwingAngle(part.id, pose, timeSec - timing.startSec) };
    });

    function drawTeacher({ context }: Surface): void {
      for (const { id, svg, pivot, angleDeg } of parts) {
        const image = imagesBySvg.get(svg);
        if (!image) throw new Error(`No image for teacher layer ${id} in pose ${pose}`);
        context.save();
        context.translate(TEACHER_BOUNDS.left + pivot.x * scale, TEACHER_BOUNDS.top + pivot.y * scale);
        context.rotate(convertToRadians(angleDeg));
        context.scale(scale, scale);
        context.drawImage(image, -pivot.x, -pivot.y, TEACHER_SIZE.width, TEACHER_SIZE.height);
        context.restore();
      }
    }

    const key = JSON.stringify([pose, mouth, isBlinking, parts.map((part) => part.angleDeg)]);
    return [{ key, bounds: padBounds(TEACHER_BOUNDS, 8), draw: drawTeacher }];
  };
}
