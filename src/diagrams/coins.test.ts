import { uniq } from 'es-toolkit';

import { getBounds, getShape, getWidth } from '../scene';
import { buildCoin, buildCoins, COIN_VALUES } from './coins';

describe('buildCoin', () => {
  it('draws a strictly larger coin for a larger value', () => {
    const widths = buildCoins('coin', COIN_VALUES).map((coin) => getWidth(getBounds([coin])));

    expect(widths).toEqual(uniq(widths).sort((first, second) => second - first));
  });

  it.each(COIN_VALUES)('fits the label of value %i within the face', (value) => {
    const { children } = buildCoin({ id: 'coin', value }).drawing;

    expect(getWidth(getShape(children, 'value').localBounds)).toBeLessThan(
      getWidth(getShape(children, 'face').localBounds),
    );
  });
});
