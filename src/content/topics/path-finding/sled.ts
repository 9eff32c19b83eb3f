import {
  createCircle,
  createEllipse,
  createGroup,
  createPath,
  createRect,
  INK,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps } from '../../../scene';

export type Side = 'left' | 'right';

export const SIDE_TONES = { left: 'blue', right: 'pink' } as const;

function buildSideParts(side: Side): Shape[] {
  const sign = side === 'right' ? 1 : -1;
  const fill = TONES[SIDE_TONES[side]].main;
  const limbData = `M${sign * 5} 1L${sign * 13} -1L${sign * 17} -5M${sign * 3.5} 10L${sign * 4.5} 17`;
  return [
    createPath({ id: `${side}-limbs`, data: limbData, stroke: INK, strokeWidth: 5 }),
    createEllipse({
      id: `${side}-mitten`,
      x: sign * 18.5,
      y: -8,
      radiusX: 5,
      radiusY: 6.5,
      rotation: sign * 20,
      fill,
    }),
    createEllipse({
      id: `${side}-thumb`,
      x: sign * 13.5,
      y: -8,
      radiusX: 2,
      radiusY: 3.5,
      rotation: sign * -25,
      fill,
    }),
    createCircle({ id: `${side}-ear`, x: sign * 6.5, y: -16.5, radius: 3.6, fill: INK }),
  ];
}

/** Panda lying face down on a sled, seen from above and heading up. The mittens have SIDE_TONES. */
export function buildSled({ scale = 1, ...props }: ShapeProps & { scale?: number }): Shape {
  const children = [
    createPath({
      id: 'board',
      data: 'M-10 18V-12Q-10 -20 0 -25Q10 -20 10 -12V18Z',
      fill: TONES.orange.bright,
      stroke: TONES.orange.bright,
    }),
    ...buildSideParts('left'),
    ...buildSideParts('right'),
    createRect({ id: 'shirt', y: 4, width: 15, height: 16, radius: 6, fill: TONES.green.bright }),
    createCircle({ id: 'tail', y: 11, radius: 2.6, fill: WHITE }),
    createEllipse({ id: 'head', y: -10, radiusX: 9, radiusY: 8, fill: WHITE, stroke: INK, strokeWidth: 0.8 }),
  ];
  return createGroup({ scaleX: scale, scaleY: scale, ...props, origin: { x: 0, y: 0 }, children });
}
