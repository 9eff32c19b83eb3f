import { range } from 'es-toolkit';

import { advanceClock } from './advance-clock';

const FRAME_SEC = 1 / 60;

describe('advanceClock', () => {
  it('advances by elapsedSec without drift', () => {
    expect(advanceClock(3, 3, 0.02)).toBeCloseTo(3.02, 6);
  });

  it.each([-0.3, 0.3])('removes a drift of %d s within 2 s', (driftSec) => {
    let timeSec = 5 + driftSec;
    for (const frameIndex of range(120)) {
      timeSec = advanceClock(timeSec, 5 + frameIndex * FRAME_SEC, FRAME_SEC);
    }

    expect(timeSec).toBeCloseTo(7, 2);
  });

  it('stops instead of running backwards when far ahead of the player', () => {
    expect(advanceClock(3.8, 3, FRAME_SEC)).toBe(3.8);
  });

  it('jumps to the player time after a discontinuity', () => {
    expect(advanceClock(3, 40, 0.02)).toBeCloseTo(40.02, 6);
  });
});
