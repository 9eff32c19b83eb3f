import { chunk } from 'es-toolkit';

import type { Choice } from '../domain/template';
import {
  centerShapes,
  createGroup,
  createLabel,
  createRect,
  getBounds,
  getHeight,
  getWidth,
  scaleShapes,
  SCENE_WIDTH,
  stackVertically,
  TONES,
  WHITE,
} from '../scene';
import type { Shape } from '../scene';
import { arrangeRow } from './token-row';

const GAP = 6;
const PADDING = 7;
/** The choices share one row when that leaves them at least this fraction of their size. */
const MIN_PICTURE_SCALE = 0.55;
const MIN_TEXT_SCALE = 0.8;

function getCardWidth(columnCount: number): number {
  return (SCENE_WIDTH - (columnCount - 1) * GAP) / columnCount - 3;
}

/** Draws a question's choices within a scene, each as one card with the id `choice-${choice.id}`. */
export function buildChoiceCards(choices: readonly Choice[]): Shape[] {
  const contents = choices.map(({ id, label, shapes }) => ({
    id: `choice-${id}`,
    shapes: centerShapes(shapes ?? [createLabel({ id: 'text', text: label })]),
  }));
  const contentBounds = getBounds(contents.flatMap((content) => content.shapes));
  const minScale = choices.some((choice) => choice.shapes) ? MIN_PICTURE_SCALE : MIN_TEXT_SCALE;

  function getScale(columnCount: number): number {
    return Math.min(1, (getCardWidth(columnCount) - 2 * PADDING) / getWidth(contentBounds));
  }

  const columnCount = [choices.length, 2].find((count) => getScale(count) >= minScale) ?? 1;
  const scale = getScale(columnCount);
  const size = { width: getCardWidth(columnCount), height: getHeight(contentBounds) * scale + 2 * PADDING };
  const face = createRect({
    id: 'card',
    ...size,
    radius: 12,
    fill: WHITE,
    stroke: TONES.grey.bright,
    strokeWidth: 2,
  });
  const cards = contents.map(({ id, shapes }) =>
    createGroup({ id, children: [face, ...scaleShapes(shapes, scale)] }),
  );
  const rows = chunk(cards, columnCount).map((row) => arrangeRow(row, GAP));
  return stackVertically(rows, GAP);
}
