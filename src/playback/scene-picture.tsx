import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getBounds, type Shape } from '../scene';
import { getCanvasLayout, getFitScale, type SizeLimits } from './canvas-layout';
import { PosedShapes } from './shape-drawing';

/** maxWidth and maxHeight default to Infinity. */
interface ScenePictureProps extends Partial<SizeLimits> {
  shapes: readonly Shape[];
  /** Text alternative. Omit it when a parent, such as a choice button, has the accessibility label. */
  description?: string;
}

/** Returns the largest scale at which every picture fits. Pass it to each ScenePicture as maxScale. */
export function getCommonScale(pictures: readonly (readonly Shape[])[], limits: SizeLimits): number {
  return Math.min(...pictures.map((shapes) => getFitScale(getBounds(shapes), limits)));
}

/** A static picture, cropped to the bounds of `shapes` and scaled to fit the limits. */
export const ScenePicture = memo(function ScenePicture(props: ScenePictureProps): ReactElement {
  const { shapes, description, maxWidth = Infinity, maxHeight = Infinity, maxScale } = props;
  const bounds = getBounds(shapes);
  const scale = getFitScale(bounds, { maxWidth, maxHeight, maxScale });
  const isDescribed = description !== undefined;
  return (
    <View
      accessible={isDescribed}
      aria-hidden={!isDescribed}
      role="img"
      aria-label={description}
      style={styles.picture}
    >
      <Svg {...getCanvasLayout(bounds, scale)}>
        <PosedShapes shapes={shapes} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', pointerEvents: 'none' },
});
