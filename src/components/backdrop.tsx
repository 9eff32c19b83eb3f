import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { BackdropId } from '../art/backdrop-ids';
import { getBackdropColors, LANDSCAPE_BOUNDS } from '../art/backdrops';
import { getAspectRatio, getWidth } from '../scene/geometry';
import { ArtImage } from './art-image';

/** The scenery row that is drawn at 75% of the box's height, so a taller box shows more ground. */
const ANCHOR_Y = 224;

/** A unit's scenery above its flat ground, as wide as the parent. */
export function Landscape({ backdropId }: { backdropId: BackdropId }): ReactElement {
  return (
    <View style={styles.landscape}>
      <ArtImage name={`landscape/${backdropId}`} style={styles.image} />
    </View>
  );
}

interface BackdropProps {
  backdropId: BackdropId;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its box with a unit's scenery: the landmarks at the bottom and sky above them. */
export function Backdrop({ backdropId, style, children }: BackdropProps): ReactElement {
  const { skyColor, groundColor } = getBackdropColors(backdropId);
  return (
    <View style={[styles.box, { backgroundColor: skyColor }, style]}>
      {/* On a phone, a percentage position excludes the parent's padding, so this parent has none. */}
      <View style={[StyleSheet.absoluteFill, styles.scenery]}>
        <View style={[styles.ground, { backgroundColor: groundColor }]}>
          <View style={styles.anchor}>
            <Landscape backdropId={backdropId} />
          </View>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { aspectRatio: getAspectRatio(LANDSCAPE_BOUNDS) },
  image: { position: 'absolute', width: '100%', height: '100%' },
  box: { overflow: 'hidden' },
  scenery: { pointerEvents: 'none' },
  ground: { position: 'absolute', top: '75%', left: 0, right: 0, bottom: 0 },
  // A percentage margin is relative to the parent's width.
  anchor: { marginTop: `${(-100 * ANCHOR_Y) / getWidth(LANDSCAPE_BOUNDS)}%` },
});
