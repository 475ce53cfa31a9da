import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAppUrl } from '@/services/app-url';

import { createFakeSystem } from '../../../dev/fakes/system';
import { advanceTime, press, renderApp, setAppState } from '../../../test/support/render-app';
import { launchWithSurfaces, pressRow, queryRow } from '../../../test/support/system';
import { createTestServices } from '../../../test/support/test-services';
import { SYSTEM_ACTIONS } from './native-tables';
import { LAUNCH_POLL_INTERVAL_MS } from './SystemSurfaces';

async function openUrl(system, url) {
  act(() => system.openUrl(url));
  await advanceTime();
}

describe('launch', () => {
  test('nothing is published while Home first draws', async () => {
    const { services } = await renderApp();

    expect(services.system.state).toEqual(createFakeSystem().state);
  });

  test('a desktop publishes nothing', async () => {
    const { services } = await renderApp({ services: createTestServices({ isDesktop: true }) });
    await advanceTime(LAUNCH_POLL_INTERVAL_MS);

    expect(services.system.state).toEqual(createFakeSystem().state);
  });

  test('a desktop hides the settings', async () => {
    await renderApp({ url: '/settings', services: createTestServices({ isDesktop: true }) });

    expect([queryRow('Daily reminder', 'switch'), queryRow('Widgets')]).toEqual([null, null]);
  });
});

describe('updates', () => {
  test('opening a passage, which stores a reading position, publishes nothing', async () => {
    const { system, state } = await launchWithSurfaces({
      permission: 'granted',
      settings: { notifyAt: '21:00' },
    });
    const listPublishedValues = () => [
      ...Object.values(state.timelines),
      state.reminders,
      state.quickActions,
    ];
    const previousValues = listPublishedValues();

    await openUrl(system, 'weibian://passage/shijing-001');

    expect(listPublishedValues().filter((value) => previousValues.includes(value))).toHaveLength(6);
  });

  test('a new favorite republishes only the favorites widget', async () => {
    const { state } = await launchWithSurfaces({ url: '/passage/shijing-001' });
    const previousTimelines = { ...state.timelines };

    await press('Add to favorites');

    const changedNames = Object.keys(state.timelines).filter(
      (name) => state.timelines[name] !== previousTimelines[name],
    );
    expect(changedNames).toEqual(['FavoritesWidget']);
  });

  test('a refused update is reported', async () => {
    const { system } = await launchWithSurfaces();
    system.widgets.setTimeline = () => Promise.reject(new Error('no app group'));

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText('Your widgets could not be updated.')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test.each(SYSTEM_ACTIONS)(
    '$id opens from a cold start with both optional tabs hidden',
    async ({ id, route }) => {
      const system = createFakeSystem();
      system.openUrl(createAppUrl(route));

      const app = await renderApp({
        services: createTestServices({ system }),
        settings: { hideBrowse: true, hideFavorites: true },
      });
      await advanceTime();

      expect(app.getPathname()).toMatch(['today', 'random'].includes(id) ? /^\/passage\// : route);
      expect(app.getSegments()).not.toContain('+not-found');
    },
  );

  test('a link opens while the app is running', async () => {
    const app = await launchWithSurfaces({ url: '/settings' });

    await openUrl(app.system, 'weibian://passage/shijing-001');

    expect(app.getPathname()).toBe('/passage/shijing-001');
  });
});

describe('quick actions', () => {
  test('the chosen actions are published in order', async () => {
    const { state } = await launchWithSurfaces({ url: '/settings' });

    await pressRow('Quick actions');
    await press('Search', 'checkbox');
    await press('Hunt', 'checkbox');

    expect(state.quickActions.map(({ url }) => url)).toEqual([
      'weibian://today',
      'weibian://random',
      'weibian://study',
      'weibian://hunt',
    ]);
  });

  test('a fifth cannot be chosen', async () => {
    await launchWithSurfaces({ url: '/settings' });

    await pressRow('Quick actions');

    expect(screen.getByRole('checkbox', { name: 'Hunt' })).toBeDisabled();
  });

  test('unknown and repeated ids from a backup are skipped', async () => {
    const { state } = await launchWithSurfaces({ settings: { quickActions: ['hunt', 'unknown', 'hunt'] } });

    expect(state.quickActions.map(({ id }) => id)).toEqual(['hunt']);
  });
});

describe('app icon', () => {
  async function chooseJadeIcon() {
    const { state } = await launchWithSurfaces({ url: '/settings', faults: ['system-android'] });
    await pressRow('App icon');
    // The accent picker has a "Jade" option too; the sheet comes after it.
    fireEvent.press(screen.getAllByRole('radio', { name: 'Jade' }).at(-1));
    await advanceTime();
    return state;
  }

  test('the chosen icon is applied', async () => {
    expect((await chooseJadeIcon()).icon).toBe('jade');
  });

  test('quick actions survive a change on Android', async () => {
    expect((await chooseJadeIcon()).quickActions).toHaveLength(4);
  });
});

describe('system search', () => {
  test('nothing is indexed by default', async () => {
    expect((await launchWithSurfaces()).state.searchItems).toEqual([]);
  });

  test('switching it on indexes the passages', async () => {
    const { state } = await launchWithSurfaces({ url: '/settings' });

    await pressRow('Show in system search', 'switch');

    expect(state.searchItems).toContainEqual(
      expect.objectContaining({
        url: 'weibian://passage/shijing-001',
        title: expect.stringMatching(/^關雎/),
      }),
    );
  });

  test('switching it off removes them', async () => {
    const { state } = await launchWithSurfaces({ url: '/settings', settings: { systemSearchOn: true } });

    await pressRow('Show in system search', 'switch');

    expect(state.searchItems).toEqual([]);
  });
});

describe('live activity', () => {
  const QUEUE_URL = '/recite?passageIds=shijing-055,shijing-061';

  test('it describes the queue during recitation', async () => {
    const { state } = await launchWithSurfaces({ url: QUEUE_URL });

    expect(state.liveActivity).toMatchObject({ title: '2 passages', url: 'weibian://recite?autoplay=false' });
  });

  test('it ends with the queue, also in the background', async () => {
    const { state, services } = await launchWithSurfaces({ url: QUEUE_URL });

    await setAppState('background');
    await act(() => services.audio.advanceTime(60_000));

    expect(state.liveActivity).toBeNull();
  });

  test('it does not start while its setting is off', async () => {
    const { state } = await launchWithSurfaces({ url: QUEUE_URL, settings: { liveActivityOn: false } });

    expect(state.liveActivity).toBeNull();
  });

  test('one left by an earlier launch is ended', async () => {
    const system = createFakeSystem();
    system.state.liveActivity = { title: '2 passages' };

    await launchWithSurfaces({ services: createTestServices({ system }) });

    expect(system.state.liveActivity).toBeNull();
  });
});

test('Android hides the settings of system search and the live activity', async () => {
  await launchWithSurfaces({ url: '/settings', faults: ['system-android'] });

  expect([queryRow('Show in system search', 'switch'), queryRow('Live Activity', 'switch')]).toEqual([
    null,
    null,
  ]);
});
