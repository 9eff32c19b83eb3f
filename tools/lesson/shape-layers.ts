import { buildTimeline, getBounds, getStateAt, type ShapeState, type Track } from '../../src/scene';
import { drawShape } from '../render/draw-shape';
import { getAnimatedValue } from './animate-value';
import type { LessonStep } from './compose-lesson';
import type { FrameLayer, LayerSource } from './frame-layer';
import type { TimedLessonStep } from './lesson-timing';

const FIXED_CAMERA = { x: 0, y: 0, scale: 1 };

function applyCamera(state: ShapeState, { x, y, scale }: LessonStep['camera']): ShapeState {
  return {
    ...state,
    x: x + state.x * scale,
    y: y + state.y * scale,
    scaleX: state.scaleX * scale,
    scaleY: state.scaleY * scale,
  };
}

function listTrackLayers(
  name: string,
  tracks: readonly Track[],
  camera: LessonStep['camera'],
  timeSec: number,
): FrameLayer[] {
  return tracks.flatMap(({ shape, keyframes }, trackIndex): FrameLayer[] => {
    const sceneState = getStateAt(keyframes, timeSec);
    if (sceneState.opacity === 0) return [];
    const state = applyCamera(sceneState, camera);
    const key = `${name} ${trackIndex} ${JSON.stringify(state)}`;
    return [
      {
        key,
        bounds: getBounds([{ ...shape, ...state }]),
        draw: (surface) => drawShape(surface, shape, state),
      },
    ];
  });
}

/** A section's lead-in is an empty step, so the previous picture exits during the board and camera transition. */
function buildPictureTracks(steps: readonly TimedLessonStep[]): Track[] {
  const entries = steps.flatMap(({ step, timing, speechStartSec }) => {
    const entry = { step, timing: { ...timing, startSec: speechStartSec } };
    const leadIn = { step: { text: '', shapes: [] }, timing: { ...timing, endSec: speechStartSec } };
    return speechStartSec > timing.startSec ? [leadIn, entry] : [entry];
  });
  return buildTimeline(
    entries.map((entry) => entry.step),
    entries.map((entry) => entry.timing),
  );
}

/** The board's heading and question, and the pictures of the steps. */
export function createShapeLayers(steps: readonly TimedLessonStep[]): LayerSource {
  const pictureTracks = buildPictureTracks(steps);
  const headerTracks = buildTimeline(
    steps.map(({ step, headerShapes }) => ({ text: step.text, shapes: headerShapes })),
    steps.map((step) => step.timing),
  );
  return (timeSec) => {
    const camera = {
      x: getAnimatedValue(steps, timeSec, (step) => step.camera.x),
      y: getAnimatedValue(steps, timeSec, (step) => step.camera.y),
      scale: getAnimatedValue(steps, timeSec, (step) => step.camera.scale),
    };
    return [
      ...listTrackLayers('header', headerTracks, FIXED_CAMERA, timeSec),
      ...listTrackLayers('picture', pictureTracks, camera, timeSec),
    ];
  };
}
