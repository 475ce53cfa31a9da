import { parseArgs } from 'node:util';

import { printDownloadProgress, runCommand } from './command-line';
import { ContentError, createFindingList, throwOnFindings } from './findings';
import { formatPassage } from './format-passage';
import { loadCorpus } from './load-corpus';
import { FULL_CORPUS, SAMPLE_CORPUS } from './locations';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sample: { type: 'boolean' } },
  });
  if (positionals.length === 0) throw new ContentError('Usage: npm run show:passage -- [--sample] ID...');
  const { findings, report } = createFindingList();
  const location = values.sample ? SAMPLE_CORPUS : FULL_CORPUS;
  const corpus = await loadCorpus(
    { ...location, selection: positionals, onDownload: printDownloadProgress },
    report,
  );
  console.log(corpus.passages.map(formatPassage).join('\n\n'));
  throwOnFindings(findings);
});
