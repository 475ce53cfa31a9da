import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/support/render-app';
import { getResultNames } from '../../../test/support/search';

test.each(['', '君子', 'a'])('"%s" asks for one character', async (text) => {
  await renderApp({ url: `/hunt?c=${text}` });

  expect(screen.getByText('Enter one character')).toBeOnTheScreen();
});

test('one of several typed characters can be chosen', async () => {
  await renderApp({ url: '/hunt?c=仁者' });

  await press('仁');

  expect(screen.getByText('3 lines with 仁')).toBeOnTheScreen();
});

test('a classic, shown with its count, keeps only its own lines', async () => {
  await renderApp({ url: '/hunt?c=樂' });

  await press('Book of Songs 1', 'checkbox');

  expect(getResultNames()).toEqual([expect.stringContaining('The Ospreys Call')]);
});

test('a line opens its passage at that line', async () => {
  const view = await renderApp({ url: '/hunt?c=逑' });

  await press(/君子好逑/);

  expect(view.getPathnameWithParams()).toBe('/passage/shijing-001?line=1');
});

test('a character that no line has says so', async () => {
  await renderApp({ url: '/hunt?c=她' });

  expect(screen.getByText('No line of the Five Classics has 她.')).toBeOnTheScreen();
});
