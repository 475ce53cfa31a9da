import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { getParagraphs } from '@/corpus/passage-text';
import type { Line, PassageSummary } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';

interface MeaningSheetProps {
  isOpen: boolean;
  onClose(): void;
  passage: PassageSummary;
  lines: readonly Line[];
  onOpenCard(card: 'introduction' | 'anthology'): void;
}

function Translations({ passage, lines }: Pick<MeaningSheetProps, 'passage' | 'lines'>) {
  const query = useCorpusQuery(['studyParagraphs', passage.id], (corpus) =>
    getParagraphs(corpus, passage.id),
  );
  return (
    <QueryState query={query}>
      {(paragraphs) =>
        paragraphs.map(({ paragraphIndex, vernacular, english }) => {
          const paragraphLines = lines.filter((line) => line.paragraphIndex === paragraphIndex);
          if (paragraphLines.length === 0) return null;
          const isAligned = paragraphLines.every((line) => line.english);
          return (
            <View key={paragraphIndex} style={styles.paragraph}>
              <AppText variant="english">
                {isAligned ? paragraphLines.map((line) => line.english).join('\n') : english}
              </AppText>
              {vernacular && (
                <AppText variant="vernacular" color="textSecondary">
                  {vernacular}
                </AppText>
              )}
            </View>
          );
        })
      }
    </QueryState>
  );
}

/** The translations of the lines being practised, with the way to the passage's two cards. */
export function MeaningSheet({ passage, lines, onOpenCard, ...sheetProps }: MeaningSheetProps) {
  const { t } = useLingui();
  const { formatTitle } = useCorpusLabels();
  return (
    <Sheet {...sheetProps} overline={t`Meaning`} title={formatTitle(passage)}>
      <Translations passage={passage} lines={lines} />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="lightbulb"
          label={t`Introduction`}
          onPress={() => onOpenCard('introduction')}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="article"
          label={t`Anthology`}
          onPress={() => onOpenCard('anthology')}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: 10, paddingBottom: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
