import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStylesHook } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, PAGE_COLUMN } from '@/theme/tokens';

interface ResultHeadingProps {
  title: string;
  /** Controls or a count, at the end of the row. */
  children?: ReactNode;
}

/** The label above a group of results. It is opaque, so that it can stick to the top of a list. */
export function ResultHeading({ title, children }: ResultHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText variant="overline" color="accent" role="heading" aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    ...PAGE_COLUMN,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
}));
