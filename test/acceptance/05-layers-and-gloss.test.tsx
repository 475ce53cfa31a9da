import { screen } from '@testing-library/react-native';

import { queryLine, touchCharacter } from '../support/reader';
import { press, renderApp } from '../support/render-app';

test('with Vernacular off, only the classical and English layers show', async () => {
  await renderApp({ url: '/passage/shijing-001' });
  expect(screen.getByText(/^雎鳩關關地和鳴/)).toBeOnTheScreen();

  await press('Vernacular', 'checkbox');

  expect(screen.queryByText(/^雎鳩關關地和鳴/)).toBeNull();
  expect(queryLine('關關雎鳩')).toBeOnTheScreen();
  expect(screen.getByText(/call the ospreys/)).toBeOnTheScreen();
});

test('long-pressing a glossed character opens its gloss with usage', async () => {
  await renderApp({ url: '/passage/shijing-001', settings: { showVernacular: false } });

  await touchCharacter('窈窕淑女，君子', '逑');

  expect(screen.getByText('A mate.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: '窈窕淑女，君子好逑。 關雎' })).toBeOnTheScreen();
});
