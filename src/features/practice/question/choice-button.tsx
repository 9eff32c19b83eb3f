import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SURFACE, RaisedPressable } from '../../../components/raised-pressable';
import { RichText } from '../../../components/rich-text';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from '../../../components/theme';
import type { Choice } from '../../../domain/template';
import { ScenePicture } from '../../../playback/scene-picture';
import { TONES } from '../../../scene/palette';
import { stripMarks } from '../../../scene/rich-text';
import { getFontStyle } from '../text-metrics';
import type { ChoiceLayout } from './choice-layout';

const SELECTED_SURFACE = { face: COLORS.primaryTint, edge: COLORS.primary, isOutlined: true };

interface ChoiceButtonProps {
  choice: Choice;
  layout: ChoiceLayout;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceButton({ choice, layout, isSelected, onSelect }: ChoiceButtonProps): ReactElement {
  const { label, shapes } = choice;
  return (
    <RaisedPressable
      role="radio"
      aria-label={stripMarks(label)}
      aria-checked={isSelected}
      colors={isSelected ? SELECTED_SURFACE : CARD_SURFACE}
      onPress={onSelect}
      style={{ width: layout.cellWidth, minHeight: layout.cellHeight }}
      faceStyle={shapes ? styles.pictureFace : styles.textFace}
    >
      {shapes ? (
        <>
          <ScenePicture shapes={shapes} maxScale={layout.pictureScale} />
          {isSelected && <View style={[styles.radio, styles.selectedRadio, styles.cornerRadio]} />}
        </>
      ) : (
        <>
          <View style={[styles.radio, isSelected && styles.selectedRadio]} />
          <RichText
            variant="button"
            text={label}
            maxFontSizeMultiplier={layout.maxFontScale}
            style={[styles.label, getFontStyle(layout.fontSize)]}
          />
        </>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  pictureFace: { justifyContent: 'center' },
  textFace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  radio: {
    width: 20,
    height: 20,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTH,
    borderColor: TONES.grey.bright,
    backgroundColor: COLORS.card,
  },
  selectedRadio: { borderWidth: 6, borderColor: COLORS.primary },
  cornerRadio: { position: 'absolute', top: -6, left: -4 },
});
