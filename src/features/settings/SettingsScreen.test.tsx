import { screen } from '@testing-library/react-native';

import { createColors } from '@/theme/colors';

import { press, renderApp } from '../../../test/support/render-app';

const SETTINGS = { url: '/settings' };

test('the theme and accent apply at once', async () => {
  await renderApp(SETTINGS);
  await press('Dark', 'radio');
  await press('Jade', 'radio');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: createColors('dark', 'jade').accent });
});

test.each([
  ['简体中文', '设置'],
  ['繁體中文', '設定'],
])('choosing %s changes the interface at once', async (language, expectedTitle) => {
  await renderApp(SETTINGS);
  await press(/^Language/);
  await press(language, 'radio');
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a setting survives a restart', async () => {
  const { services, unmount } = await renderApp(SETTINGS);
  await press(/^Daily passage from/);
  await press('Zhouyi', 'radio');
  unmount();

  await renderApp({ ...SETTINGS, services });

  expect(screen.getByRole('button', { name: 'Daily passage from, Zhouyi' })).toBeOnTheScreen();
});

test('a setting that cannot be stored reverts', async () => {
  const { services } = await renderApp(SETTINGS);
  jest
    .spyOn(await services.storage.openUserDatabase(), 'runAsync')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Haptics', 'switch');
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test.each([
  ['Browse', { hideBrowse: true }, '/browse'],
  ['Favorites', { hideFavorites: true }, '/favorites'],
])('the hidden %s tab stays reachable from Home', async (name, settings, expectedPath) => {
  const app = await renderApp({ settings });
  expect(screen.queryByRole('tab', { name })).toBeNull();
  await press(name);
  expect(app.getPathname()).toBe(expectedPath);
});

test('About says which text is model-written', async () => {
  await renderApp({ url: '/about' });
  expect(screen.getByText(/are model-written\. No scholar has reviewed them/)).toBeOnTheScreen();
});
