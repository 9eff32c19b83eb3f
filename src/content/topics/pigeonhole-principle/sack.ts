import { createGroup, createPolygon, createRect, TONES, type Shape } from '../../../scene';

const CLOTH_STYLE = { fill: '#FFF3DF', stroke: '#B9814A', strokeWidth: 2.5 };

/** A transparent sack whose body is centred on (0, 0). */
export function buildSack({ width, height }: { width: number; height: number }): Shape {
  const top = -height / 2;
  const frill = [
    { x: -20, y: top },
    { x: -34, y: top - 15 },
    { x: -12, y: top - 11 },
    { x: 0, y: top - 17 },
    { x: 12, y: top - 11 },
    { x: 34, y: top - 15 },
    { x: 20, y: top },
  ];
  const children = [
    createPolygon({ id: 'frill', points: frill, ...CLOTH_STYLE }),
    createRect({ id: 'body', width, height, radius: 34, ...CLOTH_STYLE }),
    createRect({ id: 'cord', y: top, width: 50, height: 7, radius: 3.5, fill: TONES.purple.main }),
  ];
  return createGroup({ id: 'sack', origin: { x: 0, y: 0 }, children });
}
