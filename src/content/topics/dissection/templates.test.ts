import { range, sumBy } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listDrawnParts, listMatchingChoiceIds } from '../../../../test/drawn-parts';
import {
  alignPoints,
  getOutlineKey,
  listRotations,
  readPieces,
  reflectPoints,
} from '../../../../test/drawn-squares';
import { listChoiceIdsByLabel } from '../../../../test/read-question';
import { getBounds, getHeight, getPointBounds } from '../../../scene';
import { templates } from './templates';

const DENOMINATORS = { half: 2, third: 3, quarter: 4, fifth: 5, sixth: 6, seventh: 7, eighth: 8 };

const isSamePoint = (first, second) => first.x === second.x && first.y === second.y;

function readHole(shapes) {
  const squares = alignPoints(readPieces(shapes)[0]);
  const { right, bottom } = getPointBounds(squares);
  const allSquares = range(right + 1).flatMap((x) => range(bottom + 1).map((y) => ({ x, y })));
  return allSquares.filter((point) => !squares.some((square) => isSamePoint(square, point)));
}

// Backtracking search. Each element of pieces lists the permitted orientations of one piece.
function canTile(squares, pieces) {
  if (squares.length === 0 || pieces.length === 0) return squares.length === pieces.length;
  return pieces[0].map(alignPoints).some((piece) =>
    squares.some((anchor) => {
      const placed = piece.map(({ x, y }) => ({
        x: x - piece[0].x + anchor.x,
        y: y - piece[0].y + anchor.y,
      }));
      const rest = squares.filter((square) => !placed.some((point) => isSamePoint(square, point)));
      return rest.length === squares.length - piece.length && canTile(rest, pieces.slice(1));
    }),
  );
}

function listSides(polygon) {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

function computeArea(polygon) {
  return Math.abs(sumBy(listSides(polygon), ([from, to]) => from.x * to.y - to.x * from.y)) / 2;
}

// Converts the drawn vertices to a lattice on which the picture is 2 units tall.
function readLatticePolygons(shapes, idPattern) {
  const bounds = getBounds(shapes);
  const unit = getHeight(bounds) / 2;
  return listDrawnParts(shapes, idPattern)[0].polygons.map((polygon) =>
    polygon.map(({ x, y }) => ({
      x: Math.round((x - bounds.left) / unit),
      y: Math.round((y - bounds.top) / unit),
    })),
  );
}

describeSolvers(templates, {
  'fill-the-hole': ({ question }) => {
    const hole = readHole(question.picture.shapes);
    return listMatchingChoiceIds(question, (shapes) => canTile(hole, readPieces(shapes).map(listRotations)));
  },

  'missing-tiles': ({ question }) => [readHole(question.picture.shapes).length],

  'shaded-fraction': ({ question }) => {
    const pieces = readPieces(question.picture.shapes);
    const denominator = pieces.flat().length / pieces.at(-1).length;
    return listChoiceIdsByLabel(question, (label) => DENOMINATORS[label.split(' ')[1]] === denominator);
  },

  'whole-and-half-squares': ({ question }) => {
    const areas = listDrawnParts(question.picture.shapes, /^tile/).map(({ polygons }) =>
      computeArea(polygons[0]),
    );
    return [sumBy(areas, (area) => area / Math.max(...areas))];
  },

  'hidden-shape': ({ question }) => {
    const lines = readLatticePolygons(question.picture.shapes, /lines/);
    const isOnBorder = (side) =>
      [0, 4].some((x) => side.every((end) => end.x === x)) ||
      [0, 2].some((y) => side.every((end) => end.y === y));
    const isOnLine = (side) =>
      lines.some((line) => side.every((end) => line.some((point) => isSamePoint(point, end))));
    return listMatchingChoiceIds(question, (shapes) => {
      const [outline] = readLatticePolygons(shapes, /shape/);
      return range(3).some((offset) =>
        listSides(outline.map(({ x, y }) => ({ x: x + offset, y }))).every(
          (side) => isOnBorder(side) || isOnLine(side),
        ),
      );
    });
  },

  'join-two-pieces': ({ question }) => {
    const pieces = readPieces(question.picture.shapes).map((piece) => [piece]);
    return listMatchingChoiceIds(question, (shapes) => canTile(alignPoints(readPieces(shapes)[0]), pieces));
  },

  'identical-parts': ({ question }) =>
    listMatchingChoiceIds(question, (shapes) => {
      const [first, second] = readPieces(shapes);
      return [first, reflectPoints(first)]
        .flatMap(listRotations)
        .map(getOutlineKey)
        .includes(getOutlineKey(second));
    }),

  'spare-piece': ({ question }) => {
    const box = alignPoints(readPieces(question.picture.shapes)[0]);
    return listMatchingChoiceIds(question, (spare) => {
      const otherShapes = question.choices.flatMap(({ shapes }) => (shapes === spare ? [] : shapes));
      return canTile(box, readPieces(otherShapes).map(listRotations));
    });
  },
});
