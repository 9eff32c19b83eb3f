import { buildBracket } from '../../../diagrams/bracket';
import { buildPill } from '../../../diagrams/card';
import { appendEquation } from '../../../diagrams/equation';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import { fitShapes, markBlue, sequenceShapes, type Shape, type Step } from '../../../scene';
import { buildFlatDieFace, DOTS_PER_DIE, LOW_FACES, OPPOSITE_SUM } from './dice';

const NOTE_OFFSET = 68;

export function buildWholeDieStep(): Step {
  const pairs = LOW_FACES.flatMap((lowFace, index) => {
    const x = (index - 1) * 108;
    const sequenceIndex = 2 * index;
    const faces = [
      buildFlatDieFace({ id: `low-${index}`, dotCount: lowFace, x: x - 24, y: -20, sequenceIndex }),
      buildFlatDieFace({
        id: `high-${index}`,
        dotCount: OPPOSITE_SUM - lowFace,
        x: x + 24,
        y: -20,
        sequenceIndex,
      }),
    ];
    const bracket = buildBracket({
      id: `pair-${index}`,
      around: faces,
      side: 'below',
      label: OPPOSITE_SUM,
      sequenceIndex,
    });
    return [...faces, ...bracket];
  });
  return {
    text: `The six faces make three pairs. Together they have 7 + 7 + 7 = ${markBlue(DOTS_PER_DIE)} dots.`,
    shapes: appendEquation(pairs, {
      id: 'pair-sum',
      expression: '7 + 7 + 7',
      result: DOTS_PER_DIE,
      tone: 'blue',
    }),
  };
}

/** The dice of a stack side by side. Each has its total above it and visibleCounts[index] below it. */
export function buildDiceRow(
  stack: readonly Shape[],
  visibleCounts: readonly (number | string)[] = [],
): Shape[] {
  const row = fitShapes(arrangeRow(stack, 30), { width: 300, height: 92 });
  const totalNotes = row.map(({ id, x }) =>
    buildPill({ id: `${id}-total`, text: `${DOTS_PER_DIE} in all`, tone: 'blue', x, y: -NOTE_OFFSET }),
  );
  const visibleNotes = visibleCounts.map((count, index) => {
    const { id, x } = getItem(row, index);
    return buildPill({ id: `${id}-visible`, text: `${count} seen`, tone: 'pink', x, y: NOTE_OFFSET });
  });
  return [...row, ...sequenceShapes(totalNotes), ...sequenceShapes(visibleNotes, { syncWord: 'see' })];
}
