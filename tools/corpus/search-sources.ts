import { pinyin } from 'pinyin-pro';

import type { SearchField, SearchLanguage } from '../../src/corpus/search-index';
import { containsHanCharacter, getHanCharacters } from '../../src/text/han';
import type { BilingualText } from './content-schema';
import { getSyllables, type Paragraph, type Passage } from './corpus-model';
import type { Gloss } from './glossary';
import { type Simplifier, simplifyLine } from './simplify';

/** One searchable text, and the line that its result opens. */
export interface SourceUnit {
  passageId: string;
  lineIndex: number;
  text: string;
  simplifiedText: string;
  /** One per Han character. */
  syllables?: string[];
  meaning?: BilingualText;
  isFamous?: boolean;
}

export interface SourceLayer {
  field: SearchField;
  language: SearchLanguage;
  /** True where the units of a passage continue one another; false for labels such as titles. */
  isRunningText: boolean;
  units: SourceUnit[];
}

type UnitContent = Omit<SourceUnit, 'passageId' | 'lineIndex'> & { lineIndex?: number };

function createEnglishUnits(text: string | undefined, lineIndex = 0): UnitContent[] {
  return text ? [{ text, simplifiedText: text, lineIndex }] : [];
}

/** Must agree with `getUnitTexts`, which shows a line's own English, or else its paragraph's. */
function listEnglishUnits({ lines, english }: Paragraph): UnitContent[] {
  return lines[0]?.english
    ? lines.flatMap((line) => createEnglishUnits(line.english, line.lineIndex))
    : createEnglishUnits(english, lines[0]?.lineIndex);
}

function listGlossUnits(glossary: Gloss[], simplifier: Simplifier): SourceUnit[] {
  return glossary.flatMap(({ head, reading, zh, en, usages }) => {
    const syllables = reading.split(' ');
    const simplifiedText = simplifier.simplifyClassical(head, syllables);
    return usages[0] ? { ...usages[0], text: head, simplifiedText, syllables, meaning: { zh, en } } : [];
  });
}

export function listSourceLayers(
  passages: Passage[],
  glossary: Gloss[],
  simplifier: Simplifier,
): SourceLayer[] {
  function createLayer(
    field: SearchField,
    language: SearchLanguage,
    listUnits: (passage: Passage) => UnitContent[],
  ): SourceLayer {
    const units = passages.flatMap((passage) =>
      listUnits(passage).map((unit) => ({ ...unit, passageId: passage.id, lineIndex: unit.lineIndex ?? 0 })),
    );
    return { field, language, units, isRunningText: ['text', 'vernacular', 'english'].includes(field) };
  }

  function createNameUnits(text: string | undefined, reading?: string): UnitContent[] {
    if (!text) return [];
    const syllables = reading?.split(' ') ?? pinyin(getHanCharacters(text).join(''), { type: 'array' });
    return [{ text, simplifiedText: simplifier.simplifyClassical(text, syllables), syllables }];
  }

  function listLineUnits({ lines, famousLines }: Paragraph): UnitContent[] {
    return lines.map((line) => ({
      lineIndex: line.lineIndex,
      text: line.text,
      simplifiedText: simplifyLine(simplifier, line),
      syllables: getSyllables(line),
      isFamous: famousLines.some(({ lineIndex }) => lineIndex === line.lineIndex),
    }));
  }

  function listVernacularUnits({ lines, vernacular }: Paragraph): UnitContent[] {
    if (!vernacular) return [];
    const simplifiedText = simplifier.simplifyModern(vernacular);
    return [{ lineIndex: lines[0]?.lineIndex, text: vernacular, simplifiedText }];
  }

  return [
    createLayer('title', 'zh', ({ file, titlePinyin }) => [
      ...createNameUnits(file.title.zh, titlePinyin),
      ...createNameUnits(file.subtitle?.zh),
    ]),
    createLayer('title', 'en', ({ file }) => createEnglishUnits(file.title.en)),
    createLayer('alias', 'zh', ({ file }) =>
      file.aliases.filter(containsHanCharacter).flatMap((alias) => createNameUnits(alias)),
    ),
    createLayer('alias', 'en', ({ file }) =>
      file.aliases
        .filter((alias) => !containsHanCharacter(alias))
        .flatMap((alias) => createEnglishUnits(alias)),
    ),
    createLayer('author', 'zh', ({ file }) => createNameUnits(file.author?.zh)),
    createLayer('author', 'en', ({ file }) => createEnglishUnits(file.author?.en)),
    { field: 'gloss', language: 'zh', isRunningText: false, units: listGlossUnits(glossary, simplifier) },
    createLayer('text', 'zh', ({ paragraphs }) => paragraphs.flatMap(listLineUnits)),
    createLayer('vernacular', 'zh', ({ paragraphs }) => paragraphs.flatMap(listVernacularUnits)),
    createLayer('english', 'en', ({ paragraphs }) => paragraphs.flatMap(listEnglishUnits)),
  ];
}
