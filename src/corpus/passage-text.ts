import { getScriptColumn } from './columns';
import type { Corpus, Line, LineRange, LineReference, Paragraph } from './types';

const ALL_LINES: LineRange = { start: 0, end: Number.MAX_SAFE_INTEGER };

/** The select list of a `Line`, for queries on the `line` table. */
export function getLineColumns(corpus: Corpus): string {
  return `line.passage_id AS passageId, line.line_index AS lineIndex, line.paragraph_index AS paragraphIndex,
    ${getScriptColumn(corpus, 'line.text_traditional')} AS text, line.text_traditional AS traditionalText,
    line.pinyin, line.english_aligned AS english,
    coalesce(line.text_speech, line.text_simplified) AS speechText`;
}

export function getLines(corpus: Corpus, passageId: string, range = ALL_LINES): Promise<Line[]> {
  return corpus.database.getAllAsync<Line>(
    `SELECT ${getLineColumns(corpus)} FROM line
     WHERE passage_id = ? AND line_index >= ? AND line_index < ? ORDER BY line_index`,
    [passageId, range.start, range.end],
  );
}

export async function getLine(corpus: Corpus, { passageId, lineIndex }: LineReference): Promise<Line | null> {
  const [line] = await getLines(corpus, passageId, { start: lineIndex, end: lineIndex + 1 });
  return line ?? null;
}

/** Returns the paragraphs that have at least one line in `range`. */
export async function getParagraphs(
  corpus: Corpus,
  passageId: string,
  range = ALL_LINES,
): Promise<Paragraph[]> {
  const rows = await corpus.database.getAllAsync<
    Omit<Paragraph, 'hasSuppliedEnglish'> & { hasSuppliedEnglish: number }
  >(
    `SELECT paragraph_index AS paragraphIndex, kind, first_line_index AS firstLineIndex,
       line_count AS lineCount, ${getScriptColumn(corpus, 'vernacular')} AS vernacular, english,
       has_supplied_english AS hasSuppliedEnglish
     FROM paragraph
     WHERE passage_id = ? AND first_line_index + line_count > ? AND first_line_index < ?
     ORDER BY paragraph_index`,
    [passageId, range.start, range.end],
  );
  return rows.map((row) => ({ ...row, hasSuppliedEnglish: row.hasSuppliedEnglish === 1 }));
}
