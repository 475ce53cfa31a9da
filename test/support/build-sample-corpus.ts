import { buildCorpusDatabase } from '../../tools/corpus/build-database';
import { runCommand } from '../../tools/corpus/command-line';
import { SAMPLE_CORPUS } from '../../tools/corpus/locations';
import { SAMPLE_DATABASE_PATH } from './sample-corpus';

runCommand(async () => {
  await buildCorpusDatabase({ ...SAMPLE_CORPUS, outputPath: SAMPLE_DATABASE_PATH });
});
