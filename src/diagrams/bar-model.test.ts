import { createRect, getBounds, getShape } from '../scene';
import { buildBarModel } from './bar-model';

describe('buildBarModel', () => {
  it.each([
    { startValue: 0, left: -101, right: -49 },
    { startValue: 15, left: 49, right: 101 },
  ])('draws a segment to scale from startValue $startValue', ({ startValue, left, right }) => {
    const segments = [{ id: 'segment', value: 5, tone: 'blue' }];

    const shapes = buildBarModel({ bars: [{ startValue, segments }], maxValue: 20, width: 200 });

    expect(getBounds([getShape(shapes, 'segment')])).toMatchObject({ left, right });
  });

  it.each([
    { isDashed: false, expectedKind: 'group' },
    { isDashed: true, expectedKind: 'path' },
  ])('applies buildBody only to a solid segment (isDashed $isDashed)', ({ isDashed, expectedKind }) => {
    const segments = [{ id: 'segment', value: 5, tone: 'blue', isDashed }];
    const buildBody = (_segment, { width, height }) => [createRect({ id: 'body', width, height })];

    const shapes = buildBarModel({ bars: [{ segments }], maxValue: 20, buildBody });

    expect(getShape(shapes, 'segment').drawing.kind).toBe(expectedKind);
  });
});
