import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { StudyLine } from '@/corpus/study-text';

import type { UnitMaterial } from '../exercises/study-material';
import { FooterLayout } from '../FooterLayout';

export interface ExerciseProps<Exercise> {
  exercise: Exercise;
  material: UnitMaterial;
  /** The mode's name. */
  modeLabel: string;
  /** `missedLines` is empty after a right answer. */
  onFinish(missedLines: StudyLine[]): void;
}

interface ExerciseLayoutProps {
  overlineParts: string[];
  instruction: string;
  footer: ReactNode;
  children: ReactNode;
}

export function ExerciseLayout({ overlineParts, instruction, footer, children }: ExerciseLayoutProps) {
  return (
    <FooterLayout footer={footer}>
      <View>
        <AppText variant="overline" color="accent">
          {overlineParts.join(' · ')}
        </AppText>
        <AppText variant="screenTitle" fontSize={24} role="heading">
          {instruction}
        </AppText>
      </View>
      {children}
    </FooterLayout>
  );
}
