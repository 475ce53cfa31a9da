import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/services/required-context';
import type { FlagStore } from '@/services/services';

const FLAG_NAMES = ['tourDone', 'glossHintSeen'] as const;
type FlagName = (typeof FLAG_NAMES)[number];

/** One-time events on this device. They are neither backed up nor synced. */
export type FlagsStore = StoreApi<{ activeFlags: ReadonlySet<FlagName>; setFlag(name: FlagName): void }>;

export async function createFlagsStore(flagStore: FlagStore): Promise<FlagsStore> {
  const values = await Promise.all(FLAG_NAMES.map((name) => flagStore.getItem(name)));
  return createStore((set) => ({
    activeFlags: new Set(FLAG_NAMES.filter((_, index) => values[index] === 'true')),
    setFlag(name) {
      set((state) => ({ activeFlags: new Set(state.activeFlags).add(name) }));
      // A flag that cannot be stored only repeats its hint on the next launch.
      flagStore.setItem(name, 'true').catch(() => undefined);
    },
  }));
}

export const FlagsContext = createContext<FlagsStore | null>(null);

/** Returns whether the flag is set, and the function that sets it. */
export function useFlag(name: FlagName): [boolean, () => void] {
  const store = useRequiredContext(FlagsContext, 'FlagsContext');
  return [useStore(store, (state) => state.activeFlags.has(name)), () => store.getState().setFlag(name)];
}
