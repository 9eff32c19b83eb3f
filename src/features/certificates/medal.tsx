import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCertificateArt } from '../../art/certificate-art';
import type { CertificateArtId } from '../../art/certificate-art-ids';
import { Deferred } from '../../components/deferred';

interface MedalProps {
  artAsset: CertificateArtId;
  /** Width and height in dp. */
  size: number;
}

function MedalDrawing({ artAsset, size }: MedalProps): ReactElement {
  return <SvgXml xml={getCertificateArt(artAsset).medalSvg} width={size} height={size} />;
}

/** Decorative: the certificate's title is always beside it. */
export const Medal = memo(function Medal({ artAsset, size }: MedalProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Deferred>
        <MedalDrawing artAsset={artAsset} size={size} />
      </Deferred>
    </View>
  );
});
