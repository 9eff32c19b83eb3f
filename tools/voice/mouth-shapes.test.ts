import { listMouthShapes } from './mouth-shapes';

function createPhone(name: string, startSec: number) {
  return { name, wordIndex: 0, startSec, endSec: startSec + 1 };
}

describe('listMouthShapes', () => {
  it.each([
    ['m', 'closed'],
    ['s', 'small'],
    ['aa', 'wide'],
    ['uw', 'round'],
  ])('maps the phone "%s" to "%s"', (name, expectedMouth) => {
    expect(listMouthShapes([createPhone(name, 0)])[0].mouth).toBe(expectedMouth);
  });

  it('merges consecutive phones of the same shape', () => {
    expect(listMouthShapes([createPhone('s', 0), createPhone('iy', 1)])).toEqual([
      { startSec: 0, mouth: 'small' },
      { startSec: 2, mouth: 'closed' },
    ]);
  });

  it('closes the mouth during a pause', () => {
    const shapes = listMouthShapes([createPhone('aa', 0), createPhone('aa', 3)]);

    expect(shapes[1]).toEqual({ startSec: 1, mouth: 'closed' });
  });
});
