import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '@/components/Snackbar';
import { useServices } from '@/services/services';
import { getRecords } from '@/user-data/records';
import { useUserDatabase } from '@/user-data/user-data-context';

import { createBackupFiles } from './backup-files';

/** Exports all user data, and reports the outcome in a snackbar. */
export function useExportBackup() {
  const { t } = useLingui();
  const { storage, clock } = useServices();
  const database = useUserDatabase();
  const showSnackbar = useSnackbar();

  return useMutation({
    async mutationFn(destination: 'directory' | 'shareSheet') {
      const files = createBackupFiles(await getRecords(database), clock.now());
      if (destination === 'shareSheet') {
        // The share sheet does not say whether the learner shared, so success is not claimed.
        for (const file of files) await storage.files.shareFile(file);
      } else if ((await storage.files.saveFiles(files)) === 'saved') {
        const fileCount = files.length;
        showSnackbar({
          text:
            fileCount === 1
              ? t`Backup saved.`
              : t`${plural(fileCount, { other: 'Backup saved as # files. Keep them all.' })}`,
        });
      }
    },
    onError: () =>
      showSnackbar({
        text: t`The backup could not be written. Free some storage space or choose another place.`,
      }),
  });
}
