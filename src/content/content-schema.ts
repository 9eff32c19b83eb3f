import { z } from 'zod';

import { BACKDROP_IDS } from '../art/backdrop-ids';
import { CERTIFICATE_ART_IDS } from '../art/certificate-art-ids';
import { TONES, type Tone } from '../scene/palette';

const idSchema = z.string().min(1);

export const unitSchema = z.object({
  id: idSchema,
  order: z.int().positive(),
  title: z.string(),
  backdropId: z.enum(BACKDROP_IDS),
});

export const topicSchema = z.object({
  id: idSchema,
  unitId: idSchema,
  order: z.int().positive(),
  title: z.string(),
  /** The mathematical name, for parents. */
  subject: z.string(),
  /** One line for the child. */
  tagline: z.string(),
  /** One sentence for parents that states the method. */
  idea: z.string().min(1),
  /** One sentence for parents that states the most common error. */
  classicMistake: z.string().min(1),
  /** Background colour of the tile picture. */
  tone: z.enum(Object.keys(TONES) as Tone[]),
  lessonId: idSchema,
  /** Ordered from easy to hard. */
  templateIds: z.array(idSchema),
});

export const lessonSchema = z.object({
  id: idSchema,
  topicId: idSchema,
  /** Relative to assets/. */
  videoAsset: z.string(),
  durationSec: z.int().positive(),
  exampleCues: z.array(z.object({ id: idSchema, atSec: z.number().positive() })),
});

export const templateRecordSchema = z.object({
  id: idSchema,
  topicId: idSchema,
  title: z.string(),
  kind: z.enum(['number', 'choice']),
  params: z.array(z.object({ name: z.string(), min: z.int(), max: z.int() })),
});

export const certificateSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  cost: z.int().positive(),
  /** Key of the certificate's drawing in src/art. */
  artAsset: z.enum(CERTIFICATE_ART_IDS),
});

/** The contents of assets/topics/<topic-id>/captions.json. */
export const captionsSchema = z.array(z.object({ startSec: z.number(), text: z.string() }));

export type Unit = z.infer<typeof unitSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type TemplateRecord = z.infer<typeof templateRecordSchema>;
export type Certificate = z.infer<typeof certificateSchema>;
export type Caption = z.infer<typeof captionsSchema>[number];

/** The contents of assets/content.json. */
export interface Catalog {
  units: Unit[];
  topics: Topic[];
  lessons: Lesson[];
  templates: TemplateRecord[];
  certificates: Certificate[];
}
