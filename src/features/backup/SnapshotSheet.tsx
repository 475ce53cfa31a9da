import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/services/services';
import { getSnapshots, type Snapshot } from '@/user-data/snapshots';

import { formatDateTime, SNAPSHOT_REASON_LABELS } from './backup-messages';

function SnapshotList({ onClose }: { onClose(): void }) {
  const { t, i18n } = useLingui();
  const services = useServices();
  const query = useQuery({
    queryKey: ['snapshots'],
    queryFn: () => getSnapshots(services),
    staleTime: 0,
    gcTime: 0,
  });

  function openSnapshot({ name }: Snapshot) {
    onClose();
    router.push({ pathname: '/backup', params: { snapshot: name } });
  }

  return (
    <QueryState query={query}>
      {(snapshots) =>
        snapshots.length === 0 ? (
          <EmptyState
            character="存"
            message={t`No snapshots yet.`}
            detail={t`Weibian takes one each day that you use it, and before your data is replaced.`}
          />
        ) : (
          <>
            <AppText variant="supporting" color="textSecondary">
              {t`Copies of your data, kept on this device. Choose one to see what it holds.`}
            </AppText>
            {snapshots.map((snapshot) => (
              <ListRow
                key={snapshot.name}
                icon="history"
                label={formatDateTime(i18n, snapshot.createdAt)}
                description={i18n._(SNAPSHOT_REASON_LABELS[snapshot.reason])}
                hasChevron
                onPress={() => openSnapshot(snapshot)}
              />
            ))}
          </>
        )
      }
    </QueryState>
  );
}

export function SnapshotSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useLingui();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t`Snapshots`}>
      <SnapshotList onClose={onClose} />
    </Sheet>
  );
}
