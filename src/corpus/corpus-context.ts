import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { useRequiredContext } from '@/services/required-context';

import { getCatalog, getPassage } from './catalog';
import type { Corpus } from './types';

export const CorpusContext = createContext<Corpus | null>(null);

export function useCorpus(): Corpus {
  return useRequiredContext(CorpusContext, 'CorpusContext');
}

/**
 * Reads from the corpus in the learner's script. `key` names the query and holds all its arguments.
 * When only the script changes, the previous result stays on screen until the new one arrives;
 * `keepsPreviousData` extends that to a change of `key`.
 */
export function useCorpusQuery<Result>(
  key: readonly unknown[],
  read: (corpus: Corpus) => Promise<Result>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Result> {
  const corpus = useCorpus();
  const keyHash = JSON.stringify(key);
  return useQuery({
    queryKey: ['corpus', keyHash, corpus.script],
    queryFn: () => read(corpus),
    placeholderData: (previousData, previousQuery) =>
      keepsPreviousData || previousQuery?.queryKey[1] === keyHash ? previousData : undefined,
  });
}

export function useCatalog() {
  return useCorpusQuery(['catalog'], getCatalog);
}

export function usePassage(passageId: string) {
  return useCorpusQuery(['passage', passageId], (corpus) => getPassage(corpus, passageId));
}
