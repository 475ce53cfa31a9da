import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { MenuSheet } from '@/components/MenuSheet';
import { useTheme } from '@/theme/theme-context';

import { SnapshotSheet } from './SnapshotSheet';
import { useExportBackup } from './use-export-backup';

export function BackupSettings() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const exportBackup = useExportBackup();
  const [openSheet, setOpenSheet] = useState<'export' | 'snapshots' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListRow
        icon="file-upload"
        label={t`Export`}
        description={t`Save everything in one backup file`}
        disabled={exportBackup.isPending}
        trailing={exportBackup.isPending && <ActivityIndicator color={colors.accent} />}
        hasChevron={!exportBackup.isPending}
        onPress={() => setOpenSheet('export')}
      />
      <ListRow
        icon="file-download"
        label={t`Import`}
        description={t`Merge or replace from a backup file`}
        hasChevron
        onPress={() => router.push('/backup')}
      />
      <ListRow
        icon="history"
        label={t`Snapshots`}
        description={t`Go back to an automatic copy`}
        hasChevron
        onPress={() => setOpenSheet('snapshots')}
      />

      <MenuSheet
        isOpen={openSheet === 'export'}
        onClose={closeSheet}
        title={t`Export a backup`}
        items={[
          {
            icon: 'folder-open',
            label: t`Save to a folder`,
            onPress: () => exportBackup.mutate('directory'),
          },
          { icon: 'ios-share', label: t`Share`, onPress: () => exportBackup.mutate('shareSheet') },
        ]}
      >
        <AppText variant="supporting" color="textSecondary">
          {t`The file holds your notes, favorites, lists, progress, tracings and settings. Keep it somewhere other than this device.`}
        </AppText>
      </MenuSheet>
      <SnapshotSheet isOpen={openSheet === 'snapshots'} onClose={closeSheet} />
    </>
  );
}
