import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCertificateArt } from '../../art/certificate-art';

interface MedalProps {
  artAsset: string;
  /** Width and height in dp. */
  size: number;
}

/** Decorative: the certificate's title is always beside it. */
export const Medal = memo(function Medal({ artAsset, size }: MedalProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={getCertificateArt(artAsset).medalSvg} width={size} height={size} />
    </View>
  );
});
