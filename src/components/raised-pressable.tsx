import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useFeedback } from './feedback';
import { BORDER_WIDTH, COLORS, EDGE_HEIGHT, MIN_TOUCH_SIZE, RADII } from './theme';

export interface SurfaceColors {
  face: string;
  edge: string;
  /** Draws the edge colour around the face too. */
  isOutlined?: boolean;
}

export const CARD_SURFACE: SurfaceColors = { face: COLORS.card, edge: COLORS.border, isOutlined: true };

export interface RaisedPressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress?: () => void;
  colors?: SurfaceColors;
  radius?: number;
  /** Size and position of the whole control. */
  style?: StyleProp<ViewStyle>;
  /** Padding and layout of the children. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable surface. It plays the tap feedback, and its edge collapses while pressed. */
export function RaisedPressable({
  onPress,
  colors = CARD_SURFACE,
  radius = RADII.button,
  style,
  faceStyle,
  children,
  ...props
}: RaisedPressableProps): ReactElement {
  const playFeedback = useFeedback();
  const borderWidth = colors.isOutlined ? BORDER_WIDTH : 0;
  const pressOffset = EDGE_HEIGHT - borderWidth;
  const edgeStyle = { top: pressOffset, borderRadius: radius, backgroundColor: colors.edge };
  const surfaceStyle = {
    marginBottom: pressOffset,
    borderRadius: radius,
    borderWidth,
    borderColor: colors.edge,
    backgroundColor: colors.face,
  };

  function handlePress(): void {
    playFeedback('tap');
    onPress?.();
  }

  return (
    <Pressable role="button" onPress={handlePress} style={[styles.container, style]} {...props}>
      {({ pressed }) => (
        <>
          <View style={[StyleSheet.absoluteFill, edgeStyle]} />
          <View
            style={[
              styles.face,
              surfaceStyle,
              faceStyle,
              pressed && { transform: [{ translateY: pressOffset }] },
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  face: { flexGrow: 1 },
});
