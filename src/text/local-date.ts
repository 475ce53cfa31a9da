import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in the device's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

export function formatLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the local midnight that begins `localDate`. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}
