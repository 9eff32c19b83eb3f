import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildNumberLine } from '../../../diagrams/number-line';
import { arrangeRow } from '../../../diagrams/token-row';
import type { Picture } from '../../../domain/template';
import { createSprite, stackVertically, translateShapes, type Shape } from '../../../scene';
import { buildSignRow, type SignRow } from './sign-row';

const TARGET_Y = -54;

export function describeRow({ numbers, signs }: SignRow): string {
  return numbers
    .map((value, index) => `${value} ${signs[index] ?? ''}`)
    .join(' ')
    .trim()
    .replace(/\?/g, 'blank');
}

/** The row below its target. */
export function buildTargetRow(row: SignRow, target: number): Shape[] {
  const banner = arrangeRow([
    createSprite({ id: 'target-icon', name: 'bullseye', size: 38 }),
    buildPill({ id: 'target', text: `Target: ${target}`, tone: 'green', fontSize: 22 }),
  ]);
  return [...translateShapes(banner, { y: TARGET_Y }), ...buildSignRow(row)];
}

export function buildTargetPicture(row: SignRow, target: number): Picture {
  return { shapes: buildTargetRow(row, target), description: describeRow(row) };
}

interface Gap {
  start: number;
  target: number;
  /** Splits the gap into this many equal jumps. Default 1. */
  jumpCount?: number;
  /** Default: the size of each jump. */
  labels?: readonly string[];
}

/** Adds a number line below a picture, with jumps from `start` to `target`. */
export function appendGapLine(
  shapes: readonly Shape[],
  { start, target, jumpCount = 1, labels = [] }: Gap,
): Shape[] {
  const jumpSize = (target - start) / jumpCount;
  const line = buildNumberLine({
    id: 'gap',
    layout: { min: Math.min(start, target), max: Math.max(start, target) },
    tickValues: range(1, jumpCount).map((index) => start + index * jumpSize),
    marks: [
      { value: start, tone: 'blue' },
      { value: target, tone: 'green' },
    ],
    jumps: range(jumpCount).map((index) => ({
      from: start + index * jumpSize,
      to: start + (index + 1) * jumpSize,
      label: labels[index] ?? Math.abs(jumpSize),
      tone: 'pink',
      bend: 20,
      fontSize: 20,
      sequenceIndex: index,
    })),
  });
  return stackVertically([shapes, line]);
}
