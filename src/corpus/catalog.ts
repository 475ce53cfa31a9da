import { createOptionalText, getScriptColumn } from './columns';
import type { Classic, ClassicId, Corpus, EnglishKind, Passage, PassageSummary, Section } from './types';

interface SummaryRow {
  id: string;
  classicId: ClassicId;
  sectionId: string;
  titleZh: string;
  titleEn: string;
  subtitleZh: string | null;
  subtitleEn: string | null;
  classicZh: string;
  classicEn: string;
  sectionZh: string;
  sectionEn: string;
  firstLine: string;
  englishKind: EnglishKind;
  hexagram: string | null;
  lineCount: number;
  paragraphCount: number;
  hasTextualVariants: number;
  hasFamousLines: number;
}

interface PassageRow extends SummaryRow {
  authorZh: string | null;
  authorEn: string | null;
  introductionZh: string | null;
  introductionEn: string | null;
  anthology: string | null;
  previousPassageId: string | null;
  nextPassageId: string | null;
}

const PASSAGE_TABLES = `passage
  JOIN section ON section.id = passage.section_id
  JOIN classic ON classic.id = passage.classic_id`;

function getSummaryColumns(corpus: Corpus): string {
  return `passage.id, passage.classic_id AS classicId, section_id AS sectionId,
    ${getScriptColumn(corpus, 'title_zh')} AS titleZh, coalesce(title_en, title_pinyin) AS titleEn,
    ${getScriptColumn(corpus, 'subtitle_zh')} AS subtitleZh, subtitle_en AS subtitleEn,
    ${getScriptColumn(corpus, 'classic.name_zh')} AS classicZh, classic.name_en AS classicEn,
    ${getScriptColumn(corpus, 'section.name_zh')} AS sectionZh, section.name_en AS sectionEn,
    ${getScriptColumn(corpus, 'first_line')} AS firstLine, english_kind AS englishKind, hexagram,
    line_count AS lineCount, paragraph_count AS paragraphCount,
    has_textual_variants AS hasTextualVariants, has_famous_lines AS hasFamousLines`;
}

function createSummary(row: SummaryRow): PassageSummary {
  return {
    id: row.id,
    classicId: row.classicId,
    sectionId: row.sectionId,
    title: { zh: row.titleZh, en: row.titleEn },
    subtitle: createOptionalText(row.subtitleZh, row.subtitleEn),
    classicName: { zh: row.classicZh, en: row.classicEn },
    sectionName: { zh: row.sectionZh, en: row.sectionEn },
    firstLine: row.firstLine,
    englishKind: row.englishKind,
    hexagram: row.hexagram,
    lineCount: row.lineCount,
    paragraphCount: row.paragraphCount,
    hasTextualVariants: row.hasTextualVariants === 1,
    hasFamousLines: row.hasFamousLines === 1,
  };
}

/** The table of contents, in reading order. It holds no passage bodies. */
export interface Catalog {
  classics: Classic[];
  sections: Section[];
  passages: PassageSummary[];
  passagesById: Map<string, PassageSummary>;
}

export async function getCatalog(corpus: Corpus): Promise<Catalog> {
  const rows = await corpus.database.getAllAsync<SummaryRow>(
    `SELECT ${getSummaryColumns(corpus)} FROM ${PASSAGE_TABLES} ORDER BY passage.sort_order`,
    [],
  );
  const passages = rows.map(createSummary);
  const classicsById = new Map<ClassicId, Classic>();
  const sectionsById = new Map<string, Section>();
  for (const { classicId, classicName, sectionId, sectionName } of passages) {
    classicsById.set(classicId, { id: classicId, name: classicName });
    sectionsById.set(sectionId, { id: sectionId, classicId, name: sectionName });
  }
  return {
    classics: [...classicsById.values()],
    sections: [...sectionsById.values()],
    passages,
    passagesById: new Map(passages.map((passage) => [passage.id, passage])),
  };
}

/** Returns the summaries of `passageIds` in that order, skipping ids that this corpus lacks. */
export function findPassages(catalog: Catalog, passageIds: readonly string[]): PassageSummary[] {
  return passageIds.flatMap((passageId) => catalog.passagesById.get(passageId) ?? []);
}

export async function getPassage(corpus: Corpus, passageId: string): Promise<Passage | null> {
  const row = await corpus.database.getFirstAsync<PassageRow>(
    `SELECT ${getSummaryColumns(corpus)},
       ${getScriptColumn(corpus, 'author')} AS authorZh, author_en AS authorEn,
       ${getScriptColumn(corpus, 'introduction_zh')} AS introductionZh, introduction_en AS introductionEn,
       ${getScriptColumn(corpus, 'anthology')} AS anthology,
       (SELECT id FROM passage AS other WHERE other.sort_order = passage.sort_order - 1) AS previousPassageId,
       (SELECT id FROM passage AS other WHERE other.sort_order = passage.sort_order + 1) AS nextPassageId
     FROM ${PASSAGE_TABLES} WHERE passage.id = ?`,
    [passageId],
  );
  if (!row) return null;
  return {
    ...createSummary(row),
    author: createOptionalText(row.authorZh, row.authorEn),
    introduction: createOptionalText(row.introductionZh, row.introductionEn),
    anthology: row.anthology,
    previousPassageId: row.previousPassageId,
    nextPassageId: row.nextPassageId,
  };
}

/** Returns the passage ids of one classic, or of all five, sorted. It reads only the primary key's index. */
export async function getPassagePool(corpus: Corpus, classicId: ClassicId | null): Promise<string[]> {
  const row = await corpus.database.getFirstAsync<{ passageIds: string }>(
    'SELECT json_group_array(id ORDER BY id) AS passageIds FROM passage WHERE id GLOB ?',
    [`${classicId ?? ''}*`],
  );
  return JSON.parse(row?.passageIds ?? '[]') as string[];
}

/** Returns each passage's anthology card, in reading order. */
export function getAnthologies(corpus: Corpus, classicId: ClassicId) {
  return corpus.database.getAllAsync<{ passageId: string; text: string }>(
    `SELECT id AS passageId, ${getScriptColumn(corpus, 'anthology')} AS text FROM passage
     WHERE classic_id = ? AND anthology IS NOT NULL ORDER BY sort_order`,
    [classicId],
  );
}

/** Adds its passage to each record, skipping records whose passage this corpus lacks. */
export function attachPassages<Item extends { passageId: string }>(catalog: Catalog, items: readonly Item[]) {
  return items.flatMap((item) => {
    const passage = catalog.passagesById.get(item.passageId);
    return passage ? { ...item, passage } : [];
  });
}
