import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/card';
import { MediaFailure } from '../../../components/media-failure';
import { RichText } from '../../../components/rich-text';
import { SPACING } from '../../../components/theme';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import { listSpokenTexts } from '../../../domain/question-speech';
import { useAppSelector } from '../../../store/hooks';
import { selectAutoReadOn } from '../../../store/selectors/profile';
import { ClueList } from '../clue-list';
import { ReadButton } from '../read-button';
import { ScrollArea } from '../scroll-area';
import { getFontStyle } from '../text-metrics';
import { useInitialSpeech } from '../use-initial-speech';
import { useViewport } from '../use-viewport';
import { PictureArea } from './picture-area';
import type { QuestionLayout } from './question-layout';

interface QuestionCardProps {
  question: PreparedQuestion;
  layout: QuestionLayout;
}

export function QuestionCard({ question, layout }: QuestionCardProps): ReactElement {
  const { isShort } = useViewport();
  const autoReadOn = useAppSelector(selectAutoReadOn);
  const spokenTexts = listSpokenTexts(question, question.choices ?? []);
  const speech = useInitialSpeech(question.template, autoReadOn ? spokenTexts : []);
  const { fontSize, clueFontSize, cardPadding } = layout;
  const tools = <ReadButton speech={speech} texts={spokenTexts} isIconOnly={isShort} />;

  return (
    <Card style={styles.card}>
      <ScrollArea contentStyle={[styles.content, { paddingTop: cardPadding }]}>
        <View style={[styles.texts, { paddingHorizontal: cardPadding }]}>
          <View style={styles.textRow}>
            <RichText
              role="heading"
              variant="question"
              text={question.text}
              style={[styles.text, getFontStyle(fontSize)]}
            />
            {isShort && <View style={styles.toolColumn}>{tools}</View>}
          </View>
          <ClueList clues={question.clues} fontSize={clueFontSize} />
          {speech.hasFailed && (
            <MediaFailure layout="inline" onRetry={() => speech.speakTexts(spokenTexts)} />
          )}
        </View>
        <PictureArea question={question} isSpeaking={speech.isSpeaking} />
      </ScrollArea>
      {!isShort && <View style={styles.toolRow}>{tools}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { gap: 6, paddingBottom: SPACING.sm },
  texts: { gap: SPACING.sm },
  textRow: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
  toolColumn: { gap: SPACING.xs, marginTop: -SPACING.xs, marginRight: -SPACING.xs },
  toolRow: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.md, paddingTop: 0 },
});
