import { getCanvasLayout, getFitScale } from './canvas-layout';

/** 200 x 100 with the canvas padding. */
const bounds = { left: 3, top: 13, right: 197, bottom: 107 };

describe('getFitScale', () => {
  it.each([
    { limit: 'maxWidth', limits: { maxWidth: 100, maxHeight: 900 }, expected: 0.5 },
    { limit: 'maxHeight', limits: { maxWidth: 900, maxHeight: 80 }, expected: 0.8 },
    { limit: 'maxScale', limits: { maxWidth: 900, maxHeight: 900, maxScale: 2 }, expected: 2 },
  ])('is limited by $limit', ({ limits, expected }) => {
    expect(getFitScale(bounds, limits)).toBe(expected);
  });

  it('is positive for an unmeasured container', () => {
    expect(getFitScale(bounds, { maxWidth: 0, maxHeight: 0 })).toBeGreaterThan(0);
  });
});

describe('getCanvasLayout', () => {
  it('crops to the padded bounds', () => {
    expect(getCanvasLayout(bounds, 2)).toEqual({ width: 400, height: 200, viewBox: '0 10 200 100' });
  });

  it('rounds the size to integers', () => {
    expect(getCanvasLayout(bounds, 1.013)).toMatchObject({ width: 203, height: 101 });
  });
});
