import { mapValues, without } from 'es-toolkit';

import { getItem } from './lists';
import { generateParams } from './params';
import { assertAnswerable, prepareQuestion } from './prepare-question';
import { shuffleItems, type Random } from './random';
import type { SetQuestion, TemplateStats } from './records';
import { selectTemplates } from './selection';
import type { Params, Template } from './template';

function drawQuestion(template: Template, previousParams: Params | null, random: Random): SetQuestion {
  const params = generateParams(template, random, previousParams);
  const question = template.createQuestion(params);
  assertAnswerable(question);
  const choiceIds = question.choices && shuffleItems(question.choices, random).map(({ id }) => id);
  return { templateId: template.id, params, choiceIds, hintUsed: false, result: null };
}

interface TemplateSource {
  templateIds: readonly string[];
  /** Returns the ids to ask, in order. */
  selectIds: (candidateIds: readonly string[]) => string[];
  /** Called for selected ids only. */
  loadTemplate: (templateId: string) => Template;
}

/**
 * Returns one question for each selected id. A template that throws is logged, and selection repeats without it.
 * Hints and explanations are slow to build, so only those of the first question are evaluated.
 */
export function drawFromSource(source: TemplateSource, stats: TemplateStats, random: Random): SetQuestion[] {
  const { templateIds, selectIds, loadTemplate } = source;
  const previousParamsById = mapValues(stats, (stat) => stat.lastParams);
  const questions: SetQuestion[] = [];
  for (const templateId of selectIds(templateIds)) {
    try {
      const template = loadTemplate(templateId);
      const question = drawQuestion(template, previousParamsById[templateId] ?? null, random);
      if (questions.length === 0) prepareQuestion(template, question);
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
