import { countBy, range, uniq } from 'es-toolkit';

import { findMedal, selectChallengeTemplateIds } from './challenge';
import { getTemplateTopicId } from './practice-set';
import { createRandom } from './random';

const SEEDS = range(50);

function selectIds(topicCount, seed, templateCount = 8) {
  const templateIds = range(topicCount).flatMap((topicIndex) =>
    range(templateCount).map((index) => `topic-${topicIndex}/${index}`),
  );
  return selectChallengeTemplateIds(templateIds, createRandom(seed));
}

function listDifficulties(templateIds) {
  return templateIds.map((id) => Number(id.at(-1)));
}

it.each([
  [5, [2, 2, 2, 2, 2]],
  [3, [3, 3, 4]],
  [1, [10]],
  [0, []],
])('divides the questions among %i topics as %j', (topicCount, expectedCounts) => {
  expect(Object.values(countBy(selectIds(topicCount, 1), getTemplateTopicId)).sort()).toEqual(expectedCounts);
});

it('orders the questions from easy to hard', () => {
  for (const seed of SEEDS) {
    const difficulties = listDifficulties(selectIds(5, seed));
    expect(difficulties).toEqual([...difficulties].sort());
  }
});

it('draws half of the questions from the easier half of each topic', () => {
  for (const seed of SEEDS) {
    expect(listDifficulties(selectIds(5, seed)).filter((difficulty) => difficulty < 4)).toHaveLength(5);
  }
});

it('can select every template', () => {
  expect(uniq(SEEDS.flatMap((seed) => selectIds(5, seed)))).toHaveLength(40);
});

it('repeats the template of a topic that has only one', () => {
  expect(selectIds(5, 1, 1)).toHaveLength(10);
});

it.each([
  [0, undefined],
  [5, undefined],
  [6, 'bronze'],
  [7, 'bronze'],
  [8, 'silver'],
  [9, 'silver'],
  [10, 'gold'],
])('maps a correctCount of %i to the medal %s', (correctCount, expectedMedal) => {
  expect(findMedal(correctCount)).toBe(expectedMedal);
});
