import contentFile from '../../assets/content.json';
import type { Catalog, Certificate, Lesson, TemplateRecord, Topic, Unit } from './content-schema';
import { parseCatalog } from './parse-catalog';

export const catalog: Catalog = parseCatalog(contentFile);

export function findUnit(unitId: string): Unit | undefined {
  return catalog.units.find((unit) => unit.id === unitId);
}

export function findTopic(topicId: string): Topic | undefined {
  return catalog.topics.find((topic) => topic.id === topicId);
}

export function findLesson(lessonId: string): Lesson | undefined {
  return catalog.lessons.find((lesson) => lesson.id === lessonId);
}

export function findTemplateRecord(templateId: string): TemplateRecord | undefined {
  return catalog.templates.find((template) => template.id === templateId);
}

export function findCertificate(certificateId: string): Certificate | undefined {
  return catalog.certificates.find((certificate) => certificate.id === certificateId);
}
