import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import { useServices } from '@/services/services';
import { useSetting } from '@/user-data/settings-store';

import { useDailyPassages } from '../daily-passages';
import { useForegroundSurfaceUpdate } from '../use-surface-update';
import { createReminders, REMINDER_LABEL } from './reminder-schedule';
import { useReminderPermission } from './use-reminder-permission';

export function ReminderUpdates() {
  const { t, i18n } = useLingui();
  const { clock, system } = useServices();
  const { permission } = useReminderPermission();
  const storedTime = useSetting('notifyAt');
  const notifyAt = permission === 'granted' ? storedTime : null;
  const days = useDailyPassages().data;

  useForegroundSurfaceUpdate({
    value: useMemo(() => permission && days && { i18n, days, notifyAt }, [permission, i18n, days, notifyAt]),
    publish: (plan) =>
      system.reminders.setSchedule(
        plan.notifyAt ? createReminders(plan.i18n, plan.days, plan.notifyAt, clock.now()) : [],
        t(REMINDER_LABEL),
      ),
    failureMessage: t`The daily reminder could not be scheduled.`,
  });
  return null;
}
