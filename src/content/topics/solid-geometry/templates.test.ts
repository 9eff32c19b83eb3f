import { cartesianProduct, range, sum, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { parseNumbers, readText } from '../../../../test/read-question';
import { formatPolyomino } from '../../../diagrams/polyomino';
import { getDistance } from '../../../diagrams/segments';
import { templates } from './templates';

const DIRECTIONS = [
  [1, 0, 0],
  [-1, 0, 0],
  [0, 1, 0],
  [0, -1, 0],
  [0, 0, 1],
  [0, 0, -1],
];

function findShapes(shapes, idPattern) {
  return shapes.flatMap((shape) =>
    idPattern.test(shape.id) ? [shape] : findShapes(shape.drawing.children ?? [], idPattern),
  );
}

/** Returns the [row, column, level] of each drawn cube. */
function readCubes({ picture }) {
  return findShapes(picture.shapes, /^cube-/).map(({ id }) => parseNumbers(id));
}

function listBoxCubes([rowCount, columnCount, levelCount]) {
  return cartesianProduct(range(rowCount), range(columnCount), range(levelCount));
}

/** Rolls a cube over the net, and returns the ids of the squares that its initial top face lands on. */
function rollCube(square, unvisitedSquares, topFace = { x: 0, y: 0, z: 1 }) {
  if (topFace.z === -1) return [square.id];
  const others = unvisitedSquares.filter((other) => other !== square);
  return others
    .filter((other) => getDistance(square, other) < 40)
    .flatMap((neighbor) => {
      const axis = neighbor.x === square.x ? 'y' : 'x';
      const sign = Math.sign(neighbor[axis] - square[axis]);
      return rollCube(neighbor, others, { ...topFace, [axis]: sign * topFace.z, z: -sign * topFace[axis] });
    });
}

describeSolvers(templates, {
  'count-solid-parts': ({ text, question }) => {
    const edges = findShapes(question.picture.shapes, /^edge-/).map(({ drawing }) =>
      drawing.data.slice(1).split('L'),
    );
    const cornerCount = uniq(edges.flat()).length;
    // Euler's formula gives the face count from the drawn edges.
    const counts = { corners: cornerCount, edges: edges.length, faces: 2 + edges.length - cornerCount };
    return [counts[/How many (\w+)/.exec(text)[1]]];
  },

  'count-stack-cubes': ({ question }) => {
    const heightsByCell = new Map(
      readCubes(question).map(([row, column, level]) => [`${row},${column}`, level + 1]),
    );
    return [sum([...heightsByCell.values()])];
  },

  'fill-the-box': ({ question, numbers }) => {
    const drawnCubes = readCubes(question).map(String);
    return [listBoxCubes(numbers).filter((cube) => !drawnCubes.includes(String(cube))).length];
  },

  'view-of-stack': ({ text, question }) => {
    const silhouette = readCubes(question).map(([row, column, level]) => {
      if (text.includes('above')) return { row, column };
      return { row: -level, column: text.includes('front') ? column : -row };
    });
    return question.choices.map(({ id }) => id).filter((id) => id === formatPolyomino(silhouette));
  },

  'squares-from-map': ({ question: { picture } }) => {
    const [koala] = findShapes(picture.shapes, /^Koala$/);
    const labels = findShapes(picture.shapes, /-text$/);
    const crossAxis = labels.every((label) => label.y < koala.y) ? 'x' : 'y';
    const blockedRays = labels.flatMap((label) =>
      range(Number(readText(label))).map((level) => `${label[crossAxis]},${level}`),
    );
    return [uniq(blockedRays).length];
  },

  'hidden-dice-dots': ({ question, numbers: faces }) => {
    const hiddenFaces = findShapes(question.picture.shapes, /^die-/).flatMap((die) => {
      const visibleFaces = ['top', 'front', 'right'].map(
        (side) => findShapes([die], new RegExp(`^dot-${side}`)).length,
      );
      return faces.filter((face) => !visibleFaces.includes(face));
    });
    return [sum(hiddenFaces)];
  },

  'opposite-face-on-net': ({ text, question: { picture } }) => {
    const startSquare = picture.shapes.find(({ id }) => text.endsWith(`${id}?`));
    return rollCube(startSquare, picture.shapes);
  },

  'painted-cubes': ({ question, numbers: [faceCount = 0] }) => {
    const drawnCubes = readCubes(question);
    const cubes = listBoxCubes(range(3).map((axis) => Math.max(...drawnCubes.map((cube) => cube[axis])) + 1));
    const keys = new Set(cubes.map(String));
    const exposedCounts = cubes.map(
      (cube) =>
        DIRECTIONS.filter((offset) => !keys.has(String(cube.map((value, axis) => value + offset[axis]))))
          .length,
    );
    return [exposedCounts.filter((count) => count === faceCount).length];
  },
});
