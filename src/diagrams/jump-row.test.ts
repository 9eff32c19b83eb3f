import { range } from 'es-toolkit';

import { getBounds, getWidth, SCENE_WIDTH } from '../scene';
import { buildCardRow, buildJumps, listJumps } from './jump-row';

const ROW = buildCardRow(range(8).map((text) => ({ text })));

describe('buildCardRow', () => {
  it('fits eight cards within the scene width', () => {
    expect(getWidth(getBounds(ROW))).toBeLessThanOrEqual(SCENE_WIDTH);
  });
});

describe('buildJumps', () => {
  it('draws an arc below the row by default', () => {
    const shapes = buildJumps(ROW, [{ from: 0, to: 1, label: '+1' }]);

    expect(getBounds(shapes).top).toBeGreaterThan(getBounds(ROW).bottom);
  });
});

describe('listJumps', () => {
  it('labels each jump with its signed difference', () => {
    expect(listJumps([4, 9, 7]).map((jump) => jump.label)).toEqual(['+5', '−2']);
  });

  it('skips terms when stride is 2', () => {
    expect(listJumps([4, 9, 7], 2)).toEqual([{ from: 0, to: 2, label: '+3' }]);
  });
});
