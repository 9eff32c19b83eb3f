import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { MotiView } from '../../components/moti-view';
import { Sprite } from '../../components/sprite';
import { Text } from '../../components/text';
import { BORDER_WIDTH, COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNotice } from '../../store/selectors/notices';
import { noticeDismissed, type Notice } from '../../store/slices/notices';

const NOTICE_TEXTS: Record<Notice, { title: string; message: string }> = {
  'unavailable-storage': {
    title: 'Your progress could not be opened',
    message: 'Nothing was deleted. Ask a grown-up to restart the app. New progress is not saved until then.',
  },
  'unreadable-storage': {
    title: 'Some progress could not be read',
    message: 'We kept everything we could. You can carry on learning.',
  },
  'failed-write': {
    title: 'Progress could not be saved',
    message: 'Ask a grown-up to free some space on this device. We will keep trying.',
  },
  'newer-version': {
    title: 'This app needs an update',
    message: 'Ask a grown-up to update it. New progress is not saved until then.',
  },
};

/** A banner over the current screen. It is not a Sheet, because iOS presents one modal at a time. */
export function StorageNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const insets = useSafeAreaInsets();
  useAnnouncement(notice && NOTICE_TEXTS[notice].title);

  if (!notice) return null;
  const { title, message } = NOTICE_TEXTS[notice];
  return (
    <MotiView
      key={notice}
      from={{ translateY: -200 }}
      animate={{ translateY: 0 }}
      transition={{ type: 'timing', duration: 300 }}
      style={[styles.container, { top: insets.top + SPACING.sm }]}
    >
      <View style={styles.banner}>
        <View style={styles.titleRow}>
          <Sprite name="warning" size={32} />
          <Text role="alert" variant="label" color={COLORS.textOnGold} style={styles.title}>
            {title}
          </Text>
          <Button label="OK" variant="gold" size="small" onPress={() => dispatch(noticeDismissed(notice))} />
        </View>
        <Text variant="caption" color={COLORS.textOnGold} maxFontSizeMultiplier={1.3}>
          {message}
        </Text>
      </View>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, position: 'absolute', paddingHorizontal: SPACING.sm },
  banner: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.gold,
    backgroundColor: COLORS.goldTint,
    boxShadow: '0 8px 24px rgba(34, 38, 75, 0.25)',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
