import { measureMinMargin } from '../../test/svg-pixels';
import { AWARDS, buildAwardSvg } from './medal-art';

describe.each(AWARDS)('buildAwardSvg(%s)', (award) => {
  it('leaves a margin inside MEDAL_SIZE', async () => {
    expect(await measureMinMargin(buildAwardSvg(award))).toBeGreaterThan(0);
  });
});
