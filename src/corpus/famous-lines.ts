import { getScriptColumn } from './columns';
import type { Corpus, LineReference } from './types';

export interface FamousLine extends LineReference {
  id: number;
  text: string;
  english: string;
}

function getSelectClause(corpus: Corpus): string {
  return `SELECT id, passage_id AS passageId, line_index AS lineIndex,
    ${getScriptColumn(corpus, 'text_traditional')} AS text, english FROM famous_line`;
}

export function getFamousLines(corpus: Corpus): Promise<FamousLine[]> {
  return corpus.database.getAllAsync<FamousLine>(`${getSelectClause(corpus)} ORDER BY id`, []);
}

/** Returns the famous line at `index` modulo the number of famous lines. */
export function getFamousLineAt(corpus: Corpus, index: number): Promise<FamousLine | null> {
  return corpus.database.getFirstAsync<FamousLine>(
    `${getSelectClause(corpus)} ORDER BY id LIMIT 1 OFFSET ? % max(1, (SELECT count(*) FROM famous_line))`,
    [index],
  );
}

export function getPassageFamousLines(corpus: Corpus, passageId: string): Promise<FamousLine[]> {
  return corpus.database.getAllAsync<FamousLine>(
    `${getSelectClause(corpus)} WHERE passage_id = ? ORDER BY line_index`,
    [passageId],
  );
}
