import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { Well } from '@/components/Well';
import type { LocalDate } from '@/text/local-date';
import { createStylesHook } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { getActiveStreakCount, getStreak } from '@/user-data/streak';
import { useUserQuery } from '@/user-data/user-data-context';

export function StreakPill({ today }: { today: LocalDate }) {
  const styles = useStyles();
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const streak = useUserQuery(['streak'], ['streak'], getStreak).data ?? null;
  const currentCount = getActiveStreakCount(streak, today);
  const formatDays = (count: number) => t`${plural(count, { one: '# day', other: '# days' })}`;
  const days = formatDays(currentCount);
  const color = currentCount > 0 ? 'accent' : 'textSecondary';
  const isTodayCounted = currentCount > 0 && streak !== null && streak.lastDay >= today;

  return (
    <>
      <Touchable aria-label={t`Streak: ${days}`} onPress={() => setIsSheetOpen(true)} style={styles.target}>
        <View style={[styles.pill, currentCount > 0 && styles.activePill]}>
          <Icon name="local-fire-department" color={color} size={17} />
          <AppText variant="label" color={color}>
            {currentCount}
          </AppText>
        </View>
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t`Your streak`}>
        <View style={styles.figures}>
          {[
            [t`Current`, days],
            [t`Best`, formatDays(streak?.best ?? 0)],
          ].map(([label = '', value]) => (
            <View key={label} style={styles.figure}>
              <Well label={label}>
                <AppText variant="sheetTitle">{value}</AppText>
              </Well>
            </View>
          ))}
        </View>
        <AppText color="textSecondary">
          {isTodayCounted
            ? t`Today counts. Come back tomorrow to keep it going.`
            : t`Read a passage for ten seconds, or finish a study session, and today counts.`}
        </AppText>
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  activePill: { backgroundColor: colors.accentContainer },
  figures: { flexDirection: 'row', gap: 10, marginBottom: 14 },
  figure: { flex: 1 },
}));
