import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { navigateBack } from '@/components/Screen';
import { useHaptics } from '@/components/use-haptics';
import { useServices } from '@/services/services';
import { useUserDatabase } from '@/user-data/user-data-context';

import type { Backup } from './backup-format';
import { importRecords, type ImportMode, type ImportResult } from './import-records';
import { ImportReview } from './ImportReview';
import { Outcome } from './Outcome';

function ImportSuccess({ result }: { result: ImportResult }) {
  const { t } = useLingui();
  const doneButton = <Button label={t`Done`} onPress={navigateBack} />;
  if (result.mode === 'replace') {
    return (
      <Outcome
        character="成"
        title={t`Your data was replaced`}
        message={t`What you had before is kept as a snapshot.`}
      >
        {doneButton}
        <Button
          variant="text"
          label={t`Go back to what I had`}
          onPress={() => router.replace({ pathname: '/backup', params: { snapshot: result.snapshotName } })}
        />
      </Outcome>
    );
  }
  const { changedCount } = result;
  const message =
    changedCount === 0
      ? t`You already had everything in it.`
      : t`${plural(changedCount, { one: '# item was added or updated.', other: '# items were added or updated.' })}`;
  return (
    <Outcome character="成" title={t`Merge complete`} message={message}>
      {doneButton}
    </Outcome>
  );
}

/** Takes a valid backup from its review, through the import, to the result. */
export function ImportFlow({ overline, backup }: { overline: string; backup: Backup }) {
  const { t } = useLingui();
  const services = useServices();
  const database = useUserDatabase();
  const playHaptic = useHaptics();
  const [progress, setProgress] = useState(0);
  const importMutation = useMutation({
    mutationFn: (mode: ImportMode) =>
      importRecords(services, database, { mode, records: backup.records, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: () => playHaptic('success'),
    gcTime: 0,
  });

  switch (importMutation.status) {
    case 'idle':
      return <ImportReview overline={overline} backup={backup} onImport={importMutation.mutate} />;
    case 'pending':
      return (
        <Outcome
          character="入"
          title={t`Importing…`}
          message={t`If this is interrupted, your data stays as it was.`}
        >
          <ProgressBar progress={progress} label={t`Import progress`} height={8} />
        </Outcome>
      );
    case 'error':
      return (
        <Outcome
          character="阻"
          title={t`The import did not finish`}
          message={t`Nothing was changed. Free some storage space and try again.`}
        >
          <Button icon="refresh" label={t`Try again`} onPress={importMutation.reset} />
        </Outcome>
      );
    case 'success':
      return <ImportSuccess result={importMutation.data} />;
  }
}
