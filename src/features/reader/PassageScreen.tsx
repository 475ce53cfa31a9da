import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useBackHandler } from '@/components/use-back-handler';
import { useCorpusQuery, usePassage } from '@/corpus/corpus-context';
import type { Passage } from '@/corpus/types';
import { parseIndex } from '@/features/navigation/routes';
import { MiniPlayer } from '@/features/recitation/MiniPlayer';
import { useRecitedLineIndex } from '@/features/recitation/use-recited-line';

import { PageView } from './PageView';
import { QueueBar } from './QueueBar';
import { getPageIndex, getReaderPage, LINES_PER_PAGE } from './reader-page';
import type { ReaderSheet } from './reader-sheet';
import { ImmersiveButton, ReaderActions } from './ReaderActions';
import { ReaderSheets } from './ReaderSheets';
import { ReaderToolbar } from './ReaderToolbar';
import { useReadingPosition, useStreakTimer } from './use-reading-record';

interface ReaderProps {
  passage: Passage;
  linkedLineIndex: number | undefined;
  isInQueue: boolean;
  isImmersive: boolean;
  onSetImmersive(isImmersive: boolean): void;
}

function useReaderPage(passageId: string, pageIndex: number) {
  return useCorpusQuery(['readerPage', passageId, pageIndex], (corpus) =>
    getReaderPage(corpus, passageId, pageIndex),
  );
}

function Reader({ passage, linkedLineIndex, isInQueue, isImmersive, onSetImmersive }: ReaderProps) {
  const [sheet, setSheet] = useState<ReaderSheet | null>(null);
  const [initialLineIndex, setInitialLineIndex] = useState(linkedLineIndex ?? 0);
  const pageIndex = getPageIndex(initialLineIndex);
  const selectPage = useCallback((index: number) => setInitialLineIndex(index * LINES_PER_PAGE), []);
  const { setCurrentLineIndex, getCurrentLineIndex } = useReadingPosition(passage.id, initialLineIndex);
  const pageQuery = useReaderPage(passage.id, pageIndex);

  // Each new recited line turns to its page; between lines the learner can still turn pages.
  const recitedLineIndex = useRecitedLineIndex(passage.id);
  const [followedLineIndex, setFollowedLineIndex] = useState<number | null>(null);
  if (recitedLineIndex !== followedLineIndex) {
    setFollowedLineIndex(recitedLineIndex);
    if (recitedLineIndex !== null && getPageIndex(recitedLineIndex) !== pageIndex)
      setInitialLineIndex(recitedLineIndex);
  }

  return (
    <Screen>
      {!isImmersive && <ReaderToolbar openSheet={setSheet} />}
      {!isImmersive && isInQueue && <QueueBar passageId={passage.id} />}
      <View style={styles.page}>
        <QueryState query={pageQuery}>
          {(page) => (
            <PageView
              key={pageIndex}
              passage={passage}
              page={page}
              initialLineIndex={initialLineIndex}
              linkedLineIndex={linkedLineIndex}
              recitedLineIndex={
                recitedLineIndex !== null && getPageIndex(recitedLineIndex) === pageIndex
                  ? recitedLineIndex
                  : null
              }
              isInQueue={isInQueue}
              openSheet={setSheet}
              onSelectPage={selectPage}
              onLineChange={setCurrentLineIndex}
            />
          )}
        </QueryState>
        {isImmersive ? (
          <ImmersiveButton openSheet={setSheet} />
        ) : (
          <ReaderActions passage={passage} openSheet={setSheet} />
        )}
      </View>
      {!isImmersive && <MiniPlayer />}
      <ReaderSheets
        passage={passage}
        page={pageQuery.data}
        pageIndex={pageIndex}
        sheet={sheet}
        openSheet={setSheet}
        onClose={() => setSheet(null)}
        getCurrentLineIndex={getCurrentLineIndex}
        onSelectPage={selectPage}
        onSetImmersive={onSetImmersive}
      />
    </Screen>
  );
}

export function PassageScreen() {
  const { t } = useLingui();
  const { id, line, queue } = useLocalSearchParams<{ id: string; line?: string; queue?: string }>();
  const [isImmersive, setIsImmersive] = useState(false);
  const query = usePassage(id);
  const passage = query.data;
  const lineIndex = parseIndex(line);
  // Loads the first page alongside the passage instead of after it.
  useReaderPage(id, getPageIndex(lineIndex ?? 0));
  useStreakTimer(Boolean(passage));
  useBackHandler(useIsFocused() && isImmersive, () => setIsImmersive(false));

  if (passage === null) return <NotFoundScreen message={t`This passage is not in the Five Classics.`} />;
  if (passage === undefined) return <PendingScreen query={query} />;

  return (
    <Reader
      key={`${id}:${line}`}
      passage={passage}
      linkedLineIndex={lineIndex !== undefined && lineIndex < passage.lineCount ? lineIndex : undefined}
      isInQueue={queue !== undefined}
      isImmersive={isImmersive}
      onSetImmersive={setIsImmersive}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
