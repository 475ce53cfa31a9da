import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/services/required-context';
import { createStylesHook } from '@/theme/theme-context';
import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SHADOW } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and the reader's action pill. */
const BOTTOM_OFFSET = 92;

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

const SnackbarContext = createContext<((message: SnackbarMessage) => void) | null>(null);

/** Returns a function that shows a brief message, replacing any current one. */
export function useSnackbar() {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  const position = Keyboard.isVisible() ? { top: insets.top + 8 } : { bottom: insets.bottom + BOTTOM_OFFSET };

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(
      () => setMessage(null),
      message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && (
        <View style={[styles.container, position]}>
          <Animated.View
            testID="snackbar"
            entering={FadeInDown.duration(DURATION_MS.short)}
            style={styles.snackbar}
          >
            <AppText variant="supporting" color="onInverseSurface" style={styles.text}>
              {message.text}
            </AppText>
            {message.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setMessage(null);
                  message.action?.onPress();
                }}
              >
                <AppText variant="button" color="accentContainer">
                  {message.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  snackbar: {
    width: '100%',
    maxWidth: 560,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.row,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOW.floating,
  },
  text: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
}));
