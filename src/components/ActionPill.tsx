import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { RADIUS, SHADOW } from '@/theme/tokens';

/** The bottom padding that keeps scrolled content clear of the pill. */
export const ACTION_PILL_CLEARANCE = 104;

/** A floating toolbar of icon buttons, at the bottom of its parent. */
export function ActionPill({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View role="toolbar" style={styles.pill}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
}));
