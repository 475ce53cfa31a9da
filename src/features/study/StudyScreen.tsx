import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { combineQueries } from '@/components/combine-queries';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { AppBar, Screen } from '@/components/Screen';
import { useLocalDate } from '@/components/use-local-date';
import { findPassages, type Catalog } from '@/corpus/catalog';
import { useCatalog, useCorpusQuery } from '@/corpus/corpus-context';
import { getParagraphRanges } from '@/corpus/study-text';
import { parseIndex, parsePassageIds } from '@/features/navigation/routes';
import { MiniPlayer } from '@/features/recitation/MiniPlayer';

import { listDuePassageIds, type PassageMastery } from './mastery-rules';
import { ScopePicker } from './ScopePicker';
import { StudyFlow } from './StudyFlow';
import { useMasteryById } from './use-mastery';

/** `scope=due` reviews what is due, in place of `passageIds`. */
type StudyParameters = { title?: string; passageIds?: string; paragraph?: string; scope?: string };

interface ScopeLoaderProps {
  parameters: StudyParameters;
  catalog: Catalog;
  masteryById: ReadonlyMap<string, PassageMastery>;
}

function ScopeLoader({ parameters, catalog, masteryById }: ScopeLoaderProps) {
  const { t } = useLingui();
  const today = useLocalDate();
  const isReview = parameters.scope === 'due';
  // Fixed on opening: a finished session changes what is due, and its result must stay on screen.
  const [passageIds] = useState(() => {
    const requestedIds = isReview
      ? listDuePassageIds(masteryById, today)
      : parsePassageIds(parameters.passageIds);
    return findPassages(catalog, requestedIds).map(({ id }) => id);
  });
  const rangesQuery = useCorpusQuery(['paragraphRanges', passageIds], (corpus) =>
    getParagraphRanges(corpus, passageIds),
  );

  if (passageIds.length === 0) {
    return (
      <>
        <AppBar />
        <EmptyState
          character="思"
          message={isReview ? t`Nothing is due for review today.` : t`There is nothing to study here.`}
          action={{ label: t`Choose what to study`, icon: 'school', onPress: () => router.replace('/study') }}
        />
      </>
    );
  }
  return (
    <>
      {!rangesQuery.data && <AppBar />}
      <QueryState query={rangesQuery}>
        {(rangesById) => (
          <StudyFlow
            title={isReview ? t`Due for review` : (parameters.title ?? t`Study`)}
            initialScope={{
              rangesById,
              paragraphIndex: passageIds.length === 1 ? parseIndex(parameters.paragraph) : undefined,
              dueDate: isReview ? today : undefined,
            }}
            catalog={catalog}
            masteryById={masteryById}
          />
        )}
      </QueryState>
    </>
  );
}

export function StudyScreen() {
  const parameters = useLocalSearchParams<StudyParameters>();
  const query = combineQueries(useCatalog(), useMasteryById());
  if (!parameters.passageIds && parameters.scope !== 'due') return <ScopePicker />;
  return (
    <Screen>
      {!query.data && <AppBar />}
      <QueryState query={query}>
        {([catalog, masteryById]) => (
          <ScopeLoader
            key={JSON.stringify(parameters)}
            parameters={parameters}
            catalog={catalog}
            masteryById={masteryById}
          />
        )}
      </QueryState>
      <MiniPlayer />
    </Screen>
  );
}
