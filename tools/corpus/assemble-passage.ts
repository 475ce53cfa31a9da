import { assembleParagraph } from './assemble-paragraph';
import { applyCorrections, type ClassicText, getSegments } from './classic-text';
import { scopeReportToFile } from './content-files';
import type { ClassicId, PassageFile } from './content-schema';
import type { Paragraph, Passage } from './corpus-model';
import { catchContentError, type Report, scopeReport } from './findings';
import { parseSyllables, type ReadingRules, readText } from './readings';
import type { SourceFile } from './sources';
import { createTranslation } from './translation';

export interface PassageInput {
  id: string;
  classicId: ClassicId;
  filePath: string;
  file: PassageFile;
  classicText: ClassicText;
  /** Source files by their `path` in sources.lock.json. */
  sources: Map<string, SourceFile>;
  readingRules: ReadingRules;
}

export function scopeReportToParagraph(report: Report, paragraphIndex: number): Report {
  return scopeReport(report, `paragraphIndex=${paragraphIndex}`);
}

function readTitle({ file: { title }, readingRules, classicId }: PassageInput): string {
  const syllables = title.pinyin
    ? parseSyllables(title.zh, title.pinyin)
    : readText(readingRules, classicId, title.zh).map(({ syllable }) => syllable);
  return syllables.join(' ');
}

function loadTranslation({ file, sources }: PassageInput, report: Report) {
  if (file.translationSource === undefined) {
    if (file.translationCorrections.length > 0) report('translationCorrections needs translationSource');
    return undefined;
  }
  const source = sources.get(file.translationSource);
  if (!source) report(`translationSource "${file.translationSource}" is not in sources.lock.json`);
  return source && createTranslation(source, file.translationCorrections, report);
}

function getEnglishKind(file: PassageFile): Passage['englishKind'] {
  if (file.translationSource) return 'verse';
  return file.paragraphs.every(({ english }) => english) ? 'study' : 'none';
}

/** Combines a passage file with its sources. Reports every fault and assembles what it can. */
export function assemblePassage(input: PassageInput, corpusReport: Report): Passage {
  const { id, classicId, filePath, file, classicText, readingRules } = input;
  const report = scopeReportToFile(corpusReport, filePath);
  const sourceSegments = file.paragraphs.map(
    (entry, index) =>
      catchContentError(scopeReportToParagraph(report, index), () => getSegments(classicText, entry)) ?? [],
  );
  const correctedTexts = applyCorrections(sourceSegments.flat(), file, report);
  const translation = loadTranslation(input, report);

  let firstLineIndex = 0;
  const paragraphs = file.paragraphs.map((entry, paragraphIndex): Paragraph => {
    const segments = (sourceSegments[paragraphIndex] ?? []).map((segment) => ({
      id: segment.id,
      text: correctedTexts.get(segment.id) ?? segment.text,
    }));
    const paragraph = assembleParagraph(
      { classicId, entry, paragraphIndex, firstLineIndex, segments, translation, readingRules },
      scopeReportToParagraph(report, paragraphIndex),
    );
    firstLineIndex += paragraph.lines.length;
    return paragraph;
  });

  return {
    id,
    classicId,
    filePath,
    file,
    titlePinyin: catchContentError(report, () => readTitle(input)) ?? '',
    englishKind: getEnglishKind(file),
    paragraphs,
    lines: paragraphs.flatMap(({ lines }) => lines),
  };
}
