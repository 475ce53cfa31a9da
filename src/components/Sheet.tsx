import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/theme-context';
import { GUTTER, RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBackHandler } from './use-back-handler';

const MAX_SHEET_WIDTH = 600;
const MAX_HEIGHT_FRACTION = 0.86;
const SPRING = { stiffness: 700, damping: 47.6, mass: 1, overshootClamping: true };

/** Whether the enclosing sheet's opening animation has ended. */
export const SheetSettledContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called when the learner dismisses the sheet or navigates away from its screen. */
  onClose(): void;
  title?: string;
  overline?: string;
  /** False for content with its own gestures, such as a slider or a canvas; the handle still drags. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.scrim]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t`Dismiss`}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle are screen-reader stops, labelled in English only.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** As a sibling of the screens, this keeps VoiceOver inside the sheet. */
function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function SheetModal({ isOpen, onClose, title, overline, isContentDraggable = true, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const [isSettled, setIsSettled] = useState(false);
  const isShown = isOpen && isFocused;

  // The last content stays rendered during the exit animation, after the caller has cleared it.
  const [content, setContent] = useState({ title, overline, children });
  if (isOpen && (content.children !== children || content.title !== title || content.overline !== overline)) {
    setContent({ title, overline, children });
  }

  // The modal reports every dismissal, after its animation; onClose is only for those the learner made.
  const isPresented = useRef(false);
  function handleDismiss() {
    setIsSettled(false);
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  // The modal ignores a dismissal that arrives before its first layout, and opens anyway.
  function handleChange(index: number) {
    setIsSettled(index === 0);
    if (index === 0 && !isPresented.current) modalRef.current?.dismiss();
  }

  useEffect(() => {
    if (!isShown) return;
    // The sheet rises above the keyboard only for its own inputs.
    Keyboard.dismiss();
    const modal = modalRef.current;
    isPresented.current = true;
    modal?.present();
    return () => {
      if (isPresented.current) modal?.dismiss();
      isPresented.current = false;
    };
  }, [isShown]);

  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);

  // TalkBack has no modal views, and would stay on the screen beneath.
  useEffect(() => {
    if (isSettled && Platform.OS === 'android' && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, [isSettled]);

  useBackHandler(isShown, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      onChange={handleChange}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SPRING}
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          {content.title && (
            <View style={styles.header}>
              <View ref={titleRef} accessible style={styles.titles}>
                {content.overline && (
                  <AppText variant="overline" color="accent">
                    {content.overline}
                  </AppText>
                )}
                <AppText variant="sheetTitle" role="heading">
                  {content.title}
                </AppText>
              </View>
              <IconButton icon="close" label={t`Close`} color="textSecondary" onPress={onClose} />
            </View>
          )}
          <SheetSettledContext value={isSettled}>{content.children}</SheetSettledContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet, sized to its content. A screen can hold many: each costs nothing until it first opens. */
export function Sheet(props: SheetProps) {
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) setOpenCount(openCount + 1);
  }
  // A modal cannot be presented during its exit animation, so each opening mounts a new one.
  return openCount > 0 ? <SheetModal key={openCount} {...props} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  background: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet, pointerEvents: 'none' },
  handle: {
    width: 32,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineStrong,
    opacity: 0.5,
  },
  content: { paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10, paddingBottom: 10 },
  titles: { flex: 1 },
}));
