import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildBracket } from '../../../diagrams/bracket';
import { buildCard, buildPill } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildOutline } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import type { Shape, Tone } from '../../../scene';

export const STRIP_LENGTH = 9;
export const WINDOW_LENGTH = 3;
const CELL_PITCH = 35;
const CARD_SIZE = { width: 31, height: 52, fontSize: 26 };

export interface Strip {
  total: number;
  /** Their indexes differ modulo WINDOW_LENGTH, and none is targetIndex. */
  givens: { index: number; value: number; tone: Tone }[];
  targetIndex: number;
}

function getStripX(index: number): number {
  return getCenteredOffset(index, STRIP_LENGTH, CELL_PITCH);
}

/** One card per cell, from left to right. The target shows `answer` when that is defined. */
export function buildStrip({ givens, targetIndex }: Strip, answer?: number): Shape[] {
  return range(STRIP_LENGTH).map((index) => {
    const card = { id: `cell-${index}`, x: getStripX(index), ...CARD_SIZE };
    const given = givens.find((candidate) => candidate.index === index);
    if (given) return buildCard({ ...card, text: given.value, tone: given.tone });
    if (index !== targetIndex) return buildCard({ ...card, text: '' });
    return buildCard({ ...card, text: answer ?? '?', tone: 'green', isSlot: answer === undefined });
  });
}

/** A copy of each given for every other cell that has its value. Until isSpread, the copies lie on the given. */
export function buildCopies({ givens }: Strip, isSpread: boolean): Shape[] {
  return givens.flatMap(({ index, value, tone }, givenRank) => {
    const copyIndexes = range(index % WINDOW_LENGTH, STRIP_LENGTH, WINDOW_LENGTH).filter(
      (copyIndex) => copyIndex !== index,
    );
    return copyIndexes.map((copyIndex, copyRank) => {
      const motion = isSpread
        ? { x: getStripX(copyIndex), sequenceIndex: 4 * givenRank + copyRank }
        : { x: getStripX(index), opacity: 0 };
      return buildCard({
        id: `copy-${copyIndex}`,
        text: value,
        tone,
        ...CARD_SIZE,
        entrance: 'fade',
        arcHeight: 44,
        ...motion,
      });
    });
  });
}

/** Frames the three cells from startIndex, with their total below. */
export function buildWindow(cells: readonly Shape[], startIndex: number, total: number): Shape[] {
  const around = cells.slice(startIndex, startIndex + WINDOW_LENGTH);
  return [
    buildOutline({ id: 'window', around, padding: 1.5 }),
    ...buildBracket({
      id: 'window-total',
      around,
      side: 'below',
      label: total,
      tone: 'purple',
      fontSize: 26,
      offset: 3,
    }),
  ];
}

/** An arrow from the first cell to the next cell that has its value. */
export function buildRepeatArrow(): Shape[] {
  const from = { x: getStripX(0), y: -33 };
  const to = { ...from, x: getStripX(WINDOW_LENGTH) };
  return buildArrow({ id: 'same', from, to, bend: 24, label: 'same', tone: 'orange', fontSize: 20 });
}

/** Dog and the rule, above the strip. */
export function buildRuleSign(total: number): Shape[] {
  return [
    buildCharacter({ id: 'Dog', name: 'Dog', x: -126, y: -40, size: 56 }),
    buildPill({ id: 'rule', text: `Three in a row make ${total}`, x: 36, y: -78 }),
  ];
}
