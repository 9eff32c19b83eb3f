import { combinations, uniq } from 'es-toolkit';

import {
  DIMMED_OPACITY,
  doBoundsOverlap,
  findWordIndex,
  getBounds,
  getHeight,
  getWidth,
  listFrames,
  MIN_FONT_SIZE,
} from '../../../src/scene';
import type { Bounds, Shape, Size, Step } from '../../../src/scene';
import { isValidPathData } from './path-syntax';
import { findLabelTextFaults } from './text-faults';

const SIZE_TOLERANCE = 0.5;
const FONT_SIZE_TOLERANCE = 0.05;
/** Glyphs leave about this fraction of the font size empty above and below them. */
const GLYPH_MARGIN_RATIO = 0.14;

interface PositionedLabel {
  text: string;
  bounds: Bounds;
  fontSize: number;
}

function findValueFaults(shape: Shape): string[] {
  const { id, drawing, x, y, scaleX, scaleY, rotation, opacity, localBounds } = shape;
  if (![x, y, scaleX, scaleY, rotation, opacity, ...Object.values(localBounds)].every(Number.isFinite)) {
    return [`shape "${id}" has a value that is not finite`];
  }
  if (getWidth(localBounds) < 0 || getHeight(localBounds) < 0) return [`shape "${id}" has a negative size`];
  if (drawing.kind === 'group') return drawing.children.flatMap(findValueFaults);
  if (drawing.kind === 'path' && !isValidPathData(drawing.data)) {
    return [`shape "${id}" has malformed path data: "${drawing.data}"`];
  }
  return [];
}

/** Lists the labels within a shape that are not dimmed, in the coordinates of the shape's parent. */
function listLabels(shape: Shape): PositionedLabel[] {
  const { drawing } = shape;
  if (shape.opacity <= DIMMED_OPACITY) return [];
  const labels = drawing.kind === 'group' ? drawing.children.flatMap(listLabels) : [];
  if (drawing.kind === 'label' && drawing.runs.length > 0) {
    const margin = drawing.fontSize * GLYPH_MARGIN_RATIO;
    const bounds = { ...shape.localBounds, top: margin, bottom: shape.localBounds.bottom - margin };
    labels.push({ text: drawing.runs.map((run) => run.text).join(' '), bounds, fontSize: drawing.fontSize });
  }
  return labels.map(({ text, bounds, fontSize }) => ({
    text,
    bounds: getBounds([{ ...shape, localBounds: bounds }]),
    fontSize: fontSize * Math.abs(shape.scaleY),
  }));
}

/** Checks the shapes that are on screen together. displayScale is the scale at which they are shown. */
export function findFrameFaults(shapes: readonly Shape[], displayScale = 1): string[] {
  if (shapes.length === 0) return ['frame has no shapes'];
  const ids = shapes.map((shape) => shape.id);
  const repeatedIds = uniq(ids.filter((id, index) => ids.indexOf(id) !== index));
  const emptyShapes = shapes.filter(
    ({ localBounds }) => getWidth(localBounds) * getHeight(localBounds) === 0,
  );
  const labels = shapes.flatMap(listLabels);
  const smallLabels = labels.filter(
    (label) => label.fontSize * displayScale < MIN_FONT_SIZE - FONT_SIZE_TOLERANCE,
  );
  const overlaps = combinations(labels, 2).filter(
    ([first, second]) => first && second && doBoundsOverlap(first.bounds, second.bounds),
  );
  return [
    ...shapes.flatMap(findValueFaults),
    ...repeatedIds.map((id) => `shape id is repeated: "${id}"`),
    ...emptyShapes.map(({ id }) => `shape has no area: "${id}"`),
    ...labels.flatMap((label) => findLabelTextFaults(label.text)),
    ...smallLabels.map(
      ({ text, fontSize }) =>
        `label has font size ${(fontSize * displayScale).toFixed(1)}, below ${MIN_FONT_SIZE}: "${text}"`,
    ),
    ...overlaps.map((pair) => `labels overlap: ${pair.map(({ text }) => `"${text}"`).join(' and ')}`),
  ];
}

export function findSizeFaults(shapes: readonly Shape[], maxSize: Size): string[] {
  const bounds = getBounds(shapes);
  if (
    getWidth(bounds) <= maxSize.width + SIZE_TOLERANCE &&
    getHeight(bounds) <= maxSize.height + SIZE_TOLERANCE
  ) {
    return [];
  }
  const extent = `x from ${bounds.left.toFixed(0)} to ${bounds.right.toFixed(0)}, y from ${bounds.top.toFixed(0)} to ${bounds.bottom.toFixed(0)}`;
  return [`picture exceeds ${maxSize.width} x ${maxSize.height}: ${extent}`];
}

/** A shape may keep its syncWord in later steps, so the word has to occur in only one of the steps. */
export function findSyncWordFaults(steps: readonly Step[]): string[] {
  const syncWords = uniq(
    steps
      .flatMap(listFrames)
      .flat()
      .map((shape) => String(shape.syncWord ?? '')),
  );
  return syncWords
    .filter((word) => /[a-z]{2}/i.test(word) && steps.every((step) => findWordIndex(step.text, word) < 0))
    .map((word) => `syncWord is not in the text: "${word}"`);
}
