import type { ClassicText } from './classic-text';
import type { ClassicFile, ClassicId, ParagraphEntry, PassageFile } from './content-schema';
import type { CharacterReading, ReadingRules } from './readings';

export interface Line {
  /** The index in the passage. */
  lineIndex: number;
  paragraphIndex: number;
  text: string;
  /** One element per Han character of `text`. */
  readings: CharacterReading[];
  english?: string;
}

export interface Variant extends Omit<ParagraphEntry['variants'][number], 'context' | 'occurrence'> {
  lineIndex: number;
  characterIndex: number;
}

export interface FamousLine {
  lineIndex: number;
  text: string;
  readings: CharacterReading[];
  english: string;
}

export interface Paragraph {
  paragraphIndex: number;
  kind: ParagraphEntry['kind'];
  segmentIds: string[];
  text: string;
  lines: Line[];
  vernacular?: string;
  english?: string;
  hasSuppliedEnglish: boolean;
  variants: Variant[];
  famousLines: FamousLine[];
}

export interface Passage {
  id: string;
  classicId: ClassicId;
  filePath: string;
  file: PassageFile;
  titlePinyin: string;
  englishKind: 'verse' | 'study' | 'none';
  paragraphs: Paragraph[];
  lines: Line[];
}

export interface Classic {
  id: ClassicId;
  filePath: string;
  file: ClassicFile;
  text: ClassicText;
  passages: Passage[];
  /** False where only some of its passages were selected or could be read. */
  isComplete: boolean;
}

export interface Corpus {
  classics: Classic[];
  passages: Passage[];
  readingRules: ReadingRules;
}

export function getSyllables({ readings }: Pick<Line, 'readings'>): string[] {
  return readings.map(({ syllable }) => syllable);
}
