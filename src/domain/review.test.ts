import { range } from 'es-toolkit';

import { createTemplateStats } from '../../test/fixtures/records';
import { isReviewDue, selectReviewTemplateIds } from './review';

const TODAY = '2027-04-10';
const TEMPLATE_IDS = ['a', 'b', 'c'].flatMap((topicId) => range(6).map((index) => `${topicId}/${index}`));

function createStat(state, ageDays, consecutiveCorrectCount = 0) {
  return { state, consecutiveCorrectCount, lastAt: new Date(2027, 3, 10 - ageDays, 23, 59).toISOString() };
}

function selectIds(statsById, templateIds = TEMPLATE_IDS) {
  return selectReviewTemplateIds(templateIds, createTemplateStats(statsById), TODAY);
}

describe('isReviewDue', () => {
  const isDue = (statsById) => isReviewDue(TEMPLATE_IDS, createTemplateStats(statsById), TODAY);

  it.each([
    ['wrong', 0, 1],
    ['struggling', 0, 1],
    ['learning', 1, 1],
    ['mastered', 0, 3],
    ['mastered', 2, 3],
    ['mastered', 3, 7],
    ['mastered', 4, 21],
    ['mastered', 5, 60],
    ['mastered', 9, 60],
  ])('makes a %s template with count %i due after %i calendar days', (state, count, intervalDays) => {
    const firstDueAge = range(100).find((ageDays) => isDue({ 'a/0': createStat(state, ageDays, count) }));
    expect(firstDueAge).toBe(intervalDays);
  });

  it.each([
    ['no attempts', {}],
    ['a removed template', { 'removed/0': createStat('learning', 9) }],
    ['a lastAt in the future', { 'a/0': createStat('learning', -9) }],
  ])('is false for %s', (_description, statsById) => {
    expect(isDue(statsById)).toBe(false);
  });
});

describe('selectReviewTemplateIds', () => {
  it('returns no ids without attempts', () => {
    expect(selectIds({})).toEqual([]);
  });

  it('selects two wrong or struggling templates, then the most overdue', () => {
    const selectedIds = selectIds({
      'a/0': createStat('wrong', 1),
      'b/0': createStat('struggling', 3),
      'c/0': createStat('wrong', 2),
      'a/1': createStat('mastered', 22, 4),
      'a/2': createStat('learning', 4),
      'b/1': createStat('learning', 9),
      'c/1': createStat('mastered', 8, 2),
    });
    expect(selectedIds).toEqual(['b/0', 'c/0', 'b/1', 'c/1', 'a/2']);
  });

  it('fills from the least recently practised when fewer than 5 are due', () => {
    const selectedIds = selectIds({
      'a/0': createStat('learning', 0),
      'a/1': createStat('learning', 1),
      'b/0': createStat('mastered', 2, 2),
      'b/1': createStat('mastered', 30, 5),
      'c/0': createStat('mastered', 6, 3),
      'c/1': createStat('mastered', 10, 4),
    });
    expect(selectedIds).toEqual(['a/1', 'b/1', 'c/1', 'c/0', 'b/0']);
  });

  it('takes two templates from a topic while other topics are due', () => {
    const stats = Object.fromEntries(
      TEMPLATE_IDS.map((id, index) => [id, createStat('learning', 30 - index)]),
    );
    expect(selectIds(stats)).toEqual(['a/0', 'a/1', 'b/0', 'b/1', 'c/0']);
  });

  it('fills from further wrong templates, then from new ones of practised topics', () => {
    const stats = {
      'b/3': createStat('wrong', 3),
      'b/4': createStat('wrong', 2),
      'b/5': createStat('wrong', 1),
    };
    expect(selectIds(stats)).toEqual(['b/3', 'b/4', 'b/5', 'b/0', 'b/1']);
  });

  it('repeats templates when the practised topics have fewer than 5', () => {
    expect(selectIds({ 'a/1': createStat('learning', 1) }, ['a/0', 'a/1', 'b/0'])).toEqual([
      'a/1',
      'a/0',
      'a/1',
      'a/0',
      'a/1',
    ]);
  });
});
