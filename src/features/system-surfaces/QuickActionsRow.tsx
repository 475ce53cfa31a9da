import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { CheckboxRow, ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useUpdateSettings } from '@/components/use-user-write';
import { MAX_QUICK_ACTION_COUNT } from '@/user-data/settings';
import { useSetting } from '@/user-data/settings-store';

import { SYSTEM_ACTIONS } from './native-tables';
import { findActions } from './quick-actions';

export function QuickActionsRow() {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const selectedActions = findActions(useSetting('quickActions'));
  const selectedIds = selectedActions.map(({ id }) => id);
  const selectedCount = selectedIds.length;
  const maxCount = MAX_QUICK_ACTION_COUNT;
  const label = t`Quick actions`;

  function toggleAction(actionId: string) {
    const otherIds = selectedIds.filter((id) => id !== actionId);
    updateSettings({ quickActions: selectedIds.includes(actionId) ? otherIds : [...otherIds, actionId] });
  }

  return (
    <>
      <ListRow
        hasChevron
        icon="bolt"
        label={label}
        description={selectedActions.map(({ title }) => t(title)).join(' · ') || t`None chosen`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={t`${selectedCount} of ${maxCount} chosen`}
        title={label}
      >
        <AppText variant="supporting" color="textSecondary">
          {t`They appear when you touch and hold the app icon. Clear one to make room for another.`}
        </AppText>
        {SYSTEM_ACTIONS.map(({ id, icon, title }) => (
          <CheckboxRow
            key={id}
            icon={icon}
            label={t(title)}
            isSelected={selectedIds.includes(id)}
            disabled={selectedCount === maxCount && !selectedIds.includes(id)}
            onPress={() => toggleAction(id)}
          />
        ))}
      </Sheet>
    </>
  );
}
