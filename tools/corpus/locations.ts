import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_ROOT, '.cache');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/generated');

export interface SourceLocation {
  /** Holds the source files as `<owner>/<repository>/<path>`. */
  sourceDirectory: string;
  /** Caches copies and downloads. Without it, files are read from `sourceDirectory` only. */
  cacheDirectory?: string;
  /** The origin for files that neither directory has. Without it, nothing is downloaded. */
  downloadOrigin?: string;
}

export interface CorpusLocation extends SourceLocation {
  contentDirectory: string;
}

export const FULL_CORPUS: CorpusLocation = {
  contentDirectory: path.join(PROJECT_ROOT, 'content'),
  sourceDirectory: path.resolve(
    PROJECT_ROOT,
    process.env.CORPUS_MIRROR_DIRECTORY ?? '../shared/corpus-sources',
  ),
  cacheDirectory: path.join(CACHE_DIRECTORY, 'corpus-sources'),
  downloadOrigin: 'https://raw.githubusercontent.com',
};

export const SAMPLE_CORPUS: CorpusLocation = {
  contentDirectory: path.join(PROJECT_ROOT, 'dev/sample-corpus/content'),
  sourceDirectory: path.join(PROJECT_ROOT, 'dev/sample-corpus/sources'),
};

/** Returns `filePath` as messages show it: relative to the project root where it is inside it. */
export function formatPath(filePath: string): string {
  const relativePath = path.relative(PROJECT_ROOT, filePath);
  return relativePath.startsWith('..') ? filePath : relativePath;
}
