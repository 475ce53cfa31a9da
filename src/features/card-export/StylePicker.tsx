import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useHaptics } from '@/components/use-haptics';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import type { CardContent } from './card-content';
import { CARD_STYLE_NAMES, CARD_STYLES, type CardStyleName } from './card-styles/card-styles';
import { ScaledCard } from './ScaledCard';

const THUMBNAIL = { maxWidth: 54, maxHeight: 72, borderRadius: RADIUS.small };
const THUMBNAIL_CHARACTER_COUNT = 8;

interface StylePickerProps {
  content: CardContent;
  value: CardStyleName;
  onChange(styleName: CardStyleName): void;
}

export function StylePicker({ content, value, onChange }: StylePickerProps) {
  const styles = useStyles();
  const { t, i18n } = useLingui();
  const playHaptic = useHaptics();
  const cells = content.cells.slice(0, THUMBNAIL_CHARACTER_COUNT);
  const thumbnailContent = { ...content, cells, hasPinyin: false, vernacular: null, english: null };
  return (
    <View role="radiogroup" aria-label={t`Card style`} style={styles.row}>
      {CARD_STYLE_NAMES.map((styleName) => {
        const label = i18n._(CARD_STYLES[styleName].label);
        const isSelected = styleName === value;
        return (
          <Touchable
            key={styleName}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => {
              playHaptic('selection');
              onChange(styleName);
            }}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <ScaledCard styleName={styleName} content={thumbnailContent} {...THUMBNAIL} />
            </View>
            <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', rowGap: 8 },
  option: { alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderWidth: 2.5, borderRadius: RADIUS.row + 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));
