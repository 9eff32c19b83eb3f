import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { SPACING } from '../../../components/theme';
import type { Choice } from '../../../domain/template';
import { useViewport } from '../use-viewport';
import { ChoiceButton } from './choice-button';
import { CHOICE_GAP, getChoiceLayout } from './choice-layout';
import { HelpRow, type HelpProps } from './help-row';
import { InputError } from './input-error';

interface ChoiceInputProps {
  choices: Choice[];
  /** The height that the choices can grow into. */
  availableHeight: number;
  controlHeight: number;
  help: HelpProps;
  onSubmit: (choiceId: string) => void;
}

export function ChoiceInput({
  choices,
  availableHeight,
  controlHeight,
  help,
  onSubmit,
}: ChoiceInputProps): ReactElement {
  const viewport = useViewport();
  const layout = getChoiceLayout(choices, viewport, availableHeight);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);

  function submitSelection(): void {
    if (selectedId === null) setRejectionCount(rejectionCount + 1);
    else onSubmit(selectedId);
  }

  return (
    <View style={{ gap: viewport.gap }}>
      <View role="radiogroup" aria-label="Answers" style={styles.choices}>
        {choices.map((choice) => (
          <ChoiceButton
            key={choice.id}
            choice={choice}
            layout={layout}
            isSelected={choice.id === selectedId}
            onSelect={() => setSelectedId(choice.id)}
          />
        ))}
      </View>
      <HelpRow {...help} height={controlHeight}>
        <Button
          label="Submit"
          onPress={submitSelection}
          style={[styles.submit, { minHeight: controlHeight }]}
          faceStyle={styles.submitFace}
        />
      </HelpRow>
      {rejectionCount > 0 && selectedId === null && (
        <InputError key={rejectionCount} message="Pick an answer" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: CHOICE_GAP },
  submit: { flexGrow: 1 },
  submitFace: { paddingHorizontal: SPACING.xs },
});
