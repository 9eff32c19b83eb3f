import { buildStandingSprite } from '../../../diagrams/story';
import { createCircle, createRect, scaleShapes, TONES, type Shape } from '../../../scene';

const LAMP_DRAWING_SIZE = 50;

export function createTree(size: number): Shape[] {
  return [buildStandingSprite({ id: 'tree', name: 'deciduous-tree', size })];
}

export function createHouse(size: number): Shape[] {
  return [buildStandingSprite({ id: 'house', name: 'house', size })];
}

export function createLamp(size: number): Shape[] {
  const { yellow, grey } = TONES;
  const parts = [
    createCircle({ id: 'glow', y: -34, radius: 13, fill: yellow.tint }),
    createRect({ id: 'pole', y: -14, width: 4, height: 28, fill: grey.main }),
    createRect({ id: 'base', y: -2, width: 12, height: 5, radius: 2, fill: grey.main }),
    createCircle({ id: 'bulb', y: -34, radius: 8, fill: yellow.bright, stroke: grey.main, strokeWidth: 2 }),
  ];
  return scaleShapes(parts, size / LAMP_DRAWING_SIZE);
}
