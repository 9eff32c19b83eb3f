import { range } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { templates } from './templates';

// Accumulates `cost` for each move from one floor or chime to the next.
function simulateMoves(start, end, cost) {
  let total = 0;
  for (let position = start; position !== end; position += 1) total += cost;
  return total;
}

function listTotalTimes({ knownEnd, knownTime, end }) {
  return range(1, 61)
    .filter((cost) => simulateMoves(1, knownEnd, cost) === knownTime)
    .map((cost) => simulateMoves(1, end, cost));
}

function countCuts(length, pieceLength) {
  let cutCount = 0;
  for (let remainder = length; remainder > pieceLength; remainder -= pieceLength) cutCount += 1;
  return cutCount;
}

function listStringPoints(picture) {
  return filterByIdPrefix(picture.shapes, 'string')
    .flatMap(({ drawing }) => drawing.data.slice(1).split('L'))
    .map((pair) => pair.split(' ').map(Number))
    .map(([x, y]) => ({ x, y }));
}

function countRuns(values) {
  return values.filter((value, index) => value !== values[index - 1]).length;
}

describeSolvers(templates, {
  'cuts-for-length': ({ numbers: [length, pieceLength] }) => [countCuts(length, pieceLength)],

  // The path of a loop starts on the cut line, so its first and last runs are separate pieces.
  'pieces-of-winding-string': ({ question }) => {
    const sides = listStringPoints(question.picture)
      .filter(({ y }) => y !== 0)
      .map(({ y }) => y > 0);
    return [countRuns(sides)];
  },

  'sawing-time': ({ numbers: [pieceCount, minutesPerCut] }) => [countCuts(pieceCount, 1) * minutesPerCut],

  'steps-between-floors': ({ numbers: [stepsPerFlight, startFloor, endFloor] }) => [
    simulateMoves(startFloor, endFloor, stepsPerFlight),
  ],

  'climbing-time': ({ numbers: [, knownEnd, knownTime, , end] }) =>
    listTotalTimes({ knownEnd, knownTime, end }),

  'chiming-time': ({ numbers: [knownEnd, knownTime, end] }) => listTotalTimes({ knownEnd, knownTime, end }),

  'slower-climber': ({ numbers: [, rabbitFloor, pigFloor, topFloor] }) => {
    // 60 is divisible by every flight count in range.
    const knownTime = 60;
    const [finishTime] = listTotalTimes({ knownEnd: rabbitFloor, knownTime, end: topFloor });
    return range(1, topFloor).filter((end) =>
      listTotalTimes({ knownEnd: pigFloor, knownTime, end }).includes(finishTime),
    );
  },

  'pieces-of-folded-rope': ({ question }) => {
    const lineXs = filterByIdPrefix(question.picture.shapes, 'cut-line').map(({ x }) => x);
    const points = listStringPoints(question.picture);
    const columnIndexes = points
      .slice(1)
      .map((point, index) => (point.x + points[index].x) / 2)
      .filter((midpointX) => lineXs.every((lineX) => Math.abs(lineX - midpointX) > 1))
      .map((midpointX) => lineXs.filter((lineX) => lineX < midpointX).length);
    return [countRuns(columnIndexes)];
  },
});
