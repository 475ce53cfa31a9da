import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/components/use-back-handler';
import { createStylesHook } from '@/theme/theme-context';
import { CONTENT_MAX_WIDTH, RADIUS, SHADOW } from '@/theme/tokens';

import { HandwritingPad, type HandwritingPadProps } from './HandwritingPad';

/** Leaves room for eight 44-point candidates on a 390-point screen. */
const PADDING = 16;

interface HandwritingSheetProps extends HandwritingPadProps {
  isOpen: boolean;
  onClose(): void;
}

/** Takes the keyboard's position. Unlike `Sheet` it has no backdrop, so the field and results stay usable. */
export function HandwritingSheet({ isOpen, onClose, ...padProps }: HandwritingSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const sheetWidth = Math.min(windowWidth, CONTENT_MAX_WIDTH);
  const modalRef = useRef<BottomSheetModal>(null);
  const isShown = useIsFocused() && isOpen;

  useEffect(() => {
    if (!isShown) return;
    const modal = modalRef.current;
    modal?.present();
    return () => modal?.dismiss();
  }, [isShown]);

  useBackHandler(isShown, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      accessible={false}
      enableContentPanningGesture={false}
      topInset={insets.top}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: (windowWidth - sheetWidth) / 2 }}
    >
      <BottomSheetScrollView scrollEnabled={false} keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          style={{ paddingHorizontal: PADDING, paddingBottom: insets.bottom + PADDING }}
        >
          <HandwritingPad width={sheetWidth - 2 * PADDING} {...padProps} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet, boxShadow: SHADOW.floating },
  handle: { width: 32, height: 4, backgroundColor: colors.outlineStrong, opacity: 0.5 },
}));
