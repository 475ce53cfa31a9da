import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ClassicBadge } from '@/components/ClassicBadge';
import { Touchable } from '@/components/Touchable';
import type { PassageSummary } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';

interface EntryCardProps {
  passage: PassageSummary;
  caption: string;
  body?: string;
  onPress(): void;
  trailing: ReactNode;
}

/** A history entry or a note. */
export function EntryCard({ passage, caption, body, onPress, trailing }: EntryCardProps) {
  const title = useCorpusLabels().formatTitle(passage);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, caption, body].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.target}
      >
        <ClassicBadge classicId={passage.classicId} size={38} />
        <View style={styles.text}>
          <AppText variant="serifBody" fontSize={16} numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          {body && (
            <AppText variant="supporting" numberOfLines={3} style={styles.body}>
              {body}
            </AppText>
          )}
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 4 },
  target: { flex: 1, flexDirection: 'row', gap: 14, padding: 14, paddingRight: 0 },
  text: { flex: 1 },
  body: { marginTop: 6 },
});
