import path from 'node:path';

import { pinyin } from 'pinyin-pro';

import { isHanCharacter } from '../../src/text/han';
import { readContentFile } from './content-files';
import { characterReadingsSchema } from './content-schema';
import { createFindingList, throwOnFindings } from './findings';

/** Returns the text for a speech engine, or undefined where `simplifiedText` is read correctly. */
export type SpeechTextConverter = (simplifiedText: string, syllables: string[]) => string | undefined;

/** Returns the 6,763 Han characters of GB 2312, which every Mandarin engine can read. */
function listCommonCharacters(): Set<string> {
  const bytes: number[] = [];
  for (let row = 0xb0; row <= 0xf7; row += 1) {
    for (let cell = 0xa1; cell <= 0xfe; cell += 1) bytes.push(row, cell);
  }
  return new Set(new TextDecoder('gbk').decode(Uint8Array.from(bytes)));
}

function loadHomophones(): Record<string, string> {
  const { findings, report } = createFindingList();
  const homophones = readContentFile(
    path.join(__dirname, 'homophones.yaml'),
    characterReadingsSchema,
    report,
  );
  throwOnFindings(findings);
  return homophones ?? {};
}

/** pinyin-pro's reading in context approximates the engine's default reading. */
export function createSpeechTextConverter(): SpeechTextConverter {
  const commonCharacters = listCommonCharacters();
  const homophones = loadHomophones();

  function replaceMisreadCharacters(text: string, syllables: string[]): string {
    const engineSyllables = pinyin(text, { type: 'array', toneSandhi: false });
    const remainingSyllables = [...syllables];
    return Array.from(text, (character, index) => {
      if (!isHanCharacter(character)) return character;
      const syllable = remainingSyllables.shift() ?? '';
      const isReadCorrectly = commonCharacters.has(character) && engineSyllables[index] === syllable;
      return isReadCorrectly ? character : (homophones[syllable] ?? character);
    }).join('');
  }

  return (simplifiedText, syllables) => {
    // A replacement can break up a word and change its neighbour's reading. The loop ends because
    // each position changes at most once, to the homophone of its syllable.
    let text = simplifiedText;
    let previousText;
    do {
      previousText = text;
      text = replaceMisreadCharacters(text, syllables);
    } while (text !== previousText);
    return text === simplifiedText ? undefined : text;
  };
}
