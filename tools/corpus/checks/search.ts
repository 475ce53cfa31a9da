import { getCatalog } from '../../../src/corpus/catalog';
import { getLines } from '../../../src/corpus/passage-text';
import type { Corpus } from '../../../src/corpus/types';
import { highlightLine, huntCharacter } from '../../../src/features/hunt/hunt-character';
import { findExactMatches } from '../../../src/features/search/engine/exact-matches';
import { getPassageId } from '../../../src/features/search/engine/layer-match';
import { parseQuery } from '../../../src/features/search/engine/parse-query';
import { searchCorpus } from '../../../src/features/search/engine/search-corpus';
import { createSnippet } from '../../../src/features/search/engine/snippet';
import type { SqlDatabase } from '../../../src/services/sql-database';
import { getHanCharacters } from '../../../src/text/han';
import { type Report, scopeReport } from '../findings';

const GUAN_JU_ID = 'shijing-001';

/** Queries with a passage that their first page of exact matches must have. */
const EXACT_CASES = [
  ['逑', GUAN_JU_ID],
  ['君子', GUAN_JU_ID],
  ['云胡', 'shijing-090'],
  ['在河之洲窈窕淑女', GUAN_JU_ID],
  ['guan guan ju jiu', GUAN_JU_ID],
  ['guanguanjujiu', GUAN_JU_ID],
  ['yao tiao shu nv', GUAN_JU_ID],
  // 芼 has no handwriting template, so pinyin must reach it.
  ['zuo you mao zhi', GUAN_JU_ID],
  ['mào', GUAN_JU_ID],
  ['Yellow-River', 'shujing-006'],
] as const;

/** Misquotations with the passage of their first close match. */
const CLOSE_CASES = [
  ['逃之夭夭', 'shijing-006'],
  ['青青子矜', 'shijing-091'],
  ['多行不义必自闭', 'zuo-001'],
  ['qi shui tang tang', 'shijing-058'],
] as const;

const EQUIVALENT_FORMS = ['为', '為', '爲'];
const SYNTAX_CHARACTERS = ['%', '_', '"', "'", '\\', '('];
const HUNTED_CHARACTER = '仁';

async function checkKnownQueries(corpus: Corpus, report: Report): Promise<void> {
  for (const [query, passageId] of EXACT_CASES) {
    const { hits } = await searchCorpus(corpus, { query });
    if (!hits.some((hit) => hit.passageId === passageId)) report(`query="${query}" misses ${passageId}`);
  }
  for (const [query, passageId] of CLOSE_CASES) {
    const actualId = (await searchCorpus(corpus, { query })).closeHits[0]?.passageId;
    if (actualId !== passageId) report(`query="${query}" is closest to ${actualId}; expected ${passageId}`);
  }
  for (const query of SYNTAX_CHARACTERS) {
    for (const hit of (await searchCorpus(corpus, { query })).hits) {
      if (!createSnippet(hit, query).text.includes(query)) report(`query=${query} matches "${hit.text}"`);
    }
  }
}

async function checkEquivalentForms(corpus: Corpus, report: Report): Promise<void> {
  const counts: string[] = [];
  for (const form of EQUIVALENT_FORMS) {
    const { matchCount } = await searchCorpus(corpus, { query: form });
    const { lines } = await huntCharacter(corpus, form);
    counts.push(`matchCount=${matchCount} lineCount=${lines.length}`);
    if (matchCount === 0) report(`query="${form}" has no matches`);
  }
  if (new Set(counts).size > 1) report(`${EQUIVALENT_FORMS.join(', ')} disagree: ${counts.join(', ')}`);
}

async function checkHunt(corpus: Corpus, report: Report): Promise<void> {
  const { lines, forms } = await huntCharacter(corpus, HUNTED_CHARACTER);
  if (lines.length === 0) report(`Hunt finds no line with ${HUNTED_CHARACTER}`);
  for (const line of lines) {
    const { text } = highlightLine(line, forms, corpus.script);
    if (!text.includes(HUNTED_CHARACTER)) report(`Hunt lists "${text}" for ${HUNTED_CHARACTER}`);
  }
}

/** Searches each line in Traditional with its punctuation, or in Simplified without it. */
async function checkLinesFindThemselves(corpus: Corpus, passageId: string, report: Report): Promise<void> {
  for (const { text, lineIndex } of await getLines(corpus, passageId)) {
    const query = corpus.script === 'traditional' ? text : getHanCharacters(text).join('');
    if (query === '') continue;
    // Close matching would triple the time of this check, so it calls the exact stage directly.
    const { layers, foldedText } = await parseQuery(corpus.database, query);
    const matches = layers.flatMap((layer) =>
      layer.field === 'text' ? findExactMatches(layer, foldedText) : [],
    );
    if (
      !matches.some(
        (match) =>
          getPassageId(match) === passageId && match.layer.lineIndexes[match.unitIndex] === lineIndex,
      )
    ) {
      report(`lineIndex=${lineIndex}: query="${query}" does not find its own line`);
    }
  }
}

/** Runs the app's search on the built full corpus. */
export async function checkSearch(database: SqlDatabase, report: Report): Promise<void> {
  const corpus: Corpus = { database, script: 'traditional' };
  const reportInSearch = scopeReport(report, 'search');
  await checkKnownQueries(corpus, reportInSearch);
  await checkEquivalentForms(corpus, reportInSearch);
  await checkHunt(corpus, reportInSearch);
  for (const { id } of (await getCatalog(corpus)).passages) {
    await checkLinesFindThemselves(corpus, id, scopeReport(reportInSearch, id));
    await checkLinesFindThemselves({ database, script: 'simplified' }, id, scopeReport(reportInSearch, id));
  }
}
