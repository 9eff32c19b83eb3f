import { findUpNext } from './up-next';

function createEntry(id, lessonWatched, starCount) {
  return { topic: { id }, lessonWatched, starCount };
}

it('suggests the unfinished set before an earlier topic', () => {
  const course = [createEntry('a', false, 0), createEntry('b', false, 0)];
  expect(findUpNext(course, 'b')).toEqual({ topic: { id: 'b' }, action: 'continue' });
});

it('suggests practice for a watched topic without a star', () => {
  const course = [createEntry('a', true, 0), createEntry('b', false, 0)];
  expect(findUpNext(course, null)).toEqual({ topic: { id: 'a' }, action: 'practise' });
});

it('suggests the next lesson after the first star', () => {
  const course = [createEntry('a', true, 1), createEntry('b', false, 0)];
  expect(findUpNext(course, null)).toEqual({ topic: { id: 'b' }, action: 'lesson' });
});

it('suggests the first topic below three stars when every topic has one', () => {
  const course = [createEntry('a', true, 3), createEntry('b', true, 2)];
  expect(findUpNext(course, null)).toEqual({ topic: { id: 'b' }, action: 'practise' });
});

it('returns null when every topic has three stars', () => {
  expect(findUpNext([createEntry('a', true, 3)], null)).toBeNull();
});
