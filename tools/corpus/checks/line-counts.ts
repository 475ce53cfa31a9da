import path from 'node:path';

import { z } from 'zod';

import { readContentFile, scopeReportToFile } from '../content-files';
import type { Passage } from '../corpus-model';
import { writeFileAtomically } from '../files';
import type { Report } from '../findings';

const snapshotSchema = z.record(z.string(), z.int().positive());

function getSnapshotPath(contentDirectory: string): string {
  return path.join(contentDirectory, 'line-counts.json');
}

export function writeLineCounts(contentDirectory: string, passages: Passage[]): void {
  const snapshot = Object.fromEntries(passages.map(({ id, lines }) => [id, lines.length]));
  writeFileAtomically(getSnapshotPath(contentDirectory), `${JSON.stringify(snapshot, null, 2)}\n`);
}

/** Users' notes store line indexes, so a changed line count must be deliberate. */
export function checkLineCounts(contentDirectory: string, passages: Passage[], report: Report): void {
  const snapshot = readContentFile(getSnapshotPath(contentDirectory), snapshotSchema, report);
  if (!snapshot) return;
  for (const { id, filePath, lines } of passages) {
    if (snapshot[id] === lines.length) continue;
    scopeReportToFile(
      report,
      filePath,
    )(
      `the passage has ${lines.length} lines, but line-counts.json has ${snapshot[id] ?? 'no entry'}; ` +
        'if that is intended, run "npm run check:corpus -- --update-line-counts"',
    );
  }
}
