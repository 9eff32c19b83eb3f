import { range } from 'es-toolkit';

import { buildUnitSections } from './unit-sections';

const course = range(5).map((index) => ({ topic: { id: `topic-${index}`, unitId: 'first' }, starCount: 1 }));

describe('buildUnitSections', () => {
  it('splits the topics of a unit into rows of columnCount', () => {
    const [section] = buildUnitSections([{ id: 'first' }], course, 2);

    expect(section.data.map(({ entries }) => entries.length)).toEqual([2, 2, 1]);
  });

  it('omits a unit without topics', () => {
    const sections = buildUnitSections([{ id: 'first' }, { id: 'empty' }], course, 2);

    expect(sections.map(({ key }) => key)).toEqual(['first']);
  });
});
