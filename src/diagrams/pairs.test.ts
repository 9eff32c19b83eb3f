import { getShape } from '../scene';
import { buildDotPairs } from './pairs';

describe('buildDotPairs', () => {
  it('puts the two dots of a pair in one column', () => {
    const shapes = buildDotPairs({ id: 'dot', count: 4, pitch: 30 });

    expect([0, 1, 2, 3].map((index) => getShape(shapes, `dot-${index}`).x)).toEqual([-15, -15, 15, 15]);
  });

  it('draws a dashed holder for an unpaired dot', () => {
    const shapes = buildDotPairs({ id: 'dot', count: 3, pitch: 30 });

    expect(getShape(shapes, 'dot-holder-1').drawing).toMatchObject({ isDashed: true });
  });
});
