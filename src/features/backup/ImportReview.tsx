import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ScreenHeading } from '@/components/Screen';
import { Well } from '@/components/Well';
import { PAGE_COLUMN } from '@/theme/tokens';

import type { Backup } from './backup-format';
import { formatDateTime } from './backup-messages';
import type { ImportMode } from './import-records';
import { RecordSummary } from './RecordSummary';

interface ImportReviewProps {
  overline: string;
  backup: Backup;
  onImport(mode: ImportMode): void;
}

function PartNotice({ number, count }: NonNullable<Backup['part']>) {
  const { t } = useLingui();
  return (
    <Well label={t`Part ${number} of ${count}`}>
      <AppText variant="supporting">{t`This backup has several files. Merge each of the others after this one.`}</AppText>
    </Well>
  );
}

/** Shows what a valid backup holds, and offers Merge or Replace. */
export function ImportReview({ overline, backup, onImport }: ImportReviewProps) {
  const { t, i18n } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScreenHeading overline={overline} title={formatDateTime(i18n, backup.exportedAt)} />
      <ScrollView contentContainerStyle={styles.content}>
        {backup.part && <PartNotice {...backup.part} />}
        <RecordSummary records={backup.records} />
        <Card style={styles.choice}>
          <AppText variant="cardTitle">{t`Add it to what is here`}</AppText>
          <AppText variant="supporting" color="textSecondary">
            {t`Nothing is removed. Where both have the same item, the newer one is kept.`}
          </AppText>
          <Button
            icon="merge-type"
            label={t`Merge`}
            onPress={() => onImport('merge')}
            style={styles.button}
          />
        </Card>
        <Card style={styles.choice}>
          <AppText variant="cardTitle">{t`Use it instead of what is here`}</AppText>
          <AppText variant="supporting" color="textSecondary">
            {t`Your data and settings become exactly what it holds.`}
          </AppText>
          <Button
            variant="tonal"
            icon="swap-horiz"
            label={t`Replace`}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
        </Card>
      </ScrollView>
      <ConfirmDialog
        isOpen={isConfirming}
        icon="swap-horiz"
        title={t`Replace all your data?`}
        message={t`Everything that you have now is removed, also from sync. Weibian takes a snapshot first, so you can go back.`}
        confirmLabel={t`Replace all`}
        onConfirm={() => onImport('replace')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, gap: 12, paddingTop: 6, paddingBottom: 24 },
  choice: { gap: 2 },
  button: { marginTop: 10 },
});
