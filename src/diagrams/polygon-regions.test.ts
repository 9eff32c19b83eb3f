import { cutPolygon, listRectangleCorners, listTriangles } from './polygon-regions';

const square = listRectangleCorners({ left: 0, top: 0, right: 10, bottom: 10 });
const diagonals = [
  { from: square[0], to: square[2] },
  { from: square[1], to: square[3] },
];

it('cuts a square into four triangles along its diagonals', () => {
  expect(cutPolygon(square, diagonals).map((piece) => piece.length)).toEqual([3, 3, 3, 3]);
});

it('lists the triangles of one and of two pieces in a square with both diagonals', () => {
  const pieceCounts = listTriangles(square, diagonals).map((triangle) => triangle.pieces.length);

  expect(pieceCounts.sort()).toEqual([1, 1, 1, 1, 2, 2, 2, 2]);
});
