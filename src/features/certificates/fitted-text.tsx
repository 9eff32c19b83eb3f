import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '../../components/text';

/** Wider than any nickname, so that the text is laid out at its intrinsic width. */
const UNCONSTRAINED_WIDTH = 4000;

/** One centred line, scaled down to its parent's width. Unlike adjustsFontSizeToFit, it keeps its line box. */
export function FittedText({ style, ...props }: TextProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [textWidth, setTextWidth] = useState(0);
  const scale = textWidth > availableWidth ? availableWidth / textWidth : 1;
  return (
    <View style={styles.viewport} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <View style={styles.line}>
        <Text
          numberOfLines={1}
          onLayout={(event) => setTextWidth(event.nativeEvent.layout.width)}
          style={[style, { transform: [{ scale }] }]}
          {...props}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { width: '100%', alignItems: 'center', overflow: 'hidden' },
  line: { width: UNCONSTRAINED_WIDTH, alignItems: 'center' },
});
