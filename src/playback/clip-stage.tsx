import { clamp } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../components/theme';
import type { Bounds } from '../scene';
import { getCanvasLayout, getFitScale, type SizeLimits } from './canvas-layout';
import { STAGE_PADDING } from './clip-layout';

interface ClipStageProps extends PropsWithChildren {
  viewport: Bounds;
  limits: SizeLimits;
}

/** The panel behind a scene. Height that the scene does not need becomes vertical padding. */
export function ClipStage({ viewport, limits, children }: ClipStageProps): ReactElement {
  const scale = getFitScale(viewport, limits);
  const freeHeight = limits.maxHeight - getCanvasLayout(viewport, scale).height;
  const paddingVertical = STAGE_PADDING + clamp(freeHeight / 2, 0, SPACING.lg * scale);
  return <View style={[styles.stage, { paddingVertical }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', overflow: 'hidden', borderRadius: RADII.card, backgroundColor: '#F4F9FF' },
});
