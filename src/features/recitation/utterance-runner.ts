import type { AudioServices, Utterance } from '@/services/audio';

export const START_TIMEOUT_MS = 5000;
/** Several times slower than any voice, so that only an engine that has died exceeds it. */
const TIMEOUT_PER_CHARACTER_MS = 1000;
const MAX_ATTEMPT_COUNT = 2;

/**
 * Speaks one utterance at a time, with the guarantees that speech engines lack: each ends in exactly
 * one `onDone` or `onError`, and none calls back after `cancel`. Deadlines are checked in `handleTick`,
 * because Android stops JavaScript timers while the screen is locked.
 */
export class UtteranceRunner {
  private generation = 0;
  private deadline: { timeMs: number; onReached(): void } | null = null;

  constructor(private readonly audio: AudioServices) {}

  /** Speaks `utterance` after `delayMs`. The previous utterance must have ended or been cancelled. */
  speak(utterance: Utterance, delayMs = 0): void {
    if (delayMs > 0) this.setDeadline(delayMs, () => this.runAttempt(utterance, 1));
    else this.runAttempt(utterance, 1);
  }

  cancel(): void {
    this.invalidateCallbacks();
    this.audio.speech.stop();
  }

  handleTick(): void {
    if (this.deadline && this.audio.session.getTimeMs() >= this.deadline.timeMs) this.deadline.onReached();
  }

  private setDeadline(delayMs: number, onReached: () => void): void {
    this.deadline = { timeMs: this.audio.session.getTimeMs() + delayMs, onReached };
  }

  private invalidateCallbacks(): void {
    this.generation += 1;
    this.deadline = null;
  }

  private runAttempt(utterance: Utterance, attemptNumber: number): void {
    const { generation } = this;
    const ignoreIfStale = (callback: () => void) => () => {
      if (generation === this.generation) callback();
    };
    const handleFailure = () => {
      this.cancel();
      if (attemptNumber < MAX_ATTEMPT_COUNT) this.runAttempt(utterance, attemptNumber + 1);
      else utterance.onError?.();
    };

    this.setDeadline(START_TIMEOUT_MS, handleFailure);
    this.audio.speech.speak({
      ...utterance,
      onStart: ignoreIfStale(() => {
        const maxDurationMs = (utterance.text.length * TIMEOUT_PER_CHARACTER_MS) / utterance.rate;
        this.setDeadline(START_TIMEOUT_MS + maxDurationMs, handleFailure);
        utterance.onStart?.();
      }),
      onDone: ignoreIfStale(() => {
        this.invalidateCallbacks();
        utterance.onDone?.();
      }),
      onError: ignoreIfStale(handleFailure),
    });
  }
}
