import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useUpdateSettings } from '@/components/use-user-write';
import { ACCENT_LABELS } from '@/i18n/accent-labels';
import { ACCENT_NAMES, createColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

export function AccentPicker() {
  const { t } = useLingui();
  const { scheme } = useTheme();
  const selectedAccent = useSetting('accent');
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label={t`Accent color`} style={styles.swatches}>
      {ACCENT_NAMES.map((accent) => {
        const isSelected = accent === selectedAccent;
        const label = t(ACCENT_LABELS[accent]);
        return (
          <Touchable
            key={accent}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => updateSettings({ accent })}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: createColors(scheme, accent).accent }]}>
              {isSelected && <Icon name="check" color="onAccent" />}
            </View>
            <AppText variant="smallLabel" color={isSelected ? 'accent' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, paddingTop: 16, paddingBottom: 8 },
  option: { flexGrow: 1, alignItems: 'center', gap: 4 },
  swatch: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
