import { buildRuler, getRulerX } from './ruler';

const ruler = { maxValue: 4, unitWidth: 20 };

it('centres the range on x = 0', () => {
  expect([0, 2, 4].map((value) => getRulerX(ruler, value))).toEqual([-40, 0, 40]);
});

it('labels every unit', () => {
  const { children } = buildRuler({ id: 'ruler', ruler }).drawing;

  expect(children.filter(({ drawing }) => drawing.kind === 'label').map(({ x }) => x)).toEqual([
    -40, -20, 0, 20, 40,
  ]);
});
