import { uniq } from 'es-toolkit';

import { getContrastRatio } from '../../test/contrast-ratio';
import { listUnportableElementNames } from '../../test/svg-elements';
import { measureMinMargin } from '../../test/svg-pixels';
import { CERTIFICATES } from '../content/certificates';
import { getCertificateArt } from './certificate-art';

describe.each(CERTIFICATES)('getCertificateArt($artAsset)', ({ artAsset }) => {
  const art = getCertificateArt(artAsset);

  it.each(['titleColor', 'textColor', 'secondaryTextColor'] as const)(
    'has a %s with a contrast of 4.5 against paperColor',
    (colorName) => {
      expect(getContrastRatio(art[colorName], art.paperColor)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('leaves a margin inside MEDAL_SIZE', async () => {
    expect(await measureMinMargin(art.medalSvg)).toBeGreaterThan(0);
  });

  it('uses only portable elements in paperSvg', () => {
    expect(listUnportableElementNames(art.paperSvg)).toEqual([]);
  });
});

describe('getCertificateArt', () => {
  it.each(['medalSvg', 'paperSvg'] as const)('returns a distinct %s for each certificate', (svgName) => {
    const svgs = CERTIFICATES.map(({ artAsset }) => getCertificateArt(artAsset)[svgName]);
    expect(uniq(svgs)).toHaveLength(CERTIFICATES.length);
  });
});
