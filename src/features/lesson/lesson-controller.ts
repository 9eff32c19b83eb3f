import type { VideoPlayer } from 'expo-video';

import { isPlayRequested, PlaybackSession, type PlaybackStatus } from '../../playback/playback-session';
import type { Playhead } from '../../playback/playhead';
import {
  clampSeekTarget,
  findCrossedCue,
  type Cue,
  type LessonPosition,
  type LessonTiming,
} from './lesson-cues';
import { waitUntilReady } from './wait-until-ready';

const CHECKPOINT_INTERVAL_SEC = 5;

export type LessonPhase = Exclude<PlaybackStatus, 'closed'> | 'cue';

interface LessonListener {
  onPhaseChange: (phase: LessonPhase) => void;
  onTimeUpdate: (positionSec: number) => void;
  onSeek: (positionSec: number) => void;
  /** Called with each position that must be stored. */
  onCheckpoint: (position: LessonPosition) => void;
  onFinish: () => void;
}

/** Adds cues and checkpoints to a PlaybackSession. */
export class LessonController {
  private readonly session: PlaybackSession;
  private cue: Cue | null = null;
  private hasEnded = false;
  private checkpointSec = 0;

  constructor(
    private readonly player: VideoPlayer,
    private readonly lesson: LessonTiming,
    private readonly listener: LessonListener,
  ) {
    this.session = new PlaybackSession(player, {
      onStatusChange: (status) => this.handleStatusChange(status),
      onTimeUpdate: (playhead) => this.handleTimeUpdate(playhead),
    });
  }

  open({ positionSec, cue }: LessonPosition): void {
    void this.session.open(() => waitUntilReady(this.player));
    if (cue) this.pauseAtCue(cue);
    else if (positionSec > 0) this.previewPosition(positionSec);
  }

  play(): void {
    this.session.play();
  }

  pause(): void {
    this.session.pause();
  }

  /** Seeks without a checkpoint, for the intermediate positions of a drag. */
  previewPosition(targetSec: number): void {
    if (this.cue) this.listener.onPhaseChange('paused');
    this.cue = null;
    this.session.seekTo(clampSeekTarget(this.lesson, targetSec));
    this.listener.onSeek(this.session.positionSec);
  }

  seekTo(targetSec: number): void {
    this.previewPosition(targetSec);
    this.emitCheckpoint();
  }

  close(): void {
    this.session.close();
  }

  private pauseAtCue(cue: Cue): void {
    this.cue = cue;
    // Playback overshoots the cue by up to one update interval, or by more when the JS thread is busy.
    this.session.seekTo(cue.atSec);
    this.session.pause();
    this.listener.onSeek(cue.atSec);
  }

  private emitCheckpoint(): void {
    this.checkpointSec = this.session.positionSec;
    this.listener.onCheckpoint({ positionSec: this.checkpointSec, cue: this.cue });
  }

  private handleTimeUpdate(playhead: Playhead): void {
    const cue = findCrossedCue(this.lesson.exampleCues, playhead);
    if (cue) return this.pauseAtCue(cue);
    this.listener.onTimeUpdate(playhead.positionSec);
    if (Math.abs(playhead.positionSec - this.checkpointSec) >= CHECKPOINT_INTERVAL_SEC) this.emitCheckpoint();
  }

  private handleStatusChange(status: PlaybackStatus): void {
    if (status === 'closed') {
      if (!this.hasEnded) this.emitCheckpoint();
      return;
    }
    this.hasEnded = status === 'ended';
    if (isPlayRequested(status)) this.cue = null;
    if (status === 'paused') this.emitCheckpoint();
    if (status === 'ended') this.listener.onFinish();
    this.listener.onPhaseChange(status === 'paused' && this.cue ? 'cue' : status);
  }
}
