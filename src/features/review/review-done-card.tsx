import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme';

interface ReviewDoneCardProps {
  isMoreDue: boolean;
  onOpenReview: () => void;
}

export function ReviewDoneCard({ isMoreDue, onOpenReview }: ReviewDoneCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <Icon name="check-circle-fill" size={28} color={COLORS.correct} />
      <Text variant="label" color={COLORS.correct} style={styles.text}>
        Today’s review is done!
      </Text>
      {isMoreDue && (
        <Button
          label="More"
          aria-label="Review more"
          variant="secondary"
          size="small"
          onPress={onOpenReview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.correctTint,
  },
  text: { flex: 1 },
});
