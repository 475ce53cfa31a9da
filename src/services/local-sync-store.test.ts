import { createMemoryKeyValueStorage } from '../../dev/fakes/sync-store';
import { createLocalSyncStore } from './local-sync-store';
import { CapExceeded } from './sync-store';

test('keeps its entries across launches', async () => {
  const storage = createMemoryKeyValueStorage();
  await createLocalSyncStore(storage).set('key', 'value');

  expect(await createLocalSyncStore(storage).list()).toEqual(new Map([['key', 'value']]));
});

test('refuses a value whose UTF-8 size passes the cap, and keeps the old one', async () => {
  const store = createLocalSyncStore(createMemoryKeyValueStorage(), 7);
  await store.set('k', '君子');

  await expect(store.set('k', '君子!')).rejects.toThrow(CapExceeded);

  expect(await store.get('k')).toBe('君子');
});

test('frees the space of a deleted entry', async () => {
  const store = createLocalSyncStore(createMemoryKeyValueStorage(), 7);
  await store.set('a', '君子');
  await store.delete('a');

  await store.set('b', '君子');

  expect(await store.list()).toEqual(new Map([['b', '君子']]));
});
