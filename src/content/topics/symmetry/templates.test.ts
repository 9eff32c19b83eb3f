import { minBy, sortBy, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listDrawnParts, listMatchingChoiceIds } from '../../../../test/drawn-parts';
import { getOutlineKey, listRotations, readPieces, reflectPoints } from '../../../../test/drawn-squares';
import { getDistance } from '../../../diagrams/segments';
import { getBounds, getShape, getWidth } from '../../../scene';
import { templates } from './templates';

const negateX = (point) => ({ ...point, x: -point.x });
const negateY = (point) => ({ ...point, y: -point.y });
const readFigures = (shapes) => listDrawnParts(shapes, /heart|star|circle|triangle/);

function rotatePoint(point, angleRad) {
  const { x, y } = point;
  return {
    ...point,
    x: x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: x * Math.sin(angleRad) + y * Math.cos(angleRad),
  };
}

function formatReadingOrder(parts) {
  return sortBy(parts, [({ y }) => Math.round(10 * y), 'x'])
    .map(({ id }) => id)
    .join();
}

function listMatchingTiles(question, figures) {
  return listMatchingChoiceIds(
    question,
    (shapes) => formatReadingOrder(readFigures(shapes)) === formatReadingOrder(figures),
  );
}

// The cells that the points occupy on a square sheet with cellCount cells along each side.
function formatOccupiedCells(points, sheet, cellCount) {
  const bounds = getBounds(sheet);
  const cellSize = getWidth(bounds) / cellCount;
  return uniq(
    points.map(
      ({ x, y }) => `${Math.floor((x - bounds.left) / cellSize)},${Math.floor((y - bounds.top) / cellSize)}`,
    ),
  )
    .sort()
    .join(' ');
}

describeSolvers(templates, {
  'matching-halves': ({ question }) =>
    listMatchingChoiceIds(question, (shapes) => {
      const [squares] = readPieces(shapes);
      return getOutlineKey([...squares, ...reflectPoints(squares)]) === getOutlineKey(squares);
    }),

  'mirror-image': ({ question }) => {
    const { shapes } = question.picture;
    const isMirrorUpright = getShape(shapes, 'mirror').rotation === 0;
    return listMatchingTiles(question, readFigures(shapes).map(isMirrorUpright ? negateX : negateY));
  },

  'complete-symmetry': ({ question }) => {
    const squares = listDrawnParts(question.picture.shapes, /^square-/);
    const positions = [...squares, ...squares.map(negateX)].map(
      ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`,
    );
    return [uniq(positions).length - squares.length];
  },

  'turned-copy': ({ question }) => {
    const reachableKeys = listRotations(readPieces(question.picture.shapes)[0]).map(getOutlineKey);
    return listMatchingChoiceIds(question, (shapes) =>
      reachableKeys.includes(getOutlineKey(readPieces(shapes)[0])),
    );
  },

  'wheel-seat': ({ question }) => {
    const [star] = listDrawnParts(question.picture.shapes, /^star$/);
    let riders = listDrawnParts(question.picture.shapes, /^[A-Z]/);
    while (minBy(riders, ({ y }) => y).id !== 'Pig')
      riders = riders.map((rider) => rotatePoint(rider, Math.PI / 3));
    return [minBy(riders, (rider) => getDistance(star, rider)).id];
  },

  'clear-sheets': ({ question }) => {
    const dots = listDrawnParts(question.picture.shapes, /dot/).map((dot) =>
      dot.x < 0 ? negateX(dot) : dot,
    );
    const expectedCells = formatOccupiedCells(dots, [getShape(question.picture.shapes, 'film')], 3);
    return listMatchingChoiceIds(
      question,
      (shapes) => formatOccupiedCells(listDrawnParts(shapes, /dot/), shapes, 3) === expectedCells,
    );
  },

  'punched-paper': ({ question }) => {
    const sheet = [{ ...question.picture.shapes.at(-1), x: 0 }];
    const holes = listDrawnParts(sheet, /hole/)
      .flatMap((hole) => [hole, negateY(hole)])
      .flatMap((hole) => [hole, negateX(hole)]);
    return listMatchingChoiceIds(
      question,
      (shapes) =>
        formatOccupiedCells(listDrawnParts(shapes, /hole/), shapes, 4) ===
        formatOccupiedCells(holes, sheet, 4),
    );
  },

  'flips-and-turns': ({ question }) => {
    let figures = readFigures(question.picture.shapes);
    for (const clue of question.clues) {
      if (clue.includes('left to right')) figures = figures.map(negateX);
      if (clue.includes('top to bottom')) figures = figures.map(negateY);
      if (clue.includes('quarter turn')) figures = figures.map((figure) => rotatePoint(figure, Math.PI / 2));
    }
    return listMatchingTiles(question, figures);
  },
});
