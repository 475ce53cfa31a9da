import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { formatLocalDate } from '@/text/local-date';

import type { PlatformSurfaces } from '../system';
import type { WidgetEntry, WidgetService } from '../widgets';
import { renderAndroidWidget } from './system-android-layout';

function getStorageKey(widgetName: string): string {
  return `widgetTimeline.${widgetName}`;
}

/** After westward travel the first entry can lie in the future; it is then the nearest one. */
function renderCurrentEntry(entries: WidgetEntry[], info: WidgetInfo) {
  const today = formatLocalDate(Date.now());
  return renderAndroidWidget(entries.filter(({ date }) => date <= today).at(-1) ?? entries[0], info);
}

const widgets: WidgetService = {
  hasLockScreenWidgets: false,
  async setTimeline(widgetName, entries) {
    await AsyncStorage.setItem(getStorageKey(widgetName), JSON.stringify(entries));
    await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderCurrentEntry(entries, info) });
  },
  requestPin: (widgetName) => requestPinWidget({ widgetName }),
};

export function createPlatformSurfaces(): PlatformSurfaces {
  // The headless task reads only the stored timeline: it has 30 seconds and opens no database.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const storedTimeline = await AsyncStorage.getItem(getStorageKey(widgetInfo.widgetName));
    renderWidget(renderCurrentEntry(JSON.parse(storedTimeline ?? '[]') as WidgetEntry[], widgetInfo));
  });
  return { widgets, searchIndex: null, liveActivity: null };
}
