import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import { addLocalDays, formatLocalDate, parseLocalDate, type LocalDate } from '@/text/local-date';

/** Returns today's date, and re-renders at midnight and on return to the foreground. */
export function useLocalDate(): LocalDate {
  const { clock } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function refreshDate() {
        onChange();
        const now = clock.now();
        const nextMidnight = parseLocalDate(addLocalDays(formatLocalDate(now), 1));
        clearTimeout(timeout);
        timeout = setTimeout(refreshDate, nextMidnight.getTime() - now.getTime());
      }
      refreshDate();
      const subscription = AppState.addEventListener('change', refreshDate);
      return () => {
        clearTimeout(timeout);
        subscription.remove();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () => formatLocalDate(clock.now()));
}
