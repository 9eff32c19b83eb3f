import type { Rect } from './lesson-layout';

const LINE_HEIGHT_RATIO = 1.25;
const PADDING_FRACTIONS = { horizontal: 0.055, vertical: 0.04 } as const;
/** A caption of 16 words wraps into at most this many lines of CAPTION_WIDTH_EM. */
const CAPTION_LINE_COUNT = 4;
const CAPTION_WIDTH_EM = 12;
const TITLE_WIDTH_EM = 9.6;
const MESSAGE_WIDTH_EM = 13;
const MAX_FONT_SIZES = { caption: 32, title: 34, message: 22 } as const;
const MIN_TALL_HEIGHT = 160;

interface FontStyle {
  fontSize: number;
  lineHeight: number;
}

interface BubbleMetrics {
  padding: { paddingHorizontal: number; paddingVertical: number };
  captionStyle: FontStyle;
  titleStyle: FontStyle;
  messageStyle: FontStyle;
  /** True when a title, a message and a button fit together. */
  isTall: boolean;
}

function fitFontStyle(...sizeLimits: number[]): FontStyle {
  const fontSize = Math.floor(Math.min(...sizeLimits));
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** Returns the largest font sizes at which the bubble's texts fit its rectangle. */
export function getBubbleMetrics({ width, height }: Rect): BubbleMetrics {
  const paddingHorizontal = Math.round(width * PADDING_FRACTIONS.horizontal);
  const paddingVertical = Math.round(height * PADDING_FRACTIONS.vertical);
  const textWidth = width - 2 * paddingHorizontal;
  const textHeight = height - 2 * paddingVertical;
  const captionHeightEm = CAPTION_LINE_COUNT * LINE_HEIGHT_RATIO;
  return {
    padding: { paddingHorizontal, paddingVertical },
    captionStyle: fitFontStyle(
      textWidth / CAPTION_WIDTH_EM,
      textHeight / captionHeightEm,
      MAX_FONT_SIZES.caption,
    ),
    titleStyle: fitFontStyle(textWidth / TITLE_WIDTH_EM, MAX_FONT_SIZES.title),
    messageStyle: fitFontStyle(textWidth / MESSAGE_WIDTH_EM, MAX_FONT_SIZES.message),
    isTall: height >= MIN_TALL_HEIGHT,
  };
}
