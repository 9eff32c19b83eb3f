import { getBounds, getShape, INK } from '../scene';
import { animateRouteTrace, buildPen, buildRouteTrace, getTurnDeg, simplifyRoute } from './route-trace';

// East, south, west, then south.
const POINTS = [
  { x: 0, y: 0 },
  { x: 60, y: 0 },
  { x: 60, y: 40 },
  { x: 20, y: 40 },
  { x: 20, y: 90 },
];
const TRACE = { id: 'ink', points: POINTS, marker: buildPen(), color: INK, strokeWidth: 6 };

describe('buildRouteTrace', () => {
  it('positions the marker at the end of the last travelled edge', () => {
    expect(getShape(buildRouteTrace(TRACE, 2), 'pen')).toMatchObject({ x: 60, y: 40 });
  });

  it('strokes the full length of a travelled edge', () => {
    expect(getBounds([getShape(buildRouteTrace(TRACE, 2), 'ink-1')]).bottom).toBeCloseTo(43);
  });

  it('collapses the stroke of the next edge', () => {
    expect(getBounds([getShape(buildRouteTrace(TRACE, 1), 'ink-1')]).bottom).toBeLessThan(1);
  });

  it('rotates the marker by the turn at each point', () => {
    const trace = { ...TRACE, isMarkerRotated: true };

    const rotations = POINTS.map(
      (_, edgeCount) => getShape(buildRouteTrace(trace, edgeCount), 'pen').rotation,
    );

    expect(rotations).toEqual([90, 90, 180, 270, 180]);
  });
});

describe('animateRouteTrace', () => {
  it('shows the marker on every point in order', () => {
    const { frames, shapes } = animateRouteTrace(TRACE);

    expect([...frames, shapes].map((frame) => getShape(frame, 'pen'))).toMatchObject(POINTS);
  });
});

describe('getTurnDeg', () => {
  it('is positive for a right turn and negative for a left turn', () => {
    expect([1, 2, 3].map((index) => getTurnDeg(POINTS, index))).toEqual([90, 90, -90]);
  });
});

describe('simplifyRoute', () => {
  it('removes a collinear point', () => {
    expect(simplifyRoute([POINTS[0], { x: 30, y: 0 }, ...POINTS.slice(1)])).toEqual(POINTS);
  });
});
