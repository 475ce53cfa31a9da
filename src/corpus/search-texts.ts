import { getScriptColumn } from './columns';
import type { SearchField, SearchLayer } from './search-index';
import type { Corpus, LineReference } from './types';

/** What a search result shows for one unit of a layer. */
export interface UnitText {
  text: string;
  pinyin?: string | null;
  /** The meaning of a gloss. */
  meaningZh?: string | null;
  meaningEn?: string | null;
}

export interface LiteralMatch extends LineReference {
  field: SearchField;
  text: string;
  /** The number of matches before `limit` applies. */
  matchCount: number;
}

const REQUESTED_LINES = `json_each(?) AS request
  CROSS JOIN line ON line.passage_id = request.value ->> 0 AND line.line_index = request.value ->> 1`;
const PARAGRAPH_JOIN = 'CROSS JOIN paragraph USING (passage_id, paragraph_index)';

/** Returns the text of each of `unitIndexes`, in that order. */
export function getUnitTexts(
  corpus: Corpus,
  layer: SearchLayer,
  unitIndexes: readonly number[],
): Promise<UnitText[]> {
  const selectForLines = (sql: string) => {
    const lineKeys = unitIndexes.map((index) => [
      layer.passageIds[layer.passageIndexes[index]!],
      layer.lineIndexes[index],
    ]);
    return corpus.database.getAllAsync<UnitText>(`${sql} ORDER BY request.key`, [JSON.stringify(lineKeys)]);
  };
  const textColumn = getScriptColumn(corpus, 'text_traditional');

  switch (layer.field) {
    case 'text':
      return selectForLines(`SELECT ${textColumn} AS text, pinyin FROM ${REQUESTED_LINES}`);
    case 'vernacular':
      return selectForLines(
        `SELECT ${getScriptColumn(corpus, 'vernacular')} AS text FROM ${REQUESTED_LINES} ${PARAGRAPH_JOIN}`,
      );
    case 'english':
      return selectForLines(
        `SELECT coalesce(english_aligned, english) AS text FROM ${REQUESTED_LINES} ${PARAGRAPH_JOIN}`,
      );
    default:
      return corpus.database.getAllAsync<UnitText>(
        `SELECT ${textColumn} AS text, pinyin,
           ${getScriptColumn(corpus, 'meaning_zh')} AS meaningZh, meaning_en AS meaningEn
         FROM json_each(?) AS request CROSS JOIN search_label ON layer_id = ? AND unit_index = request.value
         ORDER BY request.key`,
        [JSON.stringify(unitIndexes), layer.id],
      );
  }
}

/** Scans the displayed text for `substring` as it is, for a query that folding would leave empty. */
export function findLiteralMatches(
  corpus: Corpus,
  substring: string,
  fields: readonly SearchField[],
  limit: number,
): Promise<LiteralMatch[]> {
  return corpus.database.getAllAsync<LiteralMatch>(
    `SELECT field, passage_id AS passageId, line_index AS lineIndex, text, count(*) OVER () AS matchCount
     FROM (
       SELECT 0 AS field_order, 'text' AS field, passage_id, line_index,
         ${getScriptColumn(corpus, 'text_traditional')} AS text FROM line
       UNION ALL SELECT 1, 'vernacular', passage_id, first_line_index, ${getScriptColumn(corpus, 'vernacular')}
         FROM paragraph
       UNION ALL SELECT 2, 'english', passage_id, first_line_index, english FROM paragraph
     ) JOIN passage ON passage.id = passage_id
     WHERE instr(text, ?) AND field IN (SELECT value FROM json_each(?))
     ORDER BY field_order, sort_order, line_index LIMIT ?`,
    [substring, JSON.stringify(fields), limit],
  );
}
