import { memoize, range, sumBy, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { sampleParams } from '../../../../tools/content/sample-params';
import { getShape } from '../../../scene';
import { mendEquation } from './mend-equation';
import { templates } from './templates';

/** Reads the drawn shafts within a shape. A shaft covers its segment from 11% to 83%. */
function readSticks(shape) {
  if (shape.drawing.kind === 'group') return shape.drawing.children.flatMap(readSticks);
  if (shape.id !== 'shaft') return [];
  return shape.drawing.data
    .split('M')
    .slice(1)
    .map((subpath) => {
      const [startX, startY, endX, endY] = subpath.split(/[ L]/).map(Number);
      const deltaX = (endX - startX) / 0.72;
      const deltaY = (endY - startY) / 0.72;
      const length = Math.hypot(deltaX, deltaY);
      // The centre, in stick lengths.
      return { x: (startX + 0.39 * deltaX) / length, y: (startY + 0.39 * deltaY) / length };
    });
}

function readPictureSticks(question, id) {
  return readSticks(getShape(question.picture.shapes, id));
}

function findStick(sticks, { x, y }) {
  return sticks.find((stick) => (stick.x - x) ** 2 + (stick.y - y) ** 2 < 0.001);
}

/** The two sticks of a plus sign have one centre, so each match is consumed. */
function countUnmatchedSticks(sticks, otherSticks) {
  const unmatched = [...sticks];
  for (const stick of otherSticks) {
    const index = unmatched.indexOf(findStick(unmatched, stick));
    if (index >= 0) unmatched.splice(index, 1);
  }
  return unmatched.length;
}

function listReachableChoices(question, { addedCount, removedCount }) {
  const startSticks = readPictureSticks(question, 'start');
  return question.choices.filter((choice) => {
    const sticks = choice.shapes.flatMap(readSticks);
    return (
      countUnmatchedSticks(sticks, startSticks) === addedCount &&
      countUnmatchedSticks(startSticks, sticks) === removedCount
    );
  });
}

/** Returns the outline of each square. topY is the y of any horizontal grid line. */
function listSquares(sticks, topY) {
  const horizontalSticks = sticks.filter(({ y }) => Math.abs(y - topY - Math.round(y - topY)) < 0.1);
  const outlines = horizontalSticks.flatMap(({ x, y }) =>
    [1, 2, 3].map((size) =>
      range(size).flatMap((along) =>
        [0, size].flatMap((across) => [
          findStick(sticks, { x: x + along, y: y + across }),
          findStick(sticks, { x: x - 0.5 + across, y: y + 0.5 + along }),
        ]),
      ),
    ),
  );
  return outlines.filter((outline) => outline.every(Boolean));
}

/** Extends the pictured row by repeating the sticks of its last shape. */
function countRowSticks(question, shapeCount) {
  const counts = range(3).map((index) => readPictureSticks(question, `sticks-${index}`).length);
  return sumBy(range(shapeCount), (index) => counts[Math.min(index, 2)]);
}

function createStickCounter(question) {
  const countDigitSticks = memoize((digit) => readPictureSticks(question, `chart-${digit}`).length);
  return (number) => sumBy([...String(number)], (digit) => countDigitSticks(digit));
}

function countSetBits(mask) {
  return mask.toString(2).replaceAll('0', '').length;
}

/** Breadth-first search over the sets of broken squares, as bit masks. */
function countFewestRemovals(sticks, keptCount) {
  const squares = listSquares(sticks, Math.min(...sticks.map(({ y }) => y)));
  const stickMasks = uniq(
    sticks.map((stick) =>
      sumBy(range(squares.length), (index) => (squares[index].includes(stick) ? 1 << index : 0)),
    ),
  );
  const visited = new Uint8Array(1 << squares.length);
  let masks = [0];
  for (let removalCount = 0; masks.length > 0; removalCount += 1) {
    if (masks.some((mask) => squares.length - countSetBits(mask) === keptCount)) return [removalCount];
    const nextMasks = [];
    for (const mask of masks) {
      for (const stickMask of stickMasks) {
        if (!visited[mask | stickMask]) nextMasks.push(mask | stickMask);
        visited[mask | stickMask] = 1;
      }
    }
    masks = nextMasks;
  }
  return [];
}

function isTrueEquation(label) {
  const [first, sign, second, , result] = label.split(' ');
  return Number(first) + (sign === '+' ? 1 : -1) * Number(second) === Number(result);
}

describeSolvers(templates, {
  'sticks-in-number': ({ question, numbers: [number] }) => [createStickCounter(question)(number)],

  'change-one-stick': ({ question, text }) => {
    const counts = text.includes('adds')
      ? { addedCount: 1, removedCount: 0 }
      : { addedCount: 0, removedCount: 1 };
    return listReachableChoices(question, counts).map(({ id }) => id);
  },

  'sticks-for-row': ({ question, numbers: [shapeCount] }) => [countRowSticks(question, shapeCount)],

  'row-from-sticks': ({ question, numbers: [stickCount] }) => [
    range(20).find((shapeCount) => countRowSticks(question, shapeCount + 1) > stickCount),
  ],

  'squares-left': ({ question }) => {
    const rowCount = Number(question.picture.description.match(/\d/)[0]);
    return [listSquares(readPictureSticks(question, 'kept'), -rowCount / 2).length];
  },

  'extreme-number': ({ question, text, numbers: [digitCount, stickCount] }) => {
    const countSticks = createStickCounter(question);
    const candidates = range(10 ** (digitCount - 1), 10 ** digitCount).filter(
      (number) => countSticks(number) === stickCount,
    );
    return [candidates.at(text.includes('smallest') ? 0 : -1)];
  },

  'mend-equation': ({ question }) =>
    listReachableChoices(question, { addedCount: 1, removedCount: 1 })
      .filter(({ label }) => isTrueEquation(label))
      .map(({ id }) => id),

  'fewest-sticks-removed': ({ question, numbers: [keptCount] }) =>
    countFewestRemovals(readPictureSticks(question, 'path'), keptCount),
});

it('starts mend-equation from a false equation', () => {
  const questions = sampleParams(mendEquation, 100, 1).map(mendEquation.createQuestion);

  const startEquations = questions.map(({ picture }) => picture.description.split(',')[0]);

  expect(startEquations.filter(isTrueEquation)).toEqual([]);
});
