import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_COLUMN } from '@/theme/tokens';

/** Scrolling content above a row of buttons that stays in reach. */
export function FooterLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

/** For a button that shares the footer's width equally. */
export const FOOTER_BUTTON_STYLE = { flex: 1, paddingHorizontal: 12 };

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, flexGrow: 1, gap: 14, paddingVertical: 6 },
  footer: {
    ...PAGE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 10,
    paddingBottom: 16,
  },
});
