import type { VideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { applyTimeUpdate, createPlayhead, startSeek, type Playhead } from './playhead';

const TIME_UPDATE_INTERVAL_SEC = 0.1;

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'ended' | 'failed' | 'closed';

/** True while playing, and while loading a source that will play when it is ready. */
export function isPlayRequested(status: PlaybackStatus): boolean {
  return status === 'loading' || status === 'playing';
}

export interface PlaybackListener {
  onStatusChange: (status: PlaybackStatus) => void;
  /** Called only while playing, and never with a stale time. */
  onTimeUpdate?: (playhead: Playhead) => void;
}

/**
 * Controls one source on a player, from loading until close(). Commands issued while the source loads take
 * effect when it is ready. After close() the player is never accessed, so it may be reused or released.
 */
export class PlaybackSession {
  private status: PlaybackStatus = 'loading';
  private isLoaded = false;
  private playhead = createPlayhead(0);
  private subscriptions: { remove: () => void }[] = [];

  constructor(
    private readonly player: VideoPlayer,
    private readonly listener: PlaybackListener,
  ) {}

  get isActive(): boolean {
    return this.status !== 'closed' && this.status !== 'failed';
  }

  get positionSec(): number {
    return this.playhead.positionSec;
  }

  /** Plays once loadSource resolves, unless paused before that. A rejection sets the status to 'failed'. */
  async open(loadSource: () => Promise<void>): Promise<void> {
    this.listener.onStatusChange(this.status);
    this.subscriptions.push(
      AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') this.pause();
      }),
    );
    try {
      await loadSource();
    } catch (error) {
      this.handleError(error);
    }
    if (!this.isActive) return;
    this.isLoaded = true;
    this.subscribeToPlayer();
    if (this.positionSec > 0) this.seekTo(this.positionSec);
    // A deferred render can open the session after the app has entered the background.
    if (AppState.currentState === 'background') this.pause();
    if (this.status === 'loading') this.play();
    else this.player.pause();
  }

  play(): void {
    if (!this.isActive) return;
    this.setStatus(this.isLoaded ? 'playing' : 'loading');
    if (this.isLoaded) this.player.play();
  }

  pause(): void {
    if (!isPlayRequested(this.status)) return;
    this.setStatus('paused');
    this.player.pause();
  }

  seekTo(targetSec: number): void {
    if (!this.isActive) return;
    this.playhead = startSeek(targetSec, performance.now());
    if (this.isLoaded) this.player.currentTime = targetSec;
    if (this.status === 'ended') {
      // An Android player that has ended resumes by itself after a seek.
      this.setStatus('paused');
      this.player.pause();
    }
  }

  close(): void {
    if (this.status === 'closed') return;
    for (const subscription of this.subscriptions) subscription.remove();
    this.setStatus('closed');
    this.player.pause();
  }

  private setStatus(status: PlaybackStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.listener.onStatusChange(status);
    // With a non-zero interval, a paused player emits time updates too.
    this.player.timeUpdateEventInterval = status === 'playing' ? TIME_UPDATE_INTERVAL_SEC : 0;
  }

  private subscribeToPlayer(): void {
    this.subscriptions.push(
      this.player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      this.player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      this.player.addListener('playToEnd', () => {
        if (this.isActive) this.setStatus('ended');
      }),
      this.player.addListener('statusChange', ({ status, error }) => {
        if (status === 'error') this.handleError(error);
      }),
    );
  }

  private handleTimeUpdate(timeSec: number): void {
    if (this.status !== 'playing') return;
    const playhead = applyTimeUpdate(this.playhead, timeSec, performance.now());
    if (!playhead) return;
    this.playhead = playhead;
    this.listener.onTimeUpdate?.(playhead);
  }

  /** Follows changes made by the system, such as a phone call or a headset button. Buffering is not a pause. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (isPlaying && this.status === 'paused') this.setStatus('playing');
    if (!isPlaying && this.status === 'playing' && this.player.status === 'readyToPlay') {
      this.setStatus('paused');
    }
  }

  private handleError(error: unknown): void {
    if (!this.isActive) return;
    console.warn(`Playback failed at positionSec ${this.positionSec}`, error);
    this.setStatus('failed');
  }
}
