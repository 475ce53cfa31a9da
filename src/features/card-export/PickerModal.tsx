import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { AppBar, Screen } from '@/components/Screen';
import { CONTENT_MAX_WIDTH } from '@/theme/tokens';

interface PickerModalProps {
  title: string;
  onClose(): void;
  /** Spans the screen above the list. */
  header?: ReactNode;
  children: ReactNode;
}

/** Fills the screen rather than a sheet, because its list can have hundreds of rows. */
export function PickerModal({ title, onClose, header, children }: PickerModalProps) {
  const { t } = useLingui();
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Screen>
        <AppBar onBack={onClose} actions={<Button variant="text" label={t`Done`} onPress={onClose} />}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
        </AppBar>
        {header}
        <View style={styles.column}>{children}</View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
});
