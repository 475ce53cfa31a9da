import fs from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from '../../tools/corpus/locations';
import { openNodeDatabase } from '../../tools/node-database';

export const SAMPLE_DATABASE_PATH = path.join(CACHE_DIRECTORY, 'sample-corpus.db');

/** Opens an in-memory copy of the sample corpus. */
export function openSampleCorpus(script = 'traditional') {
  return { database: openNodeDatabase(fs.readFileSync(SAMPLE_DATABASE_PATH)), script };
}
