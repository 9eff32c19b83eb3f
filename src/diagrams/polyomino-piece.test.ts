import { listDrawnParts } from '../../test/drawn-parts';
import { parsePolyomino } from './polyomino';
import { buildCenteredPiece, buildPiece } from './polyomino-piece';

const props = { id: 'piece', cells: parsePolyomino('..##/..##'), tone: 'blue' };

describe('buildPiece', () => {
  const piece = buildPiece({ ...props, layout: { rowCount: 4, columnCount: 4, cellSize: 10 } });

  it('lies on its cells of the layout', () => {
    expect(piece).toMatchObject({ x: 10, y: -10 });
  });

  it('outlines only the sides that have no neighbour', () => {
    expect(listDrawnParts([piece], /outline/)[0].polygons).toHaveLength(8);
  });
});

describe('buildCenteredPiece', () => {
  it('centres the piece on the origin', () => {
    expect(buildCenteredPiece({ ...props, cellSize: 10 })).toMatchObject({ x: 0, y: 0 });
  });
});
