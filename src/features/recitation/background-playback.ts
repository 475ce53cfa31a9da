import type { AudioSession, LockScreenMetadata } from '@/services/audio';

interface PlaybackListener {
  onTick(): void;
  onPause(): void;
  onResume(): void;
}

/** Holds the audio session for one queue, and turns the silent player's statuses into events. */
export class BackgroundPlayback {
  private activation: Promise<void> | null = null;
  private wasPlaying = false;

  constructor(
    private readonly session: AudioSession,
    private readonly listener: PlaybackListener,
  ) {}

  /** Activates the session unless it is active: iOS adds remote handlers on each activation. */
  activate(metadata: LockScreenMetadata): Promise<void> {
    this.activation ??= this.session.activate(metadata, (isPlaying) => this.handleStatus(isPlaying));
    return this.activation;
  }

  deactivate(): void {
    if (this.activation) this.session.deactivate();
    this.activation = null;
    this.wasPlaying = false;
  }

  /**
   * Only a change of status is a command. A new player reports "paused" while it loads, and a tick
   * that was in flight reports "playing" after the app has paused.
   */
  private handleStatus(isPlaying: boolean): void {
    if (!this.activation) return;
    const hasChanged = isPlaying !== this.wasPlaying;
    this.wasPlaying = isPlaying;
    if (hasChanged && isPlaying) this.listener.onResume();
    if (hasChanged && !isPlaying) this.listener.onPause();
    if (isPlaying) this.listener.onTick();
  }
}
