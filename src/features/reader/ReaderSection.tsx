import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { PassageSummary } from '@/corpus/types';
import { InlineNote } from '@/features/notes/InlineNote';
import { createStylesHook } from '@/theme/theme-context';
import type { Note } from '@/user-data/notes';

import { GlossHint } from './GlossHint';
import type { PageSection } from './reader-page';
import type { OpenSheet } from './reader-sheet';
import { ReaderLine } from './ReaderLine';
import { useLayers } from './use-layers';
import type { RegisterAnchor } from './use-line-scroll';

export function useEnglishLabel({ englishKind }: PassageSummary): string {
  const { t } = useLingui();
  return englishKind === 'verse' ? t`Verse-aligned` : t`Study English`;
}

/** Marks where the Zuo Tradition turns from the Annals to the Tradition, or back. */
function KindLabel({ isAnnals }: { isAnnals: boolean }) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <View style={styles.kindLabel}>
      <Badge isAccent={isAnnals} label={isAnnals ? t`經 · Annals` : t`傳 · Tradition`} />
      <View style={styles.rule} />
    </View>
  );
}

interface ReaderSectionProps {
  passage: PassageSummary;
  section: PageSection;
  notes: readonly Note[] | undefined;
  isColumns: boolean;
  /** The stacked layout names the kind of English once a page. */
  hasEnglishLabel: boolean;
  highlightedLineIndex: number | undefined;
  hasGlossHint: boolean;
  openSheet: OpenSheet;
  registerAnchor: RegisterAnchor;
}

/** One paragraph's layers: stacked on a phone, side by side on a tablet. */
export const ReaderSection = memo(function ReaderSection(props: ReaderSectionProps) {
  const { passage, section, notes, isColumns, highlightedLineIndex, openSheet, registerAnchor } = props;
  const { paragraph, lines, hasLastLine } = section;
  const styles = useStyles();
  const { t } = useLingui();
  const { showClassical, showVernacular, showEnglish } = useLayers();
  const englishLabel = useEnglishLabel(passage);
  const columnStyle = isColumns && styles.column;

  function renderNotes(lineIndex: number) {
    return notes
      ?.filter((note) => note.lineIndex === lineIndex)
      .map((note) => (
        <InlineNote key={note.id} note={note} onEdit={(target) => openSheet({ kind: 'note', target })} />
      ));
  }

  const classical = showClassical && (
    <View style={columnStyle}>
      {lines.map((line) => {
        const readerLine = (
          <ReaderLine
            line={line}
            isVerse={passage.classicId === 'shijing'}
            isHighlighted={line.lineIndex === highlightedLineIndex}
            openSheet={openSheet}
          />
        );
        return (
          <View
            key={line.lineIndex}
            testID={`line-${line.lineIndex}`}
            ref={(view) => registerAnchor(line.lineIndex, view)}
            collapsable={false}
          >
            {props.hasGlossHint && line.lineIndex === 0 ? <GlossHint>{readerLine}</GlossHint> : readerLine}
            {renderNotes(line.lineIndex)}
          </View>
        );
      })}
    </View>
  );

  const continuationNotice = (
    <AppText variant="quote" color="textSecondary" fontSize={14}>
      {t`This section and its translation continue on the next page.`}
    </AppText>
  );

  const vernacular = showVernacular && (
    <View style={columnStyle}>
      {hasLastLine ? (
        <AppText
          variant="vernacular"
          color={showClassical ? 'textSecondary' : 'text'}
          accessibilityLanguage="zh"
          selectable
        >
          {paragraph.vernacular}
        </AppText>
      ) : (
        continuationNotice
      )}
    </View>
  );

  const english = showEnglish && (hasLastLine || isColumns || !showVernacular) && (
    <View style={[columnStyle, styles.english]}>
      {hasLastLine ? (
        <AppText variant="english" accessibilityLanguage="en" selectable>
          {paragraph.english}
        </AppText>
      ) : (
        !showVernacular && continuationNotice
      )}
      {props.hasEnglishLabel && <Badge label={englishLabel} />}
      {hasLastLine && paragraph.hasSuppliedEnglish && (
        <Badge label={t`Partly model-written: Legge has a gap here`} />
      )}
    </View>
  );

  return (
    <View
      ref={showClassical ? undefined : (view) => registerAnchor(section.firstLineIndex, view)}
      collapsable={false}
      style={[styles.section, isColumns && styles.ruledSection]}
    >
      {passage.classicId === 'zuo' && section.startsKind && (
        <KindLabel isAnnals={paragraph.kind === 'annals'} />
      )}
      {isColumns ? (
        <View style={styles.columns}>
          {classical}
          {vernacular}
          {english}
        </View>
      ) : (
        <>
          {classical}
          {(vernacular || english) && (
            <View
              style={[
                styles.translations,
                (showClassical || highlightedLineIndex !== undefined) && styles.indentedTranslations,
              ]}
            >
              {vernacular}
              {english}
            </View>
          )}
        </>
      )}
      {!showClassical && lines.map((line) => renderNotes(line.lineIndex))}
    </View>
  );
});

export const COLUMN_GAP = 32;

const useStyles = createStylesHook((colors) => ({
  section: { gap: 8, paddingVertical: 12 },
  ruledSection: { paddingVertical: 18, borderTopWidth: 1, borderColor: colors.outline },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
  translations: { gap: 10 },
  indentedTranslations: { paddingLeft: 14, borderLeftWidth: 2, borderColor: colors.outline },
  english: { gap: 8 },
  kindLabel: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
