import { z } from 'zod';

import { CLASSIC_IDS } from '@/corpus/types';
import { ACCENT_NAMES } from '@/theme/colors';

import type { UserDatabase } from './user-database';

export const FONT_SCALE_RANGE = { min: 0.8, max: 2 };
export const SPEECH_RATE_RANGE = { min: 0.5, max: 2 };
export const PAUSE_SECONDS_RANGE = { min: 0, max: 10 };
export const MAX_QUICK_ACTION_COUNT = 4;

export const settingsSchema = z.object({
  uiLang: z.enum(['system', 'en', 'zh-Hans', 'zh-Hant']).default('system'),
  script: z.enum(['automatic', 'traditional', 'simplified']).default('automatic'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  accent: z.enum(ACCENT_NAMES).default('cinnabar'),
  icon: z.enum(ACCENT_NAMES).default('cinnabar'),
  fontScale: z.number().min(FONT_SCALE_RANGE.min).max(FONT_SCALE_RANGE.max).default(1),
  systemTextScaling: z.boolean().default(true),
  hapticsOn: z.boolean().default(true),
  hideBrowse: z.boolean().default(false),
  hideFavorites: z.boolean().default(false),

  showClassical: z.boolean().default(true),
  showVernacular: z.boolean().default(true),
  showEnglish: z.boolean().default(true),
  showPinyin: z.boolean().default(true),
  showSpecialReadings: z.boolean().default(true),
  showVariants: z.boolean().default(true),

  todaySolar: z.boolean().default(true),
  todayFestival: z.boolean().default(true),
  todaySeason: z.boolean().default(false),
  dailyClassic: z.enum(CLASSIC_IDS).nullable().default(null),
  randomClassic: z.enum(CLASSIC_IDS).nullable().default(null),
  /** Local time as HH:mm, or null while the reminder is off. */
  notifyAt: z.iso.time({ precision: -1 }).nullable().default(null),

  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max).default(1),
  voiceId: z.string().nullable().default(null),
  pauseSec: z.int().min(PAUSE_SECONDS_RANGE.min).max(PAUSE_SECONDS_RANGE.max).default(3),
  speechContent: z.enum(['original', 'vernacular', 'english']).default('original'),
  speakTitle: z.boolean().default(true),
  speakAuthor: z.boolean().default(false),
  speakBody: z.boolean().default(true),
  announceLines: z.boolean().default(false),
  liveActivityOn: z.boolean().default(true),

  systemSearchOn: z.boolean().default(false),
  /** The list that the favorites widget shows, or null for all hearts. */
  widgetListId: z.string().nullable().default(null),
  syncOn: z.boolean().default(false),
  quickActions: z
    .array(z.string())
    .max(MAX_QUICK_ACTION_COUNT)
    .default(['today', 'random', 'search', 'study']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

function isValidSetting(key: string, value: unknown): boolean {
  return (
    Object.hasOwn(settingsSchema.shape, key) &&
    settingsSchema.shape[key as keyof Settings].safeParse(value).success
  );
}

/** A stored value that this build does not accept reads as its default and stays stored. */
export async function getSettings(database: UserDatabase): Promise<Settings> {
  const rows = await database.read((sql) =>
    sql.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM setting', []),
  );
  const entries = rows
    .map(({ key, value }): [string, unknown] => [key, JSON.parse(value)])
    .filter(([key, value]) => isValidSetting(key, value));
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export function saveSettings(database: UserDatabase, changes: Partial<Settings>): Promise<void> {
  return database.write(['setting'], async (sql, timestamp) => {
    for (const [key, value] of Object.entries(changes)) {
      await sql.runAsync(
        `INSERT INTO setting (key, value, updated_at) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET value = excluded.value, updated_at = excluded.updated_at
         WHERE value != excluded.value`,
        [key, JSON.stringify(value), timestamp],
      );
    }
  });
}
