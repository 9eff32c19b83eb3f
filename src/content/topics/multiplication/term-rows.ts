import { range } from 'es-toolkit';

import { buildCounterArray } from '../../../diagrams/counter-array';
import { buildBracket } from '../../../diagrams/bracket';
import { sequenceShapes, type Shape } from '../../../scene';

export interface RepeatedSum {
  groupSize: number;
  repeatCount: number;
  rowCount: number;
  lastTerm: number;
}

export const PITCH = 23;

export function buildRows({ groupSize, repeatCount, rowCount }: RepeatedSum): Shape[] {
  return range(rowCount).map((index) =>
    buildCounterArray({
      id: `row-${index}`,
      rowCount: 1,
      columnCount: groupSize,
      pitch: PITCH,
      y: index * (PITCH + 5),
      tone: index < repeatCount ? 'blue' : 'pink',
    }),
  );
}

export function buildRepeatedTerms(sum: RepeatedSum): Shape[] {
  return buildRows(sum)
    .slice(0, sum.repeatCount)
    .flatMap((row, sequenceIndex) => [
      { ...row, sequenceIndex },
      ...buildBracket({
        id: `${row.id}-size`,
        around: [row],
        side: 'left',
        label: sum.groupSize,
        sequenceIndex,
      }),
    ]);
}

export function buildAllTerms(sum: RepeatedSum): Shape[] {
  const lastRows = buildRows(sum).slice(sum.repeatCount);
  return [
    ...buildRepeatedTerms(sum),
    ...sequenceShapes(lastRows),
    ...buildBracket({ id: 'last-term', around: lastRows, side: 'left', label: sum.lastTerm, tone: 'pink' }),
  ];
}
