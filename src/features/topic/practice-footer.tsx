import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { MediaFailure } from '../../components/media-failure';
import { CONTENT_COLUMN, SPACING } from '../../components/theme';
import type { PracticeSet } from '../../domain/records';
import { useAppDispatch } from '../../store/hooks';
import { openTopicSet } from '../../store/thunks/practice';

interface PracticeFooterProps {
  topicId: string;
  unmasteredCount: number;
  unfinishedSet: PracticeSet | undefined;
  isHighlighted: boolean;
  onSetOpened: () => void;
}

function getButtonText(
  unmasteredCount: number,
  unfinishedSet?: PracticeSet,
): { label: string; badge?: string } {
  if (unfinishedSet) {
    const { questionIndex, questions } = unfinishedSet;
    return { label: 'Continue', badge: `Question ${questionIndex + 1} of ${questions.length}` };
  }
  if (unmasteredCount === 0) return { label: 'Practise again' };
  return { label: 'Practise', badge: `${unmasteredCount} to master` };
}

export function PracticeFooter({
  topicId,
  unmasteredCount,
  unfinishedSet,
  isHighlighted,
  onSetOpened,
}: PracticeFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  function openSet(): void {
    const isOpened = dispatch(openTopicSet(topicId));
    setHasFailed(!isOpened);
    if (isOpened) onSetOpened();
  }

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
      {hasFailed ? (
        <MediaFailure layout="inline" onRetry={openSet} />
      ) : (
        <Button
          {...getButtonText(unmasteredCount, unfinishedSet)}
          variant={isHighlighted ? 'primary' : 'secondary'}
          onPress={openSet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, paddingTop: SPACING.sm },
});
