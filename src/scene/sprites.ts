import spriteBodies from '../../assets/sprites.json';

export type SpriteName = keyof typeof spriteBodies;

export function getSpriteSvg(name: SpriteName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${spriteBodies[name]}</svg>`;
}
