export interface Voice {
  id: string;
  name: string;
  /** As the engine reports it: "zh-CN", "zh_TW", "cmn-Hans-CN". */
  language: string;
  isEnhanced: boolean;
}

export interface Utterance {
  text: string;
  /** One of the voices that `getVoices` returned. */
  voice: Voice;
  /** A multiple of the normal speed. */
  rate: number;
  onStart?(): void;
  onDone?(): void;
  /** The engine failed, or the utterance was stopped before its end. */
  onError?(): void;
}

/** The system's speech engine. An utterance may get no callback at all, or one after `stop`. */
export interface SpeechSynthesizer {
  /** Waits for the engine to initialize. Rejects once Android has shut the engine down. */
  getVoices(): Promise<Voice[]>;
  speak(utterance: Utterance): void;
  stop(): void;
}

export interface LockScreenMetadata {
  title: string;
  artist: string;
}

/** A silent player that keeps the app running in the background and owns the lock screen's controls. */
export interface AudioSession {
  /**
   * Starts the player. `onStatus` is timed natively: it runs four times a second during playback, and
   * once when the app, the lock screen or an interruption pauses or resumes the player.
   */
  activate(metadata: LockScreenMetadata, onStatus: (isPlaying: boolean) => void): Promise<void>;
  setMetadata(metadata: LockScreenMetadata): void;
  play(): void;
  pause(): void;
  /** Releases the player and clears the lock screen. */
  deactivate(): void;
  /** Makes speech audible while the ring switch is off, without starting the player. */
  overrideSilentMode(): Promise<void>;
  /** Returns the time of a monotonic clock. */
  getTimeMs(): number;
}

export interface AudioServices {
  speech: SpeechSynthesizer;
  session: AudioSession;
  /** Reloads the app, which is the only way to recreate Android's speech engine. */
  restartApp(): void;
}
