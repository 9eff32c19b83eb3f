import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { MediaFailure } from '../../../components/media-failure';
import { SPACING } from '../../../components/theme';
import { useNavigate } from '../../../components/use-navigate';
import { useAppSelector } from '../../../store/hooks';
import { selectUnfinishedSet } from '../../../store/selectors/practice';
import { useSetLauncher } from '../../practice/use-set-launcher';

/** Each action replaces the whole parent route, so the gate locks and Back cannot return to it. */
export function TopicActions({ topicId }: { topicId: string }): ReactElement {
  const navigate = useNavigate();
  const scope = { kind: 'topic', topicId } as const;
  const unfinishedSet = useAppSelector((state) => selectUnfinishedSet(state, scope));
  const { hasFailed, launchSet } = useSetLauncher(scope, () => navigate.replace('/practice'));
  const buttonProps = { size: 'small', style: styles.button, faceStyle: styles.face } as const;
  return (
    <>
      {hasFailed && <MediaFailure layout="inline" onRetry={launchSet} />}
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label="Watch lesson"
          icon="play-circle-fill"
          variant="tint"
          onPress={() => navigate.replace(`/lesson/${topicId}`)}
        />
        <Button {...buttonProps} label={unfinishedSet ? 'Continue' : 'Practise'} onPress={launchSet} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  face: { paddingHorizontal: SPACING.xs },
});
