import { mapValues, without } from 'es-toolkit';

import { getItem } from './lists';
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

interface TemplateSource {
  templateIds: readonly string[];
  /** Returns the ids to ask, in order. */
  selectIds: (candidateIds: readonly string[]) => string[];
  /** Called for selected ids only. */
  loadTemplate: (templateId: string) => Template;
}

/** Returns one question for each selected id. A template that throws is logged, and selection repeats without it. */
export function drawFromSource(source: TemplateSource, stats: TemplateStats, random: Random): SetQuestion[] {
  const { templateIds, selectIds, loadTemplate } = source;
  const previousParamsById = mapValues(stats, (stat) => stat.lastParams);
  const questions: SetQuestion[] = [];
  for (const templateId of selectIds(templateIds)) {
    try {
      const question = drawQuestion(loadTemplate(templateId), previousParamsById[templateId] ?? null, random);
      previousParamsById[templateId] = question.params;
      questions.push(question);
    } catch (error) {
      console.warn(`Skipped template ${templateId}: ${String(error)}`);
      return drawFromSource({ ...source, templateIds: without(templateIds, templateId) }, stats, random);
    }
  }
  return questions;
}

/** Returns `count` questions from the templates of one topic, or none when no template works. */
export function drawQuestions(
  templates: readonly Template[],
  stats: TemplateStats,
  count: number,
  random: Random,
): SetQuestion[] {
  const templateIds = templates.map(({ id }) => id);
  const source: TemplateSource = {
    templateIds,
    selectIds: (candidateIds) => {
      const candidates = templates.filter(({ id }) => candidateIds.includes(id));
      return selectTemplates(candidates, stats, count, random).map(({ id }) => id);
    },
    loadTemplate: (templateId) => getItem(templates, templateIds.indexOf(templateId)),
  };
  return drawFromSource(source, stats, random);
}
