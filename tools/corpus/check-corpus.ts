import { parseArgs } from 'node:util';

import { checkStructure } from './checks/structure';
import { checkText } from './checks/text';
import { printDownloadProgress, runCommand } from './command-line';
import { createFindingList } from './findings';
import { loadCorpus } from './load-corpus';
import { FULL_CORPUS, SAMPLE_CORPUS } from './locations';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sample: { type: 'boolean' }, 'text-only': { type: 'boolean' } },
  });
  const { findings, report } = createFindingList();
  const location = values.sample ? SAMPLE_CORPUS : FULL_CORPUS;
  const corpus = await loadCorpus(
    { ...location, selection: positionals, onDownload: printDownloadProgress },
    report,
  );
  for (const classic of corpus.classics) checkStructure(classic, report);
  for (const passage of corpus.passages) checkText(passage, report);
  for (const finding of findings) console.log(finding);
  console.log(`${corpus.passages.length} passages checked, ${findings.length} findings`);
  if (findings.length > 0) process.exitCode = 1;
});
