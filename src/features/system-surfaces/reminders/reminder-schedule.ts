import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';

import { createCorpusLabels } from '@/i18n/corpus-labels';
import { createPassageUrl } from '@/services/app-url';
import type { Reminder } from '@/services/system';
import type { LocalDate } from '@/text/local-date';

import type { DailyPassage } from '../daily-passages';

/** iOS rejects a time that has passed by the moment it is scheduled. */
const MIN_LEAD_TIME_MS = 5000;

export const REMINDER_LABEL = msg`Daily reminder`;

/** Returns the instant of the local `time` (HH:mm) on `date`. A time that daylight saving skips moves later. */
export function parseReminderTime(date: LocalDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns one reminder for each day whose `notifyAt` is still ahead of `now`. */
export function createReminders(i18n: I18n, days: DailyPassage[], notifyAt: string, now: Date): Reminder[] {
  const labels = createCorpusLabels(i18n.locale);
  return days
    .map(({ date, hint, passage }) => ({
      date,
      time: parseReminderTime(date, notifyAt),
      title: labels.formatTitle(passage),
      body: `${passage.firstLine}\n${hint ? `${labels.localize(hint.name)} · ` : ''}${labels.formatSource(passage)}`,
      url: createPassageUrl(passage.id),
    }))
    .filter(({ time }) => time.getTime() > now.getTime() + MIN_LEAD_TIME_MS);
}
