import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { COLORS } from '../../../components/theme';
import type { LineChartGeometry } from './chart-geometry';

interface LinePlotProps {
  geometry: LineChartGeometry;
  width: number;
  height: number;
}

/** Draws the grid, the line and one marker for each point. The last marker is filled. */
export function LinePlot({ geometry, width, height }: LinePlotProps): ReactElement {
  const lastIndex = geometry.points.length - 1;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="line-plot-fill" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={COLORS.primary} stopOpacity={0.28} />
          <Stop offset={1} stopColor={COLORS.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {geometry.ticks.map(({ value, y }) => (
        <Line key={value} x1={0} y1={y} x2={width} y2={y} stroke={COLORS.parentBorder} />
      ))}
      <Path d={geometry.areaPath} fill="url(#line-plot-fill)" />
      <Path d={geometry.linePath} fill="none" stroke={COLORS.primary} strokeWidth={3} />
      {geometry.points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === lastIndex ? 5 : 3.25}
          fill={index === lastIndex ? COLORS.primary : COLORS.card}
          stroke={COLORS.primary}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
