import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../components/theme';
import { useGuardedToggle } from '../../components/use-touch-guard';
import { MutedBadge } from '../../playback/muted-badge';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCaptionsOn, selectSoundOn } from '../../store/selectors/profile';
import { settingsChanged } from '../../store/slices/profile';
import type { LessonLayout } from './lesson-layout';

const MIN_SCALE_FOR_LARGE_TITLE = 1.5;

interface LessonHeaderProps {
  title: string;
  isDark: boolean;
  layout: LessonLayout;
  onClose: () => void;
}

export function LessonHeader({ title, isDark, layout, onClose }: LessonHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const soundOn = useAppSelector(selectSoundOn);
  const captionsOn = useAppSelector(selectCaptionsOn);
  const toggleCaptions = useGuardedToggle(captionsOn, () =>
    dispatch(settingsChanged({ captionsOn: !captionsOn })),
  );
  return (
    <View style={[styles.header, layout.header]}>
      <IconButton icon="x-bold" label="Close lesson" onPress={onClose} />
      <Text
        role="heading"
        variant={layout.scale >= MIN_SCALE_FOR_LARGE_TITLE ? 'title' : 'button'}
        color={isDark ? COLORS.card : COLORS.text}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {title}
      </Text>
      {soundOn ? (
        <IconButton
          role="switch"
          aria-checked={captionsOn}
          icon="closed-captioning-fill"
          label="Captions"
          variant={captionsOn ? 'tint' : 'secondary'}
          iconColor={captionsOn ? COLORS.primary : COLORS.textSecondary}
          onPress={toggleCaptions}
        />
      ) : (
        <MutedBadge size={MIN_TOUCH_SIZE - 2 * SPACING.xs} style={styles.mutedBadge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  mutedBadge: { margin: SPACING.xs },
});
