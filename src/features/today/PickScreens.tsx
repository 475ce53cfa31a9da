import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { PendingScreen } from '@/components/PendingScreen';
import { getPassagePool } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { parseClassicId } from '@/corpus/types';
import { useSetting } from '@/user-data/settings-store';

import { useDailyPick } from './daily-schedule';

function useClassicParameter() {
  return parseClassicId(useLocalSearchParams().classic);
}

/** Replaces itself with today's passage. */
export function TodayScreen() {
  const query = useDailyPick(useClassicParameter());
  return query.data ? (
    <Redirect href={`/passage/${query.data.passageId}`} />
  ) : (
    <PendingScreen query={query} />
  );
}

/** Replaces itself with a passage drawn uniformly from the random pool. */
export function RandomScreen() {
  const storedClassicId = useSetting('randomClassic');
  const classicId = useClassicParameter() ?? storedClassicId;
  const query = useCorpusQuery(['passagePool', classicId], (corpus) => getPassagePool(corpus, classicId));
  const [fraction] = useState(Math.random);
  if (!query.data) return <PendingScreen query={query} />;
  return <Redirect href={`/passage/${query.data[Math.floor(fraction * query.data.length)]}`} />;
}
