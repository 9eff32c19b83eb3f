import { buildCard, buildPill } from '../../../diagrams/card';
import { createGroup, createRect, stackVertically, TONES, WHITE } from '../../../scene';
import type { Shape, ShapeProps } from '../../../scene';

export const PANEL_SIZE = 70;

/** These tones stay distinct under red-green colour blindness. */
export const PATTERN_TONES = ['blue', 'yellow', 'red'] as const;

export const panelFace = createRect({
  id: 'face',
  width: PANEL_SIZE,
  height: PANEL_SIZE,
  radius: 10,
  fill: WHITE,
  stroke: TONES.grey.bright,
  strokeWidth: 1.5,
});

/** A framed square picture. The children are centred on (0, 0). */
export function buildPanel(props: ShapeProps, children: Shape[]): Shape {
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children: [panelFace, ...children] });
}

export function buildUnknownPanel(props: ShapeProps, size = PANEL_SIZE): Shape {
  return buildCard({ ...props, text: '?', tone: 'purple', width: size, height: size, isSlot: true });
}

/** Puts a heading that names the inspected feature above a picture. */
export function prependFeatureName(text: string, shapes: readonly Shape[]): Shape[] {
  return stackVertically([[buildPill({ id: `feature-${text}`, text, fontSize: 20 })], shapes], 10);
}
