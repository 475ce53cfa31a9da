import { getHanCharacters } from '@/text/han';

import { createOptionalText, getScriptColumn } from './columns';
import type { BilingualText, Corpus, LineRange, LineReference } from './types';

interface CharacterPosition {
  lineIndex: number;
  characterIndex: number;
}

export interface SpecialReading extends CharacterPosition {
  reason: BilingualText;
}

export interface Variant extends CharacterPosition {
  kind: 'textual' | 'graphic' | 'loan';
  /** Always Traditional, like `variantText`: conversion could erase the difference between them. */
  lemma: string;
  /** Empty where the witness omits the lemma. */
  variantText: string;
  witnessName: BilingualText | null;
  note: BilingualText;
}

export interface QuotationLink {
  lineIndex: number;
  direction: 'quotes' | 'quotedBy';
  target: LineReference;
  /** "詩經 · 淇奧" and "Book of Songs · 淇奧". */
  targetName: BilingualText;
}

export interface Annotations {
  specialReadings: SpecialReading[];
  variants: Variant[];
  quotations: QuotationLink[];
}

const IN_RANGE = 'passage_id = ? AND line_index >= ? AND line_index < ?';

async function getSpecialReadings(
  corpus: Corpus,
  passageId: string,
  range: LineRange,
): Promise<SpecialReading[]> {
  const rows = await corpus.database.getAllAsync<CharacterPosition & BilingualText>(
    `SELECT line_index AS lineIndex, character_index AS characterIndex,
       ${getScriptColumn(corpus, 'reason_zh')} AS zh, reason_en AS en
     FROM special_reading JOIN reading_reason ON reading_reason.id = reason_id
     WHERE ${IN_RANGE} ORDER BY line_index, character_index`,
    [passageId, range.start, range.end],
  );
  return rows.map(({ zh, en, ...position }) => ({ ...position, reason: { zh, en } }));
}

/** The columns that name the joined `passage` as a citation: its classic, and its year or title. */
function getCitationColumns(corpus: Corpus) {
  const title = `coalesce(${getScriptColumn(corpus, 'subtitle_zh')}, ${getScriptColumn(corpus, 'title_zh')})`;
  return {
    zh: `${getScriptColumn(corpus, 'classic.name_zh')} || ' · ' || ${title}`,
    en: `classic.name_en || ' · ' || ${title}`,
  };
}

async function getVariants(corpus: Corpus, passageId: string, range: LineRange): Promise<Variant[]> {
  const citation = getCitationColumns(corpus);
  const rows = await corpus.database.getAllAsync<
    Omit<Variant, 'witnessName' | 'note'> &
      BilingualText & { witnessZh: string | null; witnessEn: string | null }
  >(
    `SELECT line_index AS lineIndex, character_index AS characterIndex, kind, lemma, variant_text AS variantText,
       ${getScriptColumn(corpus, 'note_zh')} AS zh, note_en AS en,
       coalesce(${getScriptColumn(corpus, 'witness.name_zh')}, ${citation.zh}) AS witnessZh,
       coalesce(witness.name_en, ${citation.en}) AS witnessEn
     FROM variant
       LEFT JOIN witness ON witness.id = variant.witness
       LEFT JOIN passage ON passage.id = variant.witness
       LEFT JOIN classic ON classic.id = passage.classic_id
     WHERE ${IN_RANGE} ORDER BY line_index, character_index`,
    [passageId, range.start, range.end],
  );
  return rows.map(({ zh, en, witnessZh, witnessEn, ...variant }) => ({
    ...variant,
    witnessName: createOptionalText(witnessZh, witnessEn),
    note: { zh, en },
  }));
}

async function getQuotations(corpus: Corpus, passageId: string, range: LineRange): Promise<QuotationLink[]> {
  const citation = getCitationColumns(corpus);
  const rows = await corpus.database.getAllAsync<
    Pick<QuotationLink, 'lineIndex' | 'direction'> &
      BilingualText & { targetId: string; targetLineIndex: number }
  >(
    `SELECT line_index AS lineIndex, direction, target_id AS targetId, min(target_line_index) AS targetLineIndex,
       ${citation.zh} AS zh, ${citation.en} AS en
     FROM (
       SELECT 'quotes' AS direction, quoting_passage_id AS passage_id, quoting_line_index AS line_index,
         source_passage_id AS target_id, source_line_index AS target_line_index FROM quotation
       UNION ALL
       SELECT 'quotedBy', source_passage_id, source_line_index, quoting_passage_id, quoting_line_index FROM quotation
     )
       JOIN passage ON passage.id = target_id
       JOIN classic ON classic.id = passage.classic_id
     WHERE ${IN_RANGE} GROUP BY line_index, direction, target_id ORDER BY line_index, passage.sort_order`,
    [passageId, range.start, range.end],
  );
  return rows.map(({ lineIndex, direction, targetId, targetLineIndex, zh, en }) => ({
    lineIndex,
    direction,
    target: { passageId: targetId, lineIndex: targetLineIndex },
    targetName: { zh, en },
  }));
}

export async function getAnnotations(
  corpus: Corpus,
  passageId: string,
  range: LineRange,
): Promise<Annotations> {
  const [specialReadings, variants, quotations] = await Promise.all([
    getSpecialReadings(corpus, passageId, range),
    getVariants(corpus, passageId, range),
    getQuotations(corpus, passageId, range),
  ]);
  return { specialReadings, variants, quotations };
}

export function selectLineAnnotations(annotations: Annotations, lineIndex: number): Annotations {
  const isOnLine = (annotation: { lineIndex: number }) => annotation.lineIndex === lineIndex;
  return {
    specialReadings: annotations.specialReadings.filter(isOnLine),
    variants: annotations.variants.filter(isOnLine),
    quotations: annotations.quotations.filter(isOnLine),
  };
}

export function selectVariantsAt(variants: readonly Variant[], characterIndex: number): Variant[] {
  return variants.filter((variant) => {
    const offset = characterIndex - variant.characterIndex;
    return offset >= 0 && offset < getHanCharacters(variant.lemma).length;
  });
}
