import { getLineColumns } from './passage-text';
import type { Corpus, Line, LineRange } from './types';

export interface StudyLine extends Line {
  /** Character for character with `text`. Most variant forms share one Simplified form. */
  simplifiedText: string;
}

export function getStudyLines(corpus: Corpus, passageId: string): Promise<StudyLine[]> {
  return corpus.database.getAllAsync<StudyLine>(
    `SELECT ${getLineColumns(corpus)}, text_simplified AS simplifiedText
     FROM line WHERE passage_id = ? ORDER BY line_index`,
    [passageId],
  );
}

/** Returns the line range of each paragraph of `passageIds`, without loading their text. */
export async function getParagraphRanges(
  corpus: Corpus,
  passageIds: readonly string[],
): Promise<Map<string, LineRange[]>> {
  const rows = await corpus.database.getAllAsync<LineRange & { passageId: string }>(
    `SELECT passage_id AS passageId, first_line_index AS start, first_line_index + line_count AS end
     FROM paragraph WHERE passage_id IN (SELECT value FROM json_each(?)) ORDER BY passage_id, paragraph_index`,
    [JSON.stringify(passageIds)],
  );
  const rangesById = new Map(passageIds.map((passageId): [string, LineRange[]] => [passageId, []]));
  for (const { passageId, start, end } of rows) rangesById.get(passageId)?.push({ start, end });
  return rangesById;
}

/** Returns every pair of spellings that a variant note records, in Traditional characters. */
export function getVariantSpellings(corpus: Corpus): Promise<{ lemma: string; variantText: string }[]> {
  return corpus.database.getAllAsync('SELECT DISTINCT lemma, variant_text AS variantText FROM variant', []);
}
