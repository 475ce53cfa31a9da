import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';

import { QueryState } from '@/components/QueryState';
import { AppBar } from '@/components/Screen';
import type { Catalog } from '@/corpus/catalog';
import { useCorpus } from '@/corpus/corpus-context';
import { useUserDatabase } from '@/user-data/user-data-context';

import { createExercises } from './exercises/create-exercises';
import type { StudyMode } from './exercises/exercise';
import { loadStudyMaterial, type UnitMaterial } from './exercises/study-material';
import type { PassageMastery } from './mastery-rules';
import { ProgressButton } from './ProgressButton';
import { planSession, type StudyScope } from './session-plan';
import { isCorrectAnswer, saveSession, type Answer, type Session } from './session/session-results';
import { SessionResult } from './session/SessionResult';
import { SessionView } from './session/SessionView';
import { SessionSetup } from './SessionSetup';

type Phase =
  | { name: 'setup' }
  | { name: 'session'; session: Session; /** The result that a retry returns to. */ parent?: Phase }
  | { name: 'result'; session: Session; answers: Answer[] };

interface StudyFlowProps {
  title: string;
  initialScope: StudyScope;
  catalog: Catalog;
  masteryById: ReadonlyMap<string, PassageMastery>;
}

/** Leads from set-up through a session to its result. Mastery is written only when a session finishes. */
export function StudyFlow({ title, initialScope, catalog, masteryById }: StudyFlowProps) {
  const corpus = useCorpus();
  const database = useUserDatabase();
  const [phase, setPhase] = useState<Phase>({ name: 'setup' });
  const [mode, setMode] = useState<StudyMode>('fade');
  const [scope, setScope] = useState(initialScope);

  const units = useMemo(() => planSession(scope, masteryById), [scope, masteryById]);
  const materialsQuery = useQuery({
    queryKey: ['studyMaterial', units, corpus.script],
    queryFn: () => loadStudyMaterial(corpus, catalog, units),
    enabled: phase.name === 'setup',
    placeholderData: keepPreviousData,
    // Exercises compare lines and units by identity, which structural sharing would not keep.
    structuralSharing: false,
    gcTime: 0,
  });
  const save = useMutation({
    mutationFn: (answers: Answer[]) => saveSession(database, scope.rangesById, answers),
  });

  function startSession(materials: UnitMaterial[]) {
    const exercises = createExercises(mode, materials, Math.random);
    setPhase({ name: 'session', session: { mode, materials, exercises, isRetry: false } });
  }

  function finishSession(session: Session, answers: Answer[]) {
    setPhase({ name: 'result', session, answers });
    if (!session.isRetry) save.mutate(answers);
  }

  function retryMissed(session: Session, answers: Answer[]) {
    const exercises = answers.filter((answer) => !isCorrectAnswer(answer)).map(({ exercise }) => exercise);
    setPhase({ name: 'session', session: { ...session, exercises, isRetry: true }, parent: phase });
  }

  return (
    <>
      {/* On iOS a swipe, or a stroke from left to right, would otherwise leave the session. */}
      <Stack.Screen options={{ gestureEnabled: phase.name !== 'session' }} />
      {phase.name === 'setup' && (
        <>
          <AppBar actions={<ProgressButton />} />
          <QueryState query={materialsQuery}>
            {(materials) => (
              <SessionSetup
                title={title}
                scope={scope}
                materials={materials}
                masteryById={masteryById}
                mode={mode}
                onChangeMode={setMode}
                onChangeSection={(paragraphIndex) => setScope({ ...scope, paragraphIndex })}
                onStart={() => startSession(materials)}
              />
            )}
          </QueryState>
        </>
      )}
      {phase.name === 'session' && (
        <SessionView
          session={phase.session}
          onFinish={(answers) => finishSession(phase.session, answers)}
          onAbandon={() => setPhase(phase.parent ?? { name: 'setup' })}
        />
      )}
      {phase.name === 'result' && (
        <SessionResult
          session={phase.session}
          answers={phase.answers}
          save={{
            data: save.data,
            isError: save.isError,
            onRetry: () => save.variables && save.mutate(save.variables),
          }}
          onRetryMissed={() => retryMissed(phase.session, phase.answers)}
          onStudyMore={() => setPhase({ name: 'setup' })}
        />
      )}
    </>
  );
}
