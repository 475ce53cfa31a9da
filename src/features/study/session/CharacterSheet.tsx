import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import type { LineReference } from '@/corpus/types';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

export interface CharacterTarget extends LineReference {
  characterIndex: number;
}

interface CharacterSheetProps {
  isOpen: boolean;
  onClose(): void;
  characters: readonly { character: string; pinyin: string; target: CharacterTarget }[];
  onSelect(target: CharacterTarget): void;
}

/** Asks which character to open the gloss of. */
export function CharacterSheet({ characters, onSelect, ...sheetProps }: CharacterSheetProps) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <Sheet {...sheetProps} overline={t`Gloss`} title={t`Choose a character`}>
      <View style={styles.grid}>
        {characters.map(({ character, pinyin, target }, index) => (
          <Touchable
            key={index}
            aria-label={`${character} ${pinyin}`}
            onPress={() => onSelect(target)}
            style={styles.tile}
          >
            <AppText variant="pinyin" color="textSecondary">
              {pinyin}
            </AppText>
            <AppText variant="verse">{character}</AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    minWidth: 63,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 6,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surfaceVariant,
  },
}));
