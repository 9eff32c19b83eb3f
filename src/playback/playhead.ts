const SEEK_TOLERANCE_SEC = 0.5;
export const SEEK_TIMEOUT_MS = 2000;

/** The latest update played through (previousSec, positionSec]. After a seek, that interval is empty. */
export interface Playhead {
  previousSec: number;
  positionSec: number;
  /** Non-null until the player confirms the latest seek. */
  seekDeadlineMs: number | null;
}

export function createPlayhead(positionSec: number): Playhead {
  return { previousSec: positionSec, positionSec, seekDeadlineMs: null };
}

export function startSeek(targetSec: number, nowMs: number): Playhead {
  return { ...createPlayhead(targetSec), seekDeadlineMs: nowMs + SEEK_TIMEOUT_MS };
}

/**
 * Returns the playhead after a time update, or null when the update is stale: a native seek is asynchronous,
 * and the player reports its old time until the seek completes.
 */
export function applyTimeUpdate(playhead: Playhead, timeSec: number, nowMs: number): Playhead | null {
  const { positionSec, seekDeadlineMs } = playhead;
  if (seekDeadlineMs !== null && Math.abs(timeSec - positionSec) > SEEK_TOLERANCE_SEC) {
    return nowMs < seekDeadlineMs ? null : createPlayhead(timeSec);
  }
  if (timeSec < positionSec - SEEK_TOLERANCE_SEC) return createPlayhead(timeSec);
  // A seek can complete slightly before its target. The maximum prevents playing through the target again.
  return { previousSec: positionSec, positionSec: Math.max(positionSec, timeSec), seekDeadlineMs: null };
}
