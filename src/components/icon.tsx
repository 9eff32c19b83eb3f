import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import iconGlyphs from '../../assets/icons/glyphs.json';
import { COLORS, FONTS } from './theme';

/** `npm run icons:add -- <name>` adds a name. */
export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Decorative: the enclosing control or text provides the accessible name.
 * A glyph of the icon font is one native view, and an SVG would be four.
 */
export function Icon({ name, size = 24, color = COLORS.text }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, color }]}
    >
      {String.fromCodePoint(iconGlyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: FONTS.icons, includeFontPadding: false },
});
