import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { resolveDeepLink } from '@/features/deep-links/deep-links';
import { useServices } from '@/services/services';

import { LauncherUpdates } from './LauncherUpdates';
import { LiveActivityUpdates } from './LiveActivityUpdates';
import { ReminderUpdates } from './reminders/ReminderUpdates';
import { SearchIndexUpdates } from './SearchIndexUpdates';
import { WidgetUpdates } from './widgets/WidgetUpdates';

export const LAUNCH_POLL_INTERVAL_MS = 1500;

/** Becomes true once the first screen has had time to draw and none of its queries is running. */
function useHasLaunched(): boolean {
  const queryClient = useQueryClient();
  const [hasLaunched, setHasLaunched] = useState(false);
  useEffect(() => {
    if (hasLaunched) return;
    const interval = setInterval(
      () => setHasLaunched(queryClient.isFetching() === 0),
      LAUNCH_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [hasLaunched, queryClient]);
  return hasLaunched;
}

function MobileSurfaces() {
  const { system } = useServices();
  useEffect(() => system.subscribeToUrls((url) => router.navigate(resolveDeepLink(url))), [system]);

  if (!useHasLaunched()) return null;
  return (
    <>
      <WidgetUpdates />
      <ReminderUpdates />
      <LauncherUpdates />
      {system.searchIndex && <SearchIndexUpdates searchIndex={system.searchIndex} />}
      {system.liveActivity && <LiveActivityUpdates liveActivity={system.liveActivity} />}
    </>
  );
}

/** Opens the links of system surfaces and keeps their content current. It draws nothing. */
export function SystemSurfaces() {
  return useServices().isDesktop ? null : <MobileSurfaces />;
}
