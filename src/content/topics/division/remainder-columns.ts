import { range } from 'es-toolkit';

import { buildCard, buildPill } from '../../../diagrams/card';
import { buildCounter } from '../../../diagrams/counter-array';
import { arrangeArray } from '../../../diagrams/token-row';
import { translateShapes, type Shape } from '../../../scene';

const PITCH = 16;
/** For each candidate: its card, its remainder and its dots in rows of rowSize. */
export function buildColumns(candidates: readonly number[], rowSize: number): Shape[][] {
  return candidates.map((count, columnIndex) => {
    const remainder = count % rowSize;
    const dots = range(count).map((index) =>
      buildCounter({
        id: `dot-${columnIndex}-${index}`,
        pitch: PITCH + 2,
        tone: index < count - remainder ? 'blue' : 'pink',
        sequenceIndex: columnIndex,
      }),
    );
    const column = [
      buildCard({ id: `candidate-${columnIndex}`, text: count, height: 38, width: 52, fontSize: 24 }),
      buildPill({
        id: `remainder-${columnIndex}`,
        text: `${remainder} over`,
        tone: 'pink',
        y: 42,
        fontSize: 16,
      }),
      ...translateShapes(arrangeArray(dots, { columnCount: rowSize, pitch: PITCH }), { y: 68 }),
    ];
    return translateShapes(column, { x: (columnIndex - 1) * 110 });
  });
}
