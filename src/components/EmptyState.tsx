import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { PracticeGrid } from './PracticeGrid';

interface EmptyStateProps {
  /** One character that is the same in both scripts. */
  character: string;
  message: string;
  detail?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ character, message, detail, action }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View aria-hidden>
        <PracticeGrid size={128} character={character} color="accent" />
      </View>
      <View style={styles.text}>
        <AppText variant="quote" fontSize={17} align="center">
          {message}
        </AppText>
        {detail && (
          <AppText variant="supporting" color="textSecondary" align="center">
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: GUTTER * 1.5 },
  text: { maxWidth: 420, gap: 8 },
});
