import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { COLORS } from './theme';

const STAR_PATH = 'M16 9.6l1.8 3.7 4.1.6-3 2.8.7 4.1-3.6-1.9-3.6 1.9.7-4.1-3-2.8 4.1-.6z';

export function Coin({ size = 26 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Circle cx={16} cy={17.2} r={14.5} fill={COLORS.goldEdge} />
        <Circle cx={16} cy={15.4} r={14.5} fill={COLORS.gold} />
        <Circle cx={16} cy={15.4} r={10.5} fill="#FFDE73" />
        <Path
          d={STAR_PATH}
          fill={COLORS.goldEdge}
          stroke={COLORS.goldEdge}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
