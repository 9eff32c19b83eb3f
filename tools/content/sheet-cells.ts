import { createCanvas } from '@napi-rs/canvas';

import { buildChoiceCards } from '../../src/diagrams/choice-cards';
import type { Question } from '../../src/domain/template';
import { getBounds, LESSON_FRAME, listFrames, markTone, SCENE_WIDTH, stackVertically } from '../../src/scene';
import type { Shape, Step } from '../../src/scene';
import { estimateLessonTiming } from '../lesson/estimate-timing';
import { createFrameRenderer } from '../lesson/frame-renderer';
import { renderShapes } from '../render/render-shapes';
import type { SheetCell } from './contact-sheet';
import type { TopicSource } from './topic-sources';

const MARGIN = 5;

async function renderSceneCell(
  shapes: readonly Shape[],
  caption: string,
  pixelRatio: number,
): Promise<SheetCell> {
  const { top, bottom } = getBounds(shapes);
  const halfWidth = SCENE_WIDTH / 2 + MARGIN;
  const viewport = { left: -halfWidth, right: halfWidth, top: top - MARGIN, bottom: bottom + MARGIN };
  return { image: await renderShapes(shapes, viewport, pixelRatio), caption };
}

/** Renders the picture and the choices, captioned with the text and the clues. */
export function renderQuestionCell(question: Question, title: string, pixelRatio = 1): Promise<SheetCell> {
  const shapes = stackVertically([
    question.picture?.shapes ?? [],
    question.choices ? buildChoiceCards(question.choices) : [],
  ]);
  return renderSceneCell(
    shapes,
    [markTone('grey', title), question.text, ...question.clues].join('\n'),
    pixelRatio,
  );
}

/** One cell per step, or per frame of each step when includesFrames is set. */
export function renderStepCells(
  steps: readonly Step[],
  title: string,
  includesFrames: boolean,
): Promise<SheetCell[]> {
  const cells = steps.flatMap((step, index) => {
    const caption = `${markTone('grey', `${title} ${index + 1}:`)} ${step.text}`;
    return (includesFrames ? listFrames(step) : [step.shapes]).map((shapes) =>
      renderSceneCell(shapes, caption, 1),
    );
  });
  return Promise.all(cells);
}

/** The video frame at the end of each lesson step. */
export async function renderLessonCells({ lesson, backdropId }: TopicSource): Promise<SheetCell[]> {
  const steps = estimateLessonTiming(lesson);
  const renderer = await createFrameRenderer(steps, backdropId, []);
  return steps.map(({ step, timing }, index) => {
    const image = createCanvas(LESSON_FRAME.width, LESSON_FRAME.height);
    const context = image.getContext('2d');
    context.imageSmoothingQuality = 'medium';
    context.drawImage(renderer.renderFrame(timing.endSec - 0.001), 0, 0, image.width, image.height);
    return { image, caption: `${markTone('grey', `${index + 1}:`)} ${step.text}` };
  });
}
