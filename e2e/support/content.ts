import { catalog } from '../../src/content/catalog';
import { loadQuestion, loadTopicTemplates } from '../../src/content/templates';
import { drawQuestions } from '../../src/domain/draw-questions';
import type { PreparedQuestion } from '../../src/domain/prepare-question';
import { createRandom } from '../../src/domain/random';
import type { SetQuestion } from '../../src/domain/records';

export function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`assets/content.json has no record with id "${id}"`);
  return item;
}

/** The topic under test. Its id is permanent, and all of its templates take a number. */
export const TOPIC = getById(catalog.topics, 'queue-positions');
export const LESSON = getById(catalog.lessons, TOPIC.lessonId);

export function getQuestion(stored: SetQuestion): PreparedQuestion {
  const question = loadQuestion(stored);
  if (!question) throw new Error(`Template ${stored.templateId} rejects ${JSON.stringify(stored.params)}`);
  return question;
}

/** Returns one question for each template of the topic. The result is deterministic. */
export function drawTopicQuestions(topicId: string): SetQuestion[] {
  const templates = loadTopicTemplates(topicId);
  return drawQuestions(templates, {}, templates.length, createRandom(1));
}

/** Searches in course order, and loads no topic after the first match. Throws when there is none. */
export function findQuestion(predicate: (question: PreparedQuestion) => boolean): SetQuestion {
  for (const topic of catalog.topics) {
    const match = drawTopicQuestions(topic.id).find((stored) => predicate(getQuestion(stored)));
    if (match) return match;
  }
  throw new Error(`No template in assets/content.json matches the predicate ${predicate}`);
}

export function hasPictureChoices({ choices }: PreparedQuestion): boolean {
  return choices !== null && choices.some(({ shapes }) => shapes);
}

export function hasTextChoices(question: PreparedQuestion): boolean {
  return question.choices !== null && !hasPictureChoices(question);
}
