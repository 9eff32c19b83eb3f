/** A clock that is this far ahead of the player stops; one that is this far behind runs at double speed. */
const CORRECTION_WINDOW_SEC = 0.4;
/** A larger drift is a discontinuity, and is not smoothed. */
const MAX_DRIFT_SEC = 1;

/** Returns the clock's time after elapsedSec. Drift from playerTimeSec changes its rate, not its position. */
export function advanceClock(timeSec: number, playerTimeSec: number, elapsedSec: number): number {
  'worklet';
  const driftSec = playerTimeSec - timeSec;
  if (Math.abs(driftSec) > MAX_DRIFT_SEC) return playerTimeSec + elapsedSec;
  const rate = Math.max(0, 1 + driftSec / CORRECTION_WINDOW_SEC);
  return timeSec + rate * elapsedSec;
}
