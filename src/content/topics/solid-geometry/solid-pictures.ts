import { buildBadge } from '../../../diagrams/marks';
import { getCyclicItem, getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createLabel,
  createPolygon,
  createPolyline,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';
import { isFacingViewer, type Part, type PartGroup } from './solids';

export const GROUP_TONES: Tone[] = ['blue', 'pink', 'orange', 'purple'];

const GLASS_FILLS = ['#E3F8F4', '#B5EBE4', '#CDF2EC', '#9FE2DC'];
/** Moves the solid to the left of its tallies. */
export const SOLID_OFFSET = { x: -66 };
const TALLY_X = 44;
const TALLY_PITCH = 44;

/** A transparent solid. The outlines of the near faces cover all dashed edges except the far ones. */
export function buildSolid(faces: readonly Part[], edges: readonly Part[]): Shape {
  const stroke = TONES.grey.main;
  const nearFaces = faces.filter(isFacingViewer);
  const children = [
    ...nearFaces.map((points, index) =>
      createPolygon({ id: `fill-${index}`, points, fill: getCyclicItem(GLASS_FILLS, index) }),
    ),
    ...edges.map((points, index) =>
      createPolyline({ id: `edge-${index}`, points, stroke, strokeWidth: 1.6, isDashed: true }),
    ),
    ...nearFaces.map((points, index) => createPolygon({ id: `outline-${index}`, points, stroke })),
  ];
  return createGroup({ id: 'solid', children, entrance: 'fade' });
}

export function buildHighlightedPart(points: Part, tone: Tone, props: ShapeProps): Shape {
  const { main, bright } = TONES[tone];
  if (points.length === 1) {
    return createCircle({
      ...props,
      ...getItem(points, 0),
      radius: 8,
      fill: main,
      stroke: WHITE,
      strokeWidth: 2,
    });
  }
  if (points.length === 2)
    return createPolyline({ ...props, points, stroke: main, strokeWidth: 5, entrance: 'draw' });
  return createPolygon({ points, fill: bright, stroke: main, opacity: 0.75, entrance: 'fade', ...props });
}

function buildTally({ location }: PartGroup, groupIndex: number, count: number): Shape[] {
  const tone = getItem(GROUP_TONES, groupIndex);
  const y = (groupIndex - 1.4) * TALLY_PITCH;
  const style = { fontSize: 15, color: TONES[tone].main, align: 'left', maxWidth: 92 } as const;
  return [
    buildBadge({ id: `count-${groupIndex}`, text: count, tone, x: TALLY_X, y, scaleX: 1.3, scaleY: 1.3 }),
    createLabel({ id: `location-${groupIndex}`, text: location, x: TALLY_X + 21, y, ...style }),
  ];
}

/** The highlighted parts of one group, and their count to the right of the solid. */
export function buildCountedGroup(group: PartGroup, groupIndex: number): Shape[] {
  const highlightedParts = group.parts.map((part, partIndex) => {
    const props = part.length > 2 ? { opacity: 0.3 } : { sequenceIndex: partIndex };
    return buildHighlightedPart(part, getItem(GROUP_TONES, groupIndex), {
      id: `part-${groupIndex}-${partIndex}`,
      ...props,
    });
  });
  return [
    ...translateShapes(highlightedParts, SOLID_OFFSET),
    ...buildTally(group, groupIndex, group.parts.length),
  ];
}

/** Near faces overlap far ones, so each frame highlights a single face. */
export function listFaceFrames(group: PartGroup, groupIndex: number): Shape[][] {
  const tone = getItem(GROUP_TONES, groupIndex);
  return group.parts.map((face, faceIndex) => {
    const highlight = buildHighlightedPart(face, tone, { id: `part-${groupIndex}-${faceIndex}` });
    return [...translateShapes([highlight], SOLID_OFFSET), ...buildTally(group, groupIndex, faceIndex + 1)];
  });
}
