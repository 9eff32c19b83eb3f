import { createCircle, getBounds, getShape } from '../scene';
import { buildBarChart } from './bar-chart';

const heading = createCircle({ id: 'heading', radius: 10 });

function buildChart(isValueShown) {
  return buildBarChart({
    bars: [{ id: 'bar', heading, value: 15, tone: 'blue', isValueShown }],
    tickStep: 5,
    tickCount: 6,
  });
}

describe('buildBarChart', () => {
  it('ends a bar on the grid line of its value', () => {
    const chart = buildChart(false);
    const gridLine = getShape(getShape(chart, 'chart-scale').drawing.children, 'line-3');

    expect(getBounds([getShape(chart, 'bar')]).top).toBeCloseTo(getBounds([gridLine]).top, 0);
  });

  it.each([true, false])('has a value label only if isValueShown, given %s', (isValueShown) => {
    expect(buildChart(isValueShown).some(({ id }) => id === 'bar-value')).toBe(isValueShown);
  });
});
