import type { LocalDate } from '@/text/local-date';
import type { ColorScheme } from '@/theme/colors';

/** These are also the names of the generated Swift structs and Android receivers. */
export const WIDGET_NAMES = ['TodayWidget', 'FamousLineWidget', 'ProgressWidget', 'FavoritesWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetSize = 'small' | 'medium' | 'large';

export const WIDGET_PADDING = 16;

export interface WidgetPalette {
  /** A diagonal gradient. */
  background: [string, string];
  text: string;
  textSecondary: string;
  accent: string;
  track: string;
}

export interface WidgetText {
  text: string;
  fontSize: number;
  isSerif: boolean;
  color: 'text' | 'textSecondary' | 'accent';
  maxLineCount: number;
}

/** Stacked texts. With a `url` the block is a tap target of its own. */
export interface WidgetBlock {
  texts: WidgetText[];
  url?: string;
}

/** Clauses set vertically and read from the right. Each column starts half a cell lower than the last. */
export interface WidgetColumns {
  clauses: string[][];
  cellSize: number;
  fontSize: number;
}

/** `heading` is at the top, `blocks` and the progress bar at the bottom, `columns` at the right. */
export interface WidgetLayout {
  heading: WidgetText;
  blocks: WidgetBlock[];
  /** From 0 to 1. */
  progress?: number;
  columns?: WidgetColumns;
}

export interface LockScreenContent {
  title: string;
  detail: string;
  /** Up to three characters, for the circular placement. */
  badge: string;
}

/**
 * All that a widget shows from `date` on, in the interface language. iOS stores it in UserDefaults,
 * so it must hold no null and no undefined.
 */
export interface WidgetEntry {
  date: LocalDate;
  url: string;
  accessibilityLabel: string;
  palettes: Record<ColorScheme, WidgetPalette>;
  layouts: Record<WidgetSize, WidgetLayout>;
  lockScreen: LockScreenContent;
}

export interface WidgetService {
  hasLockScreenWidgets: boolean;
  /** `entries` are in date order; the last one stays until the next call. */
  setTimeline(name: WidgetName, entries: WidgetEntry[]): Promise<void>;
  /** Asks the launcher to add the widget, and resolves to false if it cannot. Android only. */
  requestPin?(name: WidgetName): Promise<boolean>;
}
