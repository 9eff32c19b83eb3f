import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';

import { FONTS } from '../src/components/theme';

export const FONT_ASSETS: Record<string, number> = {
  [FONTS.bold]: Nunito_700Bold,
  [FONTS.extraBold]: Nunito_800ExtraBold,
  [FONTS.black]: Nunito_900Black,
  [FONTS.icons]: require('./icons/icons.ttf'),
};
