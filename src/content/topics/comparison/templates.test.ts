import { minBy, range, sumBy, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { listRowIcons } from '../../../diagrams/picture-graph';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { getBounds, getShape } from '../../../scene';
import { templates } from './templates';

const ALL_COUNTS = range(100);

/** Returns every extension of knownCounts that satisfies each "A has n more than B" sentence in text. */
function solveComparisons(text, knownCounts) {
  let solutions = [knownCounts];
  for (const [, subject, gap, relation, object] of text.matchAll(
    /(\w+) has (\d+) (more|fewer) than (\w+)/g,
  )) {
    const [larger, smaller] = relation === 'more' ? [subject, object] : [object, subject];
    solutions = solutions
      .flatMap((counts) => ALL_COUNTS.map((count) => ({ [subject]: count, [object]: count, ...counts })))
      .filter((counts) => counts[larger] - counts[smaller] === Number(gap));
  }
  return solutions;
}

/** Returns the number on the scale that is level with the top of the named bar. */
function readBar(shapes, name) {
  const { top } = getBounds([getShape(shapes, `${name}-bar`)]);
  const ticks = getShape(shapes, 'chart-scale').drawing.children.filter(
    ({ drawing }) => drawing.kind === 'label',
  );
  return Number(readText(minBy(ticks, ({ y }) => Math.abs(y - top))));
}

describeSolvers(templates, {
  'missing-part': ({ numbers: [total, , tulipCount] }) =>
    ALL_COUNTS.filter((count) => count + tulipCount === total),

  'gap-in-bar-chart': ({ question: { picture } }) => [
    readBar(picture.shapes, 'Lion') - readBar(picture.shapes, 'Frog'),
  ],

  'gap-in-picture-graph': ({ question: { picture }, numbers: [iconValue] }) => {
    const [tigerPoints, mousePoints] = ['Tiger', 'Mouse'].map((name) =>
      sumBy(listRowIcons(picture.shapes, name), () => iconValue),
    );
    return [tigerPoints - mousePoints];
  },

  'reversed-comparison': ({ text, numbers }) =>
    solveComparisons(text, { Koala: numbers[0] }).map((counts) => counts.Monkey),

  'total-from-gap': ({ text, numbers }) =>
    solveComparisons(text, { Rabbit: numbers[0] }).map((counts) => counts.Rabbit + counts.Panda),

  'comparison-chain': ({ text, numbers }) =>
    solveComparisons(text, { Cat: numbers[0] }).map((counts) => counts.Pig),

  'bus-riders': ({ text, question }) => {
    const riders = filterByIdPrefix(question.picture.shapes, 'rider');
    for (const [, count, direction] of text.matchAll(/(\d+) get (on|off)/g)) {
      range(Number(count)).forEach(() => (direction === 'on' ? riders.push('rider') : riders.pop()));
    }
    return [riders.length];
  },

  'gap-after-changes': ({ text, numbers: [gap] }) => {
    const endGaps = range(5, 20).map((dogCount) => {
      const counts = { Cat: dogCount + gap, Dog: dogCount };
      for (const [, name, action, count] of text.matchAll(/(\w+) (bakes|eats) (\d+)/g)) {
        counts[name] += action === 'bakes' ? Number(count) : -Number(count);
      }
      return counts.Cat - counts.Dog;
    });
    return uniq(endGaps);
  },
});
