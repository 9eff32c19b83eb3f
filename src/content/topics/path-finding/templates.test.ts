import { chunk, sumBy, without } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { parsePathNumbers, readPathPoints, readText } from '../../../../test/read-question';
import { getDistance } from '../../../diagrams/segments';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { getPointBounds, getShape } from '../../../scene';
import { templates } from './templates';

const COMPASS_OFFSETS = { north: [0, -1], east: [1, 0], south: [0, 1], west: [-1, 0] };
const CLOCKWISE_TURNS = ['up right', 'right down', 'down left', 'left up'];
const COMPASS_CELL = { width: 32, height: 29 };
const MAZE_CELL_SIZE = 29;

function isSamePoint(first, second) {
  return getDistance(first, second) < 1;
}

function getHeading(from, to) {
  if (from.y === to.y) return to.x > from.x ? 'right' : 'left';
  return to.y > from.y ? 'down' : 'up';
}

function readWalls(shapes) {
  return chunk(readPathPoints(getShape(shapes, 'walls')), 2).map(getPointBounds);
}

function solveStreets({ question: { picture } }) {
  const streets = chunk(readPathPoints(getShape(picture.shapes, 'streets')), 2);
  const snowman = picture.shapes.find(({ id }) => id === 'snowman');
  const goal = getShape(picture.shapes, 'goal');
  function countWalks(point) {
    if (snowman && isSamePoint(point, snowman)) return 0;
    if (isSamePoint(point, goal)) return 1;
    const neighbors = streets.filter((ends) => ends.some((end) => isSamePoint(end, point))).flat();
    return sumBy(
      neighbors.filter(({ x, y }) => x > point.x + 1 || y > point.y + 1),
      countWalks,
    );
  }
  return [countWalks(getShape(picture.shapes, 'start'))];
}

describeSolvers(templates, {
  'word-from-codes': ({ text, question: { picture } }) => {
    const findLabel = (labelText) => picture.shapes.find((shape) => readText(shape) === labelText);
    const letters = text.match(/[A-E]\d/g).map(([column, row]) => {
      const center = { x: findLabel(column).x, y: findLabel(row).y };
      return picture.shapes
        .filter((shape) => isSamePoint(shape, center))
        .map(readText)
        .join('');
    });
    return [letters.join('')];
  },

  'maze-exit': ({ question: { picture } }) => {
    const walls = readWalls(picture.shapes);
    const gates = filterByIdPrefix(picture.shapes, 'gate');
    const visitedKeys = new Set();
    function listReachableGates({ x, y }) {
      if (visitedKeys.has(`${x} ${y}`)) return [];
      visitedKeys.add(`${x} ${y}`);
      const gate = gates.find((candidate) => isSamePoint(candidate, { x, y }));
      if (gate) return [readText(gate)];
      return Object.values(COMPASS_OFFSETS).flatMap(([offsetX, offsetY]) => {
        const next = { x: x + offsetX * MAZE_CELL_SIZE, y: y + offsetY * MAZE_CELL_SIZE };
        const middle = { x: (x + next.x) / 2, y: (y + next.y) / 2 };
        const isBlocked = walls.some(
          ({ left, top, right, bottom }) =>
            middle.x >= left && middle.x <= right && middle.y >= top && middle.y <= bottom,
        );
        return isBlocked ? [] : listReachableGates(next);
      });
    }
    return listReachableGates(getShape(picture.shapes, 'Tiger'));
  },

  'compass-walk': ({ text, question: { picture } }) => {
    const position = { ...getShape(picture.shapes, 'Frog') };
    for (const [, distance, direction] of text.matchAll(/(\d) (north|east|south|west)/g)) {
      const [offsetX, offsetY] = COMPASS_OFFSETS[direction];
      position.x += offsetX * Number(distance) * COMPASS_CELL.width;
      position.y += offsetY * Number(distance) * COMPASS_CELL.height;
    }
    return picture.shapes
      .filter((shape) => shape.drawing.kind === 'sprite' && isSamePoint(shape, position))
      .map((shape) => shape.drawing.name);
  },

  'turn-count': ({ text, question: { picture } }) => {
    const points = readPathPoints(getShape(picture.shapes, 'track'));
    const headings = points.slice(1).map((point, index) => getHeading(points[index], point));
    const sides = headings
      .slice(1)
      .map((heading, index) =>
        CLOCKWISE_TURNS.includes(`${headings[index]} ${heading}`) ? 'right' : 'left',
      );
    return [sides.filter((side) => text.endsWith(`turn ${side}?`)).length];
  },

  'quickest-trip': ({ question: { picture } }) => {
    const roads = picture.shapes
      .filter(({ id }) => /^road-\d-\d$/.test(id))
      .map((road) => ({
        ends: readPathPoints(road),
        minutes: Number(readText(getShape(picture.shapes, `${road.id}-sign`))),
      }));
    function listTripDurations(point, unusedRoads) {
      if (isSamePoint(point, getShape(picture.shapes, 'honey'))) return [0];
      return unusedRoads
        .filter(({ ends }) => ends.some((end) => isSamePoint(end, point)))
        .flatMap((road) => {
          const next = road.ends.find((end) => !isSamePoint(end, point));
          return listTripDurations(next, without(unusedRoads, road)).map((minutes) => minutes + road.minutes);
        });
    }
    return [Math.min(...listTripDurations(getShape(picture.shapes, 'Bear'), roads))];
  },

  'routes-via-stop': ({ question: { picture } }) => {
    // The sign of x identifies a stop: -1 is the start, 0 the tent and 1 the castle.
    const roads = filterByIdPrefix(picture.shapes, 'road')
      .map((road) => parsePathNumbers(road.drawing.data))
      .map((numbers) => ({ from: Math.sign(numbers[0]), to: Math.sign(numbers.at(-2)) }));
    const countWalks = (stop) =>
      stop === 1
        ? 1
        : sumBy(
            roads.filter(({ from }) => from === stop),
            ({ to }) => countWalks(to),
          );
    return [countWalks(-1)];
  },

  'grid-routes': solveStreets,

  'blocked-grid-routes': solveStreets,
});
