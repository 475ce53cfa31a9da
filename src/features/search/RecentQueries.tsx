import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useSnackbar } from '@/components/Snackbar';
import { Touchable } from '@/components/Touchable';
import { useUserWrite } from '@/components/use-user-write';
import { MIN_TOUCH_SIZE, PAGE_COLUMN } from '@/theme/tokens';
import {
  clearRecentQueries,
  deleteRecentQuery,
  getRecentQueries,
  saveRecentQueries,
} from '@/user-data/recent-queries';
import { useUserQuery } from '@/user-data/user-data-context';

import { ResultHeading } from './ResultHeading';

export function RecentQueries({ onPick }: { onPick(query: string): void }) {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const showSnackbar = useSnackbar();
  const { data: queries = [] } = useUserQuery(['recent_query'], ['recentQueries'], getRecentQueries);
  if (queries.length === 0) return null;

  async function clearQueries() {
    if (!(await runWrite(clearRecentQueries))) return;
    showSnackbar({
      text: t`Recent searches cleared`,
      action: {
        label: t`Undo`,
        onPress: () => void runWrite((database) => saveRecentQueries(database, queries)),
      },
    });
  }

  return (
    <View>
      <ResultHeading title={t`Recent searches`}>
        <Button variant="text" label={t`Clear all`} onPress={clearQueries} style={styles.clearButton} />
      </ResultHeading>
      {queries.map((query) => (
        <View key={query} style={styles.row}>
          <Touchable aria-label={query} onPress={() => onPick(query)} style={styles.query}>
            <Icon name="history" color="textSecondary" size={22} />
            <AppText variant="serifBody" fontSize={16} numberOfLines={1} style={styles.queryText}>
              {query}
            </AppText>
          </Touchable>
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              label={t`Remove ${query}`}
              color="textSecondary"
              onPress={() => runWrite((database) => deleteRecentQuery(database, query))}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -20 },
  row: { ...PAGE_COLUMN, flexDirection: 'row', alignItems: 'center' },
  query: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 16 },
  queryText: { flex: 1 },
  removeButton: { marginRight: -10 },
});
