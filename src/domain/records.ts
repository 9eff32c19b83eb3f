import { z } from 'zod';

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const paramsSchema = z.record(z.string(), z.int());

export const countSchema = z.int().nonnegative();

export const profileSchema = z.object({
  nickname: z.string().min(1),
  soundOn: z.boolean(),
  autoReadOn: z.boolean(),
  captionsOn: z.boolean(),
  coins: countSchema,
  coinsEarnedTotal: countSchema,
  /** Null until first run is complete. */
  createdAt: timestampSchema.nullable(),
});

export const lessonProgressSchema = z.object({
  lessonId: idSchema,
  watched: z.boolean(),
  lastPositionSec: z.number().nonnegative(),
  /** The cue whose overlay was showing when the position was stored. */
  pausedCueId: idSchema.nullable(),
  watchedAt: timestampSchema.nullable(),
});

/** What a set draws its questions from. */
const setScopeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('topic'), topicId: idSchema }),
  z.object({ kind: z.literal('review') }),
  z.object({ kind: z.literal('challenge'), unitId: idSchema }),
]);

export const attemptSchema = z.object({
  id: idSchema,
  /** Zero-based sequence number, and the attempt's key in the attempt log. */
  index: countSchema,
  setId: idSchema,
  questionIndex: countSchema,
  templateId: idSchema,
  topicId: idSchema,
  params: paramsSchema,
  /** Display order of the choices. Null for a number question. */
  choiceIds: z.array(idSchema).nullable(),
  /** A decimal integer or a choice id. Empty after giving up. */
  givenAnswer: z.string(),
  correct: z.boolean(),
  hintUsed: z.boolean(),
  coins: countSchema,
  answeredAt: timestampSchema,
  /** The device's calendar date at answeredAt. A later change of time zone does not move it. */
  localDate: z.iso.date(),
  /** Present on the last attempt of a set, so that one write stores both the answer and the final score. */
  completedSet: z.object({ scope: setScopeSchema, correctCount: countSchema }).optional(),
});

export const templateStatSchema = z.object({
  templateId: idSchema,
  tries: countSchema,
  correctCount: countSchema,
  /** Consecutive correct answers without a hint. */
  consecutiveCorrectCount: countSchema,
  lastCorrect: z.boolean().nullable(),
  lastAt: timestampSchema.nullable(),
  lastParams: paramsSchema.nullable(),
  state: z.enum(['new', 'struggling', 'wrong', 'learning', 'mastered']),
});

export const topicStatSchema = z.object({
  attemptCount: countSchema,
  correctCount: countSchema,
  hintCount: countSchema,
  /** Attempt.index of the latest wrong attempts, oldest first. */
  missedAttemptIndexes: z.array(countSchema),
});

export const certificateClaimSchema = z.object({
  certificateId: idSchema,
  claimedAt: timestampSchema,
  nicknameAtClaim: z.string().min(1),
  /** The price paid, so that recovery can rebuild the balance. */
  cost: countSchema,
});

const questionResultSchema = attemptSchema.pick({ givenAnswer: true, correct: true, coins: true });

const setQuestionSchema = attemptSchema
  .pick({ templateId: true, params: true, choiceIds: true, hintUsed: true })
  .extend({ result: questionResultSchema.nullable() });

export const practiceSetSchema = z
  .object({
    id: idSchema,
    scope: setScopeSchema,
    startedAt: timestampSchema,
    /** The stars of the topic, or of the whole course for any other scope. */
    initialStarCount: countSchema,
    questions: z.array(setQuestionSchema).min(1),
    /** Equals questions.length on the summary. */
    questionIndex: countSchema,
  })
  .refine((set) => set.questionIndex <= set.questions.length, 'questionIndex exceeds questions.length');

export type Profile = z.infer<typeof profileSchema>;
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type TemplateStat = z.infer<typeof templateStatSchema>;
export type TemplateState = TemplateStat['state'];
/** Keyed by template id. A template without an entry is new. */
export type TemplateStats = Record<string, TemplateStat>;
export type TopicStat = z.infer<typeof topicStatSchema>;
export type CertificateClaim = z.infer<typeof certificateClaimSchema>;
export type QuestionResult = z.infer<typeof questionResultSchema>;
export type SetQuestion = z.infer<typeof setQuestionSchema>;
export type SetScope = z.infer<typeof setScopeSchema>;
export type PracticeSet = z.infer<typeof practiceSetSchema>;
