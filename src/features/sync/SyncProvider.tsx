import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useSnackbar } from '@/components/Snackbar';
import { useIsForeground } from '@/components/use-is-foreground';
import { useServices } from '@/services/services';
import { useSetting } from '@/user-data/settings-store';
import { useUserDatabase } from '@/user-data/user-data-context';

import { SyncContext } from './sync-context';
import { createSyncEngine } from './sync-engine';

/** Runs sync while it is switched on and the app is in the foreground. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  const { storage, clock } = useServices();
  const database = useUserDatabase();
  const showSnackbar = useSnackbar();
  const isSyncOn = useSetting('syncOn');
  const isForeground = useIsForeground();
  const engine = useMemo(
    () => createSyncEngine(database, storage.syncStore, clock),
    [database, storage, clock],
  );

  useEffect(() => (isSyncOn && isForeground ? engine.start() : undefined), [engine, isSyncOn, isForeground]);

  useEffect(
    () =>
      engine.state.subscribe((state, previousState) => {
        // Only the moment of passing the cap interrupts; after a launch the warning is in Settings.
        const wasComplete = previousState.lastSyncedAt !== null && previousState.coverage === 'everything';
        if (wasComplete && state.coverage !== 'everything') {
          showSnackbar({ text: t`Sync is full, so notes are left out. They are safe on this device.` });
        }
      }),
    [engine, showSnackbar, t],
  );

  return <SyncContext value={engine}>{children}</SyncContext>;
}
