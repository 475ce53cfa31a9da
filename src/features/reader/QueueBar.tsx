import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useUserWrite } from '@/components/use-user-write';
import { PAGE_COLUMN } from '@/theme/tokens';
import { getQueue, saveQueue } from '@/user-data/queues';
import { useUserQuery } from '@/user-data/user-data-context';

export function useReadingQueue() {
  return useUserQuery(['queue'], ['readingQueue'], (database) => getQueue(database, 'reading')).data;
}

/** The position in the reading queue, with previous and next. */
export function QueueBar({ passageId }: { passageId: string }) {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const queue = useReadingQueue();
  const position = queue?.passageIds.indexOf(passageId) ?? -1;
  if (!queue || position === -1) return null;

  const { passageIds } = queue;
  const number = position + 1;
  const count = passageIds.length;

  function moveTo(nextPosition: number) {
    void runWrite((database) => saveQueue(database, 'reading', { passageIds, position: nextPosition }));
    router.setParams({ id: passageIds[nextPosition], line: undefined });
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="skip-previous"
        label={t`Previous passage`}
        disabled={position === 0}
        onPress={() => moveTo(position - 1)}
      />
      <View style={styles.progress}>
        <ProgressBar progress={number / count} />
      </View>
      <AppText variant="label" color="textSecondary" aria-label={t`Passage ${number} of ${count}`}>
        {`${number} / ${count}`}
      </AppText>
      <IconButton
        icon="skip-next"
        label={t`Next passage`}
        disabled={number === count}
        onPress={() => moveTo(position + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...PAGE_COLUMN, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  progress: { flex: 1 },
});
