import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { useCorpus, useCorpusQuery } from '@/corpus/corpus-context';
import { preloadSearchIndex, type SearchField } from '@/corpus/search-index';

import { PAGE_SIZE, searchCorpus, type SearchResult } from './engine/search-corpus';

export const SEARCH_DELAY_MS = 150;

/** A result with the request that it answers, which lags behind the field while the learner types. */
export interface AnsweredSearch extends SearchResult {
  query: string;
  field: SearchField | undefined;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedText, SEARCH_DELAY_MS), []);
  useEffect(() => {
    scheduleUpdate(text);
    return scheduleUpdate.cancel;
  }, [text, scheduleUpdate]);
  return debouncedText;
}

/** Each request has its own query key, so a slow earlier one cannot replace the result of a later one. */
export function useSearch(text: string, field: SearchField | undefined) {
  const { database } = useCorpus();
  useEffect(() => preloadSearchIndex(database), [database]);

  const query = useDebouncedText(text.trim());
  const [extension, setExtension] = useState({ query, field, limit: PAGE_SIZE });
  const limit = extension.query === query && extension.field === field ? extension.limit : PAGE_SIZE;
  const search = useCorpusQuery<AnsweredSearch>(
    ['search', query, field, limit],
    async (corpus) => ({ ...(await searchCorpus(corpus, { query, field, limit })), query, field }),
    { keepsPreviousData: true },
  );
  return { search, showMore: () => setExtension({ query, field, limit: limit + PAGE_SIZE }) };
}
