import { screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../support/render-app';
import { createMemoryFlagStore, createTestServices } from '../support/test-services';

test('a fresh install goes from the tour to today’s passage and earns a streak of 1 after 10 s', async () => {
  await renderApp({ services: createTestServices({ flagStore: createMemoryFlagStore() }) });
  for (const name of ['Next', 'Next', 'Next', 'Done']) await press(name);
  expect(screen.getByRole('button', { name: 'Streak: 0 days' })).toBeOnTheScreen();

  await press(/^Passage of the day/);
  await advanceTime(10_000);
  await press('I see');
  await press('Back');

  expect(screen.getByRole('button', { name: 'Streak: 1 day' })).toBeOnTheScreen();
});
