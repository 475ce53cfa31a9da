import path from 'node:path';

import { pinyin } from 'pinyin-pro';

import { getHanCharacters, isHanCharacter } from '../../src/text/han';
import { readOptionalContentFile, scopeReportToFile } from './content-files';
import {
  bilingualMapSchema,
  type BilingualText,
  characterReadingsSchema,
  type ClassicId,
  type PhraseReading,
  phraseReadingsSchema,
} from './content-schema';
import { catchContentError, ContentError, type Report } from './findings';

const TONED_VOWELS = 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ';
const SYLLABLE = new RegExp(`^[a-zü]*[${TONED_VOWELS}]?[a-zü]*$`);

export interface CharacterReading {
  character: string;
  syllable: string;
  /** Present for a special reading. */
  reason?: BilingualText;
}

export interface ReadingRules {
  /** Default readings by character; pinyin-pro's reading is added on the first use of any other. */
  defaults: Map<string, string>;
  phrasesByFirstCharacter: Map<string, PhraseReading[]>;
  /** Shared reasons by `說 yuè`. */
  reasons: Map<string, BilingualText>;
}

export function isPinyinSyllable(syllable: string): boolean {
  return syllable !== '' && SYLLABLE.test(syllable);
}

/** Splits `reading` into one syllable per Han character of `text`. */
export function parseSyllables(text: string, reading: string): string[] {
  const syllables = reading.normalize('NFC').split(/\s+/);
  const expectedCount = getHanCharacters(text).length;
  if (syllables.length !== expectedCount || !syllables.every(isPinyinSyllable)) {
    throw new ContentError(
      `pinyin "${reading}" of "${text}" is not ${expectedCount} lower-case syllables with tone marks`,
    );
  }
  return syllables;
}

export function createReadingRules(
  characters: Record<string, string>,
  phrases: PhraseReading[],
  reasons: Record<string, BilingualText>,
): ReadingRules {
  const phrasesByFirstCharacter = new Map<string, PhraseReading[]>();
  for (const rule of phrases) {
    const key = rule.phrase.charAt(0);
    phrasesByFirstCharacter.set(key, [...(phrasesByFirstCharacter.get(key) ?? []), rule]);
  }
  return {
    defaults: new Map(Object.entries(characters)),
    phrasesByFirstCharacter,
    reasons: new Map(Object.entries(reasons)),
  };
}

export function loadReadingRules(contentDirectory: string, report: Report): ReadingRules {
  const charactersPath = path.join(contentDirectory, 'readings/characters.yaml');
  const phrasesPath = path.join(contentDirectory, 'readings/phrases.yaml');
  const reasonsPath = path.join(contentDirectory, 'readings/reasons.yaml');
  const isValid = (filePath: string, text: string, reading: string) =>
    catchContentError(scopeReportToFile(report, filePath), () => parseSyllables(text, reading)) !== undefined;

  const characters = readOptionalContentFile(charactersPath, characterReadingsSchema, report) ?? {};
  const phrases = readOptionalContentFile(phrasesPath, phraseReadingsSchema, report) ?? [];
  return createReadingRules(
    Object.fromEntries(Object.entries(characters).filter((entry) => isValid(charactersPath, ...entry))),
    phrases.filter((rule) => isValid(phrasesPath, rule.phrase, rule.pinyin)),
    readOptionalContentFile(reasonsPath, bilingualMapSchema, report) ?? {},
  );
}

/** Returns the character itself where no reading is known; the caller reports that. */
export function getDefaultSyllable(rules: ReadingRules, character: string): string {
  let syllable = rules.defaults.get(character);
  if (syllable === undefined) {
    syllable = pinyin(character, { toneSandhi: false });
    rules.defaults.set(character, syllable);
  }
  return syllable;
}

function createReading(
  rules: ReadingRules,
  character: string,
  syllable: string,
  ownReason?: BilingualText,
): CharacterReading {
  return { character, syllable, reason: ownReason ?? rules.reasons.get(`${character} ${syllable}`) };
}

/** Returns the readings that one phrase rule or paragraph override gives to `text`. */
export function createRuleReadings(
  rules: ReadingRules,
  text: string,
  rule: { pinyin: string; reason?: BilingualText },
): CharacterReading[] {
  const syllables = parseSyllables(text, rule.pinyin);
  return getHanCharacters(text).map((character, index) =>
    createReading(rules, character, syllables[index] ?? '', rule.reason),
  );
}

/**
 * Returns one reading per Han character of `text`. Where phrase rules overlap, the longest wins, then
 * one that is limited to this classic, then the leftmost.
 */
export function readText(rules: ReadingRules, classicId: ClassicId, text: string): CharacterReading[] {
  const readings: CharacterReading[] = [];
  const matches: { start: number; rule: PhraseReading }[] = [];
  let offset = 0;
  for (const character of text) {
    if (isHanCharacter(character)) {
      for (const rule of rules.phrasesByFirstCharacter.get(character) ?? []) {
        const appliesToClassic = rule.classics?.includes(classicId) ?? true;
        if (appliesToClassic && text.startsWith(rule.phrase, offset))
          matches.push({ start: readings.length, rule });
      }
      readings.push(createReading(rules, character, getDefaultSyllable(rules, character)));
    }
    offset += character.length;
  }
  matches.sort(
    (left, right) =>
      right.rule.phrase.length - left.rule.phrase.length ||
      Number(right.rule.classics !== undefined) - Number(left.rule.classics !== undefined),
  );
  const isMatched = readings.map(() => false);
  for (const { start, rule } of matches) {
    const ruleReadings = createRuleReadings(rules, rule.phrase, rule);
    const end = start + ruleReadings.length;
    if (isMatched.slice(start, end).includes(true)) continue;
    isMatched.fill(true, start, end);
    readings.splice(start, ruleReadings.length, ...ruleReadings);
  }
  return readings;
}
