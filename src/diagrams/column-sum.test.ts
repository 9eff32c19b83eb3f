import { createSprite, getBounds, getCenter, getShape } from '../scene';
import { buildColumnSum, type ColumnSum } from './column-sum';

const addition: ColumnSum = { operator: '+', rows: ['9?', '7', '103'] };
const subtraction: ColumnSum = { operator: '−', rows: ['52', '17', '35'] };
const cover = createSprite({ id: 'cover', name: 'snail', size: 36 });

describe('buildColumnSum', () => {
  it('aligns the ones digits of rows of different lengths', () => {
    const shapes = buildColumnSum(addition);

    expect(getShape(shapes, 'cell-1-0').x).toBe(getShape(shapes, 'cell-2-0').x);
  });

  it('is centred on x = 0', () => {
    expect(getCenter(getBounds(buildColumnSum(addition))).x).toBeCloseTo(0);
  });

  it('highlights the columns in highlightedColumnIndexes', () => {
    const shapes = buildColumnSum({ ...addition, highlightedColumnIndexes: [1] });

    expect(getShape(shapes, 'column-highlight-0').x).toBe(getShape(shapes, 'cell-0-1').x);
  });

  it('draws a pending carry in the result row', () => {
    const shapes = buildColumnSum({ ...addition, carries: [{ columnIndex: 0, isPending: true }] });

    expect(getShape(shapes, 'carry-0').y).toBe(getShape(shapes, 'cell-2-0').y);
  });

  it('draws a carry above the next column', () => {
    const shapes = buildColumnSum({ ...addition, carries: [{ columnIndex: 0 }] });

    expect(getShape(shapes, 'carry-0').x).toBe(getShape(shapes, 'cell-0-1').x);
    expect(getShape(shapes, 'carry-0').y).toBeLessThan(0);
  });

  it.each([
    { isPending: true, cellId: 'cell-0-1' },
    { isPending: false, cellId: 'cell-0-0' },
  ])('draws a borrow above $cellId when isPending is $isPending', ({ isPending, cellId }) => {
    const shapes = buildColumnSum({ ...subtraction, borrows: [{ columnIndex: 0, isPending }] });

    expect(getShape(shapes, 'borrow-0').x).toBe(getShape(shapes, cellId).x);
  });

  it('centres a cover on the card of a symbol without a digit', () => {
    const shapes = buildColumnSum({ ...addition, symbols: { '?': { tone: 'blue', cover } } });

    expect(getShape(shapes, 'cell-0-0-cover').x).toBe(getShape(shapes, 'cell-0-0').x);
  });

  it('moves a cover off the digit of its symbol', () => {
    const shapes = buildColumnSum({ ...addition, symbols: { '?': { tone: 'blue', cover, digit: 6 } } });

    expect(getBounds([getShape(shapes, 'cell-0-0-cover')]).left).toBeGreaterThan(
      getShape(shapes, 'cell-0-0').x,
    );
  });
});
