import { listCells } from './grid';
import { buildMatchstick } from './matchstick';
import { listCellSticks, listSquareSticks, subtractSticks } from './matchstick-figure';
import { countExtraSticks, countGlyphSticks, getGlyphX, layOutMatchstickText } from './matchstick-text';

const GRID = { rowCount: 2, columnCount: 2, cellSize: 41 };

describe('buildMatchstick', () => {
  const horizontalStick = buildMatchstick({ id: 'stick', from: { x: 0, y: 10 }, to: { x: 40, y: 10 } });

  it('is centred on its segment and turned towards `to`', () => {
    expect(horizontalStick).toMatchObject({ x: 20, y: 10, rotation: 90 });
  });

  it('has the same drawing in every direction, so that it moves without a crossfade', () => {
    const diagonalStick = buildMatchstick({ id: 'stick', from: { x: 0, y: 0 }, to: { x: 24, y: 32 } });

    expect(diagonalStick.drawing).toEqual(horizontalStick.drawing);
  });
});

describe('matchstick text', () => {
  it('uses the stick counts of a seven-segment display', () => {
    expect([...'0123456789'].map(countGlyphSticks)).toEqual([6, 2, 5, 5, 4, 5, 6, 3, 7, 6]);
  });

  it.each([
    ['8', '0', 1],
    ['0', '8', 0],
    ['2', '5', 2],
    ['1+7', '1−1', 2],
  ])('counts the sticks of %s that %s lacks as %i', (text, otherText, expectedCount) => {
    expect(countExtraSticks(text, otherText)).toBe(expectedCount);
  });

  it('leaves more than half a stick between the digits of a number', () => {
    const layout = { text: '10', length: 40 };

    const gap = getGlyphX(layout, 1) - getGlyphX(layout, 0) - layout.length;

    expect(gap).toBeGreaterThan(layout.length / 2);
  });

  it('rejects an unsupported glyph', () => {
    expect(() => layOutMatchstickText({ text: '2×3', length: 20 })).toThrow('glyph "×"');
  });
});

describe('matchstick figures', () => {
  const gridSticks = listCellSticks(GRID, listCells(GRID));

  it('lists a shared stick once', () => {
    expect(gridSticks).toHaveLength(12);
  });

  it('leaves the inner sticks out of a large square', () => {
    const outline = listSquareSticks(GRID, { row: 0, column: 0 }, 2);

    expect(subtractSticks(gridSticks, outline)).toHaveLength(4);
  });
});
