import { useLingui } from '@lingui/react/macro';

import { EmptyState } from './EmptyState';
import { AppBar, openTab, Screen } from './Screen';

export function NotFoundScreen({ message }: { message?: string }) {
  const { t } = useLingui();
  return (
    <Screen>
      <AppBar />
      <EmptyState
        character="迷"
        message={message ?? t`This link leads nowhere in Weibian.`}
        action={{ label: t`Browse the classics`, icon: 'auto-stories', onPress: () => openTab('/browse') }}
      />
    </Screen>
  );
}
