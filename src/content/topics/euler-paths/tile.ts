import { buildRouteTrace } from '../../../diagrams/route-trace';
import { TONES, type Shape } from '../../../scene';
import { createGraph } from './euler-graph';
import { buildDots, buildGraphFigure, createPenTrace } from './graph-picture';

const fish = createGraph({
  pattern: { name: 'fish', coordinates: '-1,4 4,0.5 9,4 13,1 13,7 4,7.5', outline: 'ABCEDCFA' },
  addedTrails: 'FB',
});
const trace = createPenTrace(
  fish,
  buildDots(fish.vertices).map((dot) => ({ ...dot, scaleX: 1.6, scaleY: 1.6 })),
);

export const tile: Shape[] = buildRouteTrace(
  {
    ...trace,
    marker: { ...trace.marker, scaleX: 2.4, scaleY: 2.4, rotation: -35 },
    color: TONES.pink.bright,
    strokeWidth: 14,
    background: [buildGraphFigure(fish)],
  },
  3,
);
