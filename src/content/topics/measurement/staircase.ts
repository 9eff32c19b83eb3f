import { range } from 'es-toolkit';

import { buildHighlightedSegment } from '../../../diagrams/line-figure';
import { listSides } from '../../../diagrams/segments';
import { createLabel, createPolygon, TONES, type Shape } from '../../../scene';

const MAX_SIZE = { width: 200, height: 125 };

export interface Staircase {
  widthM: number;
  heightM: number;
  stepCount: number;
}

/** The edges that have moved out to the bounding rectangle. */
type MovedEdges = 'none' | 'horizontal' | 'all';

/** A staircase that rises to the right, centred on x = 0, with its base on y = 0. */
export function buildStaircase({ widthM, heightM, stepCount }: Staircase, movedEdges: MovedEdges): Shape[] {
  const unitLength = Math.min(MAX_SIZE.width / widthM, MAX_SIZE.height / heightM);
  const right = (widthM * unitLength) / 2;
  const top = -heightM * unitLength;
  const stepCorners = range(stepCount).flatMap((index) => {
    const x = right * ((2 * index) / stepCount - 1);
    return [index, index + 1].map((level) => ({ x, y: (top * level) / stepCount }));
  });
  const points = [...stepCorners, { x: right, y: top }, { x: right, y: 0 }];
  const edges = listSides(points).map((segment, index) => {
    const isVertical = index % 2 === 0;
    const edge = buildHighlightedSegment({
      id: `edge-${index}`,
      segment,
      tone: isVertical ? 'pink' : 'blue',
      sequenceIndex: index,
    });
    if (index >= stepCorners.length || movedEdges === 'none') return edge;
    if (!isVertical) return { ...edge, y: top };
    return movedEdges === 'all' ? { ...edge, x: -right } : edge;
  });
  const widthLabel = { text: `${widthM} m`, color: TONES.blue.main };
  const heightLabel = { text: `${heightM} m`, color: TONES.pink.main, y: top / 2 };
  const labels = [
    createLabel({ id: 'bottom', ...widthLabel, y: 17 }),
    createLabel({ id: 'right', ...heightLabel, x: right + 9, align: 'left' }),
  ];
  const sequenceIndex = points.length;
  if (movedEdges !== 'none')
    labels.push(createLabel({ id: 'top', ...widthLabel, y: top - 17, sequenceIndex }));
  if (movedEdges === 'all')
    labels.push(createLabel({ id: 'left', ...heightLabel, x: -right - 9, align: 'right', sequenceIndex }));
  return [
    createPolygon({ id: 'staircase', points, fill: TONES.yellow.tint, entrance: 'fade' }),
    ...edges,
    ...labels,
  ];
}
