import { combinations, range, uniqWith } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readPathPoints } from '../../../../test/read-question';
import { getDistance } from '../../../diagrams/segments';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { getShape, interpolatePoint } from '../../../scene';
import { templates } from './templates';

// Path data rounds each coordinate to 0.01.
const TOLERANCE = 0.02;

function isBetween(point, from, to) {
  return getDistance(from, point) + getDistance(point, to) - getDistance(from, to) < TOLERANCE;
}

function areCollinear([first, second, third]) {
  return (
    isBetween(first, second, third) || isBetween(second, first, third) || isBetween(third, first, second)
  );
}

function parseFigure({ picture }) {
  const pieces = getShape(picture.shapes, 'figure').drawing.children.map(readPathPoints);
  const edges = pieces.flatMap((piece) => piece.map((point, index) => [point, piece.at(index - 1)]));
  const vertices = uniqWith(pieces.flat(), (first, second) => getDistance(first, second) < 0.1);
  function isDrawn([from, to]) {
    const samples = range(1, 11).map((index) => interpolatePoint(from, to, index / 11));
    return samples.every((sample) => edges.some((edge) => isBetween(sample, ...edge)));
  }
  return { vertices, isDrawn };
}

function countTriangles({ question }) {
  const { vertices, isDrawn } = parseFigure(question);
  const triangles = combinations(vertices, 3).filter(
    (corners) => !areCollinear(corners) && combinations(corners, 2).every(isDrawn),
  );
  return [triangles.length];
}

function listRectangles(question) {
  const { vertices, isDrawn } = parseFigure(question);
  return vertices
    .flatMap((start) =>
      vertices.filter((end) => end.x > start.x && end.y > start.y).map((end) => ({ start, end })),
    )
    .filter(({ start, end }) => {
      const corners = [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }];
      return corners.every((corner, index) => isDrawn([corner, corners.at(index - 1)]));
    });
}

describeSolvers(templates, {
  'one-kind-of-shape': ({ text, question }) => {
    const cornerCount = text.includes('triangles') ? 3 : 4;
    const polygons = question.picture.shapes.filter((shape) => !/[AC]/.test(shape.drawing.data));
    return [polygons.filter((shape) => readPathPoints(shape).length === cornerCount).length];
  },

  'sides-and-corners': ({ question }) => {
    const { vertices } = parseFigure(question);
    return [
      vertices.filter(
        (vertex, index) => !areCollinear([vertex, vertices.at(index - 1), vertices.at(index - 2)]),
      ).length,
    ];
  },

  'segments-on-line': ({ question }) => {
    const lines = filterByIdPrefix(question.picture.shapes, 'line').map(readPathPoints);
    const segments = combinations(filterByIdPrefix(question.picture.shapes, 'dot'), 2).filter((dots) =>
      lines.some((points) => dots.every((dot) => isBetween(dot, points[0], points.at(-1)))),
    );
    return [segments.length];
  },

  'angles-in-fan': ({ question }) => {
    const rays = filterByIdPrefix(question.picture.shapes, 'fan').flatMap((fan) =>
      fan.drawing.children.map(readPathPoints),
    );
    const angles = combinations(rays, 2).filter(([first, second]) => getDistance(first[0], second[0]) === 0);
    return [angles.length];
  },

  'triangles-in-sail': countTriangles,

  'squares-in-grid': ({ question }) => [
    listRectangles(question).filter(({ start, end }) => end.x - start.x === end.y - start.y).length,
  ],

  'rectangles-with-star': ({ question }) => {
    const star = getShape(question.picture.shapes, 'star');
    const figure = getShape(question.picture.shapes, 'figure');
    const x = figure.origin.x + (star.x - figure.x) / figure.scaleX;
    const y = figure.origin.y + (star.y - figure.y) / figure.scaleY;
    return [
      listRectangles(question).filter(
        ({ start, end }) => start.x < x && x < end.x && start.y < y && y < end.y,
      ).length,
    ];
  },

  'crossing-lines': countTriangles,
});
