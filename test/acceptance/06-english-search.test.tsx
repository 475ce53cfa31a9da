import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { searchFor } from '../support/search';

test('"Yellow-River" matches "Yellow River", and each hit shows its field badge', async () => {
  await renderApp({ url: '/search' });

  await searchFor('Yellow-River');

  const rows = screen.getAllByRole('button', { name: /Yellow River/ });
  expect(screen.getByText(`${rows.length} matches`)).toBeOnTheScreen();
  for (const row of rows) {
    expect(within(row).getByText('Yellow River')).toBeOnTheScreen();
    expect(within(row).getByText('English')).toBeOnTheScreen();
  }
});
