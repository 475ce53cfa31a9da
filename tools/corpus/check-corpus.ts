import path from 'node:path';
import { parseArgs } from 'node:util';

import { openNodeDatabase } from '../node-database';
import { buildCorpus } from './build-corpus';
import { writeLineCounts } from './checks/line-counts';
import { runChecks } from './checks/run-checks';
import { checkSearch } from './checks/search';
import { checkStudy } from './checks/study';
import { printDownloadProgress, runCommand } from './command-line';
import { ContentError, createFindingList, throwOnFindings, type Report } from './findings';
import { loadCorpus } from './load-corpus';
import { FULL_CORPUS, OUTPUT_DIRECTORY, SAMPLE_CORPUS } from './locations';

/** Runs the app's own search and study code over the whole corpus. */
async function checkBuiltDatabase(report: Report): Promise<void> {
  await buildCorpus({ useSample: false });
  const database = openNodeDatabase(path.join(OUTPUT_DIRECTORY, 'corpus.db'), { readonly: true });
  await checkSearch(database, report);
  await checkStudy(database, report);
  await database.closeAsync();
}

runCommand(async () => {
  const { values, positionals: selection } = parseArgs({
    allowPositionals: true,
    options: {
      sample: { type: 'boolean', default: false },
      'text-only': { type: 'boolean', default: false },
      'update-line-counts': { type: 'boolean', default: false },
    },
  });
  const location = values.sample ? SAMPLE_CORPUS : FULL_CORPUS;
  const { contentDirectory } = location;
  const { findings, report } = createFindingList();
  const corpus = await loadCorpus({ ...location, selection, onDownload: printDownloadProgress }, report);

  if (values['update-line-counts']) {
    if (selection.length > 0) throw new ContentError('--update-line-counts takes no ids');
    throwOnFindings(findings);
    writeLineCounts(contentDirectory, corpus.passages);
  }

  const corpusScope = values.sample ? 'sample' : 'full';
  const scope = selection.length > 0 ? 'selection' : corpusScope;
  const totals = runChecks(corpus, { contentDirectory, scope, isTextOnly: values['text-only'] }, report);
  if (scope === 'full' && !values['text-only'] && findings.length === 0) await checkBuiltDatabase(report);
  for (const { name, value } of totals) console.log(`${String(value).padStart(7)} ${name}`);
  for (const finding of findings) console.log(finding);
  console.log(`${corpus.passages.length} passages checked, ${findings.length} findings`);
  if (findings.length > 0) process.exitCode = 1;
});
