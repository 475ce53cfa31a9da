import type { CalendarHint, OccasionKind } from '@/corpus/calendar';
import type { LocalDate } from '@/text/local-date';
import type { Settings } from '@/user-data/settings';

export type CalendarOptions = Pick<Settings, 'todayFestival' | 'todaySolar' | 'todaySeason'>;

export interface DailyPick {
  date: LocalDate;
  passageId: string;
  /** The reason for the pick, or null where the date alone chose it. */
  hint: CalendarHint | null;
}

/** Returns an unsigned 32-bit hash whose bits all change between consecutive dates (MurmurHash3's finalizer). */
export function hashDate(localDate: LocalDate): number {
  let hash = Number(localDate.replaceAll('-', ''));
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns the enabled hints of a day, highest rank first: festivals, the solar term, the season. */
function rankHints(
  date: LocalDate,
  options: CalendarOptions,
  hints: readonly CalendarHint[],
): CalendarHint[] {
  const findOnDate = (kind: OccasionKind) => hints.filter((hint) => hint.kind === kind && hint.date === date);
  const currentSeason = hints.filter((hint) => hint.kind === 'season' && hint.date <= date).slice(-1);
  return [
    ...(options.todayFestival ? findOnDate('festival') : []),
    ...(options.todaySolar ? findOnDate('solarTerm') : []),
    ...(options.todaySeason ? currentSeason : []),
  ];
}

/** Picks the day's passage from `pool`, preferring the highest-ranked hint that has passages in it. */
export function selectDailyPassage(
  date: LocalDate,
  options: CalendarOptions,
  pool: readonly string[],
  hints: readonly CalendarHint[],
): DailyPick {
  const filterToPool = (hint: CalendarHint) =>
    hint.passageIds.filter((passageId) => pool.includes(passageId));
  const hint =
    rankHints(date, options, hints).find((candidate) => filterToPool(candidate).length > 0) ?? null;
  const candidates = hint ? filterToPool(hint) : pool;
  // A single day gets its most fitting passage; a season and the whole pool vary from day to day.
  const isSingleDay = hint !== null && hint.kind !== 'season';
  const passageId = candidates[isSingleDay ? 0 : hashDate(date) % candidates.length];
  if (passageId === undefined) throw new Error(`the daily pool is empty on date=${date}`);
  return { date, passageId, hint };
}
