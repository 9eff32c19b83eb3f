import { WHITE } from '../../scene/palette';
import { traceCircle } from '../path-data';
import { drawGroup, drawPath, drawRoundedPath, drawStroke, type Placement } from '../svg';

/** The placement is the middle of the waterline. */
export function drawSailboat(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#7A4A3A', 1.8, 'M0-6v-42'),
    drawRoundedPath('#FF8FB1', 0.8, 'M3-45q18 14 19 33H3z'),
    drawRoundedPath('#FFC431', 0.8, 'M-3-38v26h-16z'),
    drawRoundedPath('#5B4BE0', 1, 'M-22-8h46l-8 8h-31z'),
    drawStroke(WHITE, 2.2, 'M-22 1h44'),
  ]);
}

/** The placement is the middle of the waterline. */
export function drawWhale(placement: Placement): string {
  return drawGroup(placement, [
    drawStroke('#7FD8F5', 2.4, 'M-8-25q0-12-9-10M-8-25q0-12 9-10M-8-25v-15'),
    drawRoundedPath(
      '#3D66C9',
      1,
      'M-28 0q0-22 20-22q14 0 22 15q7 3 8-7q-7-2-7-9q6 0 9 5q4-5 10-4q-1 7-7 9q1 10-5 13z',
    ),
    drawPath(WHITE, traceCircle(-14, -11, 3)),
    drawPath('#22264B', traceCircle(-14.6, -11, 1.6)),
    drawStroke(WHITE, 1.4, 'M-26-6q4 4 9 2'),
    drawStroke(WHITE, 2.4, 'M-33 1h60'),
  ]);
}
