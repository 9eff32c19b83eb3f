import { createGroup, createRect, fitShapes, getBounds, stackHorizontally, stackVertically } from '.';

function createBox(props = {}) {
  return createRect({ id: 'box', width: 20, height: 10, ...props });
}

describe('getBounds', () => {
  it('applies rotation', () => {
    expect(getBounds([createBox({ rotation: 90 })])).toMatchObject({
      right: expect.closeTo(5),
      bottom: expect.closeTo(10),
    });
  });

  it('mirrors a group about its origin', () => {
    const group = createGroup({
      id: 'group',
      children: [createBox({ x: 30 })],
      origin: { x: 0, y: 0 },
      scaleX: -1,
    });

    expect(getBounds([group])).toMatchObject({ left: -40, right: -20 });
  });
});

describe('stackVertically', () => {
  it('moves the second block below the first by gap', () => {
    expect(stackVertically([[createBox()], [createBox()]], 4).map((shape) => shape.y)).toEqual([0, 14]);
  });
});

describe('stackHorizontally', () => {
  it('centres the row on x = 0', () => {
    expect(stackHorizontally([[createBox()], [createBox()]], 4).map((shape) => shape.x)).toEqual([-12, 12]);
  });
});

describe('fitShapes', () => {
  it('scales by the tighter dimension', () => {
    const shapes = fitShapes([createBox({ x: 7 })], { width: 100, height: 100 });

    expect(getBounds(shapes)).toEqual({ left: -50, right: 50, top: -25, bottom: 25 });
  });
});
