import { Mutex } from 'async-mutex';
import { createLiveActivity, createWidget } from 'expo-widgets';

import { parseLocalDate } from '@/text/local-date';

import type {
  LiveActivityContent,
  LiveActivityService,
  PlatformSurfaces,
  SearchIndexService,
} from '../system';
import type { WidgetService } from '../widgets';
import { IosLiveActivityLayout, IosWidgetLayout } from './system-ios-layouts';
import { systemModule } from './system-module';

/** After this time the system dims an activity that the app, if it was terminated, could not end. */
const STALE_DELAY_MS = 2 * 60 * 60 * 1000;

const widgets: WidgetService = {
  hasLockScreenWidgets: true,
  async setTimeline(name, entries) {
    createWidget(name, IosWidgetLayout).updateTimeline(
      entries.map((entry) => ({ date: parseLocalDate(entry.date), props: { entry } })),
    );
  },
};

function createSearchIndex(): SearchIndexService {
  const mutex = new Mutex();
  return { setItems: (items) => mutex.runExclusive(() => systemModule.setSearchItems(items)) };
}

async function setActivityContent(content: LiveActivityContent | null): Promise<void> {
  const factory = createLiveActivity('RecitationActivity', IosLiveActivityLayout);
  const activities = factory.getInstances();
  const [activity] = activities;
  const staleDate = new Date(Date.now() + STALE_DELAY_MS);
  if (!content) await Promise.all(activities.map((instance) => instance.end('immediate')));
  else if (activity) await activity.update(content, staleDate);
  else if (systemModule.areLiveActivitiesEnabled()) factory.start(content, content.url, staleDate);
}

function createLiveActivityService(): LiveActivityService {
  const mutex = new Mutex();
  return {
    isAvailable: () => systemModule.areLiveActivitiesEnabled(),
    setContent: (content) => mutex.runExclusive(() => setActivityContent(content)),
  };
}

export function createPlatformSurfaces(): PlatformSurfaces {
  return { widgets, searchIndex: createSearchIndex(), liveActivity: createLiveActivityService() };
}
