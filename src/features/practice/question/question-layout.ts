import { sumBy } from 'es-toolkit';

import { BORDER_WIDTH, HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../../components/theme';
import { getItem } from '../../../domain/lists';
import type { Question } from '../../../domain/template';
import { getCanvasLayout, getFitScale } from '../../../playback/canvas-layout';
import { getBounds } from '../../../scene/geometry';
import { estimateTextHeight } from '../text-metrics';
import type { Viewport } from '../viewport';
import { CHOICE_GAP, getChoiceLayout } from './choice-layout';

/** The header, and the padding below the input. */
const FRAME_HEIGHT = HEADER_HEIGHT + SPACING.md;
const TOOL_BUTTON_SPACE = MIN_TOUCH_SIZE + SPACING.sm;
const TOOL_COLUMN_HEIGHT = 2 * MIN_TOUCH_SIZE;
/** Padding and bullet beside a clue. */
const CLUE_INSET = 44;
/** The choices grow only after a picture reaches this scale or the card's width. */
const FULL_PICTURE_SCALE = 1.25;
/** The text shrinks before a picture goes below this scale. */
const PREFERRED_PICTURE_SCALE = 0.95;
/** The card scrolls before a picture goes below this scale. */
const MIN_PICTURE_SCALE = 0.66;

type QuestionContent = Pick<Question, 'text' | 'clues' | 'picture' | 'choices'>;
type PadLayout = 'regular' | 'compact';

export interface QuestionLayout {
  fontSize: number;
  clueFontSize: number;
  padLayout: PadLayout;
  /** Height of a key, and of the row that holds the Hint button. */
  controlHeight: number;
  cardPadding: number;
}

function createLayout(
  fontSize: number,
  padLayout: PadLayout,
  controlHeight: number,
  cardPadding: number,
): QuestionLayout {
  return { fontSize, clueFontSize: Math.max(16, fontSize - 3), padLayout, controlHeight, cardPadding };
}

// Each list is ordered from the largest layout to the smallest.
const SHORT_LAYOUTS = [22, 20, 18, 17].map((fontSize) =>
  createLayout(fontSize, 'compact', MIN_TOUCH_SIZE, SPACING.md),
);
const PHONE_LAYOUTS = [
  createLayout(24, 'regular', 60, SPACING.lg),
  createLayout(22, 'regular', 58, SPACING.lg),
  createLayout(20, 'regular', 50, SPACING.lg),
  ...[22, 20, 18].map((fontSize) => createLayout(fontSize, 'compact', 56, SPACING.lg)),
];
const TABLET_LAYOUTS = [
  createLayout(32, 'regular', 72, SPACING.xl),
  createLayout(26, 'regular', 60, SPACING.xl),
  createLayout(26, 'compact', 68, SPACING.xl),
];

function listLayouts({ isShort, isTablet }: Viewport): QuestionLayout[] {
  if (isShort) return SHORT_LAYOUTS;
  return isTablet ? TABLET_LAYOUTS : PHONE_LAYOUTS;
}

function getPictureHeight({ picture }: QuestionContent, viewport: Viewport, phoneScale: number): number {
  if (!picture) return 0;
  const bounds = getBounds(picture.shapes);
  const maxScale = viewport.isTablet ? 1.4 * phoneScale : phoneScale;
  const scale = getFitScale(bounds, { ...viewport.pictureLimits, maxHeight: Infinity, maxScale });
  return getCanvasLayout(bounds, scale).height;
}

export function getMinPictureHeight(question: QuestionContent, viewport: Viewport): number {
  return getPictureHeight(question, viewport, MIN_PICTURE_SCALE);
}

function estimateCardHeight(
  question: QuestionContent,
  viewport: Viewport,
  layout: QuestionLayout,
  pictureScale: number,
): number {
  const { isShort, fontScale } = viewport;
  const innerWidth = viewport.contentWidth - 2 * (layout.cardPadding + BORDER_WIDTH);
  // The read and draw buttons are beside the text on a short screen, and below the picture otherwise.
  const textWidth = isShort ? innerWidth - TOOL_BUTTON_SPACE : innerWidth;
  const toolbarHeight = isShort ? 0 : TOOL_BUTTON_SPACE;
  const textHeight = Math.max(
    estimateTextHeight(question.text, layout.fontSize * fontScale, textWidth),
    isShort ? TOOL_COLUMN_HEIGHT : 0,
  );
  const cluesHeight = sumBy(
    question.clues,
    (clue) => estimateTextHeight(clue, layout.clueFontSize * fontScale, innerWidth - CLUE_INSET) + SPACING.md,
  );
  const pictureHeight = getPictureHeight(question, viewport, pictureScale);
  return 2 * layout.cardPadding + textHeight + cluesHeight + SPACING.sm + pictureHeight + toolbarHeight;
}

function getInputHeight({ choices }: QuestionContent, viewport: Viewport, layout: QuestionLayout): number {
  const rowHeight = layout.controlHeight + SPACING.sm;
  if (!choices) return rowHeight + (layout.padLayout === 'regular' ? 4 : 2) * rowHeight;
  const { rowCount, cellHeight } = getChoiceLayout(choices, viewport);
  return rowHeight + rowCount * (cellHeight + CHOICE_GAP);
}

/** Returns the height that the choices can take while the card has its picture at full size, with a margin. */
export function getAvailableChoicesHeight(
  question: QuestionContent,
  viewport: Viewport,
  layout: QuestionLayout,
): number {
  const cardHeight = estimateCardHeight(question, viewport, layout, FULL_PICTURE_SCALE) + SPACING.lg;
  return viewport.height - FRAME_HEIGHT - cardHeight - layout.controlHeight - viewport.gap;
}

/**
 * Returns the largest layout in which the question, its picture and the input fit together, or else the
 * smallest. It uses estimates so that the first frame is final. The picture's height compensates for their error.
 */
export function getQuestionLayout(question: QuestionContent, viewport: Viewport): QuestionLayout {
  function isFitting(layout: QuestionLayout): boolean {
    const contentHeight =
      estimateCardHeight(question, viewport, layout, PREFERRED_PICTURE_SCALE) +
      getInputHeight(question, viewport, layout);
    return FRAME_HEIGHT + contentHeight <= viewport.height;
  }
  const layouts = listLayouts(viewport);
  return layouts.find(isFitting) ?? getItem(layouts, -1);
}
