import { buildFigure, type FigureName } from '../../../diagrams/figure';
import { createPolygon, createRect, TONES } from '../../../scene';
import type { Shape, Tone } from '../../../scene';

export const SIDES = ['left', 'right'] as const;
type Side = (typeof SIDES)[number];

export interface House {
  roofTone: Tone;
  windowFigure: FigureName;
  doorSide: Side;
  chimneySide: Side;
}

const ROOF_POINTS = [
  { x: -35, y: -4 },
  { x: 0, y: -34 },
  { x: 35, y: -4 },
];

export function describeHouse({ windowFigure, doorSide, chimneySide }: House): string {
  return `A house with a ${windowFigure} window, a door on the ${doorSide} and a chimney on the ${chimneySide}`;
}

/** A house of about 70 x 70, centred on (0, 0). */
export function buildHouse({ roofTone, windowFigure, doorSide, chimneySide }: House): Shape[] {
  const doorX = doorSide === 'left' ? -15 : 15;
  const chimneyX = chimneySide === 'left' ? -19 : 19;
  const wood = { fill: TONES.orange.bright, stroke: TONES.orange.main, strokeWidth: 1.5 };
  return [
    createRect({ id: 'chimney', x: chimneyX, y: -23, width: 10, height: 20, radius: 2, ...wood }),
    createRect({ id: 'wall', y: 15, width: 58, height: 38, radius: 3, ...wood, fill: TONES.orange.tint }),
    createPolygon({
      id: 'roof',
      points: ROOF_POINTS,
      fill: TONES[roofTone].bright,
      stroke: TONES[roofTone].main,
      strokeWidth: 1.5,
    }),
    createRect({ id: 'door', x: doorX, y: 20, width: 16, height: 28, radius: 3, ...wood }),
    buildFigure({ id: 'window', name: windowFigure, tone: 'purple', size: 22, x: -0.75 * doorX, y: 13 }),
  ];
}
