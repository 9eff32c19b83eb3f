import { CERTIFICATES } from '../../src/content/certificates';
import type { Catalog } from '../../src/content/content-schema';
import { COURSE } from '../../src/content/course';
import { readBuildRecord } from './build-record';

/** Returns the contents of assets/content.json: each topic of the course whose media has been built. */
export function buildCatalog(): Catalog {
  const entries = COURSE.flatMap((unit) =>
    unit.topics.flatMap((outline) => {
      const record = readBuildRecord(outline.id);
      return record ? [{ unitId: unit.id, outline, record }] : [];
    }),
  );
  const units = COURSE.map(({ id, title, backdropId }, index) => ({
    id,
    order: index + 1,
    title,
    backdropId,
  }));
  return {
    units: units.filter((unit) => entries.some((entry) => entry.unitId === unit.id)),
    topics: entries.map(({ unitId, outline, record }, index) => ({
      ...outline,
      unitId,
      order: index + 1,
      lessonId: record.lesson.id,
      templateIds: record.templates.map((template) => template.id),
    })),
    lessons: entries.map(({ record }) => record.lesson),
    templates: entries.flatMap(({ record }) => record.templates),
    certificates: CERTIFICATES,
  };
}
