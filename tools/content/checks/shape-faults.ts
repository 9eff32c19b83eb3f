import { memoize, uniq } from 'es-toolkit';

import { listCombinations } from '../../../src/domain/lists';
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
import type { Bounds, Shape, Step } from '../../../src/scene';
import { findLabelTextFaults } from './text-faults';

const TOLERANCE = 0.5;
/** Glyphs leave about this fraction of the font size empty above and below them. */
const GLYPH_MARGIN_RATIO = 0.14;
const PATH_COMMAND_ARITIES: Record<string, number> = {
  M: 2,
  L: 2,
  H: 1,
  V: 1,
  C: 6,
  S: 4,
  Q: 4,
  T: 2,
  A: 7,
  Z: 0,
};
const PATH_NUMBER_PATTERN = /-?(\d+\.?\d*|\.\d+)(e-?\d+)?/g;

interface PositionedLabel {
  text: string;
  bounds: Bounds;
  fontSize: number;
}

/** Path libraries skip an incomplete command, whereas react-native-svg crashes on it on Android. */
function isValidPathCommand(command: string): boolean {
  const arity = PATH_COMMAND_ARITIES[command.charAt(0).toUpperCase()];
  const argumentCount = command.match(PATH_NUMBER_PATTERN)?.length ?? 0;
  const hasOnlyNumbers = /^.[\s,]*$/.test(command.replace(PATH_NUMBER_PATTERN, ''));
  if (arity === undefined || !hasOnlyNumbers) return false;
  return arity === 0 ? argumentCount === 0 : argumentCount > 0 && argumentCount % arity === 0;
}

const isValidPathData = memoize(
  (data: string): boolean => /^M/i.test(data) && data.split(/(?=[A-DF-Z])/i).every(isValidPathCommand),
);

function findValueFaults(shape: Shape): string[] {
  const { id, drawing, x, y, scaleX, scaleY, rotation, opacity, localBounds } = shape;
  if (![x, y, scaleX, scaleY, rotation, opacity, ...Object.values(localBounds)].every(Number.isFinite)) {
    return [`shape "${id}" has a value that is not finite`];
  }
  if (getWidth(localBounds) < 0 || getHeight(localBounds) < 0) return [`shape "${id}" has a negative size`];
  if (drawing.kind === 'group') return drawing.children.flatMap(findValueFaults);
  if (drawing.kind === 'path' && !isValidPathData(drawing.data))
    return [`shape "${id}" has malformed path data: "${drawing.data}"`];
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
    (label) => label.fontSize * displayScale < MIN_FONT_SIZE - TOLERANCE / 10,
  );
  const overlaps = listCombinations(labels, 2).filter(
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

export function findSizeFaults(
  shapes: readonly Shape[],
  maxSize: { width: number; height: number },
): string[] {
  const bounds = getBounds(shapes);
  if (getWidth(bounds) <= maxSize.width + TOLERANCE && getHeight(bounds) <= maxSize.height + TOLERANCE)
    return [];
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
