import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { createStylesHook } from '@/theme/theme-context';
import type { CollectionName, UserRecords } from '@/user-data/collections';

import { COLLECTION_LABELS } from './backup-messages';

const SUMMARY_ITEMS: { name: CollectionName; icon: IconName }[] = [
  { name: 'notes', icon: 'edit-note' },
  { name: 'favorites', icon: 'favorite-border' },
  { name: 'lists', icon: 'format-list-bulleted' },
  { name: 'mastery', icon: 'school' },
  { name: 'history', icon: 'history' },
  { name: 'traceDrafts', icon: 'gesture' },
];

/** What a backup or a snapshot holds. */
export function RecordSummary({ records }: { records: UserRecords }) {
  const styles = useStyles();
  const { i18n } = useLingui();
  return (
    <Card style={styles.grid}>
      {SUMMARY_ITEMS.map(({ name, icon }) => {
        const label = i18n._(COLLECTION_LABELS[name]);
        const count = records[name].length.toLocaleString(i18n.locale);
        return (
          <View key={name} accessible aria-label={`${label}: ${count}`} style={styles.item}>
            <Icon name={icon} color="accent" size={20} />
            <AppText variant="sheetTitle">{count}</AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 18, paddingHorizontal: 8 },
  item: { width: '33.3%', alignItems: 'center', paddingHorizontal: 2 },
}));
