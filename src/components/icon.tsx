import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import iconPaths from '../../assets/icons.json';
import { COLORS } from './theme';

/** `npm run icons:add -- <name>` adds a name. */
export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or text provides the accessible name. */
export function Icon({ name, size = 24, color = COLORS.text }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 256 256">
        <Path d={iconPaths[name]} fill={color} />
      </Svg>
    </View>
  );
}
