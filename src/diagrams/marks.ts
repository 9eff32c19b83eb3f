import {
  createCircle,
  createGroup,
  createLabel,
  createPath,
  createPolyline,
  createRect,
  getBounds,
  getCenter,
  getHeight,
  getWidth,
  padBounds,
  sequenceShapes,
  TONES,
  WHITE,
} from '../scene';
import type { PathStyle, Shape, ShapeProps, Tone } from '../scene';

const BADGE_RADIUS = 11.5;
const VERDICT_RADIUS = 14;
const TICK_DATA = 'M-6.5 0.5L-2 5L6.5 -4.5';
const CROSS_DATA = 'M-5 -5L5 5M5 -5L-5 5';

type EnclosureProps = ShapeProps & { around: readonly Shape[]; tone?: Tone; padding?: number };

function buildEnclosure({ around, padding = 5, ...props }: EnclosureProps & PathStyle): Shape {
  const bounds = padBounds(getBounds(around), padding);
  const size = { width: getWidth(bounds), height: getHeight(bounds) };
  return createRect({ ...getCenter(bounds), ...size, radius: 12, ...props });
}

/** A tinted panel. List it before the shapes that it is around, so that it is painted behind them. */
export function buildHighlight({ tone = 'yellow', ...props }: EnclosureProps): Shape {
  return buildEnclosure({ fill: TONES[tone].tint, ...props });
}

/** A ring that draws itself around some shapes. */
export function buildOutline({ tone = 'purple', ...props }: EnclosureProps & { isDashed?: boolean }): Shape {
  const entrance = props.isDashed ? 'fade' : 'draw';
  return buildEnclosure({ stroke: TONES[tone].main, strokeWidth: 2.5, entrance, ...props });
}

/** A diagonal line that crosses some shapes out. */
export function buildStrike({ over, ...props }: ShapeProps & { over: readonly Shape[] }): Shape {
  const { left, top, right, bottom } = padBounds(getBounds(over), -2);
  const points = [
    { x: left, y: bottom },
    { x: right, y: top },
  ];
  return createPolyline({ points, stroke: TONES.red.bright, strokeWidth: 3.5, entrance: 'draw', ...props });
}

/** A small numbered disc, for counting. */
export function buildBadge(props: ShapeProps & { text: string | number; tone?: Tone }): Shape {
  const children = [
    createCircle({ id: 'disc', radius: BADGE_RADIUS, fill: TONES[props.tone ?? 'blue'].main }),
    createLabel({ id: 'text', text: props.text, fontSize: 14, color: WHITE }),
  ];
  return createGroup({ ...props, children });
}

/** Numbers the shapes from 1, with badges that appear one by one. */
export function buildCountBadges(shapes: readonly Shape[], tone: Tone): Shape[] {
  return sequenceShapes(
    shapes.map(({ id, x, y }, index) => buildBadge({ id: `${id}-count`, text: index + 1, tone, x, y })),
  );
}

/** A green tick or a red cross on a disc. */
export function buildVerdict({ isCorrect, ...props }: ShapeProps & { isCorrect: boolean }): Shape {
  const fill = isCorrect ? TONES.green.main : TONES.red.main;
  const children = [
    createCircle({ id: 'disc', radius: VERDICT_RADIUS, fill, stroke: WHITE, strokeWidth: 2 }),
    createPath({ id: 'sign', data: isCorrect ? TICK_DATA : CROSS_DATA, stroke: WHITE, strokeWidth: 3.2 }),
  ];
  return createGroup({ ...props, children });
}
