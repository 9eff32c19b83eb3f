import { loadImage, type Image } from '@napi-rs/canvas';
import { memoize, uniq } from 'es-toolkit';

import { getSpriteSvg, type Shape, type SpriteName } from '../../src/scene';

const MIPMAP_SIZES_PX = [32, 64, 128, 256, 512];

/** Each sprite at every size of MIPMAP_SIZES_PX. */
export type SpriteImages = ReadonlyMap<SpriteName, Image[]>;

/** Rasterizes SVG markup that has a viewBox at the given size in pixels. */
export function rasterizeSvg(svg: string, width: number, height: number): Promise<Image> {
  const sizedSvg = svg.replace(/<svg[^>]*>/, (tag) =>
    tag.replace(/ (width|height)="[^"]*"/g, '').replace('<svg', `<svg width="${width}" height="${height}"`),
  );
  return loadImage(Buffer.from(sizedSvg));
}

function listSpriteNames(shapes: readonly Shape[]): SpriteName[] {
  const names = shapes.flatMap(({ drawing }) => {
    if (drawing.kind === 'group') return listSpriteNames(drawing.children);
    return drawing.kind === 'sprite' ? [drawing.name] : [];
  });
  return uniq(names);
}

const loadMipmaps = memoize((name: SpriteName) =>
  Promise.all(MIPMAP_SIZES_PX.map((size) => rasterizeSvg(getSpriteSvg(name), size, size))),
);

export async function loadSpriteImages(shapes: readonly Shape[]): Promise<SpriteImages> {
  const images = new Map<SpriteName, Image[]>();
  for (const name of listSpriteNames(shapes)) images.set(name, await loadMipmaps(name));
  return images;
}
