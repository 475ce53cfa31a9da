import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import type { Line } from '@/corpus/types';

import { getExerciseLines, type FadeStep } from '../exercises/exercise';
import { FADE_PERCENTAGES } from '../exercises/fade';
import { ExerciseLayout, type ExerciseProps } from './ExerciseLayout';
import { PracticeCard } from './PracticeCard';
import { SelfCheckButtons } from './SelfCheckButtons';

export function FadeExercise({
  exercise,
  material: { passage },
  modeLabel,
  onFinish,
}: ExerciseProps<FadeStep>) {
  const { t } = useLingui();
  // A line has an entry once it has been peeked at; the value says whether it is still shown.
  const [isShownByLine, setIsShownByLine] = useState<ReadonlyMap<Line, boolean>>(new Map());
  const { percentage } = exercise;

  function finishStep(isCorrect: boolean) {
    const lines = getExerciseLines(exercise);
    const peekedLines = lines.filter((line) => isShownByLine.has(line));
    if (isCorrect) onFinish([]);
    else onFinish(peekedLines.length > 0 ? peekedLines : lines);
  }

  return (
    <ExerciseLayout
      overlineParts={[modeLabel, passage.title.zh]}
      instruction={percentage === 100 ? t`Now from memory` : t`Recite these lines`}
      footer={<SelfCheckButtons onMark={finishStep} />}
    >
      <PracticeCard
        passage={passage}
        fontSize={passage.classicId === 'shijing' ? 26 : 23}
        lines={exercise.lines.map((entry) => ({
          ...entry,
          revealColor: isShownByLine.get(entry.line) ? 'accent' : undefined,
        }))}
        lineAction={{
          hint: t`Shows or hides the missing characters`,
          onPress: (line) => setIsShownByLine(new Map(isShownByLine).set(line, !isShownByLine.get(line))),
        }}
      >
        <View style={styles.steps}>
          {FADE_PERCENTAGES.map((step) => (
            <View key={step} style={styles.step}>
              <ProgressBar progress={step <= percentage ? 1 : 0} />
            </View>
          ))}
          <AppText variant="label" color="textSecondary">{t`${percentage}% hidden`}</AppText>
        </View>
      </PracticeCard>
      <AppText variant="supporting" color="textSecondary" align="center">{t`Tap a line to peek.`}</AppText>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  step: { width: 22, marginRight: 2 },
});
