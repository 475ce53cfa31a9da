import { useLingui } from '@lingui/react/macro';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PracticeGrid } from '@/components/PracticeGrid';
import { Touchable } from '@/components/Touchable';
import { useCorpus } from '@/corpus/corpus-context';
import type { Script } from '@/corpus/types';
import { getHanCharacters } from '@/text/han';
import { PAGE_COLUMN } from '@/theme/tokens';

const KEY_CHARACTERS: Record<Script, string> = {
  traditional: '仁義禮智信孝德道',
  simplified: '仁义礼智信孝德道',
};
const MAX_CHOICE_COUNT = 8;
const CELL_SIZE = 60;
const CELL_GAP = 12;

interface HuntStartProps {
  /** What is in the field: nothing, or something other than one character. */
  text: string;
  onPick(character: string): void;
}

/** Asks for one character, and offers those that were typed, or else some key words of the classics. */
export function HuntStart({ text, onPick }: HuntStartProps) {
  const { t } = useLingui();
  const { script } = useCorpus();
  const typedCharacters = [...new Set(getHanCharacters(text))].slice(0, MAX_CHOICE_COUNT);
  const choices = typedCharacters.length > 0 ? typedCharacters : Array.from(KEY_CHARACTERS[script]);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <AppText variant="overline" color="accent" align="center">
        {t`Hunt`}
      </AppText>
      <AppText variant="sheetTitle" role="heading" align="center">
        {t`Enter one character`}
      </AppText>
      <AppText variant="supporting" color="textSecondary" align="center" aria-live="polite">
        {typedCharacters.length > 0
          ? t`Hunt follows one character at a time. Choose one of yours.`
          : t`See every line of the Five Classics that has it.`}
      </AppText>
      <View style={styles.choices}>
        {choices.map((character) => (
          <Touchable
            key={character}
            aria-label={character}
            accessibilityLanguage="zh"
            onPress={() => onPick(character)}
          >
            <PracticeGrid size={CELL_SIZE} character={character} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, gap: 6, paddingVertical: 32 },
  choices: {
    maxWidth: 4 * CELL_SIZE + 3 * CELL_GAP,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: CELL_GAP,
    paddingTop: 18,
  },
});
