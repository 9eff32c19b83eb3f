import { range } from 'es-toolkit';

import { buildBadge } from '../../../diagrams/marks';
import { getRulerX, type Ruler } from '../../../diagrams/ruler';
import {
  createCircle,
  createEllipse,
  createGroup,
  createPath,
  createPolyline,
  INK,
  sequenceShapes,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

export const RULER: Ruler = { maxValue: 11, unitWidth: 26 };
const BODY_Y = -34;
const TAIL_LENGTH = 20;

type FishProps = ShapeProps & { start: number; length: number; tone: Tone; hasGuides?: boolean };

/** A fish above RULER, with guide lines from its ends down to the ticks `start` and `start + length`. */
export function buildFish({ start, length, tone, hasGuides = true, ...props }: FishProps): Shape {
  const width = length * RULER.unitWidth;
  const radiusX = (width - TAIL_LENGTH) / 2;
  const centerX = width - radiusX;
  const line = { stroke: TONES[tone].main, strokeWidth: 2 };
  const finStyle = { ...line, fill: TONES.yellow.bright };
  const guides = [0, width].map((x) =>
    createPolyline({
      id: `guide-${x}`,
      points: [
        { x, y: BODY_Y },
        { x, y: 0 },
      ],
      ...line,
      isDashed: true,
    }),
  );
  const children = [
    ...(hasGuides ? guides : []),
    createPath({ id: 'tail', data: `M0 ${BODY_Y - 19}l30 19l-30 19q9 -19 0 -38Z`, ...finStyle }),
    createPath({ id: 'top-fin', data: `M${centerX - 12} ${BODY_Y - 15}l-5 -17q24 0 32 17Z`, ...finStyle }),
    createEllipse({
      id: 'body',
      x: centerX,
      y: BODY_Y,
      radiusX,
      radiusY: 21,
      ...line,
      fill: TONES[tone].bright,
    }),
    createPath({ id: 'side-fin', data: `M${centerX} ${BODY_Y}l-15 -5q-4 9 2 16Z`, ...finStyle }),
    createCircle({ id: 'eye', x: width - 20, y: BODY_Y - 5, radius: 6, fill: WHITE }),
    createCircle({ id: 'pupil', x: width - 19, y: BODY_Y - 5, radius: 3, fill: INK }),
    createPath({ id: 'mouth', data: `M${width - 18} ${BODY_Y + 5}q7 5 14 0`, ...line }),
  ];
  return createGroup({ x: getRulerX(RULER, start), ...props, origin: { x: 0, y: 0 }, children });
}

/** Numbers the unit intervals of RULER from `start`, below the ruler. */
export function buildIntervalBadges(start: number, length: number): Shape[] {
  return sequenceShapes(
    range(length).map((index) =>
      buildBadge({
        id: `interval-${index}`,
        text: index + 1,
        tone: 'green',
        x: getRulerX(RULER, start + index + 0.5),
        y: 58,
      }),
    ),
  );
}
