import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { QueryState } from '@/components/QueryState';
import { AppBar, Screen } from '@/components/Screen';
import { useServices } from '@/services/services';
import { getSnapshots, readSnapshot } from '@/user-data/snapshots';

import { SNAPSHOT_REASON_LABELS } from './backup-messages';
import { FileImport } from './FileImport';
import { ImportFlow } from './ImportFlow';

function SnapshotImport({ name }: { name: string }) {
  const { i18n } = useLingui();
  const services = useServices();
  const query = useQuery({
    queryKey: ['snapshot', name],
    async queryFn() {
      // `name` comes from the URL, so only a listed snapshot is opened.
      const snapshot = (await getSnapshots(services)).find((candidate) => candidate.name === name);
      if (!snapshot) throw new Error(`no snapshot has name=${name}`);
      return { ...snapshot, records: await readSnapshot(services, name) };
    },
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {({ reason, createdAt, records }) => (
        <ImportFlow
          overline={i18n._(SNAPSHOT_REASON_LABELS[reason])}
          backup={{ exportedAt: createdAt, records }}
        />
      )}
    </QueryState>
  );
}

/** Imports a picked file, a file shared to the app (`shared`) or a snapshot (`snapshot`). */
export function BackupScreen() {
  const { shared, snapshot } = useLocalSearchParams<{ shared?: string; snapshot?: string }>();
  return (
    <Screen>
      <AppBar />
      {snapshot ? (
        <SnapshotImport key={snapshot} name={snapshot} />
      ) : (
        <FileImport isShared={shared !== undefined} />
      )}
    </Screen>
  );
}
