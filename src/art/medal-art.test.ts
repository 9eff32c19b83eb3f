import { listUnportableElementNames } from '../../test/svg-elements';
import { measureMinMargin } from '../../test/svg-pixels';
import { getAwardSvg } from './medal-art';

describe.each(['bronze', 'silver', 'gold', 'trophy'] as const)('getAwardSvg(%s)', (award) => {
  it('leaves a margin inside MEDAL_SIZE', async () => {
    expect(await measureMinMargin(getAwardSvg(award))).toBeGreaterThan(0);
  });

  it('uses only portable elements', () => {
    expect(listUnportableElementNames(getAwardSvg(award))).toEqual([]);
  });
});
