import fs from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { writeFileAtomically } from '../corpus/files';
import { collectCorpusCharacters } from './font-characters';
import { type FontWeight, SOURCE_FONT_PATHS } from './source-fonts';

export const FONT_WEIGHTS: FontWeight[] = ['Regular', 'SemiBold'];

/** The licence and its URL, which the Open Font License requires a copy to carry. */
const LICENSE_NAME_IDS = [13, 14];

export function getSubsetFontPath(outputDirectory: string, weight: FontWeight): string {
  return path.join(outputDirectory, 'fonts', `NotoSerifSC-${weight}.ttf`);
}

export async function writeSubsetFonts(options: {
  databasePath: string;
  interfaceCharacters: string;
  outputDirectory: string;
}): Promise<void> {
  for (const weight of FONT_WEIGHTS) {
    const characters = options.interfaceCharacters + collectCorpusCharacters(options.databasePath, weight);
    const font = await subsetFont(fs.readFileSync(SOURCE_FONT_PATHS[weight]), characters, {
      targetFormat: 'sfnt',
      preserveNameIds: LICENSE_NAME_IDS,
    });
    writeFileAtomically(getSubsetFontPath(options.outputDirectory, weight), font);
  }
}
