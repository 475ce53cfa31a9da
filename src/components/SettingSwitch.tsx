import type { Settings } from '@/user-data/settings';
import { useSetting } from '@/user-data/settings-store';

import type { IconName } from './Icon';
import { SwitchRow } from './ListRow';
import { useUpdateSettings } from './use-user-write';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface SettingSwitchProps {
  name: BooleanSettingName;
  label: string;
  description?: string;
  icon?: IconName;
}

export function SettingSwitch({ name, ...rowProps }: SettingSwitchProps) {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      {...rowProps}
      value={useSetting(name)}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}
