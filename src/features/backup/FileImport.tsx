import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useIsForeground } from '@/components/use-is-foreground';
import { useServices } from '@/services/services';
import type { IncomingFile } from '@/services/storage';
import { useTheme } from '@/theme/theme-context';

import { BackupRejectedError, readBackup } from './backup-format';
import { describeRejection } from './backup-messages';
import { ImportFlow } from './ImportFlow';
import { Outcome } from './Outcome';

/** Gets a file from the picker or, if `isShared`, from the app that shared it, and validates it. */
export function FileImport({ isShared }: { isShared: boolean }) {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { files } = useServices().storage;
  const isForeground = useIsForeground();
  const { mutate: loadFile, ...load } = useMutation({
    async mutationFn(pendingFile: Promise<IncomingFile | null>) {
      const file = await pendingFile;
      return file && readBackup(file);
    },
    gcTime: 0,
  });

  // A second share brings the app back to the foreground with this screen still mounted.
  useEffect(() => {
    const sharedFile = isShared && isForeground ? files.takeSharedFile() : null;
    if (sharedFile) loadFile(Promise.resolve(sharedFile));
  }, [files, isShared, isForeground, loadFile]);

  const pickFile = () => loadFile(files.pickFile());

  if (load.isPending) {
    return (
      <Outcome
        character="存"
        title={t`Checking the file…`}
        message={t`Nothing changes until you choose Merge or Replace.`}
      >
        <ActivityIndicator color={colors.accent} />
      </Outcome>
    );
  }
  if (load.isError) {
    const rejection = load.error instanceof BackupRejectedError ? load.error.rejection : null;
    return (
      <Outcome
        character="疑"
        title={rejection ? t`File not recognized` : t`The file could not be read`}
        message={
          rejection
            ? describeRejection(i18n, rejection)
            : t`Download it to this device, then choose it again.`
        }
      >
        <Button icon="folder-open" label={t`Choose another file`} onPress={pickFile} />
        <AppText variant="supporting" color="textSecondary" align="center">
          {t`Nothing was changed.`}
        </AppText>
      </Outcome>
    );
  }
  if (load.data) return <ImportFlow key={load.submittedAt} overline={t`Backup`} backup={load.data} />;
  return (
    <Outcome
      character="存"
      title={t`Import a backup`}
      message={t`Choose a file that Weibian exported. You will see what it holds before anything changes.`}
    >
      <Button icon="folder-open" label={t`Choose a file`} onPress={pickFile} />
    </Outcome>
  );
}
