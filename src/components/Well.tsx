import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';

/** A tinted, labelled block inside a sheet or card. */
export function Well({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={useStyles().well}>
      <AppText variant="overline" color="accent">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  well: { gap: 4, padding: 14, borderRadius: RADIUS.row, backgroundColor: colors.surfaceVariant },
}));
