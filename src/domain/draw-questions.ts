import { mapValues, without } from 'es-toolkit';

import { generateParams } from './params';
import { prepareQuestion } from './prepare-question';
import { shuffleItems, type Random } from './random';
import type { SetQuestion, TemplateStats } from './records';
import { selectTemplates } from './selection';
import type { Params, Template } from './template';

function drawQuestion(template: Template, previousParams: Params | null, random: Random): SetQuestion {
  const params = generateParams(template, random, previousParams);
  const { choices } = template.createQuestion(params);
  const choiceIds = choices && shuffleItems(choices, random).map(({ id }) => id);
  // Evaluates every part, so that a faulty template throws here and not in the middle of the set.
  prepareQuestion(template, { params, choiceIds });
  return { templateId: template.id, params, choiceIds, hintUsed: false, result: null };
}

/** Returns `count` questions, or none when no template works. A template that throws is logged and skipped. */
export function drawQuestions(
  templates: readonly Template[],
  stats: TemplateStats,
  count: number,
  random: Random,
): SetQuestion[] {
  const previousParamsById = mapValues(stats, (stat) => stat.lastParams);
  const questions: SetQuestion[] = [];
  for (const template of selectTemplates(templates, stats, count, random)) {
    try {
      const question = drawQuestion(template, previousParamsById[template.id] ?? null, random);
      previousParamsById[template.id] = question.params;
      questions.push(question);
    } catch (error) {
      console.warn(`Skipped template ${template.id}: ${String(error)}`);
      return drawQuestions(without(templates, template), stats, count, random);
    }
  }
  return questions;
}
