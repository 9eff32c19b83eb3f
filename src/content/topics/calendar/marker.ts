import { buildCharacterHead } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import { createGroup, createRect, TONES, type Shape, type ShapeProps, type Step } from '../../../scene';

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

/** A step that plays the frames in order and ends on the last one. */
export function createFrameStep(text: string, frames: readonly Shape[][]): Step {
  return { text, frames: frames.slice(0, -1), shapes: getItem(frames, -1) };
}
