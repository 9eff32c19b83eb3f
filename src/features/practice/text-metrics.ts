import { stripMarks } from '../../scene/rich-text';

const LINE_HEIGHT_RATIO = 1.33;
/** Mean advance of Nunito ExtraBold in em, plus the space that word wrapping leaves unused. */
const CHARACTER_WIDTH_EM = 0.53;

export function getFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

export function estimateTextWidth(richText: string, fontSize: number): number {
  return stripMarks(richText).length * CHARACTER_WIDTH_EM * fontSize;
}

export function estimateTextHeight(richText: string, fontSize: number, maxWidth: number): number {
  const lineCount = Math.ceil(estimateTextWidth(richText, fontSize) / maxWidth);
  return lineCount * getFontStyle(fontSize).lineHeight;
}
