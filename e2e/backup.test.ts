import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { BACKUP_FIXTURE, pickFile, readDownload } from './support/files';
import { createAppTest, findControl, findText } from './support/preview';

const appTest = createAppTest();

async function exportRecords(page: Page) {
  await findControl(page, /^Export,/).click();
  const file = await readDownload(page, () => findControl(page, 'Save to a folder').click());
  return { ...JSON.parse(file.toString()), exportedAt: 0 };
}

async function replaceWithFixture(page: Page) {
  await findControl(page, /^Import,/).click();
  await pickFile(page, BACKUP_FIXTURE, () => findControl(page, 'Choose a file').click());
  await replaceData(page);
}

async function replaceData(page: Page) {
  await findControl(page, 'Replace').click();
  await findControl(page, 'Replace all').click();
  await findText(page, 'Your data was replaced').waitFor();
}

appTest(
  'Replace, a restart and Export give back the imported file',
  { url: '/settings', seed: 'typical' },
  async (page) => {
    await replaceWithFixture(page);
    await page.goto('/settings');

    assert.deepEqual(await exportRecords(page), { ...JSON.parse(BACKUP_FIXTURE.toString()), exportedAt: 0 });
  },
);

appTest('the snapshot undoes a Replace', { url: '/settings', seed: 'typical' }, async (page) => {
  const originalRecords = await exportRecords(page);
  await replaceWithFixture(page);

  await findControl(page, 'Go back to what I had').click();
  await replaceData(page);
  await findControl(page, 'Done').click();

  assert.deepEqual(await exportRecords(page), originalRecords);
});

appTest(
  'a damaged database is recovered from its snapshot',
  { url: '/settings', seed: 'typical', faults: ['database-damaged'] },
  async (page) => {
    await findControl(page, 'Restore the snapshot').click();

    assert.equal((await exportRecords(page)).notes.length, 10);
  },
);
