import { BORDER_WIDTH, MAX_CONTENT_WIDTH, SPACING } from '../../components/theme';
import { SCENE_WIDTH } from '../../scene/step';

const NARROW_WIDTH_LIMIT = 360;
const SHORT_HEIGHT_LIMIT = 700;
/** Leaves room for six 48 dp keys on a 320 dp screen. */
const NARROW_GUTTER = 6;
/** The fraction of a card's width beyond SCENE_WIDTH that a picture takes. The rest is padding. */
const PICTURE_GROWTH = 0.7;

export interface Viewport {
  /** Height within the safe area. */
  height: number;
  fontScale: number;
  isShort: boolean;
  isTablet: boolean;
  /** Horizontal padding of the screen. */
  gutter: number;
  /** Vertical gap between the blocks of the screen. */
  gap: number;
  contentWidth: number;
  bodyFontSize: number;
  buttonSize: 'small' | 'large';
  /** Limits for a ScenePicture inside a card. */
  pictureLimits: { maxWidth: number; maxScale: number };
}

export function createViewport(width: number, height: number, fontScale: number): Viewport {
  const isShort = height < SHORT_HEIGHT_LIMIT;
  const isTablet = width >= MAX_CONTENT_WIDTH && !isShort;
  const gutter = width < NARROW_WIDTH_LIMIT ? NARROW_GUTTER : SPACING.lg;
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * gutter;
  const cardWidth = contentWidth - 2 * BORDER_WIDTH;
  const maxWidth =
    cardWidth < SCENE_WIDTH
      ? cardWidth - SPACING.sm
      : SCENE_WIDTH + PICTURE_GROWTH * (cardWidth - SCENE_WIDTH);
  const phoneFontSize = isShort ? 16 : 18;
  return {
    height,
    fontScale,
    isShort,
    isTablet,
    gutter,
    gap: isShort ? SPACING.sm : SPACING.md,
    contentWidth,
    bodyFontSize: isTablet ? 24 : phoneFontSize,
    buttonSize: isShort ? 'small' : 'large',
    pictureLimits: { maxWidth, maxScale: isTablet ? 2 : 1.35 },
  };
}
