import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroSurface } from '@/components/HeroSurface';
import type { ClassicId } from '@/corpus/types';

interface HeroCardProps {
  classicId: ClassicId;
  overline: string;
  /** Text in the `onHero` colors. */
  children: ReactNode;
}

export function HeroCard({ classicId, overline, children }: HeroCardProps) {
  return (
    <HeroSurface classicId={classicId} style={styles.card}>
      <AppText variant="overline" color="onHeroSecondary">
        {overline}
      </AppText>
      {children}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
