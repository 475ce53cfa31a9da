import type { AudioSession, LockScreenMetadata } from '@/services/audio';

/**
 * A silent player whose statuses arrive one tick late, as native events do. Calling `play` or `pause`
 * from a test stands for the lock screen or an interruption, which reach the app only as statuses.
 */
export class FakeAudioSession implements AudioSession {
  lockScreen: LockScreenMetadata | null = null;
  activationCount = 0;
  isPlaying = false;

  private timeMs = 0;
  private onStatus: ((isPlaying: boolean) => void) | null = null;
  private pendingStatuses: boolean[] = [];

  async activate(metadata: LockScreenMetadata, onStatus: (isPlaying: boolean) => void): Promise<void> {
    this.activationCount += 1;
    this.lockScreen = metadata;
    this.onStatus = onStatus;
    // A new player reports "paused" while it loads.
    this.pendingStatuses = [false];
    this.play();
  }

  setMetadata(metadata: LockScreenMetadata): void {
    if (this.onStatus) this.lockScreen = metadata;
  }

  play(): void {
    this.setIsPlaying(true);
  }

  pause(): void {
    this.setIsPlaying(false);
  }

  deactivate(): void {
    this.isPlaying = false;
    this.lockScreen = null;
    this.onStatus = null;
  }

  async overrideSilentMode(): Promise<void> {}

  getTimeMs(): number {
    return this.timeMs;
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    const statuses = this.pendingStatuses;
    // The next tick is already in flight when a command changes the player's state.
    this.pendingStatuses = this.isPlaying ? [true] : [];
    for (const isPlaying of statuses) this.onStatus?.(isPlaying);
  }

  private setIsPlaying(isPlaying: boolean): void {
    if (!this.onStatus || isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    this.pendingStatuses.push(isPlaying);
  }
}
