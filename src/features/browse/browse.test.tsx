import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/support/render-app';

const queryRow = (title) => screen.queryByRole('button', { name: new RegExp(`^${title} ·`) });

test('a learner goes from classics to sections to a passage', async () => {
  const app = await renderApp({ url: '/browse' });
  await press(/Book of Songs/);
  await press(/^周南/);
  await press(/^桃夭/);
  expect(app.getPathname()).toBe('/passage/shijing-006');
});

test('filters combine', async () => {
  await renderApp({ url: '/browse/shijing/all' });
  await press('Famous lines', 'checkbox');
  expect(queryRow('桃夭')).toBeOnTheScreen();
  await press('Has variants', 'checkbox');
  expect(queryRow('桃夭')).toBeNull();
  expect(queryRow('關雎')).toBeOnTheScreen();
});

test('a section opens with the filters of its classic', async () => {
  await renderApp({ url: '/browse/shijing' });
  await press('Has variants', 'checkbox');
  await press(/^周南/);
  expect(screen.getByRole('checkbox', { name: 'Has variants' })).toBeChecked();
});

test('filters that match nothing can be cleared', async () => {
  await renderApp({ url: '/browse/zuo/all?filters=verse' });
  await press('Clear filters');
  expect(queryRow('曹劌論戰')).toBeOnTheScreen();
});

test.each(['/browse/analects', '/browse/zuo/none', '/nowhere'])('%s is not found', async (url) => {
  await renderApp({ url });
  expect(screen.getByText('This link leads nowhere in Weibian.')).toBeOnTheScreen();
});
