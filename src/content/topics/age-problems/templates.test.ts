import { range, sumBy, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listOrderedSplits } from '../../../../test/exhaustive-search';
import { templates } from './templates';

const ALL_YEARS = range(1, 50);
const ALL_AGE_PAIRS = ALL_YEARS.flatMap((first) => ALL_YEARS.map((second) => ({ first, second })));

describeSolvers(templates, {
  'age-across-years': ({ numbers: [yearsAgo, pastAge, yearsAhead] }) =>
    ALL_YEARS.filter((age) => age - yearsAgo === pastAge).map((age) => age + yearsAhead),

  'gap-years-later': ({ numbers: [olderAge, youngerAge, yearCount] }) =>
    ALL_YEARS.filter((gap) => youngerAge + yearCount + gap === olderAge + yearCount),

  'age-when-other-reaches': ({ text, numbers: [bearAge, rabbitAge, targetAge] }) => {
    const ages = { Bear: bearAge, Rabbit: rabbitAge };
    const [, askedName, knownName] = text.match(/will (\w+) be when (\w+) is/);
    return ALL_YEARS.filter((yearCount) => ages[knownName] + yearCount === targetAge).map(
      (yearCount) => ages[askedName] + yearCount,
    );
  },

  'total-years-later': ({ text, numbers: [total, yearCount] }) => {
    const names = text.match(/ages of (.*?) add/)[1].split(/, | and /);
    return uniq(
      listOrderedSplits(total, names.length, 1).map((ages) => sumBy(ages, (age) => age + yearCount)),
    );
  },

  'years-until-total': ({ numbers: [firstAge, secondAge, total] }) =>
    ALL_YEARS.filter((yearCount) => sumBy([firstAge, secondAge], (age) => age + yearCount) === total),

  'gap-across-years': ({ numbers: [yearsAgo, pastAge, yearsAhead, futureAge] }) =>
    ALL_AGE_PAIRS.filter(
      ({ first, second }) => first - yearsAgo === pastAge && second + yearsAhead === futureAge,
    ).map(({ first, second }) => first - second),

  'age-from-future-total': ({ numbers: [gap, yearCount, total] }) =>
    ALL_AGE_PAIRS.filter(({ first, second }) => first === second + gap)
      .filter(({ first, second }) => sumBy([first, second], (age) => age + yearCount) === total)
      .map(({ second }) => second),

  'years-to-multiple': ({ text, numbers: [olderAge, youngerAge, multiplier] }) => {
    const sign = text.includes('ago') ? -1 : 1;
    return ALL_YEARS.filter(
      (yearCount) => olderAge + sign * yearCount === multiplier * (youngerAge + sign * yearCount),
    );
  },
});
