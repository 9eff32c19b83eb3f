import { combinations, range, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { getShape } from '../../../scene';
import { templates } from './templates';

/** Lists every way to overlap two groups, as runs of consecutive animal indexes. */
function listOverlaps(firstCount, secondCount) {
  const firstGroup = range(firstCount);
  return range(firstCount + 1).map((startIndex) => {
    const secondGroup = range(startIndex, startIndex + secondCount);
    return {
      bothCount: firstGroup.filter((animal) => secondGroup.includes(animal)).length,
      firstOnlyCount: firstGroup.filter((animal) => !secondGroup.includes(animal)).length,
      unionCount: uniq([...firstGroup, ...secondGroup]).length,
    };
  });
}

function isInsideRing(point, shapes, color) {
  const { x, y, localBounds } = getShape(shapes, color === 'blue' ? 'venn-ring-first' : 'venn-ring-second');
  return Math.hypot((point.x - x) / localBounds.right, (point.y - y) / localBounds.bottom) < 1;
}

describeSolvers(templates, {
  'count-in-region': ({ text, question }) => {
    const { shapes } = question.picture;
    const [insideColor, outsideColor] = text.match(/blue|pink/g);
    const berries = shapes.filter(({ drawing }) => drawing.kind === 'sprite');
    const insideBerries = berries.filter((berry) => isInsideRing(berry, shapes, insideColor));
    if (!outsideColor) return [insideBerries.length];
    return [insideBerries.filter((berry) => !isInsideRing(berry, shapes, outsideColor)).length];
  },

  'number-in-overlap': ({ text, numbers: [limit], question }) =>
    question.choices
      .map(({ label }) => Number(label))
      .filter((value) => value % 2 === (text.includes('odd') ? 1 : 0))
      .filter((value) => (text.includes('more than') ? value > limit : value < limit)),

  'count-in-one-group': ({ numbers: [skiCount, skateCount, bothCount] }) =>
    listOverlaps(skiCount, skateCount)
      .filter((overlap) => overlap.bothCount === bothCount)
      .map((overlap) => overlap.firstOnlyCount),

  'total-from-overlap': ({ numbers: [drumCount, guitarCount, bothCount] }) =>
    listOverlaps(drumCount, guitarCount)
      .filter((overlap) => overlap.bothCount === bothCount)
      .map((overlap) => overlap.unionCount),

  'overlap-from-total': ({ numbers: [total, pizzaCount, pieCount] }) =>
    listOverlaps(pizzaCount, pieCount)
      .filter((overlap) => overlap.unionCount === total)
      .map((overlap) => overlap.bothCount),

  'count-in-neither': ({ numbers: [total, sledCount, kiteCount, bothCount] }) =>
    listOverlaps(sledCount, kiteCount)
      .filter((overlap) => overlap.bothCount === bothCount)
      .map((overlap) => range(overlap.unionCount, total).length),

  'overlap-with-neither': ({ numbers: [total, cocoaCount, juiceCount, neitherCount] }) =>
    listOverlaps(cocoaCount, juiceCount)
      .filter((overlap) => overlap.unionCount + neitherCount === total)
      .map((overlap) => overlap.bothCount),

  'smallest-overlap': ({ numbers: [total, carrotCount, appleCount] }) => {
    const bothCounts = combinations(range(total), appleCount).map(
      (appleOwners) => appleOwners.filter((rabbit) => rabbit < carrotCount).length,
    );
    return [Math.min(...bothCounts)];
  },
});
