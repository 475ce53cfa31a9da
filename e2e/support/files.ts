import fs from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

export const BACKUP_FIXTURE = fs.readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.json'));

/** Answers the file picker that `openPicker` opens. */
export async function pickFile(page: Page, content: Buffer, openPicker: () => Promise<void>): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer: content });
}

/** Returns the content of the file that `startDownload` saves. */
export async function readDownload(page: Page, startDownload: () => Promise<void>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return fs.readFileSync(await download.path());
}
