import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/services/required-context';

import { getSettings, saveSettings, type Settings } from './settings';
import type { UserDatabase } from './user-database';

interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once, then stores them. If the write fails it reverts them and rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Creates the in-memory copy of the settings, which also follows imports and sync. */
export async function createSettingsStore(database: UserDatabase): Promise<SettingsStore> {
  const initialSettings = await getSettings(database);
  let pendingWriteCount = 0;

  const store = createStore<SettingsState>((set) => ({
    settings: initialSettings,
    async updateSettings(changes) {
      set((state) => ({ settings: { ...state.settings, ...changes } }));
      pendingWriteCount += 1;
      try {
        await saveSettings(database, changes);
      } finally {
        pendingWriteCount -= 1;
        await reloadSettings();
      }
    },
  }));

  async function reloadSettings() {
    const storedSettings = await getSettings(database);
    // While a write is pending, the database is older than the store.
    if (pendingWriteCount > 0) return;
    store.setState((state) => ({ settings: replaceEqualDeep(state.settings, storedSettings) }));
  }

  database.subscribe((changedTables) => {
    if (changedTables.includes('setting') && pendingWriteCount === 0) void reloadSettings();
  });
  return store;
}

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (state) => state.settings[key]);
}
