import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import type { Settings } from '@/user-data/settings';
import { useSettingsStore } from '@/user-data/settings-store';
import { useUserDatabase } from '@/user-data/user-data-context';
import type { UserDatabase } from '@/user-data/user-database';

import { useSnackbar } from './Snackbar';

/** Returns a function that runs a write, tells the learner if it failed, and resolves to whether it succeeded. */
export function useUserWrite() {
  const database = useUserDatabase();
  const showSnackbar = useSnackbar();
  const { t } = useLingui();
  return useCallback(
    async (write: (database: UserDatabase) => Promise<unknown>): Promise<boolean> => {
      try {
        await write(database);
        return true;
      } catch {
        showSnackbar({ text: t`Could not save. Free some storage space and try again.` });
        return false;
      }
    },
    [database, showSnackbar, t],
  );
}

export function useUpdateSettings() {
  const settingsStore = useSettingsStore();
  const runWrite = useUserWrite();
  return useCallback(
    (changes: Partial<Settings>) => void runWrite(() => settingsStore.getState().updateSettings(changes)),
    [runWrite, settingsStore],
  );
}
