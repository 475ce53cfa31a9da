import type { ReactNode } from 'react';

import { AppBar, Screen, ScreenHeading } from '@/components/Screen';
import type { PassageSummary } from '@/corpus/types';
import { GroupActionButtons } from '@/features/navigation/GroupActions';

import { FilterChips, NoFilterMatches } from './FilterChips';

interface BrowseFrameProps {
  overline: string;
  title: string;
  /** The passages that the filters leave. */
  passages: PassageSummary[];
  children: ReactNode;
}

/** The heading, group actions and filter chips around a list of sections or passages. */
export function BrowseFrame({ overline, title, passages, children }: BrowseFrameProps) {
  const hasPassages = passages.length > 0;
  const getGroup = () => ({ title, passageIds: passages.map((passage) => passage.id) });
  return (
    <Screen isInTabs>
      <AppBar actions={hasPassages && <GroupActionButtons getGroup={getGroup} />} />
      <ScreenHeading overline={overline} title={title} />
      <FilterChips />
      {hasPassages ? children : <NoFilterMatches />}
    </Screen>
  );
}
