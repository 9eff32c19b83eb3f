import { range, sumBy } from 'es-toolkit';

import { buildBarModel, type BarSegment } from '../../../diagrams/bar-model';
import { buildBracket } from '../../../diagrams/bracket';
import { appendEquation } from '../../../diagrams/equation';
import { markTone, stackVertically, type Shape, type Step, type Tone } from '../../../scene';
import { buildBoard, type EquationLine } from './equation-board';
import { markSymbol, SYMBOL_TONES, type SymbolName } from './symbols';

const BAR_LAYOUT = { width: 280, rowPitch: 44 };
/** A taller board leaves no room for a bar. */
const MAX_LINE_COUNT_WITH_BAR = 2;

interface Deduction {
  /** The board after the deduction. */
  lines: readonly EquationLine[];
  name: SymbolName;
  value: number;
  isAnswer?: boolean;
}

/** The board, and below it a bar of `segments` with a bracket that shows their total. equalSegments form a second bar. */
export function buildBoardWithBar(
  lines: readonly EquationLine[],
  segments: readonly BarSegment[],
  equalSegments: readonly BarSegment[] = [],
): Shape[] {
  if (lines.length > MAX_LINE_COUNT_WITH_BAR) return buildBoard(lines);
  const total = sumBy(segments, (segment) => segment.value);
  const bars = buildBarModel({
    bars: [{ segments }, { segments: equalSegments }],
    maxValue: total,
    ...BAR_LAYOUT,
  });
  const bracket = buildBracket({ id: 'total', around: bars, side: 'above', label: total, tone: 'grey' });
  return stackVertically([buildBoard(lines), [...bars, ...bracket]]);
}

export function listShareSegments(
  name: SymbolName,
  count: number,
  value: number,
  label: string | number = value,
): BarSegment[] {
  return range(count).map((index) => ({
    id: `share-${index}`,
    value,
    label,
    tone: SYMBOL_TONES[name],
    sequenceIndex: index,
  }));
}

/** Divides a total between `count` equal symbols. */
export function buildShareStep({ lines, name, value, count, isAnswer }: Deduction & { count: number }): Step {
  const tone = isAnswer ? 'green' : SYMBOL_TONES[name];
  const expression = `${count * value} ÷ ${count}`;
  return {
    text: `The ${count} ${markSymbol(name, `${name}s`)} share ${count * value} equally. Each one is ${expression} = ${markTone(tone, value)}.`,
    shapes: appendEquation(buildBoardWithBar(lines, listShareSegments(name, count, value)), {
      expression,
      result: value,
      tone,
    }),
  };
}

/** Subtracts knownPart from the total of a line. */
export function buildMissingPartStep(deduction: Deduction & { knownPart: number; knownTone: Tone }): Step {
  const { lines, name, value, knownPart, knownTone, isAnswer } = deduction;
  const tone = isAnswer ? 'green' : SYMBOL_TONES[name];
  const expression = `${knownPart + value} − ${markTone(knownTone, knownPart)}`;
  const segments: BarSegment[] = [
    { id: 'known-part', value: knownPart, label: knownPart, tone: knownTone },
    { id: 'missing-part', value, label: value, tone: SYMBOL_TONES[name], syncWord: '=' },
  ];
  return {
    text: `The ${markSymbol(name)} is the rest: ${expression} = ${markTone(tone, value)}.`,
    shapes: appendEquation(buildBoardWithBar(lines, segments), { expression, result: value, tone }),
  };
}

/** Copies a known value into the highlighted line. With missingPart, a bar shows what that line still lacks. */
export function buildSubstitutionStep({
  lines,
  name,
  value,
  missingPart,
}: Deduction & { missingPart?: number }): Step {
  const shapes =
    missingPart === undefined
      ? buildBoard(lines)
      : buildBoardWithBar(lines, [
          { id: 'known-part', value, label: value, tone: SYMBOL_TONES[name], syncWord: value },
          {
            id: 'missing-part',
            value: missingPart,
            label: '?',
            tone: 'grey',
            isDashed: true,
            syncWord: value,
          },
        ]);
  return {
    text: `Same shape, same number. The ${markSymbol(name)} in this line is ${markSymbol(name, value)} too.`,
    shapes,
  };
}

export function buildEasiestLineStep(lines: readonly EquationLine[]): Step {
  return { text: 'Start with the easiest line. It has only one kind of shape.', shapes: buildBoard(lines) };
}
