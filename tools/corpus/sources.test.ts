import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { registerTemporaryDirectory } from '../../test/support/corpus-fixtures';
import { computeSha256, writeFileAtomically } from './files';
import { fetchSources, SourceUnavailableError } from './sources';

const TEXT = '關關雎鳩';
const ENTRY = {
  repository: 'owner/texts',
  commit: 'abc',
  path: 'a.txt',
  sha256: computeSha256(TEXT),
  isVerse: false,
};

const getDirectory = registerTemporaryDirectory();
let servedText: string | undefined;
const server = http.createServer((request, response) => {
  const isFound = request.url === '/owner/texts/abc/a.txt' && servedText !== undefined;
  response.writeHead(isFound ? 200 : 404, { connection: 'close' }).end(servedText);
});

beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise((resolve) => server.close(resolve)));
beforeEach(() => {
  servedText = undefined;
});

function writeMirror(text: string): void {
  writeFileAtomically(path.join(getDirectory(), 'mirror/owner/texts/a.txt'), text);
}

async function fetchText(onDownload?: () => void) {
  const location = {
    sourceDirectory: path.join(getDirectory(), 'mirror'),
    cacheDirectory: path.join(getDirectory(), 'cache'),
    downloadOrigin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
  return (await fetchSources([ENTRY], location, onDownload)).get('a.txt')?.text;
}

test('downloads a file that the mirror lacks, with progress', async () => {
  servedText = TEXT;
  const onDownload = jest.fn();
  expect(await fetchText(onDownload)).toBe(TEXT);
  expect(onDownload).toHaveBeenCalledWith(1, 1);
});

test('reads the cache once the mirror is gone', async () => {
  writeMirror(TEXT);
  await fetchText();
  fs.rmSync(path.join(getDirectory(), 'mirror'), { recursive: true });
  expect(await fetchText()).toBe(TEXT);
});

test('replaces a damaged cache entry', async () => {
  writeMirror(TEXT);
  writeFileAtomically(path.join(getDirectory(), 'cache', ENTRY.sha256), 'damaged');
  expect(await fetchText()).toBe(TEXT);
});

test('rejects a mirror file with the wrong hash', async () => {
  writeMirror('other');
  await expect(fetchText()).rejects.toThrow(/a\.txt: sha256 is \w+, but sources\.lock\.json pins/);
});

test('rejects a download with the wrong hash', async () => {
  servedText = 'other';
  await expect(fetchText()).rejects.toThrow(/abc\/a\.txt: sha256 is/);
});

test('throws SourceUnavailableError where the download fails', async () => {
  await expect(fetchText()).rejects.toBeInstanceOf(SourceUnavailableError);
});
