import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { combineQueries } from '@/components/combine-queries';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { AppBar, openTab, Screen } from '@/components/Screen';
import { findPassages, type Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import { parseIndex, parsePassageIds } from '@/features/navigation/routes';
import { useDailyPick } from '@/features/today/daily-schedule';
import { getQueue, type Queue } from '@/user-data/queues';
import { useUserQuery } from '@/user-data/user-data-context';

import { Player } from './Player';
import { replaceQueueItems } from './queue-edits';
import { useRecitationEngine } from './recitation-context';
import { isRecitationActive } from './recitation-state';

/** `autoplay=false` only shows what is already being recited. */
type RecitationParameters = { passageIds?: string; line?: string; autoplay?: string };

interface PlayerStarterProps {
  parameters: RecitationParameters;
  catalog: Catalog;
  /** What to recite unless the engine is already on it. */
  queue: Queue;
}

function PlayerStarter({ parameters, catalog, queue }: PlayerStarterProps) {
  const engine = useRecitationEngine();

  const startPlayback = useEffectEvent(() => {
    const state = engine.store.getState();
    const lineIndex = parseIndex(parameters.line);
    const isSameQueue = !parameters.passageIds || queue.passageIds.join() === state.queue.passageIds.join();
    if (!isRecitationActive(state) || !isSameQueue || lineIndex !== undefined) engine.start(queue, lineIndex);
    else if (parameters.autoplay !== 'false') engine.play();
  });

  // Before the first paint, which would otherwise show the previous recitation.
  useLayoutEffect(() => startPlayback(), []);

  return <Player catalog={catalog} />;
}

/** Keeps the first pick: loading the next one at midnight would remount the player and start it again. */
function useInitialDailyPick() {
  const query = useDailyPick();
  const [pick, setPick] = useState(query.data);
  if (!pick && query.data) setPick(query.data);
  return { ...query, data: pick };
}

/** Recites the passages of the link, or else the saved queue, or else today's passage. */
export function RecitationScreen() {
  const { t } = useLingui();
  const parameters = useLocalSearchParams<RecitationParameters>();
  const savedQueueQuery = useUserQuery(['queue'], ['recitationQueue'], (database) =>
    getQueue(database, 'recitation'),
  );
  const dailyQuery = useInitialDailyPick();
  const query = combineQueries(useCatalog(), combineQueries(savedQueueQuery, dailyQuery));

  function renderPlayer(catalog: Catalog, savedQueue: Queue | null, dailyPassageId: string) {
    const filterKnownIds = (passageIds: string[]) => findPassages(catalog, passageIds).map(({ id }) => id);
    let queue = { passageIds: [dailyPassageId], position: 0 };
    if (parameters.passageIds) {
      queue = { passageIds: filterKnownIds(parsePassageIds(parameters.passageIds)), position: 0 };
    } else if (savedQueue && filterKnownIds(savedQueue.passageIds).length > 0) {
      queue = replaceQueueItems(savedQueue, filterKnownIds(savedQueue.passageIds));
    }
    if (queue.passageIds.length > 0) {
      return (
        <PlayerStarter
          key={JSON.stringify(parameters)}
          parameters={parameters}
          catalog={catalog}
          queue={queue}
        />
      );
    }
    return (
      <>
        <AppBar />
        <EmptyState
          character="吟"
          message={t`There is nothing to recite here.`}
          action={{
            label: t`Browse the classics`,
            icon: 'auto-stories',
            onPress: () => openTab('/browse'),
          }}
        />
      </>
    );
  }

  return (
    <Screen>
      {!query.data && <AppBar />}
      <QueryState query={query}>
        {([catalog, [savedQueue, dailyPick]]) => renderPlayer(catalog, savedQueue, dailyPick.passageId)}
      </QueryState>
    </Screen>
  );
}
