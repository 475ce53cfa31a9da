import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildCorpusDatabase } from '../corpus/build-database';
import { SAMPLE_CORPUS } from '../corpus/locations';
import { createGlyphTest, type FontWeight } from './source-fonts';
import { getSubsetFontPath, writeSubsetFonts } from './subset-fonts';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-fonts-'));

beforeAll(async () => {
  const databasePath = path.join(outputDirectory, 'corpus.db');
  await buildCorpusDatabase({ ...SAMPLE_CORPUS, outputPath: databasePath });
  await writeSubsetFonts({ databasePath, interfaceCharacters: '篩筛', outputDirectory });
});
afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function listMissingCharacters(weight: FontWeight, text: string): string[] {
  const hasGlyph = createGlyphTest(getSubsetFontPath(outputDirectory, weight));
  return Array.from(text).filter((character) => !hasGlyph(character));
}

test('Regular covers the text in both scripts and the interface', () => {
  expect(listMissingCharacters('Regular', '駟騵彭彭驷篩筛')).toEqual([]);
});

test('SemiBold covers titles and the interface, but not the running text', () => {
  expect(listMissingCharacters('SemiBold', '關雎关篩騵')).toEqual(['騵']);
});
