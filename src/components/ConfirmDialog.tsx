import { useLingui } from '@lingui/react/macro';
import { Modal, ScrollView, View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { GUTTER, RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called on either answer, before `onConfirm`. */
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <View role="alertdialog" aria-modal style={styles.dialog}>
          <View style={styles.iconDisc}>
            <Icon name={icon} color="error" size={22} />
          </View>
          <AppText variant="sheetTitle" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={styles.buttons}>
            <Button variant="tonal" label={t`Cancel`} onPress={onClose} />
            <Button
              variant="danger"
              label={confirmLabel}
              onPress={() => {
                onClose();
                onConfirm();
              }}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: 12,
    padding: 24,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  iconDisc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.errorContainer,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 8 },
}));
