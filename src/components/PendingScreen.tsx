import { ErrorState } from './QueryState';
import { AppBar, Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface PendingScreenProps {
  query: { isError: boolean; refetch(): unknown };
  isInTabs?: boolean;
}

/** Stands in for a screen whose heading needs data that is still loading or failed to load. */
export function PendingScreen({ query, isInTabs }: PendingScreenProps) {
  return (
    <Screen isInTabs={isInTabs}>
      <AppBar />
      {query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : <Skeleton />}
    </Screen>
  );
}
