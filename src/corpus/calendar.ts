import type { LocalDate } from '@/text/local-date';

import { getScriptColumn } from './columns';
import type { BilingualText, Corpus } from './types';

export type OccasionKind = 'festival' | 'solarTerm' | 'season';

export interface CalendarHint {
  /** The day of a festival or solar term, or the first day of a season. */
  date: LocalDate;
  kind: OccasionKind;
  occasionId: string;
  name: BilingualText;
  /** The most fitting passage first. */
  passageIds: string[];
}

/** Returns, in date order, the hints from `startDate` to `endDate` and the season already under way. */
export async function getCalendarHints(
  corpus: Corpus,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<CalendarHint[]> {
  const rows = await corpus.database.getAllAsync<
    Omit<CalendarHint, 'name' | 'passageIds'> & BilingualText & { passageIds: string }
  >(
    `SELECT date, hint.kind, occasion_id AS occasionId, ${getScriptColumn(corpus, 'name_zh')} AS zh, name_en AS en,
       (SELECT json_group_array(passage_id ORDER BY sort_order) FROM occasion_passage WHERE occasion_id = occasion.id) AS passageIds
     FROM (
       SELECT * FROM calendar_hint WHERE kind IN ('festival', 'solarTerm', 'season') AND date BETWEEN ? AND ?
       UNION ALL
       SELECT * FROM (SELECT * FROM calendar_hint WHERE kind = 'season' AND date < ? ORDER BY date DESC LIMIT 1)
     ) AS hint JOIN occasion ON occasion.id = occasion_id
     ORDER BY date, occasion_id`,
    [startDate, endDate, startDate],
  );
  return rows.map(({ zh, en, passageIds, ...hint }) => ({
    ...hint,
    name: { zh, en },
    passageIds: JSON.parse(passageIds) as string[],
  }));
}
