import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { collectInterfaceCharacters } from '../fonts/font-characters';
import { FONT_WEIGHTS, getSubsetFontPath, writeSubsetFonts } from '../fonts/subset-fonts';
import { buildCorpusDatabase } from './build-database';
import { runIfStale } from './build-stamp';
import { printDownloadProgress, runCommand } from './command-line';
import { listFiles, writeFileAtomically } from './files';
import { CACHE_DIRECTORY, FULL_CORPUS, OUTPUT_DIRECTORY, PROJECT_ROOT, SAMPLE_CORPUS } from './locations';

export { SourceUnavailableError } from './sources';

const DATABASE_PATH = path.join(OUTPUT_DIRECTORY, 'corpus.db');
const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'corpus-manifest.json');

export interface CorpusManifest {
  hash: string;
  isSample: boolean;
}

/** Returns the files whose change can alter what the build writes, apart from the content. */
function listToolPaths(): string[] {
  const directories = ['tools/corpus', 'tools/fonts'].map((name) => path.join(PROJECT_ROOT, name));
  return [
    ...directories.flatMap((directory) => listFiles(directory, /(?<!\.test)\.(ts|sql|yaml)$/)),
    ...['text/han', 'text/pinyin-spelling', 'text/search-folding', 'corpus/search-index'].map((name) =>
      path.join(PROJECT_ROOT, `src/${name}.ts`),
    ),
    path.join(PROJECT_ROOT, 'package-lock.json'),
  ];
}

async function updateDatabase(useSample: boolean): Promise<CorpusManifest> {
  const location = useSample ? SAMPLE_CORPUS : FULL_CORPUS;
  const step = {
    stampPath: path.join(CACHE_DIRECTORY, 'corpus-database.stamp'),
    inputPaths: [...listToolPaths(), ...listFiles(location.contentDirectory, /\.(yaml|json)$/)],
    inputValues: [],
    outputPaths: [DATABASE_PATH, MANIFEST_PATH],
  };
  await runIfStale(step, async () => {
    const { hash } = await buildCorpusDatabase({
      ...location,
      outputPath: DATABASE_PATH,
      onDownload: printDownloadProgress,
    });
    writeFileAtomically(MANIFEST_PATH, `${JSON.stringify({ hash, isSample: useSample }, null, 2)}\n`);
  });
  return JSON.parse(fs.readFileSync(MANIFEST_PATH, 'utf8')) as CorpusManifest;
}

async function updateFonts({ hash }: CorpusManifest): Promise<void> {
  const interfaceCharacters = collectInterfaceCharacters(path.join(PROJECT_ROOT, 'src'));
  const step = {
    stampPath: path.join(CACHE_DIRECTORY, 'corpus-fonts.stamp'),
    inputPaths: listToolPaths(),
    inputValues: [hash, interfaceCharacters],
    outputPaths: FONT_WEIGHTS.map((weight) => getSubsetFontPath(OUTPUT_DIRECTORY, weight)),
  };
  await runIfStale(step, () =>
    writeSubsetFonts({ databasePath: DATABASE_PATH, interfaceCharacters, outputDirectory: OUTPUT_DIRECTORY }),
  );
}

/**
 * Brings the database, its manifest and the subset fonts in assets/generated up to date.
 * Throws SourceUnavailableError where a pinned source can be neither found nor downloaded.
 */
export async function buildCorpus({ useSample }: { useSample: boolean }): Promise<CorpusManifest> {
  const manifest = await updateDatabase(useSample);
  await updateFonts(manifest);
  return manifest;
}

if (require.main === module) {
  runCommand(async () => {
    const { values } = parseArgs({ options: { sample: { type: 'boolean', default: false } } });
    const { hash, isSample } = await buildCorpus({ useSample: values.sample });
    console.log(`${isSample ? 'Sample corpus' : 'Corpus'} ${hash} is up to date in assets/generated`);
  });
}
