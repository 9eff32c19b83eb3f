import type { AudioSource } from './audio-source';
import { PlaybackSession, type PlaybackListener } from './playback-session';

export interface VoiceClip {
  /** startClip uses the preloaded clip when their keys are identical. */
  preloadKey?: object;
  assembleAudio: () => Promise<Uint8Array>;
}

/**
 * Plays one clip at a time on the active source, while the standby source holds the clip that is likely to follow.
 * Starting that clip swaps the two.
 */
export class VoiceChannel {
  private session: PlaybackSession | null = null;
  private preload: { key: object; isLoaded: boolean } | null = null;

  constructor(
    private activeSource: AudioSource,
    private standbySource: AudioSource,
  ) {}

  /** Closes the previous clip's session. */
  startClip({ preloadKey, assembleAudio }: VoiceClip, listener: PlaybackListener): PlaybackSession {
    this.closeSession();
    const isPreloaded = this.consumePreload(preloadKey);
    const source = this.activeSource;
    const session = new PlaybackSession(source.player, listener);
    this.session = session;
    void session.open(async () => {
      if (isPreloaded) return;
      const audio = await assembleAudio();
      if (session.isActive) await source.loadAudio(audio);
    });
    return session;
  }

  /** Also unloads the source, so that a headset button cannot restart it. No-op for a superseded session. */
  stopClip(session: PlaybackSession): void {
    if (session !== this.session) return;
    this.closeSession();
    this.activeSource.unloadAudio();
  }

  /** Replaces the preloaded clip. After a rejection, startClip loads the clip itself. */
  async preloadClip({ preloadKey, assembleAudio }: Required<VoiceClip>): Promise<void> {
    const preload = { key: preloadKey, isLoaded: false };
    this.preload = preload;
    const audio = await assembleAudio();
    if (this.preload !== preload) return;
    // On Android, a headset button leaves an empty player set to play its next source.
    this.standbySource.player.pause();
    await this.standbySource.loadAudio(audio);
    preload.isLoaded = true;
  }

  cancelPreload(): void {
    if (this.preload === null) return;
    this.preload = null;
    this.standbySource.unloadAudio();
  }

  /** Call when the player of `source` starts. A headset button must not play a hint that was never opened. */
  handlePlaybackStart(source: AudioSource): void {
    if (source !== this.standbySource) return;
    source.player.pause();
    source.player.currentTime = 0;
  }

  /** Call before the players are released. */
  close(): void {
    this.closeSession();
    this.preload = null;
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  /** Ends the preload of preloadKey. When its clip is playable, makes its source active and returns true. */
  private consumePreload(preloadKey: object | undefined): boolean {
    if (this.preload === null || this.preload.key !== preloadKey) return false;
    const isPlayable = this.preload.isLoaded && this.standbySource.player.status !== 'error';
    if (isPlayable) [this.activeSource, this.standbySource] = [this.standbySource, this.activeSource];
    this.preload = null;
    // The standby source now holds the interrupted clip or the unplayable one.
    this.standbySource.unloadAudio();
    return isPlayable;
  }
}
