import type { ReactElement } from 'react';

import { ArtImage } from './art-image';

export function Coin({ size = 26 }: { size?: number }): ReactElement {
  return <ArtImage name="coin" style={{ width: size, height: size }} />;
}
