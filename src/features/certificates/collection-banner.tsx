import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeacherPose } from '../../art/teacher';
import { useDisplayScale } from '../../components/display-scale';
import { Teacher } from '../../components/teacher';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import type { CertificateEntry } from '../../store/selectors/certificates';

interface BannerContent {
  pose: TeacherPose;
  message: string;
  backgroundColor: string;
}

function getBannerContent(entries: readonly CertificateEntry[]): BannerContent {
  if (entries.every(({ status }) => status.kind === 'owned')) {
    return {
      pose: 'cheer',
      message: 'You have them all. I am so proud of you!',
      backgroundColor: COLORS.goldTint,
    };
  }
  if (entries.some(({ status }) => status.kind === 'affordable')) {
    return {
      pose: 'wave',
      message: 'You have enough coins for a new one!',
      backgroundColor: COLORS.primaryTint,
    };
  }
  return {
    pose: 'talk',
    message: 'Solve puzzles to earn coins. Spend them here!',
    backgroundColor: COLORS.primaryTint,
  };
}

export function CollectionBanner({ entries }: { entries: readonly CertificateEntry[] }): ReactElement {
  const { pose, message, backgroundColor } = getBannerContent(entries);
  const displayScale = useDisplayScale();
  const ownedCount = entries.filter(({ status }) => status.kind === 'owned').length;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Teacher pose={pose} size={92 * displayScale} />
      <View style={styles.text}>
        <Text variant="button" color={COLORS.primaryEdge}>
          {ownedCount} of {entries.length} collected
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
