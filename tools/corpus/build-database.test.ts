import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { registerTemporaryDirectory } from '../../test/support/corpus-fixtures';
import { buildCorpusDatabase } from './build-database';
import { SAMPLE_CORPUS } from './locations';

const getDirectory = registerTemporaryDirectory();
const getPath = (name: string) => path.join(getDirectory(), name);

beforeEach(() => {
  fs.cpSync(SAMPLE_CORPUS.contentDirectory, getPath('content'), { recursive: true });
  fs.cpSync(SAMPLE_CORPUS.sourceDirectory, getPath('sources'), { recursive: true });
});

function buildDatabase() {
  return buildCorpusDatabase({
    contentDirectory: getPath('content'),
    sourceDirectory: getPath('sources'),
    outputPath: getPath('corpus.db'),
  });
}

async function buildAndQuery(sql: string): Promise<unknown[]> {
  await buildDatabase();
  return new Database(fs.readFileSync(getPath('corpus.db'))).prepare(sql).all();
}

test('writes a line in both scripts with its pinyin and speech text', async () => {
  const sql = `SELECT text_simplified, pinyin, text_speech FROM line WHERE text_traditional LIKE '淇水湯湯%'`;
  expect(await buildAndQuery(sql)).toEqual([
    {
      text_simplified: '淇水汤汤，渐车帷裳。',
      pinyin: 'qí shuǐ shāng shāng jiān chē wéi cháng',
      text_speech: expect.stringMatching(/^淇水商商/),
    },
  ]);
});

test('links 大學 to 淇奧', async () => {
  expect(await buildAndQuery('SELECT DISTINCT source_passage_id, quoting_passage_id FROM quotation')).toEqual(
    [{ source_passage_id: 'shijing-055', quoting_passage_id: 'liji-043' }],
  );
});

test('gives the same hash for the same inputs', async () => {
  expect(await buildDatabase()).toEqual(await buildDatabase());
});

test.each([
  ['a wrong hash', 'sources/weibian/sample/zuo.xml', ' ', /zuo\.xml: sha256 is/],
  ['invalid YAML', 'content/zuo/zuo-001.yaml', 'title: [', /zuo-001\.yaml: invalid YAML/],
  ['an unknown key', 'content/zuo/zuo-001.yaml', 'antology: 文', /zuo-001\.yaml: .*"antology"/],
  [
    'a stale correction',
    'content/zuo/zuo-001.yaml',
    'corrections: [{ segment: 001-1, old: 綿, new: 錦, reason: Typo }]',
    /zuo-001\.yaml: stale correction of segment "001-1": "綿" occurs 0 times/,
  ],
  [
    'an unused replacement',
    'content/zuo/classic.yaml',
    'replacements: [{ old: 綿, new: 錦, reason: Typo }]',
    /classic\.yaml: unused replacement/,
  ],
])('stops on %s, naming the file and the cause', async (_, fileName, appendedText, expectedMessage) => {
  fs.appendFileSync(getPath(fileName), appendedText);
  await expect(buildDatabase()).rejects.toThrow(expectedMessage);
});

test('stops on source text that is in no passage', async () => {
  fs.rmSync(getPath('content/zuo/zuo-042.yaml'));
  await expect(buildDatabase()).rejects.toThrow(/segment "042-1" .* is in no paragraph/);
});

test('stops on source text that is in two passages', async () => {
  fs.copyFileSync(getPath('content/zuo/zuo-042.yaml'), getPath('content/zuo/zuo-043.yaml'));
  await expect(buildDatabase()).rejects.toThrow(/zuo-043\.yaml: .*segment "042-1" is also in zuo-042/);
});

test('leaves the previous database when a build fails', async () => {
  fs.writeFileSync(getPath('corpus.db'), 'previous');
  fs.rmSync(getPath('content/zuo/classic.yaml'));
  await expect(buildDatabase()).rejects.toThrow('file not found');
  expect(fs.readFileSync(getPath('corpus.db'), 'utf8')).toBe('previous');
});
