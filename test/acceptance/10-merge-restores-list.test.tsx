import { createList, deleteList, getListSummaries } from '@/user-data/lists';

import { press, renderApp } from '../support/render-app';
import { createIncomingFile } from '../support/storage';

test('Merge restores a list that was deleted after the export, with its 2 items', async () => {
  const list = { id: 'list-1', name: 'Spring term', passageIds: ['shijing-001', 'shijing-006'] };
  const { services, database } = await renderApp({
    url: '/settings',
    seed: (seeded) => createList(seeded, list),
  });
  const { files } = services.storage;
  await press(/^Export,/);
  await press('Save to a folder');
  await deleteList(database, list.id);

  files.fileToPick = createIncomingFile(files.savedFiles[0].bytes);
  await press(/^Import,/);
  await press('Choose a file');
  await press('Merge');

  expect(await getListSummaries(database)).toEqual([{ id: 'list-1', name: 'Spring term', itemCount: 2 }]);
});
