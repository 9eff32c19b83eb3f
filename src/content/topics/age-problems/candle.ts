import { range } from 'es-toolkit';

import type { BarSegment } from '../../../diagrams/bar-model';
import type { CharacterName } from '../../../diagrams/character';
import { createGroup, createLabel, createPath, createRect, INK, TONES, WHITE } from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

const CANDLE_WIDTH = 42;
/** The height of a label. Equal values still get equal heights, so candles stay aligned. */
const MIN_SEGMENT_HEIGHT = 18;
const FLAME_DATA = 'M0 -3C-22 -3 -21 -25 -9 -33Q-2 -37 1 -43C8 -35 18 -29 18 -18C18 -9 11 -3 0 -3Z';

/** An age as a candle. From the bottom up, its segments are addedYears, baseAge and gap. */
export interface Candle {
  name: CharacterName;
  tone: Tone;
  baseAge: number;
  /** Years that have passed. They are at the bottom, so that they push the gap up without changing it. */
  addedYears?: number;
  /** Years by which the character is older than another one with the same baseAge. */
  gap?: number;
  /** Splits the gap into this many equal segments. Default 1. */
  gapPartCount?: number;
  isGapDashed?: boolean;
  /** The values that are shown as a question mark. 'age' is the sum in the flame. */
  unknowns?: readonly ('age' | 'baseAge' | 'addedYears' | 'gap')[];
}

function listSegments(candle: Candle): BarSegment[] {
  const {
    name,
    tone,
    baseAge,
    addedYears = 0,
    gap = 0,
    gapPartCount = 1,
    isGapDashed,
    unknowns = [],
  } = candle;

  function createSegment(
    key: 'baseAge' | 'addedYears' | 'gap',
    value: number,
    segmentTone: Tone,
  ): BarSegment {
    return { id: `${name}-${key}`, value, label: unknowns.includes(key) ? '?' : value, tone: segmentTone };
  }

  const gapParts = range(gapPartCount).map((index) => ({
    ...createSegment('gap', gap / gapPartCount, 'orange'),
    id: `${name}-gap-${index}`,
    isDashed: isGapDashed,
  }));
  const segments = [
    createSegment('addedYears', addedYears, 'purple'),
    createSegment('baseAge', baseAge, tone),
    ...gapParts,
  ];
  return segments.filter(({ value }) => value > 0);
}

/** A flame with a number in it, above the wick at (x, y). */
function buildFlame(props: ShapeProps & { label: string | number }): Shape {
  const children = [
    createRect({ id: 'wick', y: -3, width: 3, height: 6, fill: INK }),
    createPath({
      id: 'flame',
      data: FLAME_DATA,
      fill: '#FFE066',
      stroke: TONES.orange.bright,
      strokeWidth: 2.5,
    }),
    createLabel({ id: 'label', text: props.label, y: -18, fontSize: 19 }),
  ];
  return createGroup({ ...props, origin: { x: 0, y: 0 }, children });
}

/** A candle that stands on (x, 0) and is yearHeight tall for each year. */
export function buildCandle(candle: Candle, { x, yearHeight }: { x: number; yearHeight: number }): Shape[] {
  const { name, baseAge, addedYears = 0, gap = 0, unknowns = [] } = candle;
  let top = 0;
  const segmentShapes = listSegments(candle).flatMap(({ id, value, label = '', tone, isDashed }) => {
    const height = Math.max(MIN_SEGMENT_HEIGHT, value * yearHeight);
    top -= height;
    const center = { x, y: top + height / 2 };
    const { main, bright } = TONES[tone];
    const style = { fill: isDashed ? WHITE : bright, stroke: main, strokeWidth: 2, radius: 4, isDashed };
    return [
      createRect({ id, ...center, width: CANDLE_WIDTH, height, ...style, entrance: 'grow-up' }),
      createLabel({ id: `${id}-label`, ...center, text: label, fontSize: 17, entrance: 'fade' }),
    ];
  });
  const label = unknowns.includes('age') ? '?' : addedYears + baseAge + gap;
  return [...segmentShapes, buildFlame({ id: `${name}-flame`, label, x, y: top })];
}
