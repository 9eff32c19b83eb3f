import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaFailure } from '../../../components/media-failure';
import { RichText } from '../../../components/rich-text';
import { SPACING } from '../../../components/theme';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import type { Speech } from '../../../playback/use-speech';
import { ClueList } from '../clue-list';
import { getFontStyle } from '../text-metrics';
import type { QuestionLayout } from './question-layout';

export interface QuestionTextProps {
  question: PreparedQuestion;
  layout: QuestionLayout;
  speech: Speech;
  spokenTexts: string[];
}

/** The question's sentences with `right` beside them, then its clues, then the children. */
export function QuestionText({
  question,
  layout,
  speech,
  spokenTexts,
  right,
  children,
}: PropsWithChildren<QuestionTextProps & { right?: ReactNode }>): ReactElement {
  const { fontSize, clueFontSize, cardPadding } = layout;
  return (
    <View style={[styles.texts, { paddingTop: cardPadding, paddingHorizontal: cardPadding }]}>
      <View style={styles.textRow}>
        <RichText
          role="heading"
          variant="question"
          text={question.text}
          style={[styles.text, getFontStyle(fontSize)]}
        />
        {right}
      </View>
      <ClueList clues={question.clues} fontSize={clueFontSize} />
      {children}
      {speech.hasFailed && <MediaFailure layout="inline" onRetry={() => speech.speakTexts(spokenTexts)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm },
  textRow: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
