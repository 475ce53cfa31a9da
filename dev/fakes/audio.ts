import { FakeAudioSession } from './audio-session';
import { FakeSpeech, type FakePlatform } from './audio-speech';

export const FAKE_TICK_MS = 250;
/** Enough for the longest promise chain that one native event starts. */
const MICROTASK_TURN_COUNT = 50;

async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await Promise.resolve();
}

/** Audio services with a clock of their own. They use no JavaScript timer: time passes in `advanceTime`. */
export function createFakeAudio(platform: FakePlatform = 'ios') {
  const audio = {
    speech: new FakeSpeech(platform),
    session: new FakeAudioSession(),
    restartCount: 0,
    restartApp() {
      audio.restartCount += 1;
    },
    async advanceTime(durationMs: number): Promise<void> {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FAKE_TICK_MS) {
        await flushMicrotasks();
        audio.session.advanceTime(FAKE_TICK_MS);
        audio.speech.deliverEvents(audio.session.getTimeMs());
      }
      await flushMicrotasks();
    },
  };
  return audio;
}

export type FakeAudio = ReturnType<typeof createFakeAudio>;
