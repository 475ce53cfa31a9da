import type { SqlDatabase } from '@/services/sql-database';

export const CLASSIC_IDS = ['shijing', 'shujing', 'liji', 'zhouyi', 'zuo'] as const;
export type ClassicId = (typeof CLASSIC_IDS)[number];

export function parseClassicId(value: unknown): ClassicId | undefined {
  return CLASSIC_IDS.find((classicId) => classicId === value);
}

export type Script = 'traditional' | 'simplified';

/** The read-only database, with the script in which queries return Chinese text. */
export interface Corpus {
  database: SqlDatabase;
  script: Script;
}

export interface BilingualText {
  zh: string;
  en: string;
}

export interface LineReference {
  passageId: string;
  lineIndex: number;
}

export interface Classic {
  id: ClassicId;
  name: BilingualText;
}

export interface Section {
  id: string;
  classicId: ClassicId;
  name: BilingualText;
}

export type EnglishKind = 'verse' | 'study' | 'none';

/** What a list row needs to know about a passage. */
export interface PassageSummary {
  id: string;
  classicId: ClassicId;
  sectionId: string;
  title: BilingualText;
  /** The reign year of a Zuo passage. */
  subtitle: BilingualText | null;
  classicName: BilingualText;
  sectionName: BilingualText;
  firstLine: string;
  englishKind: EnglishKind;
  /** Six digits from the bottom line up; 1 is unbroken. */
  hexagram: string | null;
  lineCount: number;
  paragraphCount: number;
  hasTextualVariants: boolean;
  hasFamousLines: boolean;
}

export interface Passage extends PassageSummary {
  author: BilingualText | null;
  introduction: BilingualText | null;
  anthology: string | null;
  previousPassageId: string | null;
  nextPassageId: string | null;
}

export interface Paragraph {
  paragraphIndex: number;
  kind: 'text' | 'annals' | 'commentary';
  firstLineIndex: number;
  lineCount: number;
  vernacular: string | null;
  english: string | null;
  hasSuppliedEnglish: boolean;
}

export interface Line extends LineReference {
  paragraphIndex: number;
  /** In the corpus handle's script. */
  text: string;
  traditionalText: string;
  /** One syllable per Han character, separated by spaces. */
  pinyin: string;
  english: string | null;
  /** Simplified text with homophones that make a speech engine give the classical readings. */
  speechText: string;
}

/** Line indexes from `start` up to, and excluding, `end`. */
export interface LineRange {
  start: number;
  end: number;
}
