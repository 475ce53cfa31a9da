import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SettingSwitch } from '@/components/SettingSwitch';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';
import { countQueuedEntries, SYNCED_TABLES } from '@/user-data/sync-entries';
import { useUserQuery } from '@/user-data/user-data-context';

import { useSyncState } from './sync-context';

function StatusNote({ icon, text, isWarning }: { icon: IconName; text: string; isWarning?: boolean }) {
  const styles = useStyles();
  const color = isWarning ? 'error' : 'textSecondary';
  return (
    <View
      accessible
      role={isWarning ? 'alert' : undefined}
      style={[styles.note, isWarning && styles.warning]}
    >
      <Icon name={icon} color={color} size={20} />
      <AppText variant="supporting" color={color} fontSize={13} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function QueueNote() {
  const { t } = useLingui();
  const changeCount = useUserQuery(SYNCED_TABLES, ['syncQueueLength'], countQueuedEntries).data;
  const text = changeCount
    ? t`${plural(changeCount, { one: '# change is waiting.', other: '# changes are waiting.' })} Weibian will try again.`
    : t`Sync is not available right now. Weibian will try again.`;
  return <StatusNote icon="schedule" text={text} />;
}

function SyncStatus() {
  const { t, i18n } = useLingui();
  const { status, coverage, lastSyncedAt } = useSyncState();

  if (coverage !== 'everything') {
    const text =
      coverage === 'withoutNotes'
        ? t`Your data is over the 1 MB sync limit, so notes are left out. They are safe on this device. Export a backup to keep a copy.`
        : t`Your data is over the 1 MB sync limit, so notes and recent changes are left out. They are safe on this device. Export a backup to keep a copy.`;
    return <StatusNote icon="warning-amber" text={text} isWarning />;
  }
  if (status === 'retrying') return <QueueNote />;
  if (status === 'syncing' || lastSyncedAt === null) return <StatusNote icon="sync" text={t`Syncing…`} />;
  const time = new Intl.DateTimeFormat(i18n.locale, { timeStyle: 'short' }).format(lastSyncedAt);
  return <StatusNote icon="check-circle-outline" text={t`Synced at ${time}`} />;
}

export function SyncSettings() {
  const styles = useStyles();
  const { t } = useLingui();
  const isSyncOn = useSetting('syncOn');
  return (
    <>
      <SettingSwitch
        name="syncOn"
        icon="sync"
        label={t`Sync`}
        description={t`Favorites, lists, notes, mastery and settings`}
      />
      {isSyncOn && <SyncStatus />}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t`In this version the sync copy stays on this device and is sent nowhere. To move to another device, export a backup.`}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    flexDirection: 'row',
    gap: 10,
    marginBottom: 12,
    padding: 12,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surfaceVariant,
  },
  warning: { backgroundColor: colors.errorContainer },
  text: { flex: 1 },
  footnote: { paddingBottom: 12 },
}));
