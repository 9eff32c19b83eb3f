import { getShape } from '../scene';
import { buildCutBar, listCuttingFrames } from './cut-bar';

describe('buildCutBar', () => {
  it('separates the pieces only at the cuts that have been made', () => {
    const { pieces } = buildCutBar({ material: 'log', pieceCount: 3, cutCount: 1 });

    expect(pieces.map(({ x }) => x)).toEqual([-88, 8, 88]);
  });
});

describe('listCuttingFrames', () => {
  it('moves the tool to each cut from left to right', () => {
    const frames = listCuttingFrames({ material: 'log', pieceCount: 3 });

    expect(frames.map((shapes) => getShape(shapes, 'tool').x)).toEqual([-40, 48]);
  });
});
