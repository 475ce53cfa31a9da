import type { LocalDate } from '@/text/local-date';
import type { AccentName } from '@/theme/colors';

import type { WidgetService } from './widgets';

/** `denied` means that only system settings can grant it. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface Reminder {
  date: LocalDate;
  time: Date;
  title: string;
  body: string;
  url: string;
}

/** `channelName` labels the reminder in Android's notification settings. */
export interface ReminderService {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(channelName: string): Promise<ReminderPermission>;
  /** Replaces all scheduled reminders. Each `time` must be in the future. */
  setSchedule(reminders: Reminder[], channelName: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface QuickAction {
  id: string;
  title: string;
  url: string;
  symbolName: string;
  drawableName: string;
}

export interface LauncherService {
  /** Does nothing if the app has this icon. On Android a change removes the quick actions. */
  setIcon(icon: AccentName): Promise<void>;
  /** Must be called in the foreground. */
  setQuickActions(actions: QuickAction[]): Promise<void>;
}

export interface SearchItem {
  url: string;
  title: string;
  description: string;
  keywords: string[];
}

export interface SearchIndexService {
  /** Replaces the app's items in the system's index. */
  setItems(items: SearchItem[]): Promise<void>;
}

export interface LiveActivityContent {
  heading: string;
  title: string;
  detail: string;
  url: string;
}

export interface LiveActivityService {
  isAvailable(): boolean;
  /** Starts or updates the activity; null ends it, also one left by an earlier launch. */
  setContent(content: LiveActivityContent | null): Promise<void>;
}

/** The app's presence outside its own window. A null member is one that the platform lacks. */
export interface SystemServices {
  widgets: WidgetService;
  reminders: ReminderService;
  launcher: LauncherService;
  searchIndex: SearchIndexService | null;
  liveActivity: LiveActivityService | null;
  /**
   * Reports, once each, the links of reminders, quick actions, controls, shortcuts and search results,
   * starting with one that launched the app. Returns the function that unsubscribes.
   */
  subscribeToUrls(listener: (url: string) => void): () => void;
}

/** The services for which iOS and Android use different libraries. */
export type PlatformSurfaces = Pick<SystemServices, 'widgets' | 'searchIndex' | 'liveActivity'>;
