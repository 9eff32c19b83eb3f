import { createCircle, getBounds, getWidth, SCENE_WIDTH } from '../scene';
import { buildPictureGraph, listRowIcons } from './picture-graph';

const graph = buildPictureGraph({
  icon: 'star',
  columnCount: 12,
  rows: [
    { heading: createCircle({ id: 'long', radius: 10 }), iconCount: 12, tone: 'blue' },
    { heading: createCircle({ id: 'short', radius: 10 }), iconCount: 3, tone: 'pink' },
  ],
});

describe('buildPictureGraph', () => {
  it('aligns the icons of all rows in columns', () => {
    const longXs = listRowIcons(graph, 'long').map(({ x }) => x);

    expect(listRowIcons(graph, 'short').map(({ x }) => x)).toEqual(longXs.slice(0, 3));
  });

  it('fits columnCount icons in the scene', () => {
    expect(getWidth(getBounds(graph))).toBeLessThanOrEqual(SCENE_WIDTH);
  });
});
