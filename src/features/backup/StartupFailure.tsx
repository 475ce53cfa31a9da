import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { useServices } from '@/services/services';
import type { UserRecords } from '@/user-data/collections';
import { DamagedDatabaseError } from '@/user-data/integrity';
import { NewerDatabaseError } from '@/user-data/migrations';

import { formatDateTime } from './backup-messages';
import { Outcome } from './Outcome';
import { RecordSummary } from './RecordSummary';
import { findRecoveryPoint, recoverUserData, type RecoveryPoint } from './recovery';

function Recovery({ onRecovered }: { onRecovered(): void }) {
  const { t, i18n } = useLingui();
  const services = useServices();
  const [recoveryPoint, setRecoveryPoint] = useState<RecoveryPoint | null | 'loading'>('loading');
  const [status, setStatus] = useState<'idle' | 'confirming' | 'recovering' | 'failed'>('idle');

  useEffect(() => {
    findRecoveryPoint(services).then(setRecoveryPoint, () => setRecoveryPoint(null));
  }, [services]);

  function startRecovery(records?: UserRecords) {
    setStatus('recovering');
    recoverUserData(services, records).then(onRecovered, () => setStatus('failed'));
  }

  if (recoveryPoint === 'loading') return <Skeleton />;
  const snapshotTime = recoveryPoint && formatDateTime(i18n, recoveryPoint.createdAt);
  const isRecovering = status === 'recovering';
  return (
    <Outcome
      character="修"
      title={t`Your saved data is damaged`}
      message={
        snapshotTime
          ? t`Weibian can restore the snapshot of ${snapshotTime}. The damaged file is set aside, not deleted.`
          : t`There is no snapshot to restore. Start again, then import a backup in Settings if you have one. The damaged file is set aside, not deleted.`
      }
    >
      {recoveryPoint && (
        <>
          <RecordSummary records={recoveryPoint.records} />
          <Button
            icon="history"
            label={t`Restore the snapshot`}
            disabled={isRecovering}
            onPress={() => startRecovery(recoveryPoint.records)}
          />
        </>
      )}
      <Button
        variant={recoveryPoint ? 'text' : 'filled'}
        label={t`Start with no data`}
        disabled={isRecovering}
        onPress={() => (recoveryPoint ? setStatus('confirming') : startRecovery())}
      />
      {status === 'failed' && (
        <AppText role="alert" variant="supporting" color="error" align="center">
          {t`Could not save. Free some storage space and try again.`}
        </AppText>
      )}
      <ConfirmDialog
        isOpen={status === 'confirming'}
        icon="restart-alt"
        title={t`Start with no data?`}
        message={t`The snapshot stays in Settings until newer ones take its place.`}
        confirmLabel={t`Start again`}
        onConfirm={() => startRecovery()}
        onClose={() => setStatus('idle')}
      />
    </Outcome>
  );
}

/** Shown instead of the app when launch fails. It has no user data, corpus or query client. */
export function StartupFailure({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useLingui();
  if (error instanceof DamagedDatabaseError) return <Recovery onRecovered={onRetry} />;
  if (error instanceof NewerDatabaseError) {
    return (
      <Outcome
        character="新"
        title={t`Update Weibian to continue`}
        message={t`Your data was saved by a newer version of the app. It has not been changed, and will open once you update.`}
      >
        <Button variant="tonal" icon="refresh" label={t`Try again`} onPress={onRetry} />
      </Outcome>
    );
  }
  return <ErrorState onRetry={onRetry} />;
}
