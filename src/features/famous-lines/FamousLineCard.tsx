import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { FamousLine } from '@/corpus/famous-lines';
import type { PassageSummary } from '@/corpus/types';
import { createPassageGroup, openCardExport, openPassage } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';

export function FamousLineCard({ line, passage }: { line: FamousLine; passage: PassageSummary }) {
  const { formatCitation } = useCorpusLabels();
  return (
    <Card
      onPress={() => openPassage(line.passageId, line.lineIndex)}
      onLongPress={() => openCardExport(createPassageGroup(passage), line.lineIndex)}
      style={styles.card}
    >
      <AppText variant="excerpt">{line.text}</AppText>
      <AppText variant="quote" fontSize={15} color="textSecondary" accessibilityLanguage="en">
        {line.english}
      </AppText>
      <AppText variant="caption" color="accent">
        {formatCitation(passage)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
