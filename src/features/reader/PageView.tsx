import { useLingui } from '@lingui/react/macro';
import { memo, useDeferredValue, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ACTION_PILL_CLEARANCE } from '@/components/ActionPill';
import { AppText } from '@/components/AppText';
import type { Passage } from '@/corpus/types';
import { InlineNote } from '@/features/notes/InlineNote';
import { useTheme } from '@/theme/theme-context';
import { PAGE_COLUMN, TABLET_MIN_WIDTH } from '@/theme/tokens';
import { getPassageNotes } from '@/user-data/notes';
import { useSetting } from '@/user-data/settings-store';
import { useUserQuery } from '@/user-data/user-data-context';

import { NeighborPassages, Pager } from './PageFooter';
import { PassageHeading } from './PassageHeading';
import { getPageIndex, LINES_PER_PAGE, type ReaderPage } from './reader-page';
import type { OpenSheet } from './reader-sheet';
import { COLUMN_GAP, ReaderSection, useEnglishLabel } from './ReaderSection';
import { useLayers } from './use-layers';
import { useLineScroll } from './use-line-scroll';

/** The first frame renders the sections that start within this many lines of the initial one. */
const FIRST_FRAME_LINE_COUNT = 6;
const RECITED_LINE_MARGIN = 140;
const COLUMNS_MAX_WIDTH = 1240;

interface PageViewProps {
  passage: Passage;
  page: ReaderPage;
  initialLineIndex: number;
  /** The line that a link or a search hit points to. */
  linkedLineIndex: number | undefined;
  recitedLineIndex: number | null;
  isInQueue: boolean;
  openSheet: OpenSheet;
  onSelectPage(pageIndex: number): void;
  onLineChange(lineIndex: number): void;
}

export const PageView = memo(function PageView(props: PageViewProps) {
  const { passage, page, initialLineIndex, recitedLineIndex, openSheet } = props;
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const layers = useLayers();
  const englishLabel = useEnglishLabel(passage);
  const notes = useUserQuery(['note'], ['passageNotes', passage.id], (database) =>
    getPassageNotes(database, passage.id),
  ).data;
  const pageIndex = getPageIndex(initialLineIndex);
  const isComplete = useDeferredValue(true, false);

  const { contentRef, registerAnchor, scrollToLine, scrollViewProps } = useLineScroll({
    pageFirstLineIndex: pageIndex * LINES_PER_PAGE,
    initialLineIndex,
    layoutKey: JSON.stringify([width, useTheme().textScales, useSetting('showPinyin'), layers, isComplete]),
    onLineChange: props.onLineChange,
  });

  useEffect(() => {
    if (recitedLineIndex !== null)
      void scrollToLine(recitedLineIndex, { margin: RECITED_LINE_MARGIN, animated: true });
  }, [recitedLineIndex, scrollToLine]);

  const columnTitles = [
    layers.showClassical && t`Classical`,
    layers.showVernacular && t`Vernacular`,
    layers.showEnglish && t`English · ${englishLabel}`,
  ].filter((title) => title !== false);
  const isColumns = width >= TABLET_MIN_WIDTH && columnTitles.length > 1;
  const highlightedLineIndex = recitedLineIndex ?? props.linkedLineIndex;
  const sections = page.sections.filter(
    (section) => isComplete || section.firstLineIndex < initialLineIndex + FIRST_FRAME_LINE_COUNT,
  );
  const pager = (
    <Pager
      passage={passage}
      pageIndex={pageIndex}
      onSelectPage={props.onSelectPage}
      onOpenPageList={() => openSheet({ kind: 'pages' })}
    />
  );

  return (
    <ScrollView {...scrollViewProps} testID="reader-page">
      <View ref={contentRef} collapsable={false} style={[styles.content, isColumns && styles.wideContent]}>
        <PassageHeading passage={passage} isFirstPage={pageIndex === 0} openSheet={openSheet} />
        {pageIndex > 0 && pager}
        {pageIndex === 0 &&
          notes
            ?.filter((note) => note.lineIndex === null)
            .map((note) => (
              <InlineNote
                key={note.id}
                note={note}
                onEdit={(target) => openSheet({ kind: 'note', target })}
              />
            ))}
        {isColumns && (
          <View style={styles.columnTitles}>
            {columnTitles.map((title) => (
              <AppText key={title} variant="overline" color="accent" style={styles.columnTitle}>
                {title}
              </AppText>
            ))}
          </View>
        )}
        {sections.map((section, index) => (
          <ReaderSection
            key={section.paragraph.paragraphIndex}
            passage={passage}
            section={section}
            notes={notes}
            isColumns={isColumns}
            hasEnglishLabel={!isColumns && index === 0}
            highlightedLineIndex={
              section.lines.find((line) => line.lineIndex === highlightedLineIndex)?.lineIndex
            }
            hasGlossHint={initialLineIndex === 0}
            openSheet={openSheet}
            registerAnchor={registerAnchor}
          />
        ))}
        {isComplete && pager}
        {isComplete && !props.isInQueue && <NeighborPassages passage={passage} />}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, paddingBottom: ACTION_PILL_CLEARANCE },
  wideContent: { maxWidth: COLUMNS_MAX_WIDTH, paddingHorizontal: 36 },
  columnTitles: { flexDirection: 'row', gap: COLUMN_GAP, paddingTop: 22, paddingBottom: 8 },
  columnTitle: { flex: 1 },
});
