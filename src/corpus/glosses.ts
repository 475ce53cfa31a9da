import { getScriptColumn } from './columns';
import { getLineColumns } from './passage-text';
import type { BilingualText, Corpus, Line } from './types';

export interface Gloss {
  traditionalHead: string;
  /** In the corpus handle's script. */
  head: string;
  reading: string;
  meaning: BilingualText;
}

export interface GlossUsage extends Line {
  passageTitle: string;
}

export async function getGlosses(corpus: Corpus, traditionalHeads: readonly string[]): Promise<Gloss[]> {
  const rows = await corpus.database.getAllAsync<Omit<Gloss, 'meaning'> & BilingualText>(
    `SELECT gloss.head AS traditionalHead, ${getScriptColumn(corpus, 'gloss.head')} AS head, reading,
       ${getScriptColumn(corpus, 'meaning_zh')} AS zh, meaning_en AS en
     FROM gloss WHERE gloss.head IN (SELECT value FROM json_each(?)) ORDER BY gloss.rowid`,
    [JSON.stringify(traditionalHeads)],
  );
  return rows.map(({ zh, en, ...gloss }) => ({ ...gloss, meaning: { zh, en } }));
}

export function getGlossUsage(corpus: Corpus, gloss: Gloss): Promise<GlossUsage[]> {
  return corpus.database.getAllAsync<GlossUsage>(
    `SELECT ${getLineColumns(corpus)},
       coalesce(${getScriptColumn(corpus, 'subtitle_zh')}, ${getScriptColumn(corpus, 'title_zh')}) AS passageTitle
     FROM gloss_usage JOIN line USING (passage_id, line_index) JOIN passage ON passage.id = line.passage_id
     WHERE head = ? AND reading = ? ORDER BY gloss_usage.rowid`,
    [gloss.traditionalHead, gloss.reading],
  );
}
