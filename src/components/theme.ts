import { INK, TONES, WHITE } from '../scene/palette';

export const COLORS = {
  text: INK,
  textSecondary: TONES.grey.main,
  textOnPrimary: WHITE,
  textOnGold: '#4A3000',
  background: '#FFF9EF',
  parentBackground: '#F5F6FB',
  card: WHITE,
  border: '#E9E2D3',
  parentBorder: '#E3E5F0',
  divider: 'rgba(34, 38, 75, 0.08)',
  disabled: '#F3EEE3',
  scrim: 'rgba(34, 38, 75, 0.55)',
  primary: TONES.purple.main,
  primaryEdge: '#4234B3',
  primaryTint: TONES.purple.tint,
  primaryTintEdge: '#D3CDFA',
  gold: TONES.yellow.bright,
  goldEdge: '#E09B00',
  goldTint: '#FFF1C9',
  star: '#FFB300',
  emptyStar: '#E2DBCB',
  correct: '#0E6F3E',
  correctTint: TONES.green.tint,
  wrong: TONES.red.main,
  wrongEdge: '#82201B',
  wrongTint: TONES.red.tint,
} as const;

export const FONTS = {
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
  icons: 'AppIcons',
} as const;

export const RADII = { small: 12, button: 18, card: 22, sheet: 30, round: 999 } as const;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** Height in dp of the bottom edge of a tappable surface. */
export const EDGE_HEIGHT = 5;
export const BORDER_WIDTH = 2;
export const MIN_TOUCH_SIZE = 48;
/** Height in dp of a Header whose title fits one line. */
export const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;
/** Content is centred at this width on tablets. It includes the horizontal screen padding. */
export const MAX_CONTENT_WIDTH = 640;

/** A centred column with the screen's horizontal padding. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;
