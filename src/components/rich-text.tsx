import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { TONES } from '../scene/palette';
import { parseRichText } from '../scene/rich-text';
import { bindEquations } from './bind-equations';
import { bindUnits } from './bind-units';
import { Text, type TextProps } from './text';
import { FONTS } from './theme';

interface RichTextProps extends Omit<TextProps, 'children'> {
  /** May contain the colour marks that markTone produces. */
  text: string;
}

export function RichText({ text, ...props }: RichTextProps): ReactElement {
  return (
    <Text {...props}>
      {parseRichText(bindUnits(bindEquations(text))).map((span, index) =>
        span.tone ? (
          <NativeText key={index} style={{ color: TONES[span.tone].main, fontFamily: FONTS.black }}>
            {span.text}
          </NativeText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}
