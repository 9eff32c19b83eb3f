import type { ReactElement } from 'react';

import type { CertificateArtId } from '../../art/certificate-art-ids';
import { ArtImage } from '../../components/art-image';

interface MedalProps {
  artAsset: CertificateArtId;
  /** Width and height in dp. */
  size: number;
}

/** Decorative: the certificate's title is always beside it. */
export function Medal({ artAsset, size }: MedalProps): ReactElement {
  return <ArtImage name={`medal/${artAsset}`} style={{ width: size, height: size }} />;
}
