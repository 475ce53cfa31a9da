import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export function ErrorState({ onRetry }: { onRetry(): void }) {
  const { t } = useLingui();
  return (
    <EmptyState
      character="阻"
      message={t`This could not be opened.`}
      detail={t`Your notes and progress are safe.`}
      action={{ label: t`Try again`, icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  skeletonGroupCount?: number;
  children(data: Data): ReactNode;
}

/** Renders a skeleton, an error with a retry, or `children` with the query's data. */
export function QueryState<Data>({ query, skeletonGroupCount, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <Skeleton groupCount={skeletonGroupCount} />
  );
}
