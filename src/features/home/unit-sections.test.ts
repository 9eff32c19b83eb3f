import { range } from 'es-toolkit';

import { buildUnitSections } from './unit-sections';

const topics = range(5).map((index) => ({ id: `topic-${index}`, unitId: 'first' }));

describe('buildUnitSections', () => {
  it('splits the topics and the challenge of a unit into rows of columnCount', () => {
    const [section] = buildUnitSections([{ id: 'first' }], topics, 2);

    expect(section.data.map(({ entries }) => entries.length)).toEqual([2, 2, 2]);
  });

  it('ends a unit with its challenge', () => {
    const [section] = buildUnitSections([{ id: 'first' }], topics, 3);

    expect(section.data.at(-1).entries.at(-1)).toBe('challenge');
  });

  it('omits a unit without topics', () => {
    const sections = buildUnitSections([{ id: 'first' }, { id: 'empty' }], topics, 2);

    expect(sections.map(({ key }) => key)).toEqual(['first']);
  });
});
