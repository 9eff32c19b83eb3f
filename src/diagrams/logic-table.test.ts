import { getShape } from '../scene';
import { animateLogicTable, buildLogicTable } from './logic-table';
import { createSpriteTokens } from './token-row';

const TABLE = {
  rowHeadings: createSpriteTokens({ id: 'row', name: 'frog', count: 2, size: 30 }),
  columnHeadings: createSpriteTokens({ id: 'column', name: 'star', count: 4, size: 30 }),
  cellSize: 40,
};

function listMarkIds({ shapes }) {
  return shapes.map(({ id }) => id).filter((id) => id.startsWith('mark-'));
}

describe('buildLogicTable', () => {
  it('aligns a mark with its row heading and its column heading', () => {
    const shapes = buildLogicTable(TABLE, [{ row: 1, column: 2, isTick: true }]);

    expect(getShape(shapes, 'mark-1-2')).toMatchObject({
      x: getShape(shapes, 'column-2').x,
      y: getShape(shapes, 'row-1').y,
    });
  });
});

describe('animateLogicTable', () => {
  it('crosses out the row and the column of a tick within its block only', () => {
    const [step] = animateLogicTable(TABLE, [{ text: 'Tick.', ticks: [{ row: 0, column: 2 }] }]);

    expect(listMarkIds(step)).toEqual(['mark-0-2', 'mark-0-3', 'mark-1-2']);
  });

  it('keeps the marks of earlier deductions', () => {
    const steps = animateLogicTable(TABLE, [
      { text: 'First.', crosses: [{ row: 0, column: 0 }] },
      { text: 'Second.', crosses: [{ row: 1, column: 3 }] },
    ]);

    expect(listMarkIds(steps[1])).toEqual(['mark-0-0', 'mark-1-3']);
  });
});
