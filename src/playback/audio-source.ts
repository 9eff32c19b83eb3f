import type { VideoPlayer } from 'expo-video';

import type { FileService } from '../services/services';

/** The source of one long-lived player, and the cache files behind it. */
export class AudioSource {
  private currentUri: string | null = null;
  /** The player can hold these files open until its source has changed. */
  private obsoleteUris: string[] = [];

  constructor(
    readonly player: VideoPlayer,
    private readonly files: FileService,
  ) {}

  /** `audio` is MP3 data. */
  loadAudio(audio: Uint8Array): Promise<void> {
    return this.replaceUri(this.files.createAudioUri(audio));
  }

  unloadAudio(): void {
    if (this.currentUri === null) return;
    // Android emits no sourceChange event for a null source.
    void this.replaceUri(null).then(() => this.deleteObsoleteFiles());
  }

  /** Call on the player's sourceChange event. */
  deleteObsoleteFiles(): void {
    for (const uri of this.obsoleteUris.splice(0)) this.files.deleteAudioUri(uri);
  }

  private replaceUri(uri: string | null): Promise<void> {
    if (this.currentUri !== null) this.obsoleteUris.push(this.currentUri);
    this.currentUri = uri;
    return this.player.replaceAsync(uri);
  }
}
