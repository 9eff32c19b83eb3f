import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { SPACING } from '../../../components/theme';
import { ReadButton } from '../read-button';
import { ScrollArea } from '../scroll-area';
import { useViewport } from '../use-viewport';
import { PictureArea } from './picture-area';
import { QuestionText, type QuestionTextProps } from './question-text';

interface QuestionCardProps extends QuestionTextProps {
  onDraw: () => void;
}

export function QuestionCard({ onDraw, ...textProps }: QuestionCardProps): ReactElement {
  const { question, speech, spokenTexts } = textProps;
  const { isShort } = useViewport();
  const drawProps = { label: 'Draw', icon: 'pencil-simple-fill', variant: 'tint', onPress: onDraw } as const;
  const tools = (
    <View style={isShort ? styles.toolColumn : styles.toolRow}>
      <ReadButton speech={speech} texts={spokenTexts} isIconOnly={isShort} />
      {isShort ? <IconButton {...drawProps} /> : <Button {...drawProps} size="small" />}
    </View>
  );

  return (
    <Card style={styles.card}>
      <ScrollArea contentStyle={styles.content}>
        <QuestionText {...textProps} right={isShort && tools} />
        <PictureArea question={question} isSpeaking={speech.isSpeaking} />
      </ScrollArea>
      {!isShort && tools}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { gap: 6, paddingBottom: SPACING.sm },
  toolColumn: { gap: SPACING.xs, marginTop: -SPACING.xs, marginRight: -SPACING.xs },
  toolRow: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.md, paddingTop: 0 },
});
