import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/support/render-app';
import { openSampleCorpus } from '../../../test/support/sample-corpus';
import { createTestServices } from '../../../test/support/test-services';

test('a failed launch can be retried', async () => {
  const openCorpusDatabase = jest
    .fn(async () => openSampleCorpus().database)
    .mockRejectedValueOnce(new Error('disk is full'));
  await renderApp({ services: createTestServices({ openCorpusDatabase }) });
  await press('Try again');
  expect(screen.getByRole('heading', { name: 'Today’s Classic' })).toBeOnTheScreen();
});

test('a failed query can be retried', async () => {
  const { database } = openSampleCorpus();
  await renderApp({ services: createTestServices({ openCorpusDatabase: async () => database }) });
  const getAll = jest.spyOn(database, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));
  await press('Browse', 'tab');
  getAll.mockRestore();
  await press('Try again');
  expect(screen.getByRole('button', { name: /Book of Songs/ })).toBeOnTheScreen();
});

test('a render error reaches the error boundary, which offers a retry', async () => {
  console.error.mockImplementation(() => undefined);
  const isAvailable = () => {
    throw new Error('native module crashed');
  };
  await renderApp({
    url: '/passage/shijing-001',
    services: createTestServices({ onDeviceModel: { isAvailable } }),
  });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
