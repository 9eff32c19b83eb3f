import { getBounds, getShape } from '../scene';
import { arrangeRing, buildGraphEdges, buildGraphNode } from './graph';

const NODES = [
  { id: 'a', x: 0, y: 0, radius: 20 },
  { id: 'b', x: 100, y: 0, radius: 10 },
];

describe('buildGraphEdges', () => {
  it('centres an edge between the rims of its nodes', () => {
    const shapes = buildGraphEdges(NODES, [{ from: 'a', to: 'b' }]);

    expect(getShape(shapes, 'edge-a-b').x).toBeCloseTo(55);
  });

  it('ends a directed edge outside its target node', () => {
    const shapes = buildGraphEdges(NODES, [{ from: 'a', to: 'b', isDirected: true }]);

    expect(getBounds([getShape(shapes, 'edge-a-b')]).right).toBeLessThan(
      getBounds([buildGraphNode(NODES[1])]).left,
    );
  });

  it('throws when an edge names an unknown node', () => {
    expect(() => buildGraphEdges(NODES, [{ from: 'a', to: 'c' }])).toThrow('No graph node has id "c"');
  });
});

describe('arrangeRing', () => {
  it('positions items clockwise from the top', () => {
    const [first, second] = arrangeRing([{}, {}, {}, {}], 50);

    expect([first.y, second.x]).toEqual([-50, 50]);
  });
});
