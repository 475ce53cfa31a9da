import fs from 'node:fs';
import path from 'node:path';

import type { SourceEntry } from './content-schema';
import { computeSha256, writeFileAtomically } from './files';
import { ContentError } from './findings';
import { formatPath, type SourceLocation } from './locations';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const DOWNLOAD_CONCURRENCY = 8;

/** A pinned file is in neither the cache nor the mirror, and cannot be downloaded. */
export class SourceUnavailableError extends Error {
  override name = 'SourceUnavailableError';
}

export interface SourceFile {
  text: string;
  isVerse: boolean;
}

export type DownloadListener = (downloadedCount: number, totalCount: number) => void;

function verifyHash(entry: SourceEntry, data: Uint8Array, origin: string): void {
  const actualHash = computeSha256(data);
  if (actualHash !== entry.sha256) {
    throw new ContentError(`${origin}: sha256 is ${actualHash}, but sources.lock.json pins ${entry.sha256}`);
  }
}

function getCachePath(entry: SourceEntry, { cacheDirectory }: SourceLocation): string | undefined {
  return cacheDirectory && path.join(cacheDirectory, entry.sha256);
}

function writeCache(entry: SourceEntry, location: SourceLocation, data: Uint8Array): void {
  const cachePath = getCachePath(entry, location);
  if (cachePath) writeFileAtomically(cachePath, data);
}

function readLocalSource(entry: SourceEntry, location: SourceLocation): Uint8Array | undefined {
  const cachePath = getCachePath(entry, location);
  if (cachePath && fs.existsSync(cachePath)) {
    const cachedData = fs.readFileSync(cachePath);
    // A damaged cache entry counts as a miss and is overwritten.
    if (computeSha256(cachedData) === entry.sha256) return cachedData;
  }
  const mirrorPath = path.join(location.sourceDirectory, entry.repository, entry.path);
  if (!fs.existsSync(mirrorPath)) return undefined;
  const data = fs.readFileSync(mirrorPath);
  verifyHash(entry, data, formatPath(mirrorPath));
  writeCache(entry, location, data);
  return data;
}

function describeFetchError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? error.cause.message : error.message;
}

async function downloadSource(entry: SourceEntry, location: SourceLocation): Promise<Uint8Array> {
  const absence = `${entry.repository}/${entry.path} is not in ${formatPath(location.sourceDirectory)}`;
  if (!location.downloadOrigin) throw new SourceUnavailableError(absence);
  const url = [location.downloadOrigin, entry.repository, entry.commit, entry.path].join('/');
  let data: Uint8Array;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    data = new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw new SourceUnavailableError(
      `${absence}, and the download of ${url} failed: ${describeFetchError(error)}. ` +
        'Connect to the network, or set CORPUS_MIRROR_DIRECTORY to a copy of the sources.',
    );
  }
  verifyHash(entry, data, url);
  writeCache(entry, location, data);
  return data;
}

/** Returns the verified files by `path`, each from the cache, the mirror or a download, in that order. */
export async function fetchSources(
  entries: SourceEntry[],
  location: SourceLocation,
  onDownload?: DownloadListener,
): Promise<Map<string, SourceFile>> {
  const sources = new Map<string, SourceFile>();
  const addSource = (entry: SourceEntry, data: Uint8Array) =>
    sources.set(entry.path, { text: new TextDecoder().decode(data), isVerse: entry.isVerse });

  const missingEntries: SourceEntry[] = [];
  for (const entry of entries) {
    const data = readLocalSource(entry, location);
    if (data) addSource(entry, data);
    else missingEntries.push(entry);
  }
  for (let start = 0; start < missingEntries.length; start += DOWNLOAD_CONCURRENCY) {
    const batch = missingEntries.slice(start, start + DOWNLOAD_CONCURRENCY);
    await Promise.all(batch.map(async (entry) => addSource(entry, await downloadSource(entry, location))));
    onDownload?.(start + batch.length, missingEntries.length);
  }
  return sources;
}
