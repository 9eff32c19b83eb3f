import { drawGroup, drawRoundedPath, drawStroke, type Placement } from './svg';

/** The teacher's emblem, about 32 units across and centred on the placement. */
export function drawMapleLeaf(placement: Placement, color: string, veinColor: string): string {
  return drawGroup(placement, [
    drawRoundedPath(
      color,
      1.2,
      'M0-16l3.5 6l3.5-1.5l-1.5 9l4.5-4l1 3l5-.5l-2 6l2 1.5l-8 5.5l1 3l-9-1.5l-9 1.5l1-3l-8-5.5l2-1.5l-2-6l5 .5l1-3l4.5 4l-1.5-9l3.5 1.5z',
    ),
    drawStroke(veinColor, 1.8, 'M0 17V-7M0 8l8-7M0 8l-8-7'),
  ]);
}
