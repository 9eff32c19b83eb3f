import type { VideoPlayer } from 'expo-video';

import type { FileService } from '../services/services';
import { PlaybackSession, type PlaybackListener } from './playback-session';

/** Plays MP3 bytes on one long-lived player. Starting a clip closes the previous clip's session. */
export class VoiceChannel {
  private session: PlaybackSession | null = null;
  private currentUri: string | null = null;
  /** The player can hold these files open until its source has changed. */
  private obsoleteUris: string[] = [];

  constructor(
    private readonly player: VideoPlayer,
    private readonly files: FileService,
  ) {}

  startClip(loadAudio: () => Promise<Uint8Array>, listener: PlaybackListener): PlaybackSession {
    this.closeSession();
    const session = new PlaybackSession(this.player, listener);
    this.session = session;
    void session.open(async () => {
      const audio = await loadAudio();
      if (session.isActive) await this.replaceSource(this.files.createAudioUri(audio));
    });
    return session;
  }

  /** Also unloads the source, so that a headset button cannot restart it. No-op for a superseded session. */
  stopClip(session: PlaybackSession): void {
    if (session !== this.session) return;
    this.closeSession();
    // Android emits no sourceChange event for a null source.
    void this.replaceSource(null).then(() => this.deleteObsoleteFiles());
  }

  closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  /** Call on the player's sourceChange event. */
  deleteObsoleteFiles(): void {
    for (const uri of this.obsoleteUris.splice(0)) this.files.deleteAudioUri(uri);
  }

  private replaceSource(uri: string | null): Promise<void> {
    if (this.currentUri !== null) this.obsoleteUris.push(this.currentUri);
    this.currentUri = uri;
    return this.player.replaceAsync(uri);
  }
}
