import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Teacher } from '../../../components/teacher';
import type { Question } from '../../../domain/template';
import { ScenePicture } from '../../../playback/scene-picture';
import { useViewport } from '../use-viewport';
import { getMinPictureHeight } from './question-layout';

const MIN_TEACHER_SIZE = 72;
const MAX_TEACHER_SIZE = 130;
const TEACHER_HEIGHT_FRACTION = 0.8;

interface PictureAreaProps {
  question: Question;
  isSpeaking: boolean;
}

/** Fits the picture into the card's remaining height. Shows the teacher when question.picture is null. */
export function PictureArea({ question, isSpeaking }: PictureAreaProps): ReactElement {
  const viewport = useViewport();
  const minHeight = getMinPictureHeight(question, viewport);
  const [height, setHeight] = useState(0);
  const { pictureLimits } = viewport;
  const teacherSize = Math.min(TEACHER_HEIGHT_FRACTION * height, MAX_TEACHER_SIZE * pictureLimits.maxScale);

  return (
    <View
      style={[styles.area, { minHeight }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={[StyleSheet.absoluteFill, styles.centered, height === 0 && styles.unmeasured]}>
        {question.picture && (
          <ScenePicture {...question.picture} {...pictureLimits} maxHeight={Math.max(height, minHeight)} />
        )}
        {!question.picture && teacherSize >= MIN_TEACHER_SIZE && (
          <Teacher pose={isSpeaking ? 'talk' : 'think'} isTalking={isSpeaking} size={teacherSize} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
