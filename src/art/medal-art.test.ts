import { listUnportableElementNames, measurePaintedBounds } from '../../test/svg-pixels';
import { MEDAL_SIZE } from './certificates/certificate-definition';
import { getAwardSvg } from './medal-art';

describe.each(['bronze', 'silver', 'gold', 'trophy'] as const)('getAwardSvg(%s)', (award) => {
  it('leaves a margin inside MEDAL_SIZE', async () => {
    const { left, top, right, bottom } = await measurePaintedBounds(getAwardSvg(award));
    const margins = [left, top, MEDAL_SIZE.width - 1 - right, MEDAL_SIZE.height - 1 - bottom];
    expect(Math.min(...margins)).toBeGreaterThan(0);
  });

  it('uses only portable elements', () => {
    expect(listUnportableElementNames(getAwardSvg(award))).toEqual([]);
  });
});
