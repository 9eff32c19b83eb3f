import { buildFloorLine } from './floor-line';

describe('buildFloorLine', () => {
  const floorLine = buildFloorLine({ floorCount: 4, floorHeight: 30 });

  it('centres one flight between each floor and the next', () => {
    expect(floorLine.flights.map(({ y }) => y)).toEqual([-15, -45, -75]);
  });

  it('builds a badge only for the flights between startFloor and endFloor', () => {
    expect(floorLine.buildFlightBadges(2, 4).map(({ y }) => y)).toEqual([-45, -75]);
  });
});
