import { useLingui } from '@lingui/react/macro';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { openHunt } from '@/features/navigation/routes';
import { PAGE_COLUMN } from '@/theme/tokens';

import { RecentQueries } from './RecentQueries';
import { ResultHeading } from './ResultHeading';

interface SearchStartProps {
  onPickRecent(query: string): void;
  onPickExample(query: string): void;
  onScrollBeginDrag(): void;
}

/** What Search shows before there is a query: recent searches, and one example of each way to search. */
export function SearchStart({ onPickRecent, onPickExample, onScrollBeginDrag }: SearchStartProps) {
  const { t } = useLingui();
  const examples = [
    { icon: 'format-quote', label: '逃之夭夭', description: t`A line as you remember it, mistakes and all` },
    { icon: 'record-voice-over', label: 'guan guan ju jiu', description: t`Pinyin, with or without tones` },
    { icon: 'translate', label: 'Yellow River', description: t`Words from the English` },
  ] as const;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={onScrollBeginDrag}
      contentContainerStyle={styles.content}
    >
      <RecentQueries onPick={onPickRecent} />
      <View>
        <ResultHeading title={t`Ways to search`} />
        <View style={styles.examples}>
          {examples.map((example) => (
            <ListRow key={example.label} {...example} onPress={() => onPickExample(example.label)} />
          ))}
          <ListRow
            icon="manage-search"
            label={t`Hunt`}
            description={t`Every line that has one character`}
            hasChevron
            onPress={() => openHunt()}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 24 },
  examples: PAGE_COLUMN,
});
