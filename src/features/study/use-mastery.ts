import { useMemo } from 'react';

import { useLocalDate } from '@/components/use-local-date';
import { getMasteryRecords } from '@/user-data/mastery';
import { useUserQuery } from '@/user-data/user-data-context';

import { groupMasteryRecords, listDuePassageIds } from './mastery-rules';

export function useMasteryById() {
  return useUserQuery(['mastery'], ['masteryById'], async (database) =>
    groupMasteryRecords(await getMasteryRecords(database)),
  );
}

/** Returns the ids of the passages that are due for review today; none while they load. */
export function useDuePassageIds(): string[] {
  const today = useLocalDate();
  const masteryById = useMasteryById().data;
  return useMemo(() => (masteryById ? listDuePassageIds(masteryById, today) : []), [masteryById, today]);
}
