import { getBounds, getHeight, getWidth } from './geometry';
import type { Keyframe, ShapeState } from './interpolation';
import type { Motion, Shape } from './shape';

const ENTRANCE_DURATION_SEC = 0.45;
const EXIT_DURATION_SEC = 0.22;
const EMPHASIS_DURATION_SEC = 0.66;
export const MOVE_DURATION_SEC = 0.7;
const SLIDE_DISTANCE = 70;

export function getRestingState({ x, y, scaleX, scaleY, rotation, opacity }: Shape): ShapeState {
  return { x, y, scaleX, scaleY, rotation, opacity, strokeProgress: 1 };
}

function getEntranceState(shape: Shape): Partial<ShapeState> {
  switch (shape.entrance ?? 'pop') {
    case 'pop':
      return { scaleX: shape.scaleX * 0.4, scaleY: shape.scaleY * 0.4, opacity: 0 };
    case 'fade':
      return { opacity: 0 };
    case 'drop':
      return { y: shape.y - SLIDE_DISTANCE / 2, opacity: 0 };
    case 'slide-left':
      return { x: shape.x + SLIDE_DISTANCE, opacity: 0 };
    case 'slide-right':
      return { x: shape.x - SLIDE_DISTANCE, opacity: 0 };
    case 'grow-right':
      return { x: getBounds([shape]).left, scaleX: 0 };
    case 'grow-up':
      return { y: getBounds([shape]).bottom, scaleY: 0 };
    case 'draw':
      return { strokeProgress: 0 };
  }
}

export function buildEntrance(shape: Shape, startSec: number): Keyframe[] {
  const state = getRestingState(shape);
  const initialState = { ...state, ...getEntranceState(shape) };
  const overshoots = [undefined, 'pop', 'drop'].includes(shape.entrance);
  const durationSec = overshoots ? ENTRANCE_DURATION_SEC : MOVE_DURATION_SEC;
  return [
    { atSec: startSec, state: { ...initialState, opacity: 0 } },
    { atSec: startSec, state: initialState },
    { atSec: startSec + durationSec, state, easing: overshoots ? 'overshoot' : 'out' },
  ];
}

export function buildExit(shape: Shape, startSec: number): Keyframe[] {
  const state = getRestingState(shape);
  return [
    { atSec: startSec, state },
    { atSec: startSec + EXIT_DURATION_SEC, state: { ...state, opacity: 0 }, easing: 'out' },
  ];
}

export function buildMove(from: Shape, to: Shape, startSec: number): Keyframe[] {
  return [
    { atSec: startSec, state: getRestingState(from) },
    { atSec: startSec + MOVE_DURATION_SEC, state: getRestingState(to), arcHeight: to.arcHeight },
  ];
}

export function buildEmphasis(shape: Shape, startSec: number): Keyframe[] {
  if (!shape.emphasis) return [];
  const state = getRestingState(shape);
  const peaksByEmphasis: Record<NonNullable<Motion['emphasis']>, Partial<ShapeState>[]> = {
    pulse: [{ scaleX: state.scaleX * 1.22, scaleY: state.scaleY * 1.22 }],
    hop: [{ y: state.y - 12 }, {}, { y: state.y - 6 }],
    shake: [-9, 9, -6].map((angle) => ({ rotation: state.rotation + angle })),
  };
  const peaks = [{}, ...peaksByEmphasis[shape.emphasis], {}];
  return peaks.map((peak, index) => ({
    atSec: startSec + (EMPHASIS_DURATION_SEC * index) / (peaks.length - 1),
    state: { ...state, ...peak },
  }));
}

/** Returns the state in which `shape` covers `target`. Text keeps its proportions. */
function getCoveringState(shape: Shape, target: Shape): ShapeState {
  const state = getRestingState(target);
  const heightRatio = getHeight(target.localBounds) / getHeight(shape.localBounds);
  const widthRatio =
    shape.drawing.kind === 'path' ? getWidth(target.localBounds) / getWidth(shape.localBounds) : heightRatio;
  return { ...state, scaleX: state.scaleX * widthRatio, scaleY: state.scaleY * heightRatio };
}

/** Replaces one drawing with another while both follow the same path and size. */
export function buildCrossfade(
  from: Shape,
  to: Shape,
  startSec: number,
): { outgoing: Keyframe[]; incoming: Keyframe[] } {
  const isStationary = from.x === to.x && from.y === to.y;
  const endSec = startSec + (isStationary ? EXIT_DURATION_SEC : MOVE_DURATION_SEC);
  const { arcHeight } = to;
  return {
    outgoing: [
      { atSec: startSec, state: getRestingState(from) },
      { atSec: endSec, state: { ...getCoveringState(from, to), opacity: 0 }, arcHeight },
    ],
    incoming: [
      { atSec: startSec, state: { ...getCoveringState(to, from), opacity: 0 } },
      { atSec: endSec, state: getRestingState(to), arcHeight },
    ],
  };
}
