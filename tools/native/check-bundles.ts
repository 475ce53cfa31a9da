import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { OUTPUT_DIRECTORY, PROJECT_ROOT } from '../corpus/locations';
import { runProgram } from './commands';

const MAX_BUNDLE_MB = 9;
const MAX_DATABASE_MB = 35;
const MAX_FONTS_MB = 10;
/** The interface quotes a short phrase here and there; a text this long is corpus data. */
const MIN_CORPUS_TEXT_LENGTH = 12;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|tools)\/|^\/?src\/.*\.test\./;
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function checkSize(label: string, filePaths: string[], maxMegabytes: number): void {
  const megabytes = filePaths.reduce((sum, filePath) => sum + fs.statSync(filePath).size, 0) / 1e6;
  console.log(`${label.padEnd(26)}${megabytes.toFixed(2).padStart(6)} MB of ${maxMegabytes} MB`);
  assert.ok(filePaths.length > 0, `${label}: the export has no such file`);
  assert.ok(megabytes <= maxMegabytes, `${label}: ${megabytes} MB exceeds ${maxMegabytes} MB`);
}

/** Returns the opening of each passage's Chinese, in both scripts, and of its English. */
function listCorpusTexts(): string[] {
  const database = new Database(path.join(OUTPUT_DIRECTORY, 'corpus.db'), { readonly: true });
  const rows = database
    .prepare('SELECT text_traditional, text_simplified, english_aligned FROM line WHERE line_index = 0')
    .raw()
    .all() as (string | null)[][];
  database.close();
  return rows.flat().filter((text): text is string => text !== null && text.length >= MIN_CORPUS_TEXT_LENGTH);
}

function checkSources(platform: string, sourceMapPath: string): void {
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
    sourcesContent: string[];
  };
  const sourcePaths = sourceMap.sources.map((source) => source.replace(PROJECT_ROOT, ''));
  assert.ok(
    sourcePaths.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${platform}: the source map lacks src/App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${platform}: the bundle contains development code`,
  );

  const projectCode = sourceMap.sourcesContent
    .filter((_, index) => !sourcePaths[index]?.includes('node_modules'))
    .join('\n');
  assert.deepEqual(
    listCorpusTexts().filter((text) => projectCode.includes(text)),
    [],
    `${platform}: the bundle contains corpus text`,
  );
}

/** Exports the production entry for both platforms into `outputDirectory` and checks size and content. */
export function checkBundles(outputDirectory: string): void {
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runProgram(
    'expo',
    ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs],
    PROJECT_ROOT,
  );
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));

  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = metadata.fileMetadata[platform] as PlatformExport;
    const bundlePath = path.join(outputDirectory, bundle);
    const listAssets = (extension: string) => [
      ...new Set(
        assets.filter(({ ext }) => ext === extension).map((asset) => path.join(outputDirectory, asset.path)),
      ),
    ];
    checkSize(
      `${platform} ${HAS_HERMES_COMPILER ? 'Hermes' : 'JavaScript'} bundle`,
      [bundlePath],
      MAX_BUNDLE_MB,
    );
    checkSize(`${platform} database`, listAssets('db'), MAX_DATABASE_MB);
    checkSize(`${platform} fonts`, listAssets('ttf'), MAX_FONTS_MB);
    checkSources(platform, `${bundlePath}.map`);
  }
}
