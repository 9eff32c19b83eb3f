import { createGroup, createLabel, createRect, getHeight, getWidth, INK, TONES, WHITE } from '../scene';
import type { Shape, ShapeProps, Tone } from '../scene';

const EDGE_HEIGHT = 3;
const FONT_TO_HEIGHT_RATIO = 0.52;
const MIN_WIDTH_TO_HEIGHT_RATIO = 0.8;

export type CardProps = ShapeProps & {
  text: string | number;
  /** Without a tone the card is white. */
  tone?: Tone;
  /** Defaults to the width that the text needs. */
  width?: number;
  height?: number;
  fontSize?: number;
  /** Draws an empty slot with a dashed outline, for an unknown. */
  isSlot?: boolean;
};

/** A playing card that shows a digit, a number or a sign. */
export function buildCard({ text, tone, height = 54, isSlot = false, ...props }: CardProps): Shape {
  const fontSize = props.fontSize ?? height * FONT_TO_HEIGHT_RATIO;
  const colors = tone ? TONES[tone] : { main: INK, bright: TONES.grey.bright, tint: WHITE };
  const label = createLabel({ id: 'text', text, fontSize, color: colors.main });
  const fittedWidth = Math.max(
    height * MIN_WIDTH_TO_HEIGHT_RATIO,
    getWidth(label.localBounds) + fontSize / 2,
  );
  const outline = { width: props.width ?? fittedWidth, height, radius: height / 5, strokeWidth: 2 };
  const background = isSlot
    ? [createRect({ id: 'slot', ...outline, fill: WHITE, stroke: colors.main, isDashed: true })]
    : [
        createRect({ id: 'edge', ...outline, y: EDGE_HEIGHT, fill: colors.bright, stroke: colors.bright }),
        createRect({ id: 'face', ...outline, fill: colors.tint, stroke: colors.bright }),
      ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children: [...background, label] });
}

/** A short phrase or result on a tinted, rounded background. */
export function buildPill(
  props: ShapeProps & { text: string | number; tone?: Tone; fontSize?: number },
): Shape {
  const { text, tone = 'purple', fontSize = 18 } = props;
  const color = tone === 'yellow' ? INK : TONES[tone].main;
  const label = createLabel({ id: 'text', text, fontSize, color });
  const size = { width: getWidth(label.localBounds) + 22, height: getHeight(label.localBounds) + 14 };
  const background = createRect({ id: 'background', ...size, radius: 13, fill: TONES[tone].tint });
  return createGroup({ ...props, children: [background, label] });
}
