import { useLocalDate } from '@/components/use-local-date';
import { findPassages } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import type { PassageSummary } from '@/corpus/types';
import { getMasteryRecords } from '@/user-data/mastery';
import { useUserQuery } from '@/user-data/user-data-context';

import { groupMasteryRecords, listDuePassageIds } from './mastery-rules';

export function useMasteryById() {
  return useUserQuery(['mastery'], ['masteryById'], async (database) =>
    groupMasteryRecords(await getMasteryRecords(database)),
  );
}

/** Returns the passages that are due for review today; none while they load. */
export function useDuePassages(): PassageSummary[] {
  const today = useLocalDate();
  const masteryById = useMasteryById().data;
  const catalog = useCatalog().data;
  return catalog && masteryById ? findPassages(catalog, listDuePassageIds(masteryById, today)) : [];
}
