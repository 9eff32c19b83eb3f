import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/card';
import { Deferred } from '../../../components/deferred';
import { COLORS } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import type { Size } from '../../../scene';
import { QuestionText, type QuestionTextProps } from '../question/question-text';
import { ReadButton } from '../read-button';
import { ScrollArea } from '../scroll-area';
import { useViewport } from '../use-viewport';
import { DrawingBackHandler } from './drawing-back-handler';
import { DrawingCanvas } from './drawing-canvas';
import { getDrawingLayout, getMinCanvasHeight } from './drawing-layout';
import { buildBackground, describeStrokes } from './drawing-scene';
import { DrawingToolbar } from './drawing-toolbar';
import { TextChoices } from './text-choices';
import type { DrawingState } from './use-drawing';

interface DrawingViewProps extends QuestionTextProps {
  drawing: DrawingState;
  onClose: () => void;
}

/** Replaces the question card and the input. The canvas has no scrollable ancestor; only the text scrolls. */
export function DrawingView({ drawing, onClose, ...textProps }: DrawingViewProps): ReactElement {
  const { question, layout, speech, spokenTexts } = textProps;
  const viewport = useViewport();
  const background = useMemo(() => buildBackground(question), [question]);
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const { maxWidth, maxScale } = viewport.pictureLimits;
  const drawingLayout = useMemo(
    () => canvasSize && getDrawingLayout(background, canvasSize, { maxWidth, maxScale }),
    [background, canvasSize, maxWidth, maxScale],
  );
  useAnnouncement(describeStrokes(drawing.strokes));

  return (
    <>
      <Card onAccessibilityEscape={onClose} style={styles.card}>
        <ScrollArea style={styles.textArea} contentStyle={null}>
          <QuestionText {...textProps}>
            <TextChoices choices={question.choices} fontSize={layout.clueFontSize} />
          </QuestionText>
        </ScrollArea>
        <View
          role="group"
          aria-label="Drawing area"
          style={[styles.canvas, { minHeight: getMinCanvasHeight(background, viewport) }]}
          onLayout={(event) => setCanvasSize(event.nativeEvent.layout)}
        >
          {drawingLayout && (
            <DrawingCanvas background={background} layout={drawingLayout} drawing={drawing} />
          )}
        </View>
      </Card>
      <DrawingToolbar
        drawing={drawing}
        height={layout.controlHeight}
        readButton={<ReadButton speech={speech} texts={spokenTexts} isIconOnly />}
        onDone={onClose}
      />
      {/* Mounting the handler renders every navigator. Until then, Back leaves the set, which stays resumable. */}
      <Deferred>
        <DrawingBackHandler onClose={onClose} />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden', borderColor: COLORS.primary },
  textArea: { flexShrink: 1 },
  canvas: { flexGrow: 1 },
});
