import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';

import { useIsForeground } from '@/components/use-is-foreground';
import { useServices } from '@/services/services';

import { REMINDER_LABEL } from './reminder-schedule';

/** The notification permission, read again on each return to the foreground. */
export function useReminderPermission() {
  const { t } = useLingui();
  const { reminders } = useServices().system;
  const { data: permission, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.getPermission(),
    // A stale query is repeated whenever it becomes enabled.
    staleTime: 0,
    enabled: useIsForeground(),
  });

  async function requestPermission(): Promise<boolean> {
    const result = await reminders.requestPermission(t(REMINDER_LABEL));
    await refetch();
    return result === 'granted';
  }

  return { permission, requestPermission };
}
