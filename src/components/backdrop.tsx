import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { BackdropId } from '../art/backdrop-ids';
import { getBackdrop, getBackdropColors } from '../art/backdrops';
import { prefixSvgIds } from '../art/svg';
import { LESSON_FRAME } from '../scene/lesson-frame';
import { Deferred } from './deferred';

/** The scenery row that is drawn at 75% of the box's height, so a taller box shows more ground. */
const ANCHOR_Y = 224;
/** Taller than any box, so that "slice" always scales the scenery to the box's width. */
const VIEW_BOX_HEIGHT = 2000;
const VIEW_BOX = `0 ${ANCHOR_Y - VIEW_BOX_HEIGHT / 2} ${LESSON_FRAME.width} ${VIEW_BOX_HEIGHT}`;

const Scenery = memo(function Scenery({ backdropId }: { backdropId: BackdropId }): ReactElement {
  const xml = prefixSvgIds(getBackdrop(backdropId).scenerySvg, useId());
  return (
    <View aria-hidden style={styles.scenery}>
      <SvgXml xml={xml} width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice" />
    </View>
  );
});

interface BackdropProps {
  backdropId: BackdropId;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its box with a unit's scenery: the landmarks at the bottom and sky above them. */
export function Backdrop({ backdropId, style, children }: BackdropProps): ReactElement {
  const { skyColor } = getBackdropColors(backdropId);
  return (
    <View style={[styles.box, { backgroundColor: skyColor }, style]}>
      <Deferred>
        <Scenery backdropId={backdropId} />
      </Deferred>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  // The view box is centred on ANCHOR_Y, and the centre of this view is at 75% of the box's height.
  scenery: { position: 'absolute', top: 0, left: 0, right: 0, bottom: '-50%', pointerEvents: 'none' },
});
