import { getSettings } from '@/user-data/settings';

import { renderApp } from '../support/render-app';

test('app://today?classic=liji opens a passage of the Rites', async () => {
  const app = await renderApp({ url: 'app://today?classic=liji', settings: { dailyClassic: 'zhouyi' } });

  expect(app.getPathname()).toMatch(/^\/passage\/liji-/);
});

test('app://today?classic=liji leaves dailyClassic unchanged', async () => {
  const { database } = await renderApp({
    url: 'app://today?classic=liji',
    settings: { dailyClassic: 'zhouyi' },
  });

  expect((await getSettings(database)).dailyClassic).toBe('zhouyi');
});
