import { getCalendarHints } from '@/corpus/calendar';
import { getPassagePool } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { getFamousLineAt } from '@/corpus/famous-lines';
import type { ClassicId, Corpus } from '@/corpus/types';
import { useLocalDate } from '@/components/use-local-date';
import { addLocalDays, type LocalDate } from '@/text/local-date';
import { useSetting } from '@/user-data/settings-store';

import { hashDate, selectDailyPassage, type CalendarOptions, type DailyPick } from './daily-passage';

export interface DailyOptions extends CalendarOptions {
  dailyClassic: ClassicId | null;
}

/** Returns the picks of `dayCount` days from `startDate`. Home, the widgets and the reminders all call this. */
export async function getDailySchedule(
  corpus: Corpus,
  options: DailyOptions,
  startDate: LocalDate,
  dayCount: number,
): Promise<DailyPick[]> {
  const [pool, hints] = await Promise.all([
    getPassagePool(corpus, options.dailyClassic),
    getCalendarHints(corpus, startDate, addLocalDays(startDate, dayCount - 1)),
  ]);
  return Array.from({ length: dayCount }, (_, index) =>
    selectDailyPassage(addLocalDays(startDate, index), options, pool, hints),
  );
}

export function getDailyFamousLine(corpus: Corpus, date: LocalDate) {
  return getFamousLineAt(corpus, hashDate(date));
}

export function useDailyOptions(): DailyOptions {
  return {
    todayFestival: useSetting('todayFestival'),
    todaySolar: useSetting('todaySolar'),
    todaySeason: useSetting('todaySeason'),
    dailyClassic: useSetting('dailyClassic'),
  };
}

/** Today's pick. `classicId` replaces the daily pool for this caller only. */
export function useDailyPick(classicId?: ClassicId) {
  const today = useLocalDate();
  const storedOptions = useDailyOptions();
  const options = { ...storedOptions, dailyClassic: classicId ?? storedOptions.dailyClassic };
  return useCorpusQuery(['dailyPick', today, options], async (corpus) => {
    const [pick] = await getDailySchedule(corpus, options, today, 1);
    return pick;
  });
}
