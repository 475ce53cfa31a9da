import { ErrorState } from '@/components/QueryState';

export function StartupFailure({ onRetry }: { error: Error; onRetry(): void }) {
  return <ErrorState onRetry={onRetry} />;
}
