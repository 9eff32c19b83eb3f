import { buildBracket } from '../../../diagrams/bracket';
import type { Calculation } from '../../../diagrams/calculation';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import type { Shape } from '../../../scene';
import type { Candle } from './candle';
import { buildCandleChart, type CandleChart } from './candle-chart';

const BRACKET_STYLE = { side: 'left', tone: 'orange', fontSize: 17, offset: -2 } as const;

export interface MultipleAges {
  mouseAge: number;
  /** Mouse's age in the target year, in which Bear is multiplier times as old. */
  mouseTargetAge: number;
  multiplier: number;
  gap: number;
  gapNow: Calculation;
}

interface TargetYearView {
  /** Labels the parts and the flames with their values instead of question marks. */
  isSolved?: boolean;
  /** Shown after gapNow. */
  calculations?: readonly Calculation[];
  time?: string;
}

/** `overrides` apply to both candles. */
function createChart(ages: MultipleAges, overrides: Partial<Candle> = {}): CandleChart {
  const { mouseAge, mouseTargetAge, gap, gapNow } = ages;
  return {
    candles: [
      { name: 'Bear', tone: 'blue', baseAge: mouseAge, gap, ...overrides },
      { name: 'Mouse', tone: 'pink', baseAge: mouseAge, ...overrides },
    ],
    maxAge: Math.max(mouseAge, mouseTargetAge) + gap,
    time: 'Now',
    calculations: [gapNow],
  };
}

export function buildCurrentYear(ages: MultipleAges): Shape[] {
  return buildCandleChart(createChart(ages));
}

/** Bear's candle consists of multiplier parts, each as tall as Mouse's candle. */
export function buildTargetYear(ages: MultipleAges, view: TargetYearView = {}): Shape[] {
  const { isSolved = false, calculations = [], time = 'That year' } = view;
  const chart = createChart(ages, {
    baseAge: ages.mouseTargetAge,
    gapPartCount: ages.multiplier - 1,
    unknowns: isSolved ? [] : ['age', 'baseAge', 'gap'],
  });
  return buildCandleChart({ ...chart, time, calculations: [ages.gapNow, ...calculations] });
}

/** The target year with a bracket that measures the parts of the gap. */
export function buildMeasuredYear(ages: MultipleAges, view?: TargetYearView): Shape[] {
  const shapes = buildTargetYear(ages, view);
  const around = filterByIdPrefix(shapes, 'Bear-gap');
  return [...shapes, ...buildBracket({ id: 'gap', around, label: ages.gap, ...BRACKET_STYLE })];
}
