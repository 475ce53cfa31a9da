import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ClassicId } from '@/corpus/types';
import { CLASSIC_GRADIENTS } from '@/theme/colors';
import { RADIUS } from '@/theme/tokens';

interface HeroCardProps {
  classicId: ClassicId;
  overline: string;
  /** Text in the `onHero` colors. */
  children: ReactNode;
}

export function HeroCard({ classicId, overline, children }: HeroCardProps) {
  return (
    <LinearGradient
      colors={CLASSIC_GRADIENTS[classicId]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <AppText variant="overline" color="onHeroSecondary">
        {overline}
      </AppText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, padding: 22, borderRadius: RADIUS.sheet } });
