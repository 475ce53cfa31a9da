import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

/**
 * Returns a debounced `save` that runs at least every `intervalMs` during continuous changes, and at
 * once when the app leaves the foreground or the component unmounts. `save` must be stable.
 */
export function useAutosave<Value>(save: (value: Value) => unknown, intervalMs: number) {
  const autosave = useMemo(() => debounce(save, intervalMs, { maxWait: intervalMs }), [save, intervalMs]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void autosave.flush());
    return () => {
      subscription.remove();
      autosave.flush();
    };
  }, [autosave]);
  return autosave;
}
