import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/theme/colors';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';

interface PracticeGridProps {
  size: number;
  /** Defaults to `size`. */
  width?: number;
  character?: string;
  color?: ColorRole;
  children?: ReactNode;
}

/** The dashed square of a copybook, holding one character or a canvas. */
export function PracticeGrid({ size, width = size, character, color, children }: PracticeGridProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.grid, { width, height: size }]}>
      <Svg width={width} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={`M${width / 2} 0V${size}M0 ${size / 2}H${width}`}
          stroke={colors.outline}
          strokeDasharray="4 3"
        />
      </Svg>
      {character && (
        <AppText
          variant="screenTitle"
          color={color}
          fontSize={size * 0.7}
          isFixedSize
          accessibilityLanguage="zh"
        >
          {character}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
