import { useEffect, useEffectEvent } from 'react';

import { useSnackbar } from '@/components/Snackbar';
import { useIsForeground } from '@/components/use-is-foreground';

interface SurfaceUpdate<Value> {
  /** Undefined while it loads. Its identity must change only with its content. */
  value: Value | undefined;
  publish(value: Value): Promise<void>;
  failureMessage: string;
}

/** Publishes `value` each time it changes, and tells the learner if the system refuses it. */
export function useSurfaceUpdate<Value>({ value, publish, failureMessage }: SurfaceUpdate<Value>): void {
  const showSnackbar = useSnackbar();
  const publishValue = useEffectEvent((currentValue: Value) => {
    publish(currentValue).catch(() => showSnackbar({ text: failureMessage }));
  });
  useEffect(() => {
    if (value !== undefined) publishValue(value);
  }, [value]);
}

/** Also publishes on each return to the foreground, when the time zone or a permission may have changed. */
export function useForegroundSurfaceUpdate<Value>(update: SurfaceUpdate<Value>): void {
  useSurfaceUpdate({ ...update, value: useIsForeground() ? update.value : undefined });
}
