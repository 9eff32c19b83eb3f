import { chunk, range, sum, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { parseNumbers } from '../../../../test/read-question';
import { templates } from './templates';

const WEIGHTS = [-1, 0, 1, 2];
const CORNER_WEIGHTS = WEIGHTS.flatMap((top) =>
  WEIGHTS.flatMap((left) => WEIGHTS.map((right) => [top, left, right])),
);
// Rules such as "left − 3": one corner plus a constant.
const OFFSET_RULE_WEIGHTS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

function listDifferences(terms) {
  return terms.slice(1).map((term, index) => term - terms[index]);
}

function isArithmetic(terms) {
  return uniq(listDifferences(terms)).length === 1;
}

// Every sequence is tested against every rule, so a sequence with two readings fails.
const RULES = [
  isArithmetic,
  (terms) => isArithmetic(listDifferences(terms)),
  (terms) => uniq(terms.slice(1).map((term, index) => term / terms[index])).length === 1,
  (terms) => [0, 1].every((parity) => isArithmetic(terms.filter((_, index) => index % 2 === parity))),
  (terms) => terms.slice(2).every((term, index) => term === terms[index] + terms[index + 1]),
];

function findMissingTerms({ question }) {
  const labels = question.picture.description.match(/\d+|gap/g);
  return range(200).filter((candidate) => {
    const terms = labels.map((label) => (label === 'gap' ? candidate : Number(label)));
    return RULES.some((matchesRule) => matchesRule(terms));
  });
}

function computeWeightedSum(weights, triangle) {
  return sum(weights.map((weight, index) => weight * triangle[index]));
}

function findMissingCenters({ question }) {
  const [first, second, last] = chunk(parseNumbers(question.picture.description), 4);
  const rules = [
    ...CORNER_WEIGHTS.map((weights) => ({ weights, offset: 0 })),
    ...OFFSET_RULE_WEIGHTS.map((weights) => ({
      weights,
      offset: first[3] - computeWeightedSum(weights, first),
    })),
  ];
  return rules
    .filter(({ weights, offset }) =>
      [first, second].every((triangle) => computeWeightedSum(weights, triangle) + offset === triangle[3]),
    )
    .map(({ weights, offset }) => computeWeightedSum(weights, last) + offset);
}

describeSolvers(templates, {
  'equal-jumps': findMissingTerms,
  'growing-jumps': findMissingTerms,
  'double-or-half': findMissingTerms,
  'alternating-jumps': findMissingTerms,
  'interleaved-sequences': findMissingTerms,
  'sum-of-previous-two': findMissingTerms,
  'number-triangles': findMissingCenters,

  'growing-total': ({ numbers: [firstCount, growth, dayCount] }) => {
    const counts = [firstCount];
    while (counts.length < dayCount) counts.push(counts.at(-1) + growth);
    return [sum(counts)];
  },
});
