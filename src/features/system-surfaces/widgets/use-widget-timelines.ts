import { useLingui } from '@lingui/react';
import { useMemo } from 'react';

import { combineQueries } from '@/components/combine-queries';
import { useLocalDate } from '@/components/use-local-date';
import { getPassage } from '@/corpus/catalog';
import { useCatalog, useCorpusQuery } from '@/corpus/corpus-context';
import type { Corpus } from '@/corpus/types';
import { getDailyFamousLine } from '@/features/today/daily-schedule';
import type { WidgetEntry, WidgetName } from '@/services/widgets';
import type { LocalDate } from '@/text/local-date';
import { getFavoriteIds } from '@/user-data/favorites';
import { getList } from '@/user-data/lists';
import { getMasteryRecords } from '@/user-data/mastery';
import { useSetting } from '@/user-data/settings-store';
import { getStreak } from '@/user-data/streak';
import { useUserQuery } from '@/user-data/user-data-context';
import type { UserDatabase } from '@/user-data/user-database';

import { useDailyPassages } from '../daily-passages';
import {
  createFamousLineTimeline,
  createFavoritesTimeline,
  createProgressTimeline,
  createTodayTimeline,
  listTimelineDates,
  type DailyFamousLine,
  type WidgetCollection,
} from './widget-timelines';

async function getDailyFamousLines(corpus: Corpus, today: LocalDate): Promise<DailyFamousLine[]> {
  const days = await Promise.all(
    listTimelineDates(today).map(async (date) => {
      const line = await getDailyFamousLine(corpus, date);
      const passage = line && (await getPassage(corpus, line.passageId));
      return line && passage ? [{ date, line, passage }] : [];
    }),
  );
  return days.flat();
}

async function getStudyProgress(database: UserDatabase) {
  return { streak: await getStreak(database), records: await getMasteryRecords(database) };
}

/** Falls back to all hearts if the chosen list has been deleted. */
async function getWidgetCollection(database: UserDatabase, listId: string | null): Promise<WidgetCollection> {
  const list = listId === null ? null : await getList(database, listId);
  return { list, passageIds: list?.passageIds ?? (await getFavoriteIds(database)) };
}

/** A timeline is undefined while it loads, and is recomputed only when its own inputs change. */
export function useWidgetTimelines() {
  const { i18n } = useLingui();
  const accent = useSetting('accent');
  const listId = useSetting('widgetListId');
  const today = useLocalDate();
  const context = useMemo(() => ({ i18n, accent, today }), [i18n, accent, today]);

  const catalogQuery = useCatalog();
  const passagesQuery = useDailyPassages();
  const linesQuery = useCorpusQuery(['dailyFamousLines', today], (corpus) =>
    getDailyFamousLines(corpus, today),
  );
  const progressQuery = useUserQuery(['streak', 'mastery'], ['widgetProgress'], getStudyProgress);
  const collectionQuery = useUserQuery(
    ['favorite', 'list', 'list_item'],
    ['widgetCollection', listId],
    (database) => getWidgetCollection(database, listId),
  );
  const { data: catalog } = catalogQuery;
  const { data: passages } = passagesQuery;
  const { data: lines } = linesQuery;
  const { data: progress } = progressQuery;
  const { data: collection } = collectionQuery;

  const timelines: Record<WidgetName, WidgetEntry[] | undefined> = {
    TodayWidget: useMemo(() => passages && createTodayTimeline(context, passages), [context, passages]),
    FamousLineWidget: useMemo(() => lines && createFamousLineTimeline(context, lines), [context, lines]),
    ProgressWidget: useMemo(
      () => catalog && progress && createProgressTimeline(context, catalog, progress),
      [context, catalog, progress],
    ),
    FavoritesWidget: useMemo(
      () => catalog && collection && createFavoritesTimeline(context, catalog, collection),
      [context, catalog, collection],
    ),
  };
  const queries = {
    TodayWidget: passagesQuery,
    FamousLineWidget: linesQuery,
    ProgressWidget: combineQueries(catalogQuery, progressQuery),
    FavoritesWidget: combineQueries(catalogQuery, collectionQuery),
  };
  return { timelines, queries };
}
