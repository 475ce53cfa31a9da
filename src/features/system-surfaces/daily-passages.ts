import { getPassage } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { getLine } from '@/corpus/passage-text';
import type { Corpus, Line, Passage } from '@/corpus/types';
import { useLocalDate } from '@/components/use-local-date';
import type { DailyPick } from '@/features/today/daily-passage';
import { getDailySchedule, useDailyOptions } from '@/features/today/daily-schedule';

/** How many days the widgets and reminders cover without the app. iOS keeps 64 notifications. */
export const SCHEDULE_DAY_COUNT = 60;

export interface DailyPassage extends DailyPick {
  passage: Passage;
  firstLine: Line | null;
}

async function loadDailyPassage(corpus: Corpus, pick: DailyPick): Promise<DailyPassage> {
  const { passageId } = pick;
  const passage = await getPassage(corpus, passageId);
  if (!passage) throw new Error(`the corpus lacks the daily pick: passageId=${passageId}`);
  return { ...pick, passage, firstLine: await getLine(corpus, { passageId, lineIndex: 0 }) };
}

/** The picks from today on. The Today widget and the reminder share this query. */
export function useDailyPassages() {
  const today = useLocalDate();
  const options = useDailyOptions();
  return useCorpusQuery(['dailyPassages', today, options], async (corpus) => {
    const picks = await getDailySchedule(corpus, options, today, SCHEDULE_DAY_COUNT);
    return Promise.all(picks.map((pick) => loadDailyPassage(corpus, pick)));
  });
}
