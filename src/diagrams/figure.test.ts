import { getBounds } from '../scene';
import { buildFigure, FIGURE_NAMES } from './figure';

describe('buildFigure', () => {
  it.each(FIGURE_NAMES)('keeps a %s within size and stroke of (x, y)', (name) => {
    const bounds = getBounds([buildFigure({ id: 'figure', name, tone: 'blue', size: 40, x: 100, y: 100 })]);

    const distances = Object.values(bounds).map((edge) => Math.abs(edge - 100));

    expect(Math.max(...distances)).toBeLessThanOrEqual(21.2);
  });
});
