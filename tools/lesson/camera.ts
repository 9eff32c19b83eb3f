import { getBounds, getCenter, getHeight, getWidth, listFrames, SCENE_WIDTH } from '../../src/scene';
import type { Bounds, Step } from '../../src/scene';

const MAX_ZOOM = 1.9;
/** The camera is fixed while each step keeps this fraction of the scale that it could have alone. */
const MIN_RELATIVE_SCALE = 0.8;
const MAX_CENTER_OFFSET = 34;

/** Consecutive steps that are shown with one camera position. */
export interface CameraGroup {
  steps: Step[];
  bounds: Bounds;
  scale: number;
}

export function fitSteps(steps: Step[], maxHeight: number): CameraGroup {
  const bounds = getBounds(steps.flatMap(listFrames).flat());
  return {
    steps,
    bounds,
    scale: Math.min(MAX_ZOOM, SCENE_WIDTH / getWidth(bounds), maxHeight / getHeight(bounds)),
  };
}

function isStepWellFramed(step: Step, group: CameraGroup, maxHeight: number): boolean {
  const ownFit = fitSteps([step], maxHeight);
  const stepCenter = getCenter(ownFit.bounds);
  const groupCenter = getCenter(group.bounds);
  const centerOffset = Math.hypot(stepCenter.x - groupCenter.x, stepCenter.y - groupCenter.y) * group.scale;
  return group.scale >= MIN_RELATIVE_SCALE * ownFit.scale && centerOffset <= MAX_CENTER_OFFSET;
}

/** Groups steps so that every picture is large and central, with as few camera moves as possible. */
export function groupStepsByCamera(steps: readonly Step[], maxHeight: number): CameraGroup[] {
  const groups: CameraGroup[] = [];
  for (const step of steps) {
    const extendedGroup = fitSteps([...(groups.at(-1)?.steps ?? []), step], maxHeight);
    if (extendedGroup.steps.every((member) => isStepWellFramed(member, extendedGroup, maxHeight))) {
      groups.splice(-1, 1, extendedGroup);
    } else {
      groups.push(fitSteps([step], maxHeight));
    }
  }
  return groups;
}
