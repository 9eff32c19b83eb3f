import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { NotFoundScreen } from '../../components/not-found-screen';
import { Screen } from '../../components/screen';
import { SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import { useNavigate } from '../../components/use-navigate';
import { useAppSelector } from '../../store/hooks';
import { selectFinishedSet } from '../../store/selectors/practice';
import { AnsweredQuestion } from '../practice/answered-question';
import { formatSetPosition } from '../practice/format-set-position';
import { ScrollArea } from '../practice/scroll-area';
import { useViewport } from '../practice/use-viewport';
import { DoubleTapGuard } from '../shell/double-tap-guard';

/** Pages through the questions of a finished challenge. An unfinished one renders NotFoundScreen. */
export function ChallengeAnswersScreen(): ReactElement {
  const { unitId, initialIndex = '0' } = useLocalSearchParams<{ unitId: string; initialIndex?: string }>();
  const navigate = useNavigate();
  const { gutter, gap, buttonSize } = useViewport();
  const set = useAppSelector((state) => selectFinishedSet(state, { kind: 'challenge', unitId }));
  const [questionIndex, setQuestionIndex] = useState(Number(initialIndex));
  const stored = set?.questions[questionIndex];
  const title = set && stored ? formatSetPosition({ ...set, questionIndex }) : '';
  useAnnouncement(title);
  if (!set || !stored?.result) return <NotFoundScreen />;

  const closeAnswers = (): void => navigate.goBack(`/challenge/${unitId}`);
  const buttonProps = { size: buttonSize, style: styles.button };
  return (
    <Screen isScrollable={false} contentStyle={{ gap: 0, paddingHorizontal: gutter }}>
      <Header
        title={title}
        left={<IconButton icon="x-bold" label="Close answers" onPress={closeAnswers} />}
      />
      <ScrollArea key={questionIndex} contentStyle={null}>
        <AnsweredQuestion stored={stored} result={stored.result} />
      </ScrollArea>
      <View style={[styles.buttons, { marginTop: gap }]}>
        <Button
          {...buttonProps}
          label="Previous"
          icon="arrow-left-bold"
          variant="secondary"
          disabled={questionIndex === 0}
          onPress={() => setQuestionIndex(questionIndex - 1)}
          faceStyle={styles.face}
        />
        {questionIndex === set.questions.length - 1 ? (
          <Button {...buttonProps} label="Finish" icon="check-bold" onPress={closeAnswers} />
        ) : (
          <Button
            {...buttonProps}
            label="Next"
            icon="arrow-right-bold"
            onPress={() => setQuestionIndex(questionIndex + 1)}
            faceStyle={[styles.face, styles.trailingIcon]}
          />
        )}
      </View>
      <DoubleTapGuard viewKey={String(questionIndex)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  face: { paddingHorizontal: SPACING.xs },
  trailingIcon: { flexDirection: 'row-reverse' },
});
