import { clamp } from 'es-toolkit';

import {
  createGroup,
  createLabel,
  createPolygon,
  createRect,
  createSprite,
  getBounds,
  getHeight,
  getWidth,
  INK,
  SCENE_WIDTH,
  WHITE,
} from '../scene';
import type { Motion, Shape, ShapeProps, SpriteName } from '../scene';

const TAIL_HEIGHT = 16;
const BUBBLE_PADDING = 14;
/** Sprites have a transparent margin of this fraction of their size. */
const SPRITE_MARGIN_RATIO = 1 / 16;

/** A sprite that stands with its base at (x, y). In a story section the ground is y = 0. */
export function buildStandingSprite(props: ShapeProps & { name: SpriteName; size: number }): Shape {
  return createSprite({ ...props, y: (props.y ?? 0) - props.size * (0.5 - SPRITE_MARGIN_RATIO) });
}

interface SpeechBubbleProps extends Motion {
  speaker: Shape;
  text: string;
  fontSize?: number;
  maxWidth?: number;
}

/** A speech bubble above the speaker that stays within the frame. */
export function buildSpeechBubble(props: SpeechBubbleProps): Shape {
  const { speaker, text, fontSize = 22, maxWidth = 220, ...motion } = props;
  const tip = { x: speaker.x, y: getBounds([speaker]).top - 4 };
  const label = createLabel({ id: 'text', text, fontSize, maxWidth });
  const width = Math.max(64, getWidth(label.localBounds) + 2 * BUBBLE_PADDING);
  const height = getHeight(label.localBounds) + 2 * BUBBLE_PADDING;
  const maxCenterX = (SCENE_WIDTH + 24 - width) / 2;
  const center = { x: clamp(tip.x, -maxCenterX, maxCenterX), y: tip.y - TAIL_HEIGHT - height / 2 };
  const body = { ...center, width, height, radius: 20 };
  const tailTop = tip.y - TAIL_HEIGHT - 8;
  const tailPoints = [{ x: tip.x - 14, y: tailTop }, tip, { x: tip.x + 14, y: tailTop }];
  const children = [
    createRect({ id: 'shadow', ...body, y: center.y + 4, fill: INK, opacity: 0.14 }),
    createPolygon({ id: 'tail', points: tailPoints, fill: WHITE }),
    createRect({ id: 'body', ...body, fill: WHITE }),
    { ...label, ...center },
  ];
  return createGroup({ id: `${speaker.id}-speech`, origin: tip, children, ...motion });
}
