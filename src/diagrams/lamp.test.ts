import { getBounds } from '../scene';
import { buildLamp } from './lamp';

describe('buildLamp', () => {
  it('has the same bounds when on and when off', () => {
    const [onBounds, offBounds] = [true, false].map((isOn) =>
      getBounds([buildLamp({ id: 'lamp', isOn, size: 80 })]),
    );

    expect(onBounds).toEqual(offBounds);
  });
});
