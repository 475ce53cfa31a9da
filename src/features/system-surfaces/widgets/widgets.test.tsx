import { fireEvent, screen } from '@testing-library/react-native';

import { resolveDeepLink } from '@/features/deep-links/deep-links';
import { setFavorite } from '@/user-data/favorites';
import { createList } from '@/user-data/lists';
import { recordStudyDay } from '@/user-data/streak';

import { press } from '../../../../test/support/render-app';
import { seedMastery } from '../../../../test/support/study';
import { launchWithSurfaces, pressRow } from '../../../../test/support/system';

async function seedLibrary(database) {
  await setFavorite(database, 'shijing-001', true);
  await setFavorite(database, 'shijing-006', true);
  await createList(database, { id: 'autumn', name: 'Autumn', passageIds: ['shijing-129'] });
  await seedMastery({ 'shijing-001': 1 })(database);
  await recordStudyDay(database);
}

async function getTimelines(options = {}) {
  return (await launchWithSurfaces({ seed: seedLibrary, ...options })).state.timelines;
}

test.each([
  ['with data', seedLibrary],
  ['without data', undefined],
])('no entry holds null or undefined, which UserDefaults rejects: %s', async (_, seed) => {
  const json = JSON.stringify(await getTimelines({ seed }), (key, value) => value ?? null);

  expect(json).not.toContain('null');
});

test('every link of every widget is one that the app accepts', async () => {
  const urls = JSON.stringify(await getTimelines()).match(/weibian:[^"]+/g);

  expect(urls.filter((url) => resolveDeepLink(url) === '/not-found')).toEqual([]);
});

test('after 60 days the Today widget asks to open the app', async () => {
  const { TodayWidget } = await getTimelines();

  expect(TodayWidget.at(-1)).toMatchObject({ date: '2027-03-12', lockScreen: { title: 'Welcome back' } });
});

test('the famous line is the one on Home', async () => {
  const { FamousLineWidget } = await getTimelines();

  expect(screen.getAllByText(FamousLineWidget[0].lockScreen.detail)).not.toEqual([]);
});

test('widgets follow the interface language and its script', async () => {
  const { TodayWidget } = await getTimelines({ settings: { uiLang: 'zh-Hans', dailyClassic: 'shijing' } });

  expect(TodayWidget[0].accessibilityLabel).toContain('诗经');
});

test('the streak lapses on the second day without study', async () => {
  const { ProgressWidget } = await getTimelines();

  expect(ProgressWidget.slice(0, 3).map(({ lockScreen }) => lockScreen.badge)).toEqual(['1', '1', '0']);
});

test('a review appears on the day it falls due', async () => {
  const { ProgressWidget } = await getTimelines();

  expect(ProgressWidget.slice(1, 3).map(({ lockScreen }) => lockScreen.detail)).toEqual([
    'Nothing to review today',
    '1 passage to review',
  ]);
});

test('favorites come first in turn', async () => {
  const { FavoritesWidget } = await getTimelines();

  expect(
    FavoritesWidget.slice(0, 2)
      .map(({ lockScreen }) => lockScreen.badge)
      .sort(),
  ).toEqual(['桃夭', '關雎']);
});

test('a deleted list falls back to all favorites', async () => {
  const { FavoritesWidget } = await getTimelines({ settings: { widgetListId: 'deleted' } });

  expect(FavoritesWidget[0].url).toBe('weibian://favorites');
});

describe('gallery', () => {
  test('a list chosen there is published', async () => {
    const { state } = await launchWithSurfaces({ url: '/widgets', seed: seedLibrary });

    await pressRow('Passages to show');
    await press('Autumn', 'radio');

    expect(state.timelines.FavoritesWidget[0]).toMatchObject({
      url: 'weibian://favorites/autumn',
      lockScreen: { badge: '蒹葭' },
    });
  });

  test.each(['Small', 'Medium', 'Large', 'Lock screen'])(
    'it previews four widgets: %s',
    async (placement) => {
      await launchWithSurfaces({ url: '/widgets', seed: seedLibrary });

      await press(placement, 'radio');

      expect(screen.getAllByRole('img')).toHaveLength(4);
    },
  );

  test.each(['Begin with one passage', 'No favorites yet'])('without data it shows "%s"', async (message) => {
    await launchWithSurfaces({ url: '/widgets' });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('on Android it adds a widget to the home screen', async () => {
    const { state } = await launchWithSurfaces({ url: '/widgets', faults: ['system-android'] });

    fireEvent.press(screen.getAllByRole('button', { name: 'Add to home screen' })[0]);

    expect(state.pinnedWidgets).toEqual(['TodayWidget']);
  });
});
