import { range } from 'es-toolkit';

import { getTopicProgress } from './mastery';

it.each([
  { masteredCount: 0, templateCount: 0, lessonWatched: true, starCount: 0 },
  { masteredCount: 2, templateCount: 8, lessonWatched: true, starCount: 0 },
  { masteredCount: 2, templateCount: 6, lessonWatched: false, starCount: 1 },
  { masteredCount: 5, templateCount: 8, lessonWatched: true, starCount: 1 },
  { masteredCount: 4, templateCount: 6, lessonWatched: false, starCount: 2 },
  { masteredCount: 7, templateCount: 8, lessonWatched: true, starCount: 2 },
  { masteredCount: 8, templateCount: 8, lessonWatched: false, starCount: 2 },
  { masteredCount: 8, templateCount: 8, lessonWatched: true, starCount: 3 },
])(
  'gives $starCount stars for $masteredCount of $templateCount with lessonWatched $lessonWatched',
  (expected) => {
    const templateIds = range(expected.templateCount).map(String);
    const stats = Object.fromEntries(range(expected.masteredCount).map((id) => [id, { state: 'mastered' }]));
    expect(getTopicProgress(templateIds, stats, expected.lessonWatched)).toEqual(expected);
  },
);

it('ignores stats of templates outside templateIds', () => {
  expect(getTopicProgress(['current'], { removed: { state: 'mastered' } }, true).starCount).toBe(0);
});
