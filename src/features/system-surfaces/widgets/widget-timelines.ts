import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { findPassages, type Catalog } from '@/corpus/catalog';
import type { FamousLine } from '@/corpus/famous-lines';
import type { PassageSummary } from '@/corpus/types';
import { groupMasteryRecords, listDuePassageIds } from '@/features/study/mastery-rules';
import { createCorpusLabels } from '@/i18n/corpus-labels';
import { createAppUrl, createPassageUrl } from '@/services/app-url';
import type { WidgetEntry } from '@/services/widgets';
import { addLocalDays, countDaysBetween, type LocalDate } from '@/text/local-date';
import type { AccentName } from '@/theme/colors';
import { createClassicPalettes, createPaperPalettes } from '@/theme/widget-colors';
import { MAX_MASTERY_LEVEL, type MasteryRecord } from '@/user-data/mastery';
import { getActiveStreakCount, type Streak } from '@/user-data/streak';

import { SCHEDULE_DAY_COUNT, type DailyPassage } from '../daily-passages';
import { WIDGET_LABELS } from '../native-tables';
import {
  createListLayouts,
  createMessageLayouts,
  createProgressLayouts,
  createQuotationLayouts,
  MAX_ROW_COUNT,
  type WidgetRow,
} from './widget-layouts';

const ROTATION_START_DATE = '2000-01-01';

export interface TimelineContext {
  i18n: I18n;
  accent: AccentName;
  today: LocalDate;
}

export function listTimelineDates(today: LocalDate): LocalDate[] {
  return Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) => addLocalDays(today, index));
}

function createMessageEntry(
  { accent }: TimelineContext,
  date: LocalDate,
  { heading, title, hint, route }: { heading: string; title: string; hint: string; route: string },
): WidgetEntry {
  return {
    date,
    url: createAppUrl(route),
    accessibilityLabel: [heading, title, hint].join(', '),
    palettes: createPaperPalettes(accent),
    layouts: createMessageLayouts(heading, title, hint),
    lockScreen: { title, detail: hint, badge: '—' },
  };
}

/** Follows a timeline's last day, so that a widget never presents an old pick as today's. */
function createExpiryEntry(context: TimelineContext, heading: string): WidgetEntry {
  const { i18n, today } = context;
  return createMessageEntry(context, addLocalDays(today, SCHEDULE_DAY_COUNT), {
    heading,
    title: i18n._(msg`Welcome back`),
    hint: i18n._(msg`Open Weibian to bring this widget up to date.`),
    route: '/',
  });
}

function createQuotationEntry(
  { i18n }: TimelineContext,
  date: LocalDate,
  passage: PassageSummary,
  { url, heading, line, translation }: { url: string; heading: string; line: string; translation: string },
): WidgetEntry {
  const labels = createCorpusLabels(i18n.locale);
  const title = labels.formatTitle(passage);
  const source = labels.formatSource(passage);
  const citation = labels.formatCitation(passage);
  return {
    date,
    url,
    accessibilityLabel: [heading, title, source, line].join(', '),
    palettes: createClassicPalettes(passage.classicId),
    layouts: createQuotationLayouts({ heading, line, translation, title, source, citation }),
    lockScreen: { title: citation, detail: line, badge: createTitleBadge(passage) },
  };
}

function createTitleBadge({ title }: PassageSummary): string {
  return Array.from(title.zh).slice(0, 2).join('');
}

export function createTodayTimeline(context: TimelineContext, days: DailyPassage[]): WidgetEntry[] {
  const { i18n } = context;
  const { localize, formatLead } = createCorpusLabels(i18n.locale);
  const entries = days.map(({ date, hint, passage, firstLine }) =>
    createQuotationEntry(context, date, passage, {
      url: createPassageUrl(passage.id),
      heading: hint ? localize(hint.name) : i18n._(msg`Passage of the day`),
      line: passage.firstLine,
      translation: formatLead(passage, firstLine),
    }),
  );
  return [...entries, createExpiryEntry(context, i18n._(WIDGET_LABELS.TodayWidget.title))];
}

export interface DailyFamousLine {
  date: LocalDate;
  line: FamousLine;
  passage: PassageSummary;
}

export function createFamousLineTimeline(context: TimelineContext, days: DailyFamousLine[]): WidgetEntry[] {
  const { i18n } = context;
  const heading = i18n._(msg`Famous line`);
  const entries = days.map(({ date, line, passage }) =>
    createQuotationEntry(context, date, passage, {
      url: createPassageUrl(passage.id, line.lineIndex),
      heading,
      line: line.text,
      translation: createCorpusLabels(i18n.locale).isEnglish ? line.english : '',
    }),
  );
  return [...entries, createExpiryEntry(context, heading)];
}

