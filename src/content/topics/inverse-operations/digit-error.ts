import { range } from 'es-toolkit';

import { buildBaseTenBlock, PLACE_VALUE_TONES } from '../../../diagrams/base-ten-blocks';
import { buildBracket } from '../../../diagrams/bracket';
import { buildPill } from '../../../diagrams/card';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { dimShapes, type Shape } from '../../../scene';
import { formatCount } from '../../text';

const BLOCK_ROW = { x: 68, y: 4, width: 176 };
const MAX_BLOCK_PITCH = 34;
const ROD_SCALE = { scaleX: 1.6, scaleY: 1.15 };
/** The pitch at which single cubes have scale 1. */
const UNIT_PITCH = 12;

export interface DigitError {
  placeValue: 10 | 1;
  correctDigit: number;
  copiedDigit: number;
}

/** The signed amount that turns the copied sum into the correct one. */
export function getCorrection({ placeValue, correctDigit, copiedDigit }: DigitError): number {
  return (correctDigit - copiedDigit) * placeValue;
}

/** The blocks of one digit, to the right of a page. Blocks that the page does not count are dimmed. */
export function buildDigitBlocks(error: DigitError, isCorrected: boolean): Shape[] {
  const { placeValue, correctDigit, copiedDigit } = error;
  const tone = PLACE_VALUE_TONES[placeValue];
  const blockCount = Math.max(correctDigit, copiedDigit);
  const pitch = Math.min(MAX_BLOCK_PITCH, BLOCK_ROW.width / blockCount);
  const scale = pitch / UNIT_PITCH;
  const blocks = range(blockCount).map((index) =>
    buildBaseTenBlock({
      id: `block-${placeValue}-${index}`,
      placeValue,
      x: BLOCK_ROW.x + getCenteredOffset(index, blockCount, pitch),
      y: BLOCK_ROW.y,
      ...(placeValue === 10 ? ROD_SCALE : { scaleX: scale, scaleY: scale }),
    }),
  );
  const shownDigit = isCorrected ? correctDigit : copiedDigit;
  const caption = `Should be ${formatCount(correctDigit, placeValue === 10 ? 'ten' : 'one')}`;
  return [
    buildPill({ id: `caption-${placeValue}`, text: caption, tone, x: BLOCK_ROW.x, y: -63 }),
    ...blocks.slice(0, shownDigit),
    ...dimShapes(blocks.slice(shownDigit)),
    ...buildBracket({
      id: `difference-${placeValue}`,
      around: blocks.slice(Math.min(correctDigit, copiedDigit)),
      side: 'below',
      label: Math.abs(getCorrection(error)),
      tone,
    }),
  ];
}
