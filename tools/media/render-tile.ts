import type { Canvas } from '@napi-rs/canvas';

import { TILE_SIZE } from '../../src/content/topic-media';
import { createCenteredBounds, fitShapes, type Shape } from '../../src/scene';
import { renderShapes } from '../render/render-shapes';

const FILL_RATIO = 0.88;

export function renderTile(shapes: readonly Shape[], pixelRatio = 1): Promise<Canvas> {
  const { width, height } = TILE_SIZE;
  const fittedShapes = fitShapes(shapes, { width: width * FILL_RATIO, height: height * FILL_RATIO });
  return renderShapes(fittedShapes, createCenteredBounds(width, height), pixelRatio);
}
