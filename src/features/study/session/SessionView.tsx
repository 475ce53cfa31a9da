import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ProgressBar } from '@/components/ProgressBar';
import { AppBar } from '@/components/Screen';
import { useBackHandler } from '@/components/use-back-handler';
import type { StudyLine } from '@/corpus/study-text';

import type { Exercise } from '../exercises/exercise';
import { useStudyLabels } from '../use-study-labels';
import type { ExerciseProps } from './ExerciseLayout';
import { FadeExercise } from './FadeExercise';
import { FillInExercise } from './FillInExercise';
import { QuizExercise } from './QuizExercise';
import type { Answer, Session } from './session-results';
import { WritingExercise } from './WritingExercise';

function ExerciseView({ exercise, ...props }: ExerciseProps<Exercise>) {
  switch (exercise.kind) {
    case 'fade':
      return <FadeExercise exercise={exercise} {...props} />;
    case 'fillIn':
      return <FillInExercise exercise={exercise} {...props} />;
    case 'write':
      return <WritingExercise exercise={exercise} {...props} />;
    default:
      return <QuizExercise exercise={exercise} {...props} />;
  }
}

interface SessionViewProps {
  session: Session;
  onFinish(answers: Answer[]): void;
  onAbandon(): void;
}

export function SessionView({ session, onFinish, onAbandon }: SessionViewProps) {
  const { t } = useLingui();
  const { modeLabels } = useStudyLabels();
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);

  function requestExit() {
    if (answers.length > 0 && !session.isRetry) setIsConfirmingExit(true);
    else onAbandon();
  }
  useBackHandler(useIsFocused(), requestExit);

  const exercise = session.exercises[answers.length];
  const material = session.materials.find(({ unit }) => unit === exercise?.unit);
  if (!exercise || !material) return null;
  const exerciseCount = session.exercises.length;

  const finishExercise = (missedLines: StudyLine[]) => {
    const nextAnswers = [...answers, { exercise, missedLines }];
    if (nextAnswers.length === exerciseCount) onFinish(nextAnswers);
    else setAnswers(nextAnswers);
  };

  return (
    <>
      <AppBar backIcon="close" backLabel={t`End the session`} onBack={requestExit}>
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar progress={(answers.length + 1) / exerciseCount} height={8} />
          </View>
          <AppText
            variant="button"
            color="textSecondary"
          >{`${answers.length + 1} / ${exerciseCount}`}</AppText>
        </View>
      </AppBar>
      <ExerciseView
        key={answers.length}
        exercise={exercise}
        material={material}
        modeLabel={modeLabels[session.mode]}
        onFinish={finishExercise}
      />
      <ConfirmDialog
        isOpen={isConfirmingExit}
        icon="logout"
        title={t`End this session?`}
        message={t`Your answers so far will not count, and your levels stay as they are.`}
        confirmLabel={t`End session`}
        onConfirm={onAbandon}
        onClose={() => setIsConfirmingExit(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 18, paddingHorizontal: 12 },
  bar: { flex: 1 },
});
