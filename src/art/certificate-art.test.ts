import { uniq } from 'es-toolkit';

import { getContrastRatio, listUnportableElementNames, measurePaintedBounds } from '../../test/svg-pixels';
import { CERTIFICATES } from '../content/certificates';
import { getCertificateArt } from './certificate-art';
import { MEDAL_SIZE } from './certificates/certificate-definition';

describe.each(CERTIFICATES)('getCertificateArt($artAsset)', ({ artAsset }) => {
  const art = getCertificateArt(artAsset);

  it.each(['titleColor', 'textColor', 'secondaryTextColor'] as const)(
    'has a %s with a contrast of 4.5 against paperColor',
    (colorName) => {
      expect(getContrastRatio(art[colorName], art.paperColor)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('leaves a margin inside MEDAL_SIZE', async () => {
    const { left, top, right, bottom } = await measurePaintedBounds(art.medalSvg);
    const margins = [left, top, MEDAL_SIZE.width - 1 - right, MEDAL_SIZE.height - 1 - bottom];
    expect(Math.min(...margins)).toBeGreaterThan(0);
  });

  it('uses only portable elements', () => {
    expect(listUnportableElementNames(art.medalSvg + art.paperSvg)).toEqual([]);
  });
});

describe('getCertificateArt', () => {
  it.each(['medalSvg', 'paperSvg'] as const)('returns a distinct %s for each certificate', (svgName) => {
    const svgs = CERTIFICATES.map(({ artAsset }) => getCertificateArt(artAsset)[svgName]);
    expect(uniq(svgs)).toHaveLength(CERTIFICATES.length);
  });

  it('throws for an unknown artAsset', () => {
    expect(() => getCertificateArt('missing')).toThrow('No certificate art for artAsset "missing"');
  });
});
