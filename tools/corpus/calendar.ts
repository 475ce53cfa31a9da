import { LunarDay, type SolarDay, SolarTerm } from 'tyme4ts';

import type { Occasion } from './content-schema';
import { ContentError } from './findings';

const FIRST_YEAR = 2020;
const LAST_YEAR = 2100;

function getSolarDay(date: Occasion['date'], year: number): SolarDay {
  if ('lunarMonth' in date) {
    // A positive month number is the regular month, so a leap month never repeats a festival.
    return LunarDay.fromYmd(year, date.lunarMonth, date.lunarDay).getSolarDay();
  }
  if (!SolarTerm.NAMES.includes(date.solarTerm))
    throw new ContentError(`unknown solarTerm "${date.solarTerm}"`);
  return SolarTerm.fromName(year, date.solarTerm).getJulianDay().getSolarDay();
}

function formatDate(day: SolarDay): string {
  return [day.getYear(), day.getMonth(), day.getDay()].map((part) => String(part).padStart(2, '0')).join('-');
}

/**
 * Returns the occasion's dates in China Standard Time as YYYY-MM-DD, from FIRST_YEAR through LAST_YEAR.
 * Seasons start a year earlier, so that the first days of FIRST_YEAR have one.
 */
export function listOccasionDates({ kind, date }: Pick<Occasion, 'kind' | 'date'>): string[] {
  const firstYear = kind === 'season' ? FIRST_YEAR - 1 : FIRST_YEAR;
  const dates: string[] = [];
  // A lunar year and a year of solar terms each overlap two Gregorian years.
  for (let year = firstYear - 1; year <= LAST_YEAR + 1; year += 1) {
    const day = getSolarDay(date, year).next(date.dayOffset);
    if (day.getYear() >= firstYear && day.getYear() <= LAST_YEAR) dates.push(formatDate(day));
  }
  return dates;
}
