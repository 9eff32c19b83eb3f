import { loadImage, type Image } from '@napi-rs/canvas';
import { uniq } from 'es-toolkit';

import { getSpriteSvg, type Shape, type SpriteName } from '../../src/scene';

const SPRITE_SIZE_PX = 512;

export type SpriteImages = ReadonlyMap<SpriteName, Image>;

/** Rasterizes SVG markup that has a viewBox at the given size in pixels. */
export function rasterizeSvg(svg: string, width: number, height: number): Promise<Image> {
  const sizedSvg = svg.replace(/<svg[^>]*>/, (tag) =>
    tag.replace(/ (width|height)="[^"]*"/g, '').replace('<svg', `<svg width="${width}" height="${height}"`),
  );
  return loadImage(Buffer.from(sizedSvg));
}

export function listSpriteNames(shapes: readonly Shape[]): SpriteName[] {
  const names = shapes.flatMap(({ drawing }) => {
    if (drawing.kind === 'group') return listSpriteNames(drawing.children);
    return drawing.kind === 'sprite' ? [drawing.name] : [];
  });
  return uniq(names);
}

export async function loadSpriteImages(shapes: readonly Shape[]): Promise<SpriteImages> {
  const images = new Map<SpriteName, Image>();
  for (const name of listSpriteNames(shapes)) {
    images.set(name, await rasterizeSvg(getSpriteSvg(name), SPRITE_SIZE_PX, SPRITE_SIZE_PX));
  }
  return images;
}
