import { listDrawnParts } from '../../test/drawn-parts';
import { buildFigureTile, TILE_FIGURES } from './figure-tile';
import { flipShape, rotateShape } from './rigid-motion';

const tile = buildFigureTile({ id: 'tile', figures: TILE_FIGURES, size: 40, x: 100, y: 50 });

function locateHeart(shape) {
  const [{ x, y }] = listDrawnParts([shape], /heart/);
  return { x: Math.round(x), y: Math.round(y) };
}

describe('rotateShape', () => {
  it('moves the top left corner to the top right', () => {
    expect(locateHeart(rotateShape(tile, 1))).toEqual({ x: 110, y: 40 });
  });
});

describe.each([0, 1, 2, 3])('flipShape after %i quarter turns', (quarterTurnCount) => {
  const turnedTile = rotateShape(tile, quarterTurnCount);
  const { x, y } = locateHeart(turnedTile);

  it('negates x over a vertical line', () => {
    expect(locateHeart(flipShape(turnedTile, 'vertical'))).toEqual({ x: -x, y });
  });

  it('negates y over a horizontal line', () => {
    expect(locateHeart(flipShape(turnedTile, 'horizontal'))).toEqual({ x, y: -y });
  });
});
