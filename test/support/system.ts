import { screen } from '@testing-library/react-native';

import { LAUNCH_POLL_INTERVAL_MS } from '@/features/system-surfaces/SystemSurfaces';

import { createFakeSystem } from '../../dev/fakes/system';
import { advanceTime, press, renderApp } from './render-app';
import { createTestServices } from './test-services';

/** Launches the app and waits until it has published to the system surfaces. */
export async function launchWithSurfaces({ faults = [], permission = undefined, ...options } = {}) {
  const system = createFakeSystem(faults);
  system.state.permission = permission ?? system.state.permission;
  const app = await renderApp({ services: createTestServices({ system }), ...options });
  await advanceTime(LAUNCH_POLL_INTERVAL_MS);
  return { ...app, system, state: system.state };
}

/** A Settings row is named by its label and its description. */
export function pressRow(label, role = 'button') {
  return press(new RegExp(`^${label},`), role);
}

export function queryRow(label, role = 'button') {
  return screen.queryByRole(role, { name: new RegExp(`^${label},`) });
}
