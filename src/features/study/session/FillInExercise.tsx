import { useLingui } from '@lingui/react/macro';

import type { FillInQuestion } from '../exercises/exercise';
import { BlankCard } from './BlankCard';
import { ChoiceFooter, ChoiceList } from './ChoiceControls';
import { ExerciseLayout, type ExerciseProps } from './ExerciseLayout';
import { useChoice } from './use-choice';

export function FillInExercise({ exercise, material, modeLabel, onFinish }: ExerciseProps<FillInQuestion>) {
  const { t } = useLingui();
  const { choices, answer, line } = exercise;
  const choiceState = useChoice(answer);
  const { result } = choiceState;
  return (
    <ExerciseLayout
      overlineParts={[modeLabel, material.passage.title.zh]}
      instruction={t`Which character belongs?`}
      footer={<ChoiceFooter {...choiceState} onContinue={() => onFinish(result?.isCorrect ? [] : [line])} />}
    >
      <BlankCard blank={exercise} material={material} revealColor={result ? 'success' : undefined} />
      <ChoiceList {...choiceState} choices={choices} answer={answer} isGrid />
    </ExerciseLayout>
  );
}
