import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Tooltip from 'react-native-walkthrough-tooltip';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { useFlag } from '@/user-data/flags';

/** The tooltip measures its target once, so it waits for the screen transition to end. */
const TRANSITION_DURATION_MS = 600;

/** Points at `children` once, on first use, to teach the long-press. */
export function GlossHint({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useLingui();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [hasSeenHint, markHintSeen] = useFlag('glossHintSeen');
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (hasSeenHint) return;
    const timeout = setTimeout(() => setIsReady(true), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hasSeenHint]);

  if (hasSeenHint) return children;
  return (
    <Tooltip
      isVisible={isReady && isFocused}
      placement="bottom"
      backgroundColor={colors.scrim}
      contentStyle={styles.bubble}
      childrenWrapperStyle={styles.target}
      allowChildInteraction={false}
      disableShadow
      accessible={false}
      onClose={markHintSeen}
      content={
        <View>
          <AppText color="onInverseSurface" fontSize={15}>
            {t`Press and hold any character to see what it means. Tap a line to note, copy or hear it.`}
          </AppText>
          <Touchable onPress={markHintSeen} style={styles.button}>
            <AppText variant="button" color="accentContainer">{t`I see`}</AppText>
          </Touchable>
        </View>
      }
    >
      {children}
    </Tooltip>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: 280,
    paddingHorizontal: 18,
    paddingTop: 16,
    paddingBottom: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
  },
  target: { alignItems: 'stretch' },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    justifyContent: 'center',
  },
}));
