import type { BilingualText } from './content-schema';
import { type Corpus, getSyllables, type Line, type Paragraph, type Passage } from './corpus-model';
import type { InsertRow, Row } from './database-writer';
import { type Simplifier, simplifyLine, simplifyVariantNote } from './simplify';
import { createSpeechTextConverter, type SpeechTextConverter } from './speech';

interface InsertContext {
  insertRow: InsertRow;
  simplifier: Simplifier;
  convertToSpeechText: SpeechTextConverter;
  reasonIds: Map<string, number>;
}

/** Returns the columns `<prefix>_zh`, `<prefix>_zh_simplified` and `<prefix>_en`. */
export function createBilingualColumns(simplifier: Simplifier, prefix: string, text?: BilingualText): Row {
  return {
    [`${prefix}_zh`]: text?.zh,
    [`${prefix}_zh_simplified`]: text && simplifier.simplifyModern(text.zh),
    [`${prefix}_en`]: text?.en,
  };
}

function getReasonId({ insertRow, simplifier, reasonIds }: InsertContext, reason: BilingualText): number {
  const key = `${reason.zh}\n${reason.en}`;
  const id =
    reasonIds.get(key) ?? insertRow('reading_reason', createBilingualColumns(simplifier, 'reason', reason));
  reasonIds.set(key, id);
  return id;
}

function insertLine(context: InsertContext, passageId: string, line: Line): void {
  const key = { passage_id: passageId, line_index: line.lineIndex };
  const syllables = getSyllables(line);
  const simplifiedText = simplifyLine(context.simplifier, line);
  context.insertRow('line', {
    ...key,
    paragraph_index: line.paragraphIndex,
    text_traditional: line.text,
    text_simplified: simplifiedText,
    pinyin: syllables.join(' '),
    english_aligned: line.english,
    text_speech: context.convertToSpeechText(simplifiedText, syllables),
  });
  line.readings.forEach(({ reason }, characterIndex) => {
    if (!reason) return;
    context.insertRow('special_reading', {
      ...key,
      character_index: characterIndex,
      reason_id: getReasonId(context, reason),
    });
  });
}

function insertParagraph(context: InsertContext, passageId: string, paragraph: Paragraph): void {
  const { insertRow, simplifier } = context;
  insertRow('paragraph', {
    passage_id: passageId,
    paragraph_index: paragraph.paragraphIndex,
    kind: paragraph.kind,
    first_line_index: paragraph.lines[0]?.lineIndex,
    line_count: paragraph.lines.length,
    has_supplied_english: paragraph.hasSuppliedEnglish,
    vernacular: paragraph.vernacular,
    vernacular_simplified: paragraph.vernacular && simplifier.simplifyModern(paragraph.vernacular),
    english: paragraph.english,
  });
  for (const line of paragraph.lines) insertLine(context, passageId, line);
  for (const variant of paragraph.variants) {
    insertRow('variant', {
      passage_id: passageId,
      line_index: variant.lineIndex,
      character_index: variant.characterIndex,
      kind: variant.kind,
      lemma: variant.lemma,
      variant_text: variant.text,
      witness: variant.witness,
      note_zh: variant.note.zh,
      note_zh_simplified: simplifyVariantNote(simplifier, variant),
      note_en: variant.note.en,
    });
  }
  for (const famousLine of paragraph.famousLines) {
    insertRow('famous_line', {
      passage_id: passageId,
      line_index: famousLine.lineIndex,
      text_traditional: famousLine.text,
      text_simplified: simplifier.simplifyClassical(famousLine.text, getSyllables(famousLine)),
      english: famousLine.english,
    });
  }
}

function insertPassage(context: InsertContext, passage: Passage, sortOrder: number): void {
  const { simplifier } = context;
  const { file, paragraphs, lines } = passage;
  const [firstLine] = lines;
  const titleSyllables = passage.titlePinyin.split(' ');
  const simplifiedTitle = simplifier.simplifyClassical(file.title.zh, titleSyllables);
  context.insertRow('passage', {
    id: passage.id,
    classic_id: passage.classicId,
    section_id: file.section,
    sort_order: sortOrder,
    title_zh: file.title.zh,
    title_zh_simplified: simplifiedTitle,
    title_en: file.title.en,
    title_pinyin: passage.titlePinyin,
    title_speech: context.convertToSpeechText(simplifiedTitle, titleSyllables),
    ...createBilingualColumns(simplifier, 'subtitle', file.subtitle),
    english_kind: passage.englishKind,
    hexagram: file.hexagram,
    line_count: lines.length,
    paragraph_count: paragraphs.length,
    has_textual_variants: paragraphs.some(({ variants }) => variants.some(({ kind }) => kind === 'textual')),
    has_famous_lines: paragraphs.some(({ famousLines }) => famousLines.length > 0),
    first_line: firstLine?.text,
    first_line_simplified: firstLine && simplifyLine(simplifier, firstLine),
    author: file.author?.zh,
    author_simplified: file.author && simplifier.simplifyModern(file.author.zh),
    author_en: file.author?.en,
    aliases: JSON.stringify(file.aliases),
    aliases_simplified: JSON.stringify(file.aliases.map((alias) => simplifier.simplifyClassical(alias))),
    ...createBilingualColumns(simplifier, 'introduction', file.introduction),
    anthology: file.anthology,
    anthology_simplified: file.anthology && simplifier.simplifyModern(file.anthology),
  });
  for (const paragraph of paragraphs) insertParagraph(context, passage.id, paragraph);
}

/** Inserts the classics, their sections and their passages with every layer. */
export function insertPassages(insertRow: InsertRow, corpus: Corpus, simplifier: Simplifier): void {
  let sectionOrder = 0;
  corpus.classics.forEach(({ id, file }, classicOrder) => {
    insertRow('classic', {
      id,
      ...createBilingualColumns(simplifier, 'name', file.name),
      sort_order: classicOrder,
    });
    for (const section of file.sections) {
      insertRow('section', {
        id: section.id,
        classic_id: id,
        ...createBilingualColumns(simplifier, 'name', section.name),
        sort_order: sectionOrder++,
      });
    }
  });
  const context = {
    insertRow,
    simplifier,
    convertToSpeechText: createSpeechTextConverter(),
    reasonIds: new Map(),
  };
  corpus.passages.forEach((passage, sortOrder) => insertPassage(context, passage, sortOrder));
}
