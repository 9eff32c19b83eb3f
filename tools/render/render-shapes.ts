import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { getHeight, getWidth, type Bounds, type Shape } from '../../src/scene';
import { drawShape } from './draw-shape';
import { loadSpriteImages } from './images';

/** Renders the part of a picture within `viewport` on a transparent canvas. */
export async function renderShapes(
  shapes: readonly Shape[],
  viewport: Bounds,
  pixelRatio: number,
): Promise<Canvas> {
  const canvas = createCanvas(
    Math.ceil(getWidth(viewport) * pixelRatio),
    Math.ceil(getHeight(viewport) * pixelRatio),
  );
  const surface = { context: canvas.getContext('2d'), spriteImages: await loadSpriteImages(shapes) };
  surface.context.scale(pixelRatio, pixelRatio);
  surface.context.translate(-viewport.left, -viewport.top);
  for (const shape of shapes) drawShape(surface, shape);
  return canvas;
}
