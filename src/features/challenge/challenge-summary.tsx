import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { findMedal } from '../../domain/challenge';
import { summarizeSet } from '../../domain/practice-set';
import { ScoreBoard } from '../practice/summary/score-board';
import { SummaryLayout, type SummaryProps } from '../practice/summary/summary-layout';
import { SummaryPicture } from '../practice/summary/summary-picture';
import { useViewport } from '../practice/use-viewport';
import { AnswerGrid } from './answer-grid';
import { getScoreText } from './challenge-text';
import { MedalReveal } from './medal-reveal';

export function ChallengeSummary({ set, unitId, onExit }: SummaryProps & { unitId: string }): ReactElement {
  const navigate = useNavigate();
  const { isShort, buttonSize } = useViewport();
  const summary = summarizeSet(set);
  const medal = findMedal(summary.correctCount);

  function openAnswer(questionIndex: number): void {
    navigate.push(`/challenge-answers/${unitId}?initialIndex=${questionIndex}`);
  }

  const footer = (
    <View style={[styles.actions, isShort && styles.row]}>
      <Button
        label="See answers"
        icon="list-checks-bold"
        size={buttonSize}
        onPress={() => openAnswer(0)}
        style={styles.action}
      />
      <Button label="Done" variant="secondary" size={buttonSize} onPress={onExit} style={styles.action} />
    </View>
  );

  return (
    <SummaryLayout
      {...getScoreText(summary.correctCount)}
      picture={medal ? <MedalReveal medal={medal} /> : <SummaryPicture pose="wave" />}
      summary={summary}
      isCelebrating={medal !== undefined}
      footer={footer}
    >
      <ScoreBoard summary={summary} />
      <AnswerGrid questions={set.questions} onOpenAnswer={openAnswer} />
    </SummaryLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
