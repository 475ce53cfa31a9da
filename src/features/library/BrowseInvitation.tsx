import { useLingui } from '@lingui/react/macro';

import { EmptyState } from '@/components/EmptyState';
import { openTab } from '@/components/Screen';

/** The empty state of a collection that fills as the learner reads. */
export function BrowseInvitation({ character, message }: { character: string; message: string }) {
  const { t } = useLingui();
  return (
    <EmptyState
      character={character}
      message={message}
      action={{ label: t`Browse the classics`, icon: 'auto-stories', onPress: () => openTab('/browse') }}
    />
  );
}
