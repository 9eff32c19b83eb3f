import { getBounds, getHeight, getWidth } from '../scene';
import { buildBaseTenBlocks, PLACE_VALUES } from './base-ten-blocks';

describe.each(PLACE_VALUES)('buildBaseTenBlocks with placeValue %i', (placeValue) => {
  it.each([0, 1, 9])('returns %i blocks', (count) => {
    expect(buildBaseTenBlocks(placeValue, count)).toHaveLength(count);
  });

  it.each([1, 9])('fits %i blocks in 94 x 94', (count) => {
    const bounds = getBounds(buildBaseTenBlocks(placeValue, count));

    expect(Math.max(getWidth(bounds), getHeight(bounds))).toBeLessThanOrEqual(94);
  });
});
