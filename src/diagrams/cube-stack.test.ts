import { getBounds, getCenter, getHeight, SCENE_WIDTH } from '../scene';
import { layOutSlices, layOutStack } from './cube-layout';
import { buildCubes, listCubes } from './cube-stack';

const SIZE = { rowCount: 2, columnCount: 3, levelCount: 3 };
const BOX = listCubes(
  [
    [3, 3, 3],
    [3, 3, 3],
  ],
  'blue',
);

describe('listCubes', () => {
  it('lists each cube after the cubes behind it, left of it and below it', () => {
    const shapes = buildCubes(
      listCubes(
        [
          [2, 1],
          [1, 0],
        ],
        'blue',
      ),
      layOutStack(SIZE, { height: 100 }),
    );

    expect(shapes.map((shape) => shape.id)).toEqual(['cube-0-0-0', 'cube-0-0-1', 'cube-0-1-0', 'cube-1-0-0']);
  });
});

describe('layOutStack', () => {
  const bounds = getBounds(buildCubes(BOX, layOutStack(SIZE, { height: 150, x: 30, y: -20 })));

  it('centres a full box on (x, y)', () => {
    expect(getCenter(bounds)).toEqual({ x: expect.closeTo(30), y: expect.closeTo(-20) });
  });

  it('scales a full box to the height, excluding its stroke', () => {
    expect(getHeight(bounds)).toBeGreaterThan(150);
    expect(getHeight(bounds)).toBeLessThan(152);
  });
});

describe('layOutSlices', () => {
  it.each(['row', 'level'])('separates the slices by %s within the scene', (axis) => {
    const edges = layOutSlices(SIZE, axis, 150).flatMap((layout, sliceIndex) => {
      const slice = BOX.filter((cube) => cube[axis] === sliceIndex);
      const { left, right } = getBounds(buildCubes(slice, layout));
      return [left, right];
    });

    const positions = [-SCENE_WIDTH / 2, ...edges, SCENE_WIDTH / 2];
    expect(positions).toEqual(positions.toSorted((first, second) => first - second));
  });
});
