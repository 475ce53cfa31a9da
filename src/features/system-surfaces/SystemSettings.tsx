import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { SettingsSection } from '@/components/SettingsSection';
import { SettingSwitch } from '@/components/SettingSwitch';
import { useServices } from '@/services/services';

import { AppIconRow } from './AppIconRow';
import { QuickActionsRow } from './QuickActionsRow';
import { ReminderSettings } from './reminders/ReminderSettings';

export function SystemSettings() {
  const { t } = useLingui();
  const { isDesktop, system } = useServices();
  if (isDesktop) return null;
  return (
    <>
      <ReminderSettings />
      <SettingsSection title={t`Outside the app`}>
        <ListRow
          hasChevron
          icon="widgets"
          label={t`Widgets`}
          description={t`Today, famous lines, progress and favorites`}
          onPress={() => router.push('/widgets')}
        />
        <QuickActionsRow />
        <AppIconRow />
        {system.searchIndex && (
          <SettingSwitch
            name="systemSearchOn"
            icon="search"
            label={t`Show in system search`}
            description={t`Find passages by title or first line in Spotlight`}
          />
        )}
        {system.liveActivity?.isAvailable() && (
          <SettingSwitch
            name="liveActivityOn"
            icon="graphic-eq"
            label={t`Live Activity`}
            description={t`Shows the recitation queue on the lock screen`}
          />
        )}
      </SettingsSection>
    </>
  );
}
