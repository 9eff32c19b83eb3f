import { buildFigure } from '../../../diagrams/figure';
import { createGroup, createPath, TONES, WHITE, type Shape, type ShapeProps } from '../../../scene';

const SOLE_DATA =
  'M16 -62C33 -62 35 -42 32 -26C29 -10 10 -2 10 16C10 28 19 36 17 46C14 66 -20 66 -22 44C-23 26 -33 0 -33 -20C-33 -42 -6 -62 16 -62Z';
const STRAP_DATA = 'M-24 6Q-16 -24 10 -30Q20 -18 11 0';

/** A left sandal, about 70 x 126, with a star on its big toe. A negative scaleX makes it a right sandal. */
export function buildSandal(props: ShapeProps): Shape {
  const children = [
    createPath({ id: 'sole', data: SOLE_DATA, fill: TONES.pink.bright, stroke: TONES.pink.main }),
    createPath({ id: 'strap', data: STRAP_DATA, stroke: WHITE, strokeWidth: 7 }),
    buildFigure({ id: 'star', name: 'star', tone: 'yellow', size: 25, x: 17, y: -45 }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}
