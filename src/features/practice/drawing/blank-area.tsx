import { range } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../../components/theme';
import { TONES } from '../../../scene/palette';
import type { DrawingLayout } from './drawing-layout';

const PREFERRED_CELL_SIZE = 36;

/** The square grid below the background, with the children at its centre. */
export function BlankArea({ layout, children }: PropsWithChildren<{ layout: DrawingLayout }>): ReactElement {
  const { width } = layout;
  const height = Math.floor(layout.blankHeight) - SPACING.sm;
  const columnCount = Math.round(width / PREFERRED_CELL_SIZE);
  const cellSize = width / columnCount;
  const columnLines = range(1, columnCount).map((index) => `M${index * cellSize} 0V${height}`);
  const rowLines = range(Math.ceil(height / cellSize)).map((index) => `M0 ${1 + index * cellSize}H${width}`);
  return (
    <View style={[styles.area, { height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={[...columnLines, ...rowLines].join('')} stroke={TONES.blue.tint} strokeWidth={1.5} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
