import type { Bounds } from '../../src/scene';
import type { Surface } from '../render/draw-shape';

/** One element of a video frame. */
export interface FrameLayer {
  /** Equal in two frames exactly when the layer has the same pixels in both. */
  key: string;
  /** In frame coordinates. */
  bounds: Bounds;
  draw: (surface: Surface) => void;
}

/** Returns layers in paint order. */
export type LayerSource = (timeSec: number) => FrameLayer[];
