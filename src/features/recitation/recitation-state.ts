import type { Queue } from '@/user-data/queues';

import type { RecitationScript, Segment } from './recitation-script';

export type RepeatMode = 'off' | 'section' | 'passage';
export type RecitationFailure = 'noVoice' | 'speechFailed' | 'loadFailed';

export interface RecitationState {
  /** The audio session is active only while `playing` or `paused`. */
  status: 'stopped' | 'playing' | 'paused' | 'finished';
  queue: Queue;
  /** The passage at the queue's position; the previous one while it loads. */
  script: RecitationScript | null;
  /** The highlighted segment; null before the first one starts and between passages. */
  segmentIndex: number | null;
  repeatMode: RepeatMode;
  failure: RecitationFailure | null;
  /** The chosen voice is not installed, and the default one speaks instead. */
  isVoiceMissing: boolean;
}

export const INITIAL_RECITATION_STATE: RecitationState = {
  status: 'stopped',
  queue: { passageIds: [], position: 0 },
  script: null,
  segmentIndex: null,
  repeatMode: 'off',
  failure: null,
  isVoiceMissing: false,
};

export function isRecitationActive({ status }: RecitationState): boolean {
  return status === 'playing' || status === 'paused';
}

export function getCurrentSegment({ script, segmentIndex }: RecitationState): Segment | undefined {
  return segmentIndex === null ? undefined : script?.segments[segmentIndex];
}

/** Returns the fraction of the passage that has been reached. */
export function getPassageProgress({ status, script, segmentIndex }: RecitationState): number {
  if (status === 'finished') return 1;
  return script && segmentIndex !== null ? (segmentIndex + 1) / script.segments.length : 0;
}

/** Returns the segment to return to after `segmentIndex`, or undefined where recitation goes on. */
export function findRepeatIndex(
  segments: readonly Segment[],
  segmentIndex: number,
  repeatMode: RepeatMode,
): number | undefined {
  const paragraphIndex = segments[segmentIndex]?.paragraphIndex;
  const nextSegment = segments[segmentIndex + 1];
  if (
    repeatMode === 'section' &&
    paragraphIndex !== undefined &&
    nextSegment?.paragraphIndex !== paragraphIndex
  ) {
    return segments.findIndex((segment) => segment.paragraphIndex === paragraphIndex);
  }
  return repeatMode !== 'off' && !nextSegment ? 0 : undefined;
}
