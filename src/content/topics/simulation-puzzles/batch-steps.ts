import { buildCard } from '../../../diagrams/card';
import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createPath,
  getBounds,
  getWidth,
  stackVertically,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { buildBatch, buildTimers, type Batch } from './timed-items';

const MAX_BATCH_WIDTH = 222;
const MAX_BATCH_SCALE = 0.9;
const BATCH_X = -48;
const CAPTION_X = 114;
const ROW_GAP = 6;

/** One row for each batch, with captions[index] on a card to its right. A line separates batches[0] from the rest. */
export function buildBatchRows(batches: readonly Batch[], captions: readonly string[]): Shape[] {
  const groups = batches.map((batch) => createGroup({ id: batch.id, children: buildBatch(batch) }));
  const scale = Math.min(MAX_BATCH_SCALE, MAX_BATCH_WIDTH / getWidth(getBounds(groups)));
  const rows = batches.map(({ id, tone }, index) => [
    { ...getItem(groups, index), x: BATCH_X, y: 0, scaleX: scale, scaleY: scale },
    buildCard({
      id: `${id}-card`,
      text: getItem(captions, index),
      tone,
      x: CAPTION_X,
      height: 38,
      width: 86,
    }),
  ]);
  const divider = createPath({
    id: 'divider',
    data: 'M-158 0H158',
    stroke: TONES.grey.bright,
    strokeWidth: 2,
  });
  return stackVertically([getItem(rows, 0), [divider], ...rows.slice(1)], ROW_GAP);
}

export function buildTimeCards(batches: readonly Batch[], durationMin: number | string): Shape[] {
  const cards = batches.map(({ id, tone }) =>
    buildCard({ id: `${id}-time`, text: `${durationMin} min`, tone, height: 40, width: 96 }),
  );
  return translateShapes(arrangeRow(cards), { y: 40 });
}

/** The timers run, the items are done, and the last of timeCards enters. */
export function buildRunStep(text: string, batch: Batch, timeCards: readonly Shape[]): Step {
  const fixedShapes = [...buildBatch(batch), ...timeCards.slice(0, -1)];
  const elapsedTimers = buildTimers(batch, true);
  return {
    text,
    frames: [
      [...fixedShapes, ...buildTimers(batch)],
      [...fixedShapes, ...elapsedTimers],
    ],
    shapes: [...buildBatch(batch, true), ...timeCards, ...elapsedTimers],
  };
}

export function buildSampleStep(sample: Batch, durationMin: number, conclusion: string): Step {
  const text = `The ${sample.story.noun} start together and finish together. ${conclusion}`;
  return buildRunStep(text, sample, buildTimeCards([sample], durationMin));
}
