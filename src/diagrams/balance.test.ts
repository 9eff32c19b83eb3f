import { getBounds, getShape } from '../scene';
import { buildBalance } from './balance';
import { createSpriteTokens } from './token-row';

const apples = createSpriteTokens({ id: 'apple', name: 'red-apple', count: 4, size: 40 });

it('lowers the pan on heavierSide', () => {
  const shapes = buildBalance({ left: [], right: [], heavierSide: 'left' });

  expect(getShape(shapes, 'balance-left-pan').y).toBeGreaterThan(getShape(shapes, 'balance-right-pan').y);
});

it('keeps items on a tilted pan', () => {
  const shapes = buildBalance({ left: apples, right: [], heavierSide: 'left' });

  expect(getBounds([getShape(shapes, 'apple-0')]).bottom).toBeCloseTo(getShape(shapes, 'balance-left-pan').y);
});

it('starts a second row when items exceed the pan width', () => {
  const shapes = buildBalance({ left: apples, right: [] });

  expect(apples.map(({ id }) => getShape(shapes, id).y)).toEqual([-20, -20, -20, -56]);
});
