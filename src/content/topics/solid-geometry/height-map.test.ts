import { range, uniq } from 'es-toolkit';

import { CUBE_SIDES, listFaceCorners, projectPosition } from '../../../diagrams/cube-layout';
import { listCubes } from '../../../diagrams/cube-stack';
import { listCells } from '../../../diagrams/grid';
import { decodeHeightMap, measureStack, STACK_PARAMS } from './height-map';

const LAYOUT = { cubeSize: 1, origin: { x: 0, y: 0 } };

function containsPoint(corners, { x, y }) {
  const signs = corners.map((to, index) => {
    const from = corners.at(index - 1);
    return Math.sign((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x));
  });
  return uniq(signs).length === 1;
}

/** Tests the centre of each tower's top, and of each empty cell. */
function hasOccludedTop(heights) {
  const cubes = listCubes(heights, 'blue');
  return listCells(measureStack(heights)).some(({ row, column }) => {
    const level = heights[row][column];
    const center = projectPosition(LAYOUT, { row: row + 0.5, column: column + 0.5, level });
    return cubes
      .filter((cube) => cube.level >= level)
      .some((cube) => CUBE_SIDES.some((side) => containsPoint(listFaceCorners(LAYOUT, cube, side), center)));
  });
}

describe('decodeHeightMap', () => {
  it('leaves the top of every tower visible', () => {
    const heightMaps = range(STACK_PARAMS.backCode.max + 1).flatMap((backCode) =>
      range(STACK_PARAMS.dropCode.max + 1).map((dropCode) => decodeHeightMap({ backCode, dropCode })),
    );
    const occludedMap = [[1], [2]];

    expect([...heightMaps, occludedMap].filter(hasOccludedTop)).toEqual([occludedMap]);
  });
});
