import { buildBarModel, type Bar } from '../../../diagrams/bar-model';
import { buildBracket } from '../../../diagrams/bracket';
import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildVerdict } from '../../../diagrams/marks';
import { getShape, markBlue, markGreen, markPink, markPurple, type Shape } from '../../../scene';

export interface Subtraction {
  minuend: number;
  subtrahend: number;
  copiedSubtrahend: number;
  wrongResult: number;
}

/** The wrong subtraction as a bar. With resultLabel, the correct subtraction is a second bar. */
export function buildBars(
  subtraction: Subtraction,
  minuendLabel: number | '?',
  resultLabel?: number | '?',
): Shape[] {
  const { minuend, subtrahend, copiedSubtrahend, wrongResult } = subtraction;
  const wrongBar: Bar = {
    heading: buildVerdict({ id: 'wrong', isCorrect: false }),
    segments: [
      { id: 'wrong-result', value: wrongResult, label: wrongResult, tone: 'purple' },
      {
        id: 'copied',
        value: copiedSubtrahend,
        label: copiedSubtrahend,
        tone: 'pink',
        isDashed: minuendLabel === '?',
      },
    ],
  };
  const correctBar: Bar = {
    heading: buildVerdict({ id: 'correct', isCorrect: true }),
    segments: [
      { id: 'result', value: minuend - subtrahend, label: resultLabel, tone: 'green' },
      { id: 'subtrahend', value: subtrahend, label: subtrahend, tone: 'blue', isDashed: true },
    ],
  };
  const bars = buildBarModel({ bars: resultLabel ? [wrongBar, correctBar] : [wrongBar], maxValue: minuend });
  const around = wrongBar.segments.map(({ id }) => getShape(bars, id));
  return [
    ...bars,
    ...buildBracket({
      id: 'minuend',
      around,
      side: 'above',
      label: `Start: ${minuendLabel}`,
      tone: 'orange',
    }),
  ];
}

export function buildSubtractionCards({ subtrahend, copiedSubtrahend, wrongResult }: Subtraction): Shape[] {
  const style = { x: 20, width: 196, height: 46, fontSize: 22 };
  return [
    buildCharacter({ id: 'Cat', name: 'Cat', size: 68, x: -122, y: 82 }),
    buildCard({
      id: 'copy',
      text: `Start − ${markPink(copiedSubtrahend)} = ${markPurple(wrongResult)}`,
      ...style,
    }),
    buildVerdict({ id: 'wrong', isCorrect: false, x: 140 }),
    buildCard({
      id: 'original',
      text: `Start − ${markBlue(subtrahend)} = ${markGreen('?')}`,
      ...style,
      y: 58,
    }),
    buildVerdict({ id: 'correct', isCorrect: true, x: 140, y: 58 }),
  ];
}
