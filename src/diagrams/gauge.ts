import { range } from 'es-toolkit';

import { createCircle, createGroup, createLabel, createPath, createRect, INK, TONES, WHITE } from '../scene';
import type { Shape } from '../scene';

const SCALE_HEIGHT = 140;
const LABEL_X = 10;

/** A vertical scale. Its ticks end at x = 0, and tick 0 is on y = 0. */
export interface Gauge {
  instrument: 'jug' | 'thermometer';
  intervalCount: number;
  valuePerInterval: number;
  /** Number of intervals between labelled ticks. */
  labelPeriod: number;
  /** Index of the tick that the liquid reaches. */
  levelIndex: number;
}

export function getTickY({ intervalCount }: Gauge, tickIndex: number): number {
  return (-SCALE_HEIGHT * tickIndex) / intervalCount;
}

export function buildTickLabel(gauge: Gauge, tickIndex: number, color: string = INK): Shape {
  const position = { x: LABEL_X, y: getTickY(gauge, tickIndex) };
  return createLabel({
    id: `tick-${tickIndex}`,
    text: tickIndex * gauge.valuePerInterval,
    ...position,
    align: 'left',
    fontSize: 15,
    color,
  });
}

function buildJug(levelY: number): Shape[] {
  const stroke = TONES.blue.main;
  const outline = 'M-104 -154H16L0 -146V0H-104Z';
  return [
    createPath({ id: 'handle', data: 'M-104 -128C-158 -132 -158 -40 -104 -40', stroke, strokeWidth: 8 }),
    createPath({ id: 'glass', data: outline, fill: WHITE }),
    createRect({
      id: 'liquid',
      x: -52,
      y: levelY / 2,
      width: 104,
      height: -levelY,
      fill: TONES.orange.bright,
    }),
    createPath({ id: 'outline', data: outline, stroke }),
  ];
}

function buildThermometer(levelY: number): Shape[] {
  const fill = TONES.red.bright;
  return [
    createRect({ id: 'board', x: -6, y: -60, width: 104, height: 188, radius: 18, fill: TONES.blue.tint }),
    createRect({
      id: 'tube',
      x: -30,
      y: -70,
      width: 20,
      height: 158,
      radius: 10,
      fill: WHITE,
      stroke: TONES.grey.bright,
      strokeWidth: 2,
    }),
    createRect({ id: 'liquid', x: -30, y: levelY / 2 + 5, width: 16, height: 10 - levelY, fill }),
    createCircle({ id: 'bulb', x: -30, y: 16, radius: 14, fill }),
  ];
}

export function buildGauge(gauge: Gauge): Shape[] {
  const { instrument, intervalCount, labelPeriod, levelIndex } = gauge;
  const buildInstrument = instrument === 'jug' ? buildJug : buildThermometer;
  const tickPaths = range(intervalCount + 1).map(
    (index) => `M${index % labelPeriod === 0 ? -38 : -22} ${getTickY(gauge, index)}H0`,
  );
  const ticks = createPath({ id: 'ticks', data: tickPaths.join(''), stroke: INK, strokeWidth: 2 });
  return [
    createGroup({
      id: 'gauge',
      children: [...buildInstrument(getTickY(gauge, levelIndex)), ticks],
      entrance: 'fade',
    }),
    ...range(0, intervalCount + 1, labelPeriod).map((index) => buildTickLabel(gauge, index)),
  ];
}
