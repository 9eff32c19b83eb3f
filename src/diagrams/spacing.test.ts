import { getCenteredOffset, getSlotCenter, listPilePositions } from './spacing';

it('getCenteredOffset centres a row on 0', () => {
  expect([0, 1, 2, 3].map((index) => getCenteredOffset(index, 4, 10))).toEqual([-15, -5, 5, 15]);
});

it('getSlotCenter divides the width into equal slots', () => {
  expect([0, 1].map((index) => getSlotCenter(index, 2, 100))).toEqual([-25, 25]);
});

it('listPilePositions centres each row above the previous one', () => {
  expect(listPilePositions([2, 1], 10, { x: 50, y: 20 })).toEqual([
    { x: 45, y: 20 },
    { x: 55, y: 20 },
    { x: 50, y: 10 },
  ]);
});
