import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useDisplayScale } from './display-scale';
import { COLORS, FONTS } from './theme';

const VARIANT_FONTS = {
  title: { fontFamily: FONTS.black, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.black, fontSize: 22, lineHeight: 28 },
  question: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 30 },
  button: { fontFamily: FONTS.black, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: FONTS.black, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  footnote: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
};

type TextVariant = keyof typeof VARIANT_FONTS;

/** Limits of the system font scale. Large variants grow less, so that a word still fits 320 dp. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  title: 1.2,
  heading: 1.3,
  question: 1.4,
  button: 1.3,
  body: 1.6,
  label: 1.3,
  caption: 1.6,
  footnote: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = COLORS.text,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const displayScale = useDisplayScale();
  const { fontFamily, fontSize, lineHeight } = VARIANT_FONTS[variant];
  const fontStyle = {
    fontFamily,
    fontSize: Math.round(fontSize * displayScale),
    lineHeight: Math.round(lineHeight * displayScale),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[fontStyle, { color, textAlign: align }, style]}
      {...props}
    />
  );
}
