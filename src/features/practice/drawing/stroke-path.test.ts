import { appendPoint, formatPathData, startPath } from './stroke-path';

it('gives a tap a non-zero length', () => {
  expect(formatPathData(startPath({ x: 5, y: 8 }))).toBe('M5 8h0.1L5 8');
});

it('rounds a corner between midpoints and ends at the last point', () => {
  const cornerPath = appendPoint(startPath({ x: 0, y: 0 }), { x: 10, y: 0 });

  const pathData = formatPathData(appendPoint(cornerPath, { x: 10, y: 10 }));

  expect(pathData).toBe('M0 0h0.1Q0 0 5 0Q10 0 10 5L10 10');
});
