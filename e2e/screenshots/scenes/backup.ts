import { BACKUP_FIXTURE, pickFile } from '../../support/files';
import { findControl } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

function chooseFile({ page, press }: SceneContext, content = BACKUP_FIXTURE) {
  return pickFile(page, content, () => press('Choose a file'));
}

/** A Settings row is named by its label and its description. */
function findRow({ page, translate }: SceneContext, label: string, role: 'button' | 'switch' = 'button') {
  return findControl(page, new RegExp(`^${translate(label)},`), role);
}

function createImportScene(name: string, buttonNames: string[]): Scene {
  return {
    name,
    url: '/backup',
    seed: 'typical',
    async prepare(context) {
      await chooseFile(context);
      for (const buttonName of buttonNames) await context.press(buttonName);
    },
  };
}

function createSyncScene(name: string, faults: string[]): Scene {
  return {
    name,
    url: '/settings',
    seed: 'typical',
    faults,
    async prepare(context) {
      await findRow(context, 'Sync', 'switch').click();
      await context.page.mouse.wheel(0, 2000);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'backup-export', url: '/settings', prepare: (context) => findRow(context, 'Export').click() },
  {
    name: 'backup-no-snapshots',
    url: '/settings',
    seed: 'typical',
    prepare: (context) => findRow(context, 'Snapshots').click(),
  },
  {
    name: 'backup-snapshots',
    url: '/settings',
    async prepare(context) {
      await findRow(context, 'Import').click();
      await chooseFile(context);
      for (const buttonName of ['Replace', 'Replace all', 'Done']) await context.press(buttonName);
      await findRow(context, 'Snapshots').click();
    },
  },
  { name: 'backup-choose-file', url: '/backup' },
  {
    name: 'backup-rejected',
    url: '/backup',
    prepare: (context) => chooseFile(context, BACKUP_FIXTURE.subarray(0, 500)),
  },
  createImportScene('backup-review', []),
  createImportScene('backup-confirm-replace', ['Replace']),
  createImportScene('backup-merged', ['Merge']),
  createImportScene('backup-replaced', ['Replace', 'Replace all']),
  { name: 'backup-database-damaged', seed: 'typical', faults: ['database-damaged'] },
  { name: 'backup-database-newer', seed: 'typical', faults: ['database-newer'] },
  createSyncScene('sync-on', []),
  createSyncScene('sync-slow', ['sync-slow']),
  createSyncScene('sync-unreachable', ['sync-unreachable']),
  createSyncScene('sync-over-cap', ['sync-over-cap']),
];
