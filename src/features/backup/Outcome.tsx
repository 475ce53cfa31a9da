import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PracticeGrid } from '@/components/PracticeGrid';
import { PAGE_COLUMN } from '@/theme/tokens';

interface OutcomeProps {
  /** One character that is the same in both scripts. */
  character: string;
  title: string;
  message: string;
  /** Buttons and details, stacked at one width. */
  children?: ReactNode;
}

/** A step of importing or recovering that fills the screen. */
export function Outcome({ character, title, message, children }: OutcomeProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.character}>
        <PracticeGrid size={112} character={character} color="accent" />
      </View>
      <View aria-live="polite" style={styles.stack}>
        <AppText variant="sheetTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" fontSize={15}>
          {message}
        </AppText>
      </View>
      <View style={styles.stack}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...PAGE_COLUMN,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 24,
  },
  character: { alignSelf: 'center' },
  stack: { gap: 10 },
});
