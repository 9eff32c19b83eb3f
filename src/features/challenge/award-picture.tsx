import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getAwardSvg, type Award } from '../../art/medal-art';

interface AwardPictureProps {
  award: Award;
  /** Width and height, in dp or relative to the parent. */
  size: number | `${number}%`;
}

/** Decorative: the medal's name is always beside it. */
export const AwardPicture = memo(function AwardPicture({ award, size }: AwardPictureProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <SvgXml xml={getAwardSvg(award)} width="100%" height="100%" />
    </View>
  );
});
