import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useAutosave } from '@/components/use-autosave';
import { useIsForeground } from '@/components/use-is-foreground';
import { useLocalDate } from '@/components/use-local-date';
import { useUserWrite } from '@/components/use-user-write';
import { saveHistoryEntry } from '@/user-data/history';
import { recordStudyDay } from '@/user-data/streak';

const STREAK_READING_MS = 10_000;
const POSITION_INTERVAL_MS = 1000;

/** Counts the day toward the streak once the reader has been on screen, in the foreground, for 10 s in all. */
export function useStreakTimer(hasPassage: boolean): void {
  const runWrite = useUserWrite();
  const today = useLocalDate();
  const isFocused = useIsFocused();
  const isReading = useIsForeground() && isFocused && hasPassage;
  const reading = useRef({ date: today, elapsedMs: 0 });

  useEffect(() => {
    if (!isReading) return;
    if (reading.current.date !== today) reading.current = { date: today, elapsedMs: 0 };
    const currentReading = reading.current;
    const startTime = Date.now();
    const timeout = setTimeout(
      () => void runWrite(recordStudyDay),
      STREAK_READING_MS - currentReading.elapsedMs,
    );
    return () => {
      clearTimeout(timeout);
      currentReading.elapsedMs += Date.now() - startTime;
    };
  }, [isReading, today, runWrite]);
}

/** Keeps the passage's history entry at the line being read. */
export function useReadingPosition(passageId: string, initialLineIndex: number) {
  const runWrite = useUserWrite();
  const currentLineIndex = useRef(initialLineIndex);
  const savePosition = useAutosave(
    useCallback(
      (scrollLine: number) => runWrite((database) => saveHistoryEntry(database, { passageId, scrollLine })),
      [runWrite, passageId],
    ),
    POSITION_INTERVAL_MS,
  );

  const setCurrentLineIndex = useCallback(
    (lineIndex: number) => {
      currentLineIndex.current = lineIndex;
      savePosition(lineIndex);
    },
    [savePosition],
  );

  useEffect(() => setCurrentLineIndex(initialLineIndex), [initialLineIndex, setCurrentLineIndex]);

  // On return from a linked passage, this one becomes the latest in the history again.
  useFocusEffect(useCallback(() => void savePosition(currentLineIndex.current), [savePosition]));

  return { setCurrentLineIndex, getCurrentLineIndex: () => currentLineIndex.current };
}
