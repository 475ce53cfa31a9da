import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ClassicId } from '@/corpus/types';
import { CLASSIC_GRADIENTS } from '@/theme/colors';
import { RADIUS } from '@/theme/tokens';

interface HeroSurfaceProps {
  classicId: ClassicId;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card tinted with a classic's color. Its text uses the `onHero` colors. */
export function HeroSurface({ classicId, style, children }: HeroSurfaceProps) {
  return (
    <LinearGradient
      colors={CLASSIC_GRADIENTS[classicId]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ surface: { padding: 22, borderRadius: RADIUS.sheet } });
