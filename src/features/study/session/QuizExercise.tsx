import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RADIUS } from '@/theme/tokens';

import type { QuizQuestion } from '../exercises/exercise';
import { ChoiceFooter, ChoiceList } from './ChoiceControls';
import { ExerciseLayout, type ExerciseProps } from './ExerciseLayout';
import { PracticeCard } from './PracticeCard';
import { useChoice } from './use-choice';

export function QuizExercise({
  exercise,
  material: { passage },
  modeLabel,
  onFinish,
}: ExerciseProps<QuizQuestion>) {
  const { t } = useLingui();
  const { kind, prompt, choices, answer, line } = exercise;
  const choiceState = useChoice(answer);
  const { result } = choiceState;
  const instructions: Record<QuizQuestion['kind'], string> = {
    nextLine: t`Which line comes next?`,
    nextClause: t`Which words come next?`,
    title: t`Which passage is this from?`,
    lineOfTitle: t`Which line is from this passage?`,
  };

  return (
    <ExerciseLayout
      overlineParts={kind === 'title' && !result ? [modeLabel] : [modeLabel, passage.title.zh]}
      instruction={instructions[kind]}
      footer={<ChoiceFooter {...choiceState} onContinue={() => onFinish(result?.isCorrect ? [] : [line])} />}
    >
      {/* The line and its study aids would give the answer away, so they appear once it is given. */}
      {result ? (
        <PracticeCard passage={passage} fontSize={24} lines={[{ line }]}>
          {kind === 'nextLine' && (
            <AppText variant="verse" fontSize={18} color="textSecondary" align="center">
              {prompt}
            </AppText>
          )}
        </PracticeCard>
      ) : (
        <Card style={styles.prompt}>
          <AppText variant="verse" align="center" accessibilityLanguage="zh">
            {kind === 'lineOfTitle' ? `《${prompt}》` : prompt}
          </AppText>
        </Card>
      )}
      <ChoiceList {...choiceState} choices={choices} answer={answer} />
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 136, justifyContent: 'center', borderRadius: RADIUS.sheet },
});
