import { buildCharacterHead } from '../../../diagrams/character';
import { createGroup, createRect, TONES, type Shape, type ShapeProps } from '../../../scene';

/** An outline around one calendar cell, with Frog's head on its top left corner. */
export function buildDateMarker(props: Omit<ShapeProps, 'id'>): Shape {
  const children = [
    createRect({
      id: 'outline',
      width: 39,
      height: 23,
      radius: 7,
      stroke: TONES.green.main,
      strokeWidth: 2.5,
    }),
    buildCharacterHead({ id: 'head', name: 'Frog', x: -19, y: -10, size: 23 }),
  ];
  return createGroup({ id: 'marker', origin: { x: 0, y: 0 }, children, arcHeight: 14, ...props });
}
