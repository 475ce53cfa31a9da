import { screen } from '@testing-library/react-native';

import { getHistory, saveHistoryEntry } from '@/user-data/history';
import { getStreak } from '@/user-data/streak';

import { advanceTime, press, renderApp, setAppState } from '../../../test/support/render-app';
import { createMemoryFlagStore, createTestServices } from '../../../test/support/test-services';

const createFreshServices = () => createTestServices({ flagStore: createMemoryFlagStore() });

describe('the tour', () => {
  test('is shown once', async () => {
    const { services, unmount } = await renderApp({ services: createFreshServices() });
    await press('Skip');
    unmount();

    expect((await renderApp({ services })).getPathname()).toBe('/');
  });

  test('can be replayed from Settings', async () => {
    const app = await renderApp({ url: '/settings' });
    await press('Replay tour');
    expect(app.getPathname()).toBe('/tour');
  });

  test('does not intercept a deep link on first launch', async () => {
    const app = await renderApp({ url: 'app://passage/shijing-006', services: createFreshServices() });
    expect(app.getPathname()).toBe('/passage/shijing-006');
  });
});

describe('today’s card', () => {
  const findWhiteDewCard = () => screen.queryByRole('button', { name: /^White Dew, 蒹葭/ });

  test('changes at midnight', async () => {
    await renderApp({ now: '2027-09-07T23:59:00' });
    expect(findWhiteDewCard()).toBeNull();
    await advanceTime(61_000);
    expect(findWhiteDewCard()).toBeOnTheScreen();
  });

  test('changes on return to the foreground three days later', async () => {
    await renderApp({ now: '2027-09-05T09:00:00' });
    await setAppState('background');
    jest.setSystemTime(new Date('2027-09-08T09:00:00'));
    await setAppState('active');
    expect(findWhiteDewCard()).toBeOnTheScreen();
  });
});

describe('the streak timer', () => {
  test('does not count less than 10 s', async () => {
    const { database } = await renderApp({ url: '/passage/shijing-001' });
    await advanceTime(9000);
    await press('Back');
    await advanceTime(9000);
    expect(await getStreak(database)).toBeNull();
  });

  test('does not count time in the background', async () => {
    const { database } = await renderApp({ url: '/passage/shijing-001' });
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');
    expect(await getStreak(database)).toBeNull();
  });
});

describe('continue reading', () => {
  test('opens the saved line on its page', async () => {
    await renderApp({
      seed: (database) => saveHistoryEntry(database, { passageId: 'zuo-001', scrollLine: 57 }),
    });
    await press(/^Continue reading · line 58 of 65/);
    expect(screen.getByTestId('line-57')).toBeOnTheScreen();
  });

  test('keeps line 57 through a change of pinyin and backgrounding', async () => {
    const { database } = await renderApp({ url: '/passage/zuo-001?line=57' });
    await press('Pinyin', 'checkbox');
    await setAppState('background');
    expect(await getHistory(database)).toMatchObject([{ passageId: 'zuo-001', scrollLine: 57 }]);
  });

  test('gives way to an invitation on the first day', async () => {
    await renderApp();
    expect(screen.getByText('New to the classics?')).toBeOnTheScreen();
  });
});

describe('Random', () => {
  test('draws from the chosen classic', async () => {
    const app = await renderApp({ settings: { randomClassic: 'shujing' } });
    await press('Random');
    expect(app.getPathname()).toMatch(/^\/passage\/shujing-/);
  });

  test('returns to Home on Back', async () => {
    const app = await renderApp();
    await press('Random');
    await press('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('ignores an unknown classic in a link', async () => {
    const app = await renderApp({ url: 'app://random?classic=nonsense', settings: { randomClassic: 'zuo' } });
    expect(app.getPathname()).toMatch(/^\/passage\/zuo-/);
  });
});

test('Famous lines are listed by classic', async () => {
  await renderApp({ url: '/famous-lines' });
  await press('Zhouyi', 'checkbox');
  expect(screen.getByText(/自強不息/)).toBeOnTheScreen();
  expect(screen.queryByText(/君子好逑/)).toBeNull();
});

test('an excerpt opens its passage', async () => {
  const app = await renderApp({ url: '/excerpts' });
  await press(/The Peach Tree Is Young/);
  expect(app.getPathname()).toBe('/passage/shijing-006');
});
