import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import { createAppUrl } from '@/services/app-url';
import { useServices } from '@/services/services';
import { useSetting } from '@/user-data/settings-store';

import { getDrawableName } from './native-tables';
import { findActions } from './quick-actions';
import { useForegroundSurfaceUpdate } from './use-surface-update';

/** Keeps the app icon and its quick actions equal to the settings. */
export function LauncherUpdates() {
  const { t, i18n } = useLingui();
  const { launcher } = useServices().system;
  const icon = useSetting('icon');
  const actionIds = useSetting('quickActions');

  const launcherState = useMemo(() => {
    const actions = findActions(actionIds).map((action) => ({
      id: action.id,
      title: i18n._(action.title),
      url: createAppUrl(action.route),
      symbolName: action.symbolName,
      drawableName: getDrawableName(action),
    }));
    return { icon, actions };
  }, [i18n, icon, actionIds]);

  useForegroundSurfaceUpdate({
    value: launcherState,
    // The icon goes first: Android removes the quick actions of the previous one.
    publish: (state) => launcher.setIcon(state.icon).finally(() => launcher.setQuickActions(state.actions)),
    failureMessage: t`The app icon or its quick actions could not be changed.`,
  });
  return null;
}
