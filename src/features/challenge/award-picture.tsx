import type { ReactElement } from 'react';

import type { Award } from '../../art/medal-art';
import { ArtImage } from '../../components/art-image';

interface AwardPictureProps {
  award: Award;
  /** Width and height, in dp or relative to the parent. */
  size: number | `${number}%`;
}

/** Decorative: the medal's name is always beside it. */
export function AwardPicture({ award, size }: AwardPictureProps): ReactElement {
  return <ArtImage name={`award/${award}`} resizeMode="contain" style={{ width: size, height: size }} />;
}
