import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { useSnackbar } from '@/components/Snackbar';
import { Well } from '@/components/Well';
import type { PassageSummary } from '@/corpus/types';
import { createPassageGroup, openCardExport, openRecitation, openStudy } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { splitLineCells } from '@/text/line-cells';

import { QuotationLinks } from './QuotationLinks';
import type { AnnotatedLine } from './reader-page';
import type { OpenSheet } from './reader-sheet';

function LineSummary({ line }: { line: AnnotatedLine }) {
  const { t } = useLingui();
  const { localize } = useCorpusLabels();
  const cells = splitLineCells(line.text, line.pinyin);
  const readingNotes = new Set(
    line.specialReadings.map(({ characterIndex, reason }) => {
      const cell = cells[characterIndex];
      return `${cell?.character} ${cell?.pinyin} · ${localize(reason)}`;
    }),
  );
  return (
    <View style={styles.summary}>
      <AppText variant="excerpt">{line.text}</AppText>
      {line.english && (
        <AppText variant="quote" color="textSecondary" accessibilityLanguage="en">
          {line.english}
        </AppText>
      )}
      <QuotationLinks quotations={line.quotations} />
      {readingNotes.size > 0 && (
        <Well label={t`Special reading`}>
          {[...readingNotes].map((note) => (
            <AppText key={note} variant="serifBody">
              {note}
            </AppText>
          ))}
        </Well>
      )}
    </View>
  );
}

interface LineSheetProps {
  passage: PassageSummary;
  line: AnnotatedLine | null;
  openSheet: OpenSheet;
  onClose(): void;
}

export function LineSheet({ passage, line, openSheet, onClose }: LineSheetProps) {
  const { t } = useLingui();
  const showSnackbar = useSnackbar();
  const citation = useCorpusLabels().formatCitation(passage);
  const lineNumber = (line?.lineIndex ?? 0) + 1;

  async function copyLine(text: string) {
    await setStringAsync(`${text}\n——《${citation}》`);
    showSnackbar({ text: t`Copied with its citation` });
  }

  function createItems({
    passageId,
    lineIndex,
    paragraphIndex,
    text,
    variants,
  }: AnnotatedLine): (MenuItem | false)[] {
    const group = createPassageGroup(passage);
    return [
      {
        icon: 'menu-book',
        label: t`Glosses`,
        onPress: () => openSheet({ kind: 'gloss', target: { passageId, lineIndex, characterIndex: 0 } }),
      },
      variants.length > 0 && {
        icon: 'compare-arrows',
        label: t`Variants`,
        onPress: () => openSheet({ kind: 'variants', variants }),
      },
      {
        icon: 'edit-note',
        label: t`Add a note`,
        onPress: () => openSheet({ kind: 'note', target: { passageId, lineIndex } }),
      },
      { icon: 'content-copy', label: t`Copy`, onPress: () => void copyLine(text) },
      { icon: 'headphones', label: t`Recite from here`, onPress: () => openRecitation(group, lineIndex) },
      { icon: 'school', label: t`Study this section`, onPress: () => openStudy(group, paragraphIndex) },
      { icon: 'ios-share', label: t`Make card`, onPress: () => openCardExport(group, lineIndex) },
    ];
  }

  return (
    <MenuSheet
      isOpen={line !== null}
      onClose={onClose}
      overline={citation}
      title={t`Line ${lineNumber}`}
      items={line ? createItems(line) : []}
    >
      {line && <LineSummary line={line} />}
    </MenuSheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: 8, paddingBottom: 8 } });
