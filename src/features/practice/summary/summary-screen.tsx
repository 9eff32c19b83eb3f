import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Confetti } from '../../../components/confetti';
import { Screen } from '../../../components/screen';
import { StarCelebration } from '../../../components/star-celebration';
import { Text } from '../../../components/text';
import { COLORS, SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import { useNavigate } from '../../../components/use-navigate';
import { findTopic } from '../../../content/catalog';
import { summarizeSet } from '../../../domain/practice-set';
import type { PracticeSet } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTopicProgress } from '../../../store/selectors/progress';
import { openTopicSet } from '../../../store/thunks/practice';
import { getFontStyle } from '../text-metrics';
import { useViewport } from '../use-viewport';
import { MasteryProgress } from './mastery-progress';
import { getScoreBand, SCORE_BAND_CONTENT } from './score-band';
import { MarkRow, ScoreBoard } from './score-board';
import { SummaryPicture } from './summary-picture';

export function SummaryScreen({ set, onExit }: { set: PracticeSet; onExit: () => void }): ReactElement {
  const { topicId } = set.scope;
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const { isShort, gap, bodyFontSize } = useViewport();
  const topic = findTopic(topicId);
  const progress = useAppSelector((state) => selectTopicProgress(state, topicId));
  const summary = summarizeSet(set, progress.starCount);
  const scoreBand = getScoreBand(summary);
  const { title, message, pose } = SCORE_BAND_CONTENT[scoreBand];
  const isLowScore = scoreBand === 'low';
  const isCelebrating = pose === 'cheer' || summary.hasNewStar;
  useAnnouncement(
    `${title} ${summary.correctCount} out of ${summary.questionCount}. You earned ${summary.coins} coins.`,
  );

  function startAnotherSet(): void {
    if (!dispatch(openTopicSet(topicId))) onExit();
  }

  const secondarySize = isShort ? 'small' : 'large';
  const footer = (
    <>
      {isLowScore && (
        <Button
          label="Watch the lesson"
          icon="play-circle-fill"

          onPress={() => navigate.replace(`/lesson/${topicId}`)}
        />
      )}
      <Button
        label="Another set"
        icon="arrow-clockwise-bold"
        variant={isLowScore ? 'secondary' : 'primary'}
        size={isLowScore ? secondarySize : 'large'}
        onPress={startAnotherSet}
      />
      <Button label="Back to topic" variant="secondary" size={secondarySize} onPress={onExit} />
    </>
  );

  return (
    <>
      <Screen footer={footer} contentStyle={[styles.content, { gap }]}>
        <SummaryPicture pose={isCelebrating ? 'cheer' : pose} />
        <View>
          <Text role="heading" variant="title" align="center" style={getFontStyle(1.75 * bodyFontSize)}>
            {title}
          </Text>
          <Text color={COLORS.textSecondary} align="center" style={getFontStyle(bodyFontSize)}>
            {message}
          </Text>
        </View>
        {!isLowScore && <MarkRow questions={set.questions} />}
        <ScoreBoard summary={summary} />
        {summary.hasNewStar && <StarCelebration starCount={summary.starCount} />}
        {!summary.hasNewStar && !isShort && topic && (
          <MasteryProgress title={topic.title} progress={progress} />
        )}
      </Screen>
      {isCelebrating && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
