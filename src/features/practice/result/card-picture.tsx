import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../components/theme';
import type { Picture } from '../../../domain/template';
import { ScenePicture } from '../../../playback/scene-picture';
import { useViewport } from '../use-viewport';

const MAX_HEIGHT_FRACTION = 0.36;

/** A picture that extends into the horizontal padding of its Card. */
export function CardPicture(picture: Picture): ReactElement {
  const { pictureLimits, height } = useViewport();
  return (
    <View style={styles.fullWidth}>
      <ScenePicture {...picture} {...pictureLimits} maxHeight={MAX_HEIGHT_FRACTION * height} />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg },
});
