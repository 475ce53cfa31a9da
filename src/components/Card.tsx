import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { RADIUS, SHADOW } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

type CardProps = Omit<TouchableProps, 'children'> & { children: React.ReactNode };

/** A raised surface; a button when it has `onPress`. */
export function Card({ style, children, ...touchableProps }: CardProps) {
  const styles = useStyles();
  if (!touchableProps.onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable {...touchableProps} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 16, borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOW.card },
}));
