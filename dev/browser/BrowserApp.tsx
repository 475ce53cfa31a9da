import { use } from 'react';
import { Text } from 'react-native';

import { openUserData } from '@/user-data/open-user-data';
import { saveSettings } from '@/user-data/settings';

import { DevApp } from '../DevApp';
import { seedUserData } from '../seed-user-data';
import { createBrowserServices } from './create-browser-services';
import { emulatePhoneBehavior } from './phone-behavior';
import { readPreviewOptions } from './preview-options';
import { hasTabLock } from './tab-lock';

const SEEDED_KEY = 'weibian-seeded';

emulatePhoneBehavior();

const options = readPreviewOptions();
const services = createBrowserServices(options);

async function preparePreview(): Promise<boolean> {
  if (!(await hasTabLock)) return false;
  // Opened before the corpus: two overlapping first calls make the SQLite worker claim its files twice.
  const database = await openUserData(services).catch(() => null);
  if (database && (options.seed || options.settings) && !localStorage.getItem(SEEDED_KEY)) {
    if (options.seed) await seedUserData(database, options.seed);
    await saveSettings(database, options.settings ?? {});
    localStorage.setItem(SEEDED_KEY, 'true');
  }
  return true;
}

const isPreviewReady = preparePreview();

export default function BrowserApp() {
  if (!use(isPreviewReady))
    return <Text>Weibian is open in another tab. Close that tab, then reload this one.</Text>;
  return <DevApp services={services} />;
}
