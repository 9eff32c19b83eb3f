import { z } from 'zod';

import {
  certificateSchema,
  lessonSchema,
  templateRecordSchema,
  topicSchema,
  unitSchema,
  type Catalog,
} from './content-schema';

type ContentFile = Record<keyof Catalog, readonly unknown[]>;

function parseRecords<Output>(file: ContentFile, key: keyof Catalog, schema: z.ZodType<Output>): Output[] {
  return file[key].flatMap((record, index) => {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];
    console.warn(`Skipped invalid content record ${key}[${index}]: ${z.prettifyError(result.error)}`);
    return [];
  });
}

/** Validates each record separately. An invalid record, or a topic without a valid unit, is logged and skipped. */
export function parseCatalog(file: ContentFile): Catalog {
  const units = parseRecords(file, 'units', unitSchema);
  const unitTopicSchema = topicSchema.extend({ unitId: z.enum(units.map((unit) => unit.id)) });
  const templates = parseRecords(file, 'templates', templateRecordSchema);
  const validTemplateIds = new Set(templates.map((template) => template.id));
  return {
    units,
    topics: parseRecords(file, 'topics', unitTopicSchema).map((topic) => ({
      ...topic,
      templateIds: topic.templateIds.filter((templateId) => validTemplateIds.has(templateId)),
    })),
    lessons: parseRecords(file, 'lessons', lessonSchema),
    templates,
    certificates: parseRecords(file, 'certificates', certificateSchema),
  };
}
