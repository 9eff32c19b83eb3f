import { chunk, sum, sumBy } from 'es-toolkit';

import { arrangeRow } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import { centerShapes, getHeight, getWidth, scaleShapes, stackVertically, type Shape } from '../../../scene';
import type { TallyRow } from './tally';

const ROW_CENTER_X = 62;
const ROW_WIDTH = 132;
const MAX_HEIGHT = 186;
const SHAPE_GAP = 3;
const ROW_GAP = 7;
/** Keeps the badges of neighbouring rows apart. */
const MIN_ROW_PITCH = 25;
const MAX_SCALE = 0.5;
const SCALE_STEP = 0.02;

/** Splits shapes evenly into the fewest lines that fit ROW_WIDTH at this scale. */
function wrapShapes(shapes: readonly Shape[], scale: number, lineCount = 1): Shape[][] {
  const lines = chunk(shapes, Math.ceil(shapes.length / lineCount));
  const lineWidths = lines.map(
    (line) => scale * sumBy(line, (shape) => getWidth(shape.localBounds)) + (line.length - 1) * SHAPE_GAP,
  );
  return Math.max(...lineWidths) <= ROW_WIDTH ? lines : wrapShapes(shapes, scale, lineCount + 1);
}

function getRowPitch(shapes: readonly Shape[], scale: number): number {
  const lineHeights = wrapShapes(shapes, scale).map(
    (line) => scale * Math.max(...line.map((shape) => getHeight(shape.localBounds))),
  );
  return Math.max(MIN_ROW_PITCH, sum(lineHeights) + (lineHeights.length - 1) * SHAPE_GAP + ROW_GAP);
}

/** Returns the largest scale, up to maxScale, at which the rows fit MAX_HEIGHT. */
function findScale(shapeRows: readonly Shape[][], maxScale: number): number {
  const height = sumBy(shapeRows, (shapes) => getRowPitch(shapes, maxScale));
  return height <= MAX_HEIGHT ? maxScale : findScale(shapeRows, maxScale - SCALE_STEP);
}

/** Positions copies of the shapes at one scale, in rows centred on y = 0. A wide row wraps onto more lines. */
export function arrangeTallyRows(shapeRows: readonly Shape[][]): Pick<TallyRow, 'y' | 'talliedShapes'>[] {
  const scale = findScale(shapeRows, MAX_SCALE);
  const pitches = shapeRows.map((shapes) => getRowPitch(shapes, scale));
  return shapeRows.map((shapes, rowIndex) => {
    const y = sum(pitches.slice(0, rowIndex)) + (getItem(pitches, rowIndex) - sum(pitches)) / 2;
    const lines = wrapShapes(shapes, scale).map((line) => arrangeRow(scaleShapes(line, scale), SHAPE_GAP));
    return { y, talliedShapes: centerShapes(stackVertically(lines, SHAPE_GAP), { x: ROW_CENTER_X, y }) };
  });
}
