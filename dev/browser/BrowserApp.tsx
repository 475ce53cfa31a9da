import { use } from 'react';
import { Text } from 'react-native';

import { openUserData } from '@/user-data/open-user-data';
import { saveSettings } from '@/user-data/settings';

import { DevApp } from '../DevApp';
import { seedUserData } from '../seed-user-data';
import { createBrowserServices } from './create-browser-services';
import { readPreviewOptions } from './preview-options';

const LOCK_TIMEOUT_MS = 3000;
const SEEDED_KEY = 'weibian-seeded';

const options = readPreviewOptions();
const services = createBrowserServices(options);

/** Only one tab can open the user database. After a reload the previous page holds it briefly. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('weibian-user-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

async function preparePreview(): Promise<boolean> {
  if (!(await acquireTabLock())) return false;
  if ((options.seed || options.settings) && !localStorage.getItem(SEEDED_KEY)) {
    const database = await openUserData(services);
    if (options.seed) await seedUserData(database, options.seed);
    await saveSettings(database, options.settings ?? {});
    localStorage.setItem(SEEDED_KEY, 'true');
  }
  return true;
}

const isPreviewReady = preparePreview();

export default function BrowserApp() {
  if (!use(isPreviewReady)) return <Text>Weibian is open in another tab. Close that tab, then reload this one.</Text>;
  return <DevApp services={services} />;
}
