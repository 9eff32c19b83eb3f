import spriteBodies from '../../assets/sprites.json';

export type SpriteName = keyof typeof spriteBodies;

export const SPRITE_VIEW_BOX_SIZE = 32;

export function getSpriteSvg(name: SpriteName): string {
  const viewBox = `0 0 ${SPRITE_VIEW_BOX_SIZE} ${SPRITE_VIEW_BOX_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${spriteBodies[name]}</svg>`;
}
