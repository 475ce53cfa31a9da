import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { openSync } from 'fontkit';

import { getLines } from '@/corpus/passage-text';

import { getSubsetFontPath, writeSubsetFonts } from '../../tools/fonts/subset-fonts';
import { openSampleCorpus, SAMPLE_DATABASE_PATH } from '../support/sample-corpus';

test('the subset font has every character of 駟騵彭彭 in both scripts', async () => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-'));
  await writeSubsetFonts({ databasePath: SAMPLE_DATABASE_PATH, interfaceCharacters: '', outputDirectory });
  const font = openSync(getSubsetFontPath(outputDirectory, 'Regular'));
  fs.rmSync(outputDirectory, { recursive: true });

  const lines = await Promise.all(
    ['traditional', 'simplified'].map((script) => getLines(openSampleCorpus(script), 'shijing-236')),
  );
  const characters = lines.flat().flatMap((line) => [...line.text]);

  expect(characters).toContain('騵');
  expect(characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))).toEqual([]);
});
