import { memoize, range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { countFewestMoves } from '../../../../test/exhaustive-search';
import { listPermutations } from '../../../domain/lists';
import { templates } from './templates';

describeSolvers(templates, {
  'jobs-during-wait': ({ numbers: [mix, bake, sweep, read] }) => {
    const finishTimes = listPermutations(Object.entries({ mix, sweep, read })).map((jobs) => {
      let elapsedMin = 0;
      let pieReadyMin = 0;
      for (const [name, duration] of jobs) {
        elapsedMin += duration;
        if (name === 'mix') pieReadyMin = elapsedMin + bake;
      }
      return Math.max(elapsedMin, pieReadyMin);
    });
    return [Math.min(...finishTimes)];
  },

  'toys-from-parts': ({ numbers: [eyesPerRobot, wheelsPerRobot, eyeCount, wheelCount] }) => [
    Math.max(
      ...range(30).filter(
        (count) => count * eyesPerRobot <= eyeCount && count * wheelsPerRobot <= wheelCount,
      ),
    ),
  ],

  'serving-order': ({ numbers: durations }) => [
    Math.min(
      ...listPermutations(durations).map((order) => sum(order.flatMap((_, index) => order.slice(0, index)))),
    ),
  ],

  'pancakes-in-pan': ({ numbers: [pancakeCount, capacity, sideMin] }) => {
    const listNextStates = ([rawCount, halfCount]) =>
      range(Math.min(rawCount, capacity) + 1).flatMap((rawInPan) =>
        range(Math.min(halfCount, capacity - rawInPan) + 1).map((halfInPan) => [
          rawCount - rawInPan,
          halfCount + rawInPan - halfInPan,
        ]),
      );
    return [sideMin * countFewestMoves([pancakeCount, 0], listNextStates, (state) => sum(state) === 0)];
  },

  'river-crossings': ({ numbers: [animalCount, capacity] }) => {
    const listNextStates = ([farCount, direction]) =>
      range(1, capacity + 1)
        .map((riderCount) => [farCount + direction * riderCount, -direction])
        .filter(([count]) => count >= 0 && count <= animalCount);
    return [countFewestMoves([0, 1], listNextStates, ([farCount]) => farCount === animalCount)];
  },

  'working-together': ({ numbers: [tileCount, ...soloDurations] }) =>
    range(1, 50).filter(
      (minute) => sum(soloDurations.map((duration) => (tileCount * minute) / duration)) === tileCount,
    ),

  'two-jugs': ({ text, numbers: [smallCapacity, bigCapacity, target] }) => {
    const listNextStates = ([small, big]) => {
      const intoBig = Math.min(small, bigCapacity - big);
      const intoSmall = Math.min(big, smallCapacity - small);
      return [
        [smallCapacity, big],
        [small, bigCapacity],
        [0, big],
        [small, 0],
        [small - intoBig, big + intoBig],
        [small + intoSmall, big - intoSmall],
      ];
    };
    const isGoal = (volumes) =>
      text.includes('together') ? sum(volumes) === target : volumes.includes(target);
    return [countFewestMoves([0, 0], listNextStates, isGoal)];
  },

  'take-away-game': ({ numbers: [starCount, minTake, maxTake] }) => {
    const listWinningMoves = memoize((count) =>
      range(minTake, Math.min(maxTake, count) + 1).filter(
        (take) => listWinningMoves(count - take).length === 0,
      ),
    );
    return listWinningMoves(starCount);
  },
});
