import { MAX_CONTENT_WIDTH, SPACING } from '../components/theme';
import type { SizeLimits } from './canvas-layout';

/** The sheet's margin, header, footer and gaps, the step bars, and the stage's minimum padding. */
const FIXED_HEIGHT = 228;
const MIN_SCENE_HEIGHT = 160;
const MAX_SENTENCE_LINE_COUNT = 4;
/** Limit of the system font scale, so that the sentence and its picture are visible together. */
export const MAX_SENTENCE_FONT_SCALE = 1.3;
export const STAGE_PADDING = SPACING.xs;

const METRICS = {
  compact: { teacherSize: 72, fontSize: 16, lineHeight: 21, maxScale: 1.2 },
  regular: { teacherSize: 92, fontSize: 19, lineHeight: 25, maxScale: 1.4 },
  tablet: { teacherSize: 150, fontSize: 26, lineHeight: 35, maxScale: 2.2 },
} as const;

export interface ClipLayout {
  sceneLimits: SizeLimits;
  teacherSize: number;
  textStyle: { fontSize: number; lineHeight: number };
}

function getSizeClass(width: number, height: number): keyof typeof METRICS {
  if (width < 375 || height < 660) return 'compact';
  return width >= 600 && height >= 800 ? 'tablet' : 'regular';
}

/** width and height are the window's, less the safe-area insets. */
export function getClipLayout(width: number, height: number, fontScale: number): ClipLayout {
  const { teacherSize, fontSize, lineHeight, maxScale } = METRICS[getSizeClass(width, height)];
  // The font scale multiplies both the line count and the line height.
  const textHeightScale = Math.min(fontScale, MAX_SENTENCE_FONT_SCALE) ** 2;
  const bubbleHeight = MAX_SENTENCE_LINE_COUNT * lineHeight * textHeightScale + 2 * SPACING.lg;
  const maxWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SPACING.lg + STAGE_PADDING);
  const maxHeight = Math.max(MIN_SCENE_HEIGHT, height - FIXED_HEIGHT - bubbleHeight);
  return { sceneLimits: { maxWidth, maxHeight, maxScale }, teacherSize, textStyle: { fontSize, lineHeight } };
}
