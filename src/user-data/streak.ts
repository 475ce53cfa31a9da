import type { SqlDatabase } from '@/services/sql-database';
import { countDaysBetween, formatLocalDate, type LocalDate } from '@/text/local-date';

import type { UserDatabase } from './user-database';

export interface Streak {
  current: number;
  best: number;
  lastDay: LocalDate;
}

/** Returns the streak after studying on `today`. One day before `lastDay` is westward travel. */
export function advanceStreak(streak: Streak | null, today: LocalDate): Streak {
  if (!streak) return { current: 1, best: 1, lastDay: today };
  const dayCount = countDaysBetween(streak.lastDay, today);
  if (dayCount === 0 || dayCount === -1) return streak;
  const current = dayCount === 1 ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastDay: today };
}

/** Returns the count to display on `today`: zero once the streak can no longer be continued. */
export function getActiveStreakCount(streak: Streak | null, today: LocalDate): number {
  return streak && Math.abs(countDaysBetween(streak.lastDay, today)) <= 1 ? streak.current : 0;
}

function selectStreak(sql: SqlDatabase): Promise<Streak | null> {
  return sql.getFirstAsync<Streak>('SELECT current, best, last_day AS lastDay FROM streak', []);
}

export function getStreak(database: UserDatabase): Promise<Streak | null> {
  return database.read(selectStreak);
}

/** Counts the present local day toward the streak. */
export function recordStudyDay(database: UserDatabase): Promise<void> {
  return database.write(['streak'], async (sql, timestamp) => {
    const storedStreak = await selectStreak(sql);
    const streak = advanceStreak(storedStreak, formatLocalDate(timestamp));
    if (streak === storedStreak) return;
    await sql.runAsync(
      'INSERT OR REPLACE INTO streak (id, current, best, last_day, updated_at) VALUES (1, ?, ?, ?, ?)',
      [streak.current, streak.best, streak.lastDay, timestamp],
    );
  });
}
