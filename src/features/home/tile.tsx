import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '../../components/card';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';

interface TileProps {
  title: string;
  accessibleName: string;
  picture: ReactNode;
  isHighlighted?: boolean;
  /** The tile is alone in its row, so the text is beside the picture. */
  isWide?: boolean;
  onPress: () => void;
  /** Shown below the title. */
  children: ReactNode;
}

export function Tile({
  title,
  accessibleName,
  picture,
  isHighlighted,
  isWide,
  onPress,
  children,
}: TileProps): ReactElement {
  return (
    <PressableCard
      aria-label={accessibleName}
      isHighlighted={isHighlighted}
      onPress={onPress}
      style={styles.tile}
      faceStyle={[styles.face, isWide && styles.wideFace]}
    >
      <View style={isWide && styles.widePicture}>{picture}</View>
      <View aria-hidden style={[styles.details, isWide && styles.wideDetails]}>
        <Text variant="label">{title}</Text>
        {children}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  face: { gap: SPACING.sm, padding: SPACING.sm },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingBottom: 2,
  },
  wideFace: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  widePicture: { width: '45%' },
  wideDetails: { flex: 1 },
});
