import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ClassicBadge } from '@/components/ClassicBadge';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { usePassage } from '@/corpus/corpus-context';
import { resumePassage } from '@/features/navigation/routes';
import { useReadingQueue } from '@/features/reader/QueueBar';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { getHistory, type HistoryEntry } from '@/user-data/history';
import { useUserQuery } from '@/user-data/user-data-context';

function ResumeCard({ entry }: { entry: HistoryEntry }) {
  const { t } = useLingui();
  const { formatTitle } = useCorpusLabels();
  const passage = usePassage(entry.passageId).data;
  const queue = useReadingQueue();
  if (!passage) return null;

  const { lineCount } = passage;
  const lineNumber = Math.min(entry.scrollLine + 1, lineCount);
  const caption = t`Continue reading · line ${lineNumber} of ${lineCount}`;
  const isInQueue = queue?.passageIds[queue.position] === passage.id;
  return (
    <Card
      aria-label={`${caption}, ${formatTitle(passage)}`}
      onPress={() => resumePassage(entry, { isInQueue })}
      style={styles.card}
    >
      <ClassicBadge classicId={passage.classicId} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="serifBody" fontSize={16} numberOfLines={1}>
          {formatTitle(passage)}
        </AppText>
        <ProgressBar progress={lineNumber / lineCount} />
      </View>
    </Card>
  );
}

function StartCard() {
  const { t } = useLingui();
  return (
    <Card onPress={() => router.push('/passage/shijing-001')} style={styles.card}>
      <ClassicBadge classicId="shijing" />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">{t`New to the classics?`}</AppText>
        <AppText variant="serifBody" fontSize={16}>{t`Begin with the first Song`}</AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

/** The last passage at its saved line, or a first passage for a learner with no history. */
export function ContinueReading() {
  const history = useUserQuery(['history_entry'], ['latestHistory'], (database) =>
    getHistory(database, 1),
  ).data;
  if (!history) return null;
  return history[0] ? <ResumeCard entry={history[0]} /> : <StartCard />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 3 },
});
