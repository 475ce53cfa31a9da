import { useLingui } from '@lingui/react/macro';

import { ListRow, SwitchRow } from '@/components/ListRow';
import { SettingsSection } from '@/components/SettingsSection';
import { useSnackbar } from '@/components/Snackbar';
import { useUpdateSettings } from '@/components/use-user-write';
import { useServices } from '@/services/services';
import { useSetting } from '@/user-data/settings-store';

import { REMINDER_LABEL } from './reminder-schedule';
import { ReminderTimeRow } from './ReminderTimeRow';
import { useReminderPermission } from './use-reminder-permission';

const DEFAULT_REMINDER_TIME = '08:00';

export function ReminderSettings() {
  const { t } = useLingui();
  const { reminders } = useServices().system;
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const notifyAt = useSetting('notifyAt');
  const { permission, requestPermission } = useReminderPermission();
  // A time can arrive by import on a device that has not been asked for permission.
  const isOn = notifyAt !== null && permission === 'granted';

  async function enableReminder() {
    try {
      if (await requestPermission()) updateSettings({ notifyAt: notifyAt ?? DEFAULT_REMINDER_TIME });
    } catch {
      showSnackbar({ text: t`The daily reminder could not be scheduled.` });
    }
  }

  return (
    <SettingsSection title={t`Reminder`}>
      <SwitchRow
        icon="notifications-none"
        label={t(REMINDER_LABEL)}
        description={t`Names the passage of the day`}
        value={isOn}
        disabled={permission === 'denied'}
        onChange={(value) => (value ? void enableReminder() : updateSettings({ notifyAt: null }))}
      />
      {isOn && <ReminderTimeRow notifyAt={notifyAt} />}
      {permission === 'denied' && (
        <ListRow
          hasChevron
          icon="notifications-off"
          label={t`Open system settings`}
          description={t`Notifications are turned off for Weibian`}
          onPress={() => void reminders.openSystemSettings()}
        />
      )}
    </SettingsSection>
  );
}
