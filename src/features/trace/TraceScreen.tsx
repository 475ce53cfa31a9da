import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { Stack, useLocalSearchParams } from 'expo-router';

import { combineQueries } from '@/components/combine-queries';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { QueryState } from '@/components/QueryState';
import { AppBar, Screen } from '@/components/Screen';
import { getPassage } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { getLines } from '@/corpus/passage-text';
import type { Corpus } from '@/corpus/types';
import { MiniPlayer } from '@/features/recitation/MiniPlayer';
import { useServices } from '@/services/services';
import { splitLineCells } from '@/text/line-cells';
import { getTraceDraft } from '@/user-data/trace-drafts';
import { useUserDatabase } from '@/user-data/user-data-context';

import { TraceEditor } from './TraceEditor';

async function loadTraceText(corpus: Corpus, passageId: string) {
  const [passage, lines] = await Promise.all([getPassage(corpus, passageId), getLines(corpus, passageId)]);
  return passage && { passage, cells: lines.flatMap((line) => splitLineCells(line.text, line.pinyin)) };
}

export function TraceScreen() {
  const { t } = useLingui();
  const { isDesktop } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const text = useCorpusQuery(['traceText', id], (corpus) => loadTraceText(corpus, id));
  const database = useUserDatabase();
  // Read once for each visit: a user query would parse and validate the whole draft after every autosave.
  const draft = useQuery({
    queryKey: ['traceDraft', id],
    queryFn: () => getTraceDraft(database, id),
    gcTime: 0,
  });
  const query = combineQueries(text, draft);

  if (isDesktop) return <NotFoundScreen message={t`Tracing needs a phone or a tablet.`} />;
  if (text.data === null) return <NotFoundScreen />;
  return (
    <Screen>
      {/* On iOS a stroke from left to right would otherwise leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {!query.data && <AppBar />}
      <QueryState query={query}>
        {([textData, savedStrokes]) =>
          textData && <TraceEditor key={id} {...textData} savedStrokes={savedStrokes} />
        }
      </QueryState>
      <MiniPlayer />
    </Screen>
  );
}
