import {
  describeCells,
  formatPolyomino,
  mirrorCells,
  parsePolyomino,
  subtractCells,
  translateCells,
  rotatePolyomino,
} from './polyomino';

const piece = parsePolyomino('#./#./##');

describe('polyomino', () => {
  it('formats a translated piece as its original pattern', () => {
    expect(formatPolyomino(translateCells(piece, { row: -4, column: 7 }))).toBe('#./#./##');
  });

  it.each([
    [1, '###/#..'],
    [2, '##/.#/.#'],
    [4, '#./#./##'],
  ])('rotates clockwise by %i quarter turns', (quarterTurnCount, expectedPattern) => {
    expect(formatPolyomino(rotatePolyomino(piece, quarterTurnCount))).toBe(expectedPattern);
  });

  it('mirrors cells within their grid', () => {
    expect(mirrorCells([{ row: 2, column: 1 }], 6)).toEqual([{ row: 2, column: 4 }]);
  });

  it('subtracts cells by position', () => {
    expect(subtractCells(piece, parsePolyomino('#/#/#'))).toEqual([{ row: 2, column: 1 }]);
  });

  it('describes cells row by row', () => {
    expect(describeCells(parsePolyomino('.#/##'))).toBe('Row 1: column 2. Row 2: column 1, 2.');
  });
});
