import { createStore } from 'zustand/vanilla';

import type { AudioServices, LockScreenMetadata, Voice } from '@/services/audio';
import type { Queue } from '@/user-data/queues';

import { BackgroundPlayback } from './background-playback';
import { replaceQueueItems } from './queue-edits';
import { findSegmentIndex, getSpeechLanguage, type RecitationScript } from './recitation-script';
import {
  findRepeatIndex,
  getCurrentSegment,
  INITIAL_RECITATION_STATE,
  type RecitationFailure,
  type RecitationState,
  type RepeatMode,
} from './recitation-state';
import { UtteranceRunner } from './utterance-runner';
import { selectVoice } from './voices';

export interface RecitationOptions {
  /** A different function reloads the current passage. */
  loadScript(passageId: string): Promise<RecitationScript>;
  getMetadata(script: RecitationScript): LockScreenMetadata;
  rate: number;
  voiceId: string | null;
  pauseSeconds: number;
}

/** Where speech starts next: a segment of the loaded script, or a line of a script that must be loaded. */
type Cursor = { isLoaded: true; segmentIndex: number } | { isLoaded: false; lineIndex?: number };

/**
 * The state machine of recitation. It runs outside React and uses no JavaScript timer, so it keeps
 * going on a locked phone. Android cannot pause speech: pausing stops it, and resuming repeats the line.
 */
export class RecitationEngine {
  readonly store = createStore<RecitationState>(() => INITIAL_RECITATION_STATE);

  private readonly runner: UtteranceRunner;
  private readonly playback: BackgroundPlayback;
  private cursor: Cursor = { isLoaded: false };
  private generation = 0;

  constructor(
    private readonly audio: AudioServices,
    private options: RecitationOptions,
  ) {
    this.runner = new UtteranceRunner(audio);
    this.playback = new BackgroundPlayback(audio.session, {
      onTick: () => this.runner.handleTick(),
      onPause: () => this.pauseSpeech(),
      onResume: () => this.state.status === 'paused' && this.resumeSpeech(),
    });
  }

  private get state(): RecitationState {
    return this.store.getState();
  }

  setOptions(options: RecitationOptions): void {
    const { loadScript, rate, voiceId } = this.options;
    this.options = options;
    if (!this.state.script) return;
    if (options.loadScript !== loadScript) {
      if (this.cursor.isLoaded)
        this.cursor = { isLoaded: false, lineIndex: getCurrentSegment(this.state)?.lineIndex };
      void this.restartAtCursor();
    } else if (this.state.status === 'playing' && (options.rate !== rate || options.voiceId !== voiceId)) {
      void this.restartAtCursor();
    }
  }

  /** Replaces the queue and plays it. `lineIndex` is a line of the passage at its position. */
  start(queue: Queue, lineIndex?: number): void {
    this.cursor = { isLoaded: false, lineIndex };
    this.store.setState({ ...INITIAL_RECITATION_STATE, status: 'playing', queue });
    this.playAtCursor();
  }

  play(): void {
    const { status, queue } = this.state;
    if (status === 'finished') this.playPassage(0);
    else if (status !== 'playing' && queue.passageIds.length > 0) this.playAtCursor();
  }

  pause(): void {
    this.audio.session.pause();
    this.pauseSpeech();
  }

  /** Ends playback and clears the lock screen. `play` continues from the same line. */
  stop(): void {
    this.endPlayback({ status: 'stopped' });
  }

  playSegment(segmentIndex: number): void {
    if (!this.cursor.isLoaded) return;
    this.cursor = { isLoaded: true, segmentIndex };
    this.store.setState({ segmentIndex });
    this.playAtCursor();
  }

  playPassage(position: number): void {
    this.moveToPassage({ ...this.state.queue, position });
    this.playAtCursor();
  }

  setRepeatMode(repeatMode: RepeatMode): void {
    this.store.setState({ repeatMode });
  }

  /** Reorders, extends or shortens the queue. `passageIds` must not be empty. */
  setQueueItems(passageIds: string[]): void {
    const previousQueue = this.state.queue;
    const queue = replaceQueueItems(previousQueue, passageIds);
    if (queue.passageIds[queue.position] === previousQueue.passageIds[previousQueue.position]) {
      this.store.setState({ queue });
    } else {
      this.moveToPassage(queue);
      void this.restartAtCursor();
    }
  }

