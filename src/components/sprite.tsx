import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getSpriteSvg, type SpriteName } from '../scene/sprites';

export function Sprite({ name, size }: { name: SpriteName; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={getSpriteSvg(name)} width={size} height={size} />
    </View>
  );
}
