import { getHeadingDeg, listSides } from './segments';

it('listSides closes the polygon', () => {
  expect(listSides(['a', 'b', 'c']).map(({ from, to }) => from + to)).toEqual(['ab', 'bc', 'ca']);
});

it.each([
  [{ x: 0, y: -1 }, 0],
  [{ x: 1, y: 0 }, 90],
  [{ x: 0, y: 1 }, 180],
  [{ x: -1, y: 0 }, -90],
])('getHeadingDeg from the origin to %o is %i', (to, expectedDeg) => {
  expect(getHeadingDeg({ x: 0, y: 0 }, to)).toBe(expectedDeg);
});
