import {
  createCircle,
  createGroup,
  createLabel,
  getPointOnCircle,
  INK,
  interpolatePoint,
  measureText,
  TONES,
  WHITE,
} from '../scene';
import type { Motion, Point, Shape, ShapeProps, Tone } from '../scene';
import { buildArrow } from './arrow';
import { getDistance } from './segments';

const DEFAULT_RADIUS = 20;
const ARROW_GAP = 5;
const MAX_TEXT_WIDTH_TO_RADIUS_RATIO = 1.6;

export type GraphNode = ShapeProps &
  Point & {
    text?: string | number;
    /** Without a tone the node is white. */
    tone?: Tone;
    radius?: number;
    /** Draws a dashed outline, for an unknown. */
    isSlot?: boolean;
  };

export interface GraphEdge extends Motion {
  /** Defaults to `edge-${from}-${to}`. */
  id?: string;
  /** Node ids. */
  from: string;
  to: string;
  label?: string | number;
  fontSize?: number;
  tone?: Tone;
  /** Distance of the edge's middle from the straight line, as in buildArrow. */
  bend?: number;
  /** Draws an arrow that stops short of both nodes. */
  isDirected?: boolean;
}

/** A disc with an optional number or letter, centred on (x, y). */
export function buildGraphNode(node: GraphNode): Shape {
  const { text, tone, radius = DEFAULT_RADIUS, isSlot = false, ...props } = node;
  const colors = tone ? TONES[tone] : { main: INK, tint: WHITE };
  const style = { fill: isSlot ? WHITE : colors.tint, stroke: TONES[tone ?? 'grey'].main, isDashed: isSlot };
  const children = [createCircle({ id: 'disc', radius, strokeWidth: 2.5, ...style })];
  if (text !== undefined) {
    const fittedFontSize = (radius * MAX_TEXT_WIDTH_TO_RADIUS_RATIO) / measureText(String(text), 1);
    children.push(
      createLabel({ id: 'text', text, fontSize: Math.min(radius, fittedFontSize), color: colors.main }),
    );
  }
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

function getNode(nodes: readonly GraphNode[], id: string): GraphNode {
  const node = nodes.find((candidate) => candidate.id === id);
  if (!node) throw new Error(`No graph node has id "${id}"`);
  return node;
}

function getEndpoint(node: GraphNode, otherNode: GraphNode, gap: number): Point {
  const distance = getDistance(node, otherNode);
  return interpolatePoint(node, otherNode, ((node.radius ?? DEFAULT_RADIUS) + gap) / distance);
}

/** Lines or arrows between nodes, from rim to rim. */
export function buildGraphEdges(nodes: readonly GraphNode[], edges: readonly GraphEdge[]): Shape[] {
  return edges.flatMap(({ from, to, id = `edge-${from}-${to}`, isDirected = false, tone, ...props }) => {
    const source = getNode(nodes, from);
    const target = getNode(nodes, to);
    const gap = isDirected ? ARROW_GAP : 0;
    return buildArrow({
      ...props,
      id,
      from: getEndpoint(source, target, gap),
      to: getEndpoint(target, source, gap),
      tone: tone ?? (isDirected ? 'purple' : 'grey'),
      hasHead: isDirected,
    });
  });
}

/** Spaces nodes or shapes evenly on a circle about (0, 0), clockwise from 12 o'clock. */
export function arrangeRing<Item extends object>(items: readonly Item[], radius: number): (Item & Point)[] {
  return items.map((item, index) => ({ ...item, ...getPointOnCircle(radius, (index * 360) / items.length) }));
}
