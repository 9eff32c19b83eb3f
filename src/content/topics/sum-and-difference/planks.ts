import { range, sumBy } from 'es-toolkit';

import { buildBarModel, type BarSegment } from '../../../diagrams/bar-model';
import { buildBracket } from '../../../diagrams/bracket';
import { buildCalculationList, type Calculation } from '../../../diagrams/calculation';
import { buildCharacterHead, type CharacterName } from '../../../diagrams/character';
import { buildBadge } from '../../../diagrams/marks';
import {
  createPolyline,
  createRect,
  getBounds,
  getShape,
  stackVertically,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';

const MODEL_WIDTH = 314;
/** Room for the bracket right of the planks. */
const TOTAL_WIDTH = 46;
const ROW_PITCH = 45;
const EDGE_HEIGHT = 7;
/** On a narrower segment, a grain line would touch the label and read as a minus sign. */
const MIN_GRAINED_WIDTH = 64;
const WOOD_COLOR = '#F7DDB0';
/** Segments in these tones are painted all over. The others are bare wood with a painted edge. */
const PAINTED_TONES: readonly Tone[] = ['orange', 'purple'];

export interface Plank {
  name: CharacterName;
  segments: readonly BarSegment[];
}

interface PlankOptions {
  /** The label of a bracket right of all planks. */
  total?: string | number;
  /** The value that spans the full width. Defaults to that of the longest plank. */
  maxValue?: number;
}

/** A wooden board centred on (0, 0). */
export function buildPlankBody(
  { tone }: { tone: Tone },
  { width, height }: { width: number; height: number },
): Shape[] {
  const { main, bright } = TONES[tone];
  const outline = { width, height, radius: 3 };
  const grains = [-1, 1].map((side) => {
    const points = [0.42, 0.3, 0.18].map((fraction, index) => ({
      x: side * fraction * width,
      y: side * 0.26 * height - 3 + (index % 2),
    }));
    return createPolyline({ id: `grain${side}`, points, stroke: '#8A5B2F', strokeWidth: 1.5, opacity: 0.35 });
  });
  return [
    createRect({ id: 'face', ...outline, fill: PAINTED_TONES.includes(tone) ? bright : WOOD_COLOR }),
    ...(width < MIN_GRAINED_WIDTH ? [] : grains),
    createRect({ id: 'edge', y: (height - EDGE_HEIGHT) / 2, width, height: EDGE_HEIGHT, fill: bright }),
    createRect({ id: 'outline', ...outline, stroke: main, strokeWidth: 2 }),
  ];
}

/** `count` equal segments with the ids `${name}-part-0`, `${name}-part-1` and so on. They enter one by one. */
export function createParts(name: CharacterName, count: number, part: Omit<BarSegment, 'id'>): BarSegment[] {
  return range(count).map((index) => ({ id: `${name}-part-${index}`, sequenceIndex: index, ...part }));
}

/** One plank per character, drawn to scale. The first plank is on y = 0. */
export function buildPlanks(planks: readonly Plank[], { total, maxValue }: PlankOptions = {}): Shape[] {
  const totalWidth = total === undefined ? 0 : TOTAL_WIDTH;
  const barModel = buildBarModel({
    bars: planks.map(({ name, segments }) => ({
      heading: buildCharacterHead({ id: `${name}-head`, name, size: 40 }),
      segments,
    })),
    maxValue: maxValue ?? Math.max(...planks.map(({ segments }) => sumBy(segments, ({ value }) => value))),
    width: MODEL_WIDTH - totalWidth,
    rowPitch: ROW_PITCH,
    buildBody: buildPlankBody,
  });
  const shapes = translateShapes(barModel, { x: -totalWidth / 2 });
  if (total === undefined) return shapes;
  const offset = MODEL_WIDTH / 2 - TOTAL_WIDTH - getBounds(shapes).right;
  const bracketStyle = { side: 'right', tone: 'grey', fontSize: 22, offset } as const;
  return [...shapes, ...buildBracket({ id: 'total', around: shapes, label: total, ...bracketStyle })];
}

/** Numbers the segments from 1. `shapes` must contain them. */
export function buildPartBadges(shapes: readonly Shape[], segments: readonly BarSegment[]): Shape[] {
  return segments.map(({ id, tone }, sequenceIndex) => {
    const { x, y } = getShape(shapes, id);
    return buildBadge({ id: `${id}-badge`, text: sequenceIndex + 1, tone, x, y: y - 2, sequenceIndex });
  });
}

/** Adds the calculations so far below a picture. */
export function appendCalculations(shapes: readonly Shape[], calculations: readonly Calculation[]): Shape[] {
  return stackVertically([shapes, buildCalculationList(calculations)], 10);
}
