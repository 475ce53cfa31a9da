import { useRecitationState } from './recitation-context';
import { getCurrentSegment, isRecitationActive } from './recitation-state';

/** Returns the line of `passageId` that is being recited. No other change of state re-renders the caller. */
export function useRecitedLineIndex(passageId: string): number | null {
  return useRecitationState((state) =>
    isRecitationActive(state) && state.script?.passage.id === passageId
      ? (getCurrentSegment(state)?.lineIndex ?? null)
      : null,
  );
}