  /** Pauses recitation and says `text` in Mandarin. Resolves to false where no voice can. */
  async speakText(text: string): Promise<boolean> {
    this.pause();
    const voice = selectVoice(await this.audio.speech.getVoices(), 'zh', this.options.voiceId);
    if (!voice) return false;
    await this.audio.session.overrideSilentMode();
    this.runner.cancel();
    this.audio.speech.speak({ text, voice, rate: Math.min(this.options.rate, 1) });
    return true;
  }

  private moveToPassage(queue: Queue): void {
    this.cursor = { isLoaded: false };
    this.store.setState({ queue, segmentIndex: null });
  }

  private playAtCursor(): void {
    this.audio.session.play();
    this.resumeSpeech();
  }

  private resumeSpeech(): void {
    this.store.setState({ status: 'playing', failure: null });
    void this.restartAtCursor();
  }

  private pauseSpeech(): void {
    if (this.state.status !== 'playing') return;
    this.store.setState({ status: 'paused' });
    // A passage that was loading must still arrive on screen.
    void this.restartAtCursor();
  }

  private cancelPendingWork(): void {
    this.generation += 1;
    this.runner.cancel();
  }

  private endPlayback(changes: Partial<RecitationState>): void {
    this.cancelPendingWork();
    this.playback.deactivate();
    this.store.setState(changes);
  }

  /** Stops the current utterance, loads the passage if needed, and speaks after `delayMs` if playing. */
  private async restartAtCursor(delayMs = 0): Promise<void> {
    this.cancelPendingWork();
    const { generation, cursor } = this;
    const isStale = () => generation !== this.generation;
    let failure: RecitationFailure = 'loadFailed';
    try {
      if (!cursor.isLoaded) {
        const { passageIds, position } = this.state.queue;
        const loadedScript = await this.options.loadScript(passageIds[position] ?? '');
        if (isStale()) return;
        this.showScript(loadedScript, cursor.lineIndex);
      }
      const { status, script } = this.state;
      if (status !== 'playing' || !script) return;

      failure = 'speechFailed';
      const installedVoices = await this.audio.speech.getVoices();
      if (isStale()) return;
      const { voiceId } = this.options;
      const voice = selectVoice(installedVoices, getSpeechLanguage(script.content), voiceId);
      if (!voice) return this.endPlayback({ status: 'stopped', failure: 'noVoice' });
      this.store.setState({
        isVoiceMissing: voiceId !== null && !installedVoices.some(({ id }) => id === voiceId),
      });

      await this.playback.activate(this.options.getMetadata(script));
      if (!isStale() && this.cursor.isLoaded)
        this.speakSegment(script, this.cursor.segmentIndex, voice, delayMs);
    } catch {
      if (!isStale()) this.endPlayback({ status: 'stopped', failure });
    }
  }

  private showScript(script: RecitationScript, lineIndex: number | undefined): void {
    const segmentIndex = findSegmentIndex(script.segments, lineIndex);
    this.cursor = { isLoaded: true, segmentIndex };
    this.store.setState({ script, segmentIndex: lineIndex === undefined ? null : segmentIndex });
    this.audio.session.setMetadata(this.options.getMetadata(script));
  }

  private speakSegment(script: RecitationScript, segmentIndex: number, voice: Voice, delayMs = 0): void {
    this.cursor = { isLoaded: true, segmentIndex };
    const utterance = {
      text: script.segments[segmentIndex]?.speechText ?? '',
      voice,
      rate: this.options.rate,
      onStart: () => this.store.setState({ segmentIndex }),
      onDone: () => this.continueAfter(script, segmentIndex, voice),
      onError: () => {
        this.pause();
        this.store.setState({ failure: 'speechFailed' });
      },
    };
    this.runner.speak(utterance, delayMs);
  }

  private continueAfter(script: RecitationScript, segmentIndex: number, voice: Voice): void {
    const { queue, repeatMode } = this.state;
    const pauseMs = this.options.pauseSeconds * 1000;
    const repeatIndex = findRepeatIndex(script.segments, segmentIndex, repeatMode);
    if (repeatIndex !== undefined) {
      this.speakSegment(script, repeatIndex, voice, pauseMs);
    } else if (segmentIndex + 1 < script.segments.length) {
      this.speakSegment(script, segmentIndex + 1, voice);
    } else if (queue.position + 1 < queue.passageIds.length) {
      this.moveToPassage({ ...queue, position: queue.position + 1 });
      void this.restartAtCursor(pauseMs);
    } else {
      this.endPlayback({ status: 'finished', segmentIndex: null });
    }
  }
}
