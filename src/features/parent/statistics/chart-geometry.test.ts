import { BAR_HEIGHT, buildBarPath, buildLineChart, PLOT_INSET } from './chart-geometry';

const CHART_SIZE = 100 + 2 * PLOT_INSET;

describe('buildLineChart', () => {
  it.each([
    { maxValue: 0, expectedTicks: [10, 5, 0] },
    { maxValue: 10, expectedTicks: [10, 5, 0] },
    { maxValue: 11, expectedTicks: [20, 10, 0] },
    { maxValue: 243, expectedTicks: [250, 125, 0] },
  ])('has the ticks $expectedTicks for a maximum of $maxValue', ({ maxValue, expectedTicks }) => {
    const { ticks } = buildLineChart([0, maxValue], CHART_SIZE, CHART_SIZE);

    expect(ticks.map(({ value }) => value)).toEqual(expectedTicks);
  });

  it('spaces the points evenly between the insets', () => {
    const { points } = buildLineChart([0, 4, 10], CHART_SIZE, CHART_SIZE);

    expect(points.map(({ x }) => x - PLOT_INSET)).toEqual([0, 50, 100]);
  });

  it('scales values from the bottom of the plot upwards', () => {
    const { points } = buildLineChart([0, 4, 10], CHART_SIZE, CHART_SIZE);

    expect(points.map(({ y }) => y - PLOT_INSET)).toEqual([100, 60, 0]);
  });
});

describe('buildBarPath', () => {
  it.each([
    { percent: 0, expectedPath: 'M5,5L5,5' },
    { percent: 48, expectedPath: 'M5,5L53,5' },
    { percent: 100, expectedPath: 'M5,5L105,5' },
  ])('spans $percent percent of the distance between the cap centres', ({ percent, expectedPath }) => {
    expect(buildBarPath(percent, 100 + BAR_HEIGHT)).toBe(expectedPath);
  });
});
