import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { ServicesContext } from '@/services/services';
import { openUserData } from '@/user-data/open-user-data';
import { saveSettings } from '@/user-data/settings';

import { redirectSystemPath } from '../../app/+native-intent';
import { createTestServices } from './test-services';

/** An ordinary day: no solar term or festival falls on it. */
const DEFAULT_TIME = '2027-01-11T09:00:00';
const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 4;

/** Advances the fake timers by `durationMs`, then lets pending queries and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

/**
 * Renders the real routes on the sample corpus, with fake timers. `url` is a route or an app:// link.
 * `seed(database)` stores user data
 * before launch. Passing the returned `services` to a second call restarts the app on the same data.
 */
export async function renderApp({
  url = '/',
  services = createTestServices(),
  now = DEFAULT_TIME,
  width = 390,
  settings = {},
  seed = undefined,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  const database = await openUserData(services);
  await saveSettings(database, settings);
  await seed?.(database);

  const view = renderRouter('./app', {
    initialUrl: redirectSystemPath({ path: url }),
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  return { ...view, services, database };
}

/** Presses the control with this accessible name. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function longPress(name, role = 'button') {
  fireEvent(await screen.findByRole(role, { name }), 'longPress');
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Moves the app to 'background' or back to 'active'. */
export async function setAppState(state) {
  act(() => AppState.emitChange(state));
  await advanceTime();
}
