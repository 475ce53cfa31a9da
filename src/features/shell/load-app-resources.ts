import { loadAsync } from 'expo-font';

import type { Services } from '@/services/services';
import { createFlagsStore } from '@/user-data/flags';
import { openUserData } from '@/user-data/open-user-data';
import { createSettingsStore } from '@/user-data/settings-store';

import { FONT_ASSETS } from './fonts';

/** Opens what every screen needs. It runs behind the splash screen. */
export async function loadAppResources(services: Services) {
  const [corpusDatabase, userDatabase, flagsStore] = await Promise.all([
    services.openCorpusDatabase(),
    openUserData(services),
    createFlagsStore(services.flagStore),
    loadAsync(FONT_ASSETS),
  ]);
  return { corpusDatabase, userDatabase, flagsStore, settingsStore: await createSettingsStore(userDatabase) };
}

export type AppResources = Awaited<ReturnType<typeof loadAppResources>>;
