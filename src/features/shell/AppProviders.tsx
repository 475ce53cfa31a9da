import { useLingui } from '@lingui/react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { SnackbarProvider } from '@/components/Snackbar';
import { CorpusContext } from '@/corpus/corpus-context';
import { resolveScript } from '@/i18n/locale';
import type { SqlDatabase } from '@/services/sql-database';
import { FlagsContext } from '@/user-data/flags';
import { SettingsContext, useSetting } from '@/user-data/settings-store';
import { invalidateUserQueries, UserDatabaseContext } from '@/user-data/user-data-context';

import { AppearanceProvider } from './AppearanceProvider';
import type { AppResources } from './load-app-resources';

function createQueryClient(): QueryClient {
  // Every query reads a local database: it needs no network, and only a write makes it stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function CorpusProvider({ database, children }: { database: SqlDatabase; children: ReactNode }) {
  const script = resolveScript(useSetting('script'), useLingui().i18n.locale);
  const corpus = useMemo(() => ({ database, script }), [database, script]);
  return <CorpusContext value={corpus}>{children}</CorpusContext>;
}

export function AppProviders({ resources, children }: { resources: AppResources; children: ReactNode }) {
  const { corpusDatabase, userDatabase, settingsStore, flagsStore } = resources;
  const settings = useStore(settingsStore, (state) => state.settings);
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => userDatabase.subscribe((changedTables) => invalidateUserQueries(queryClient, changedTables)),
    [userDatabase, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <UserDatabaseContext value={userDatabase}>
        <SettingsContext value={settingsStore}>
          <FlagsContext value={flagsStore}>
            <AppearanceProvider settings={settings}>
              <CorpusProvider database={corpusDatabase}>
                <SnackbarProvider>{children}</SnackbarProvider>
              </CorpusProvider>
            </AppearanceProvider>
          </FlagsContext>
        </SettingsContext>
      </UserDatabaseContext>
    </QueryClientProvider>
  );
}
