import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';

/** A small static label, such as "Verse-aligned". */
export function Badge({ label, isAccent }: { label: string; isAccent?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isAccent && styles.accentBadge]}>
      <AppText variant="smallLabel" color={isAccent ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
  accentBadge: { backgroundColor: colors.accentContainer },
}));
