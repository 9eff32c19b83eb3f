import { getBounds, getShape } from '../scene';
import { buildClock } from './clock';
import { getTimeMin } from './clock-time';

function getRotation(timeMin, hand) {
  return getShape(buildClock({ timeMin, radius: 60 }), `clock-${hand}-hand`).rotation;
}

describe('buildClock', () => {
  it('points the hour hand halfway between two numerals at half past', () => {
    expect(getRotation(getTimeMin(3, 30), 'hour')).toBe(105);
  });

  it('rotates the minute hand clockwise across a full hour', () => {
    expect(getRotation(getTimeMin(3, 5), 'minute') - getRotation(getTimeMin(2, 50), 'minute')).toBe(90);
  });

  it.each([
    [0, 15],
    [15, 0],
  ])('fills the top right quarter for a sector from %i to %i minutes', (fromMin, toMin) => {
    const clock = buildClock({ timeMin: 0, radius: 60, sectors: [{ fromMin, toMin, tone: 'blue' }] });

    const bounds = getBounds([getShape(clock, `clock-sector-${fromMin}-${toMin}`)]);

    expect(bounds).toMatchObject({ left: expect.closeTo(0), bottom: expect.closeTo(0) });
  });
});
