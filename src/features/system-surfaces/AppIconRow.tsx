import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useUpdateSettings } from '@/components/use-user-write';
import { ACCENT_LABELS } from '@/i18n/accent-labels';
import { ACCENT_NAMES } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

import cinnabar from '../../../assets/generated/icons/cinnabar.png';
import indigo from '../../../assets/generated/icons/indigo.png';
import jade from '../../../assets/generated/icons/jade.png';
import leather from '../../../assets/generated/icons/leather.png';
import plum from '../../../assets/generated/icons/plum.png';

const ICON_IMAGES = { cinnabar, leather, jade, indigo, plum };

export function AppIconRow() {
  const styles = useStyles();
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const selectedIcon = useSetting('icon');
  const [isOpen, setIsOpen] = useState(false);
  const label = t`App icon`;

  return (
    <>
      <ListRow
        hasChevron
        icon="apps"
        label={label}
        description={t(ACCENT_LABELS[selectedIcon])}
        trailing={<Image source={ICON_IMAGES[selectedIcon]} style={styles.thumbnail} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {ACCENT_NAMES.map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={t(ACCENT_LABELS[icon])}
              aria-checked={icon === selectedIcon}
              onPress={() => updateSettings({ icon })}
              style={styles.option}
            >
              <View style={[styles.frame, icon === selectedIcon && styles.selectedFrame]}>
                <Image source={ICON_IMAGES[icon]} style={styles.image} />
              </View>
              <AppText variant="label" color={icon === selectedIcon ? 'accent' : 'textSecondary'}>
                {t(ACCENT_LABELS[icon])}
              </AppText>
            </Touchable>
          ))}
        </View>
        {Platform.OS === 'android' && (
          <AppText variant="supporting" color="textSecondary" align="center">
            {t`Weibian may close while its icon changes.`}
          </AppText>
        )}
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: { width: 32, height: 32, borderRadius: RADIUS.small },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 16,
    paddingVertical: 12,
  },
  option: { width: '33%', alignItems: 'center', gap: 4 },
  frame: { padding: 3, borderWidth: 2, borderColor: colors.surface, borderRadius: RADIUS.card + 5 },
  selectedFrame: { borderColor: colors.accent },
  image: { width: 68, height: 68, borderRadius: RADIUS.card },
}));
