import path from 'node:path';
import { parseArgs } from 'node:util';

import { chunk } from 'es-toolkit';

import { getTemplateTopicId } from '../../src/domain/practice-set';
import type { Template } from '../../src/domain/template';
import { renderTile } from '../media/render-tile';
import { OUTPUT_DIRECTORY } from '../paths';
import { runCommand, UsageError } from '../run-command';
import { findLessonFaults } from './checks/lesson-faults';
import { findTemplateFaults } from './checks/template-faults';
import { writeContactSheet, type SheetCell } from './contact-sheet';
import { drawQuestions } from './draw-questions';
import { formatMediaEstimate } from './media-estimate';
import { parseIntegerOption } from './parse-options';
import { findExtremeParams } from './sample-params';
import { renderLessonCells, renderQuestionCell, renderStepCells } from './sheet-cells';
import { loadTopicSource, resolveTemplates, type TopicSource } from './topic-sources';

const QUIZ_QUESTION_COUNT = 3;
const QUIZ_PIXEL_RATIO = 1.1;
const COLUMN_COUNTS = { template: 5, lesson: 6, quiz: 4 };
const ROWS_PER_PAGE = 2;

function getSheetPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, 'content', `${name}.png`);
}

/** Writes <name>-1.png, <name>-2.png and so on. */
async function writePagedSheets(name: string, cells: SheetCell[], columnCount: number): Promise<void> {
  for (const [pageIndex, pageCells] of chunk(cells, ROWS_PER_PAGE * columnCount).entries()) {
    await writeContactSheet(getSheetPath(`${name}-${pageIndex + 1}`), pageCells, columnCount);
  }
}

async function writeTemplateSheet(template: Template, includesFrames: boolean): Promise<void> {
  const cells: SheetCell[] = [];
  for (const params of findExtremeParams(template)) {
    const question = template.createQuestion(params);
    cells.push(await renderQuestionCell(question, 'QUESTION'));
    cells.push(...(await renderStepCells(question.buildHint(), 'Hint', includesFrames)));
    cells.push(...(await renderStepCells(question.buildExplanation(), 'Step', includesFrames)));
  }
  await writeContactSheet(getSheetPath(template.id), cells, COLUMN_COUNTS.template);
}

async function writeLessonSheets(topic: TopicSource): Promise<void> {
  const cells = [
    ...(await renderLessonCells(topic)),
    { image: await renderTile(topic.tile, 0.5), caption: 'Tile' },
  ];
  await writePagedSheets(`${topic.id}/lesson`, cells, COLUMN_COUNTS.lesson);
}

/** The questions of `content:print --count 3 --seed <seed>`, without their answers. */
async function writeQuizSheets(id: string, seed: number): Promise<void> {
  const questions = resolveTemplates(id).flatMap((template) =>
    drawQuestions(template, { count: QUIZ_QUESTION_COUNT, seed }),
  );
  const cells = questions.map(({ question }, index) =>
    renderQuestionCell(question, `QUESTION ${index + 1}`, QUIZ_PIXEL_RATIO),
  );
  await writePagedSheets(`${getTemplateTopicId(id)}/quiz`, await Promise.all(cells), COLUMN_COUNTS.quiz);
}

/** Writes the sheets of a topic or template, and returns its faults. */
async function writeSheets(id: string, includesFrames: boolean): Promise<string[]> {
  const templates = resolveTemplates(id);
  for (const template of templates) await writeTemplateSheet(template, includesFrames);
  const templateFaults = templates.flatMap(findTemplateFaults);
  if (id !== getTemplateTopicId(id)) return templateFaults;
  const topic = loadTopicSource(id);
  await writeLessonSheets(topic);
  if (templateFaults.length === 0) console.log(formatMediaEstimate(topic));
  return [...templateFaults, ...findLessonFaults(topic.lesson)];
}

async function previewContent(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { quiz: { type: 'string' }, frames: { type: 'boolean', default: false } },
  });
  if (positionals.length === 0) throw new UsageError('Expected at least one topic id or template id');
  for (const id of positionals) {
    if (values.quiz !== undefined) {
      await writeQuizSheets(id, parseIntegerOption('quiz', values.quiz, 0));
      continue;
    }
    for (const fault of await writeSheets(id, values.frames)) {
      console.error(`Fault: ${fault}`);
      process.exitCode = 1;
    }
  }
}

void runCommand(previewContent);
