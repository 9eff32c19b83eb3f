import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { svgPathProperties } from 'svg-path-properties';

import { convertToRadians, getDashPattern, getHeight, getRestingState, getWidth } from '../../src/scene';
import type { Bounds, LabelDrawing, PathDrawing, Shape, ShapeState, SpriteDrawing } from '../../src/scene';
import type { SpriteImages } from './images';
import { getCanvasFont } from './label-font';

export interface Surface {
  context: SKRSContext2D;
  spriteImages: SpriteImages;
}

function drawPath(context: SKRSContext2D, drawing: PathDrawing, strokeProgress: number): void {
  const { data, fill, stroke, strokeWidth = 0, isDashed } = drawing;
  const path = new Path2D(data);
  const opacity = context.globalAlpha;
  context.globalAlpha = opacity * strokeProgress;
  if (fill) {
    context.fillStyle = fill;
    context.fill(path);
  }
  if (!stroke) return;
  if (isDashed) {
    context.setLineDash(getDashPattern(strokeWidth));
  } else if (strokeProgress < 1) {
    const length = new svgPathProperties(data).getTotalLength();
    context.globalAlpha = opacity;
    context.setLineDash([length * strokeProgress, length]);
  }
  context.strokeStyle = stroke;
  context.lineWidth = strokeWidth;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(path);
}

function drawLabel(context: SKRSContext2D, { runs, fontSize }: LabelDrawing): void {
  context.font = getCanvasFont(fontSize);
  for (const run of runs) {
    context.fillStyle = run.color;
    context.fillText(run.text, run.x, run.y);
  }
}

function drawSprite({ context, spriteImages }: Surface, { name }: SpriteDrawing, bounds: Bounds): void {
  const { c: verticalSkew, d: verticalScale } = context.getTransform();
  const heightPx = getHeight(bounds) * Math.hypot(verticalSkew, verticalScale);
  const mipmaps = spriteImages.get(name) ?? [];
  const image = mipmaps.find((mipmap) => mipmap.height >= heightPx) ?? mipmaps.at(-1);
  if (!image) throw new Error(`spriteImages has no entry for "${name}"`);
  context.drawImage(image, bounds.left, bounds.top, getWidth(bounds), getHeight(bounds));
}

export function drawShape(surface: Surface, shape: Shape, state: ShapeState = getRestingState(shape)): void {
  const { context } = surface;
  const { drawing, localBounds, origin } = shape;
  const isInvisible = [state.opacity, state.strokeProgress, state.scaleX, state.scaleY].includes(0);
  if (isInvisible) return;
  context.save();
  context.translate(state.x, state.y);
  context.rotate(convertToRadians(state.rotation));
  context.scale(state.scaleX, state.scaleY);
  context.translate(-origin.x, -origin.y);
  context.globalAlpha *= drawing.kind === 'path' ? state.opacity : state.opacity * state.strokeProgress;
  switch (drawing.kind) {
    case 'path':
      drawPath(context, drawing, state.strokeProgress);
      break;
    case 'label':
      drawLabel(context, drawing);
      break;
    case 'sprite':
      drawSprite(surface, drawing, localBounds);
      break;
    case 'group':
      for (const child of drawing.children) drawShape(surface, child);
  }
  context.restore();
}
