import { replaceOnce } from './classic-text';
import type { PassageFile, TranslationSpan } from './content-schema';
import { catchContentError, ContentError, type Report, scopeReport } from './findings';
import type { SourceFile } from './sources';

export interface Translation {
  lines: string[];
  separator: string;
}

export interface TranslatedText {
  text: string;
  hasSuppliedText: boolean;
}

/** Expands `4,6-7` to `[4, 6, 7]`. */
export function parseLineNumbers(specification: string): number[] {
  return specification.split(',').flatMap((range) => {
    const [first = 0, last = first] = range.split('-').map(Number);
    if (last < first) throw new ContentError(`translation line range "${range}" is descending`);
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  });
}

function getLine(lines: string[], lineNumber: number): string {
  const line = lines[lineNumber - 1];
  if (line === undefined)
    throw new ContentError(`translation line ${lineNumber} is outside 1-${lines.length}`);
  return line;
}

export function createTranslation(
  source: SourceFile,
  corrections: PassageFile['translationCorrections'],
  report: Report,
): Translation {
  const lines = source.text.split(/\r?\n/);
  for (const correction of corrections) {
    catchContentError(scopeReport(report, `stale translation correction of line ${correction.line}`), () => {
      lines[correction.line - 1] = replaceOnce(getLine(lines, correction.line), correction);
    });
  }
  return { lines, separator: source.isVerse ? '\n' : ' ' };
}

function findQuotedWords(text: string, words: string, fieldName: string): number {
  const offset = text.indexOf(words);
  if (offset < 0) throw new ContentError(`${fieldName} "${words}" not found in the translation span`);
  return offset;
}

/** `startsAt` cuts at its first occurrence, and `endsBefore` at its first occurrence after that. */
export function resolveTranslationSpan(
  { lines, separator }: Translation,
  span: TranslationSpan,
): TranslatedText {
  const options = typeof span === 'string' ? { lines: span } : span;
  let text = (options.lines ? parseLineNumbers(options.lines) : [])
    .map((lineNumber) => getLine(lines, lineNumber).trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(separator);
  if (options.startsAt) text = text.slice(findQuotedWords(text, options.startsAt, 'startsAt'));
  if (options.endsBefore) text = text.slice(0, findQuotedWords(text, options.endsBefore, 'endsBefore'));
  text = [text.trim(), options.supplied].filter(Boolean).join(separator);
  if (!text) throw new ContentError(`translation span ${JSON.stringify(span)} is empty`);
  return { text, hasSuppliedText: options.supplied !== undefined };
}
