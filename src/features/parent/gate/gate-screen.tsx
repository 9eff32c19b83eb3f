import { useState, useTransition, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Header } from '../../../components/header';
import { IconButton } from '../../../components/icon-button';
import { NumberPad } from '../../../components/number-pad';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../../components/theme';
import { useAnnouncement } from '../../../components/use-announcement';
import { useNavigate } from '../../../components/use-navigate';
import { isGateAnswerCorrect } from '../../../domain/parent-gate';
import { TeacherCard } from '../teacher-card';
import { drawGateQuestion } from './draw-gate-question';
import { GateEquation } from './gate-equation';

const PRODUCT_DIGIT_COUNT = 3;
/** Below this window height, in dp at font scale 1, the keys are smaller. */
const MIN_REGULAR_HEIGHT = 760;
/** Below this window width, in dp at font scale 1, the Submit label does not fit its key. */
const MIN_REGULAR_WIDTH = 280;

export function GateScreen({ onCorrectAnswer }: { onCorrectAnswer: () => void }): ReactElement {
  const navigate = useNavigate();
  const { width, height, fontScale } = useWindowDimensions();
  const [question] = useState(drawGateQuestion);
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The solved equation is visible while the parent area renders.
  const [isUnlocking, startUnlockTransition] = useTransition();
  const isShortWindow = height / fontScale < MIN_REGULAR_HEIGHT;
  const isNarrowWindow = width / fontScale < MIN_REGULAR_WIDTH;
  useAnnouncement(errorMessage);

  function handleChange(updateInput: (previous: string) => string): void {
    setInput(updateInput);
    setErrorMessage(null);
  }

  function handleSubmit(): void {
    if (input === '') setErrorMessage('Enter a number');
    else if (isGateAnswerCorrect(question, input)) startUnlockTransition(onCorrectAnswer);
    else navigate.dismissTo('/');
  }

  return (
    <Screen
      backgroundColor={COLORS.parentBackground}
      contentStyle={styles.content}
      header={
        <Header
          title="Parent gate"
          left={<IconButton icon="x-bold" label="Close" onPress={() => navigate.dismissTo('/')} />}
        />
      }
      footer={
        <NumberPad
          maxLength={PRODUCT_DIGIT_COUNT}
          onChange={handleChange}
          onSubmit={handleSubmit}
          layout={isNarrowWindow ? 'compact' : 'regular'}
          keyHeight={isShortWindow ? MIN_TOUCH_SIZE : undefined}
        />
      }
    >
      <TeacherCard pose="think">
        <Text variant="heading" align="center">
          For grown-ups
        </Text>
        <GateEquation
          question={question}
          input={input}
          isInvalid={errorMessage !== null}
          isSolved={isUnlocking}
        />
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          align="center"
          color={errorMessage ? COLORS.wrong : COLORS.textSecondary}
        >
          {errorMessage ?? 'Solve it to open Statistics.'}
        </Text>
      </TeacherCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
});
