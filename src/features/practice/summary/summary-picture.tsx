import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { TeacherPose } from '../../../art/teacher';
import { MotiView } from '../../../components/moti-view';
import { Teacher } from '../../../components/teacher';
import { COLORS } from '../../../components/theme';
import { formatPoint } from '../../../scene/create-shape';
import { getPointOnCircle } from '../../../scene/geometry';
import { useViewport } from '../use-viewport';

const RADIUS = 100;
const RAY_PERIOD_DEG = 24;
const FIGURE_SIZE_FRACTION = 0.7;

const RAYS_PATH = range(0, 360, RAY_PERIOD_DEG)
  .map((angleDeg) => {
    const start = formatPoint(getPointOnCircle(RADIUS, angleDeg));
    const end = formatPoint(getPointOnCircle(RADIUS, angleDeg + RAY_PERIOD_DEG / 2));
    return `M0 0L${start}L${end}Z`;
  })
  .join('');

function Sunburst({ size }: { size: number }): ReactElement {
  return (
    <MotiView
      from={{ rotate: '-40deg', scale: 0.6 }}
      animate={{ rotate: '0deg', scale: 1 }}
      transition={{ type: 'spring', damping: 20, stiffness: 40, mass: 1 }}
      style={styles.layer}
    >
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Defs>
          <RadialGradient id="sunburst" cx={0} cy={0} fx={0} fy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset={0.3} stopColor={COLORS.gold} stopOpacity={0.5} />
            <Stop offset={1} stopColor={COLORS.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RADIUS} fill="url(#sunburst)" opacity={0.5} />
        <Path d={RAYS_PATH} fill="url(#sunburst)" />
      </Svg>
    </MotiView>
  );
}

/** A figure on a sunburst, as large as the spare height of the screen allows. */
export function SunburstArea({
  renderFigure,
}: {
  renderFigure: (size: number) => ReactElement;
}): ReactElement {
  const { contentWidth } = useViewport();
  const [height, setHeight] = useState(0);
  // The rays fade out, so they can extend beyond the area.
  const size = Math.min(1.12 * height, contentWidth);
  return (
    <View
      aria-hidden
      style={[styles.area, { maxHeight: 0.85 * contentWidth }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {size > 0 && (
        <>
          <Sunburst size={size} />
          <View style={styles.layer}>{renderFigure(FIGURE_SIZE_FRACTION * size)}</View>
        </>
      )}
    </View>
  );
}

export function SummaryPicture({ pose }: { pose: TeacherPose }): ReactElement {
  return <SunburstArea renderFigure={(size) => <Teacher pose={pose} size={size} />} />;
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 88, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
