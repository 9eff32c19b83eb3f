import { parseArgs } from 'node:util';

import { findParamsError } from '../../src/domain/params';
import { getTemplateTopicId } from '../../src/domain/practice-set';
import type { Template } from '../../src/domain/template';
import { stripMarks } from '../../src/scene';
import { runCommand, UsageError } from '../run-command';
import { drawQuestions, type DrawnQuestion } from './draw-questions';
import { parseIntegerOption, parseParamsOption } from './parse-options';
import { listTopicIds, resolveTemplates } from './topic-sources';

function formatQuestion(template: Template, { params, question }: DrawnQuestion): string {
  return JSON.stringify({
    templateId: template.id,
    topicId: getTemplateTopicId(template.id),
    kind: template.kind,
    params,
    text: stripMarks([question.text, ...question.clues].join('\n')),
    picture: question.picture?.description ?? null,
    choices: question.choices?.map(({ id, label }) => ({ id, label: stripMarks(label) })) ?? null,
    answer: template.kind === 'number' ? Number(question.answer) : question.answer,
    hint: question.buildHint().map((step) => stripMarks(step.text)),
    explanation: question.buildExplanation().map((step) => stripMarks(step.text)),
  });
}

/** Prints one JSON line per question for the given topic or template ids, or for all templates. */
function printContent(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      count: { type: 'string', default: '1' },
      seed: { type: 'string', default: '1' },
      params: { type: 'string' },
    },
  });
  const count = parseIntegerOption('count', values.count, 1);
  const seed = parseIntegerOption('seed', values.seed, 0);
  const params = values.params === undefined ? undefined : parseParamsOption(values.params);
  const templates = (positionals.length > 0 ? positionals : listTopicIds()).flatMap(resolveTemplates);
  for (const template of templates) {
    const paramsError = params && findParamsError(template, params);
    if (paramsError) throw new UsageError(paramsError);
  }
  for (const template of templates) {
    for (const drawn of drawQuestions(template, { count, seed, params })) {
      console.log(formatQuestion(template, drawn));
    }
  }
}

void runCommand(printContent);
