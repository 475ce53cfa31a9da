import type { SpeechSynthesizer, Utterance, Voice } from '@/services/audio';

export type FakePlatform = 'ios' | 'android';

export const FAKE_UTTERANCE_MS = 2000;
const ANDROID_MAX_TEXT_LENGTH = 4000;

function createVoice(id: string, language: string, name = id): Voice {
  return { id, name, language, isEnhanced: false };
}

export const FAKE_VOICES: Record<FakePlatform, Voice[]> = {
  ios: [
    createVoice('com.apple.voice.compact.zh-HK.Sinji', 'zh-HK', 'Sinji'),
    createVoice('com.apple.voice.compact.zh-TW.Meijia', 'zh-TW', 'Meijia'),
    createVoice('com.apple.voice.compact.zh-CN.Tingting', 'zh-CN', 'Tingting'),
    createVoice('com.apple.speech.synthesis.voice.Bells', 'en-US', 'Bells'),
    createVoice('com.apple.voice.compact.en-US.Samantha', 'en-US', 'Samantha'),
  ],
  android: [
    createVoice('cmn-cn-x-ccc-network', 'zh-CN'),
    createVoice('yue-hk-x-jar-local', 'yue-HK'),
    createVoice('cmn-cn-x-ccc-local', 'zh-CN'),
    createVoice('cmn-tw-x-ctc-local', 'zh-TW'),
    createVoice('en-us-x-sfg-local', 'en-US'),
  ],
};

/** A speech engine with the faults of `platform`. Callbacks arrive only from `deliverEvents`. */
export class FakeSpeech implements SpeechSynthesizer {
  /** The utterances that became audible, with their start times. */
  readonly spoken: (Utterance & { startMs: number })[] = [];
  voices: Voice[];
  /** Android shuts the engine down with its Activity; it then accepts text and never calls back. */
  isShutDown = false;
  /** Android's voice query rejects once the engine has been shut down. */
  isVoiceQueryFailing = false;

  private waiting: Utterance[] = [];
  private current: { utterance: Utterance; endMs: number } | null = null;
  private lateCallbacks: ((() => void) | undefined)[] = [];
  private isInitialized: boolean;

  constructor(private readonly platform: FakePlatform) {
    this.voices = FAKE_VOICES[platform];
    this.isInitialized = platform === 'ios';
  }

  get isSpeaking(): boolean {
    return this.current !== null;
  }

  async getVoices(): Promise<Voice[]> {
    if (this.isVoiceQueryFailing) throw new Error('speech engine was shut down');
    this.isInitialized = true;
    return this.voices;
  }

  speak(utterance: Utterance): void {
    const isRejectedSilently =
      this.platform === 'ios'
        ? !this.voices.some((voice) => voice.id === utterance.voice.id)
        : utterance.text.length > ANDROID_MAX_TEXT_LENGTH;
    if (!isRejectedSilently && !this.isShutDown) this.waiting.push(utterance);
  }

  stop(): void {
    // Android does not clear utterances that were queued before initialization.
    if (!this.isInitialized) return;
    const stopped = this.current?.utterance;
    // iOS can report a stopped utterance as done.
    this.lateCallbacks.push(this.platform === 'ios' ? stopped?.onDone : stopped?.onError);
    this.current = null;
    this.waiting = [];
  }

  deliverEvents(timeMs: number): void {
    if (this.isShutDown || !this.isInitialized) return;
    for (const callback of this.lateCallbacks.splice(0)) callback?.();
    if (this.current && timeMs >= this.current.endMs) {
      const { utterance } = this.current;
      this.current = null;
      utterance.onDone?.();
    }
    const utterance = this.current ? undefined : this.waiting.shift();
    if (!utterance) return;
    this.current = { utterance, endMs: timeMs + FAKE_UTTERANCE_MS / utterance.rate };
    this.spoken.push({ ...utterance, startMs: timeMs });
    utterance.onStart?.();
  }
}
