import type {
  LiveActivityContent,
  QuickAction,
  Reminder,
  ReminderPermission,
  SearchItem,
  SystemServices,
} from '@/services/system';
import type { WidgetEntry, WidgetName } from '@/services/widgets';
import type { AccentName } from '@/theme/colors';

interface FakeSystemState {
  timelines: Partial<Record<WidgetName, WidgetEntry[]>>;
  pinnedWidgets: WidgetName[];
  permission: ReminderPermission;
  reminders: Reminder[];
  icon: AccentName;
  quickActions: QuickAction[];
  searchItems: SearchItem[];
  liveActivity: LiveActivityContent | null;
}

export interface FakeSystem extends SystemServices {
  state: FakeSystemState;
  /** Delivers a link as a tap on a system surface does; before launch, it waits for the app. */
  openUrl(url: string): void;
}

/**
 * Records what the app publishes. It has the surfaces of iOS unless `faults` includes `system-android`.
 * Further faults: `notifications-denied`, and `notifications-refused`, which denies the first request.
 */
export function createFakeSystem(faults: string[] = []): FakeSystem {
  const isAndroid = faults.includes('system-android');
  const state: FakeSystemState = {
    timelines: {},
    pinnedWidgets: [],
    permission: faults.includes('notifications-denied') ? 'denied' : 'undetermined',
    reminders: [],
    icon: 'cinnabar',
    quickActions: [],
    searchItems: [],
    liveActivity: null,
  };
  let urlListener: ((url: string) => void) | null = null;
  const pendingUrls: string[] = [];

  return {
    state,
    openUrl: (url) => void (urlListener ? urlListener(url) : pendingUrls.push(url)),
    subscribeToUrls(listener) {
      urlListener = listener;
      pendingUrls.splice(0).forEach((url) => listener(url));
      return () => void (urlListener = null);
    },
    widgets: {
      hasLockScreenWidgets: !isAndroid,
      setTimeline: async (name, entries) => void (state.timelines[name] = entries),
      requestPin: isAndroid ? async (name) => state.pinnedWidgets.push(name) > 0 : undefined,
    },
    reminders: {
      getPermission: async () => state.permission,
      async requestPermission() {
        if (state.permission === 'undetermined') {
          state.permission = faults.includes('notifications-refused') ? 'denied' : 'granted';
        }
        return state.permission;
      },
      setSchedule: async (reminders) => void (state.reminders = reminders),
      // Stands for the learner allowing notifications there.
      openSystemSettings: async () => void (state.permission = 'granted'),
    },
    launcher: {
      async setIcon(icon) {
        if (isAndroid && icon !== state.icon) state.quickActions = [];
        state.icon = icon;
      },
      setQuickActions: async (actions) => void (state.quickActions = actions),
    },
    searchIndex: isAndroid ? null : { setItems: async (items) => void (state.searchItems = items) },
    liveActivity: isAndroid
      ? null
      : { isAvailable: () => true, setContent: async (content) => void (state.liveActivity = content) },
  };
}