function createRow({ i18n }: TimelineContext, passage: PassageSummary): WidgetRow {
  const title = createCorpusLabels(i18n.locale).formatTitle(passage);
  return { title, detail: passage.firstLine, url: createPassageUrl(passage.id) };
}

/** Each entry assumes no further study, so the streak lapses and reviews fall due on their days. */
export function createProgressTimeline(
  context: TimelineContext,
  catalog: Catalog,
  { streak, records }: { streak: Streak | null; records: MasteryRecord[] },
): WidgetEntry[] {
  const { i18n, accent, today } = context;
  const heading = i18n._(WIDGET_LABELS.ProgressWidget.title);
  if (!streak && records.length === 0) {
    const title = i18n._(msg`Begin with one passage`);
    const hint = i18n._(msg`Study a passage to start your streak.`);
    return [createMessageEntry(context, today, { heading, title, hint, route: '/study' })];
  }

  const masteryById = groupMasteryRecords(records);
  const levels = [...masteryById.values()].map(({ whole }) => whole?.level ?? 0);
  const studiedCount = levels.length;
  const masteredCount = levels.filter((level) => level === MAX_MASTERY_LEVEL).length;
  const mastery = i18n._(msg`${studiedCount} studied · ${masteredCount} mastered`);
  const progress =
    levels.reduce((sum, level) => sum + level, 0) / Math.max(1, studiedCount * MAX_MASTERY_LEVEL);

  const entries = listTimelineDates(today).map((date): WidgetEntry => {
    const dayCount = getActiveStreakCount(streak, date);
    const duePassages = findPassages(catalog, listDuePassageIds(masteryById, date));
    const dueCount = duePassages.length;
    const title = i18n._(dayCount > 0 ? msg`${dayCount}-day streak` : msg`Start a new streak`);
    const review = i18n._(
      dueCount > 0
        ? msg`${plural(dueCount, { one: '# passage to review', other: '# passages to review' })}`
        : msg`Nothing to review today`,
    );
    const dueRows = duePassages.slice(0, MAX_ROW_COUNT).map((passage) => createRow(context, passage));
    return {
      date,
      url: createAppUrl('/progress'),
      accessibilityLabel: [heading, title, review, mastery].join(', '),
      palettes: createPaperPalettes(accent),
      layouts: createProgressLayouts({ heading, streak: title, review, mastery, progress, dueRows }),
      lockScreen: { title, detail: review, badge: String(dayCount) },
    };
  });
  return [...entries, createExpiryEntry(context, heading)];
}

export interface WidgetCollection {
  /** Null for all hearts. */
  list: { id: string; name: string } | null;
  passageIds: string[];
}

/** Each day the next passage comes first, so that every one is shown in turn. */
export function createFavoritesTimeline(
  context: TimelineContext,
  catalog: Catalog,
  { list, passageIds }: WidgetCollection,
): WidgetEntry[] {
  const { i18n, accent, today } = context;
  const heading = list?.name ?? i18n._(WIDGET_LABELS.FavoritesWidget.title);
  const route = list ? `/favorites/${list.id}` : '/favorites';
  const passages = findPassages(catalog, passageIds);

  return listTimelineDates(today).map((date) => {
    const startIndex = countDaysBetween(ROTATION_START_DATE, date) % passages.length;
    const shownPassages = [...passages.slice(startIndex), ...passages.slice(0, startIndex)].slice(
      0,
      MAX_ROW_COUNT,
    );
    const [firstPassage] = shownPassages;
    if (!firstPassage) {
      const title = i18n._(list ? msg`This list is empty` : msg`No favorites yet`);
      const hint = i18n._(
        list ? msg`Add passages to see them here.` : msg`Tap the heart on a passage to keep it here.`,
      );
      return createMessageEntry(context, date, { heading, title, hint, route });
    }
    const firstRow = createRow(context, firstPassage);
    const rows = shownPassages.map((passage) => createRow(context, passage));
    return {
      date,
      url: createAppUrl(route),
      accessibilityLabel: [heading, firstRow.title, firstRow.detail].join(', '),
      palettes: createPaperPalettes(accent),
      layouts: createListLayouts(heading, firstRow, rows),
      lockScreen: { title: firstRow.title, detail: firstRow.detail, badge: createTitleBadge(firstPassage) },
    };
  });
}
