import { readText } from '../../../../test/read-question';
import { getBounds, getShape } from '../../../scene';
import { buildCandle } from './candle';

const candle = { name: 'Lion', tone: 'blue', baseAge: 4, gap: 3 };
const layout = { x: 0, yearHeight: 10 };

describe('buildCandle', () => {
  it('raises the gap by addedYears without resizing it', () => {
    const [before, after] = [0, 2].map((addedYears) =>
      getBounds([getShape(buildCandle({ ...candle, addedYears }, layout), 'Lion-gap-0')]),
    );

    expect(after).toEqual({ ...before, top: before.top - 20, bottom: before.bottom - 20 });
  });

  it.each([
    { unknowns: [], expectedText: '9' },
    { unknowns: ['age'], expectedText: '?' },
  ])('shows $expectedText in the flame when unknowns is $unknowns', ({ unknowns, expectedText }) => {
    const flame = getShape(buildCandle({ ...candle, addedYears: 2, unknowns }, layout), 'Lion-flame');

    expect(readText(getShape(flame.drawing.children, 'label'))).toBe(expectedText);
  });
});
