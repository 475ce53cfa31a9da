import type { InsertRow } from './database-writer';
import type { Gloss } from './glossary';
import { createBilingualColumns } from './insert-passages';
import type { DatedOccasion, Witnesses } from './load-references';
import type { Quotation } from './quotations';
import type { Simplifier } from './simplify';

export function insertWitnesses(insertRow: InsertRow, witnesses: Witnesses, simplifier: Simplifier): void {
  for (const [id, name] of Object.entries(witnesses)) {
    insertRow('witness', { id, ...createBilingualColumns(simplifier, 'name', name) });
  }
}

export function insertGlossary(insertRow: InsertRow, glossary: Gloss[], simplifier: Simplifier): void {
  for (const { head, reading, zh, en, usages } of glossary) {
    insertRow('gloss', {
      head,
      head_simplified: simplifier.simplifyClassical(head, reading.split(' ')),
      reading,
      ...createBilingualColumns(simplifier, 'meaning', { zh, en }),
    });
    for (const { passageId, lineIndex } of usages) {
      insertRow('gloss_usage', { head, reading, passage_id: passageId, line_index: lineIndex });
    }
  }
}

export function insertOccasions(
  insertRow: InsertRow,
  occasions: DatedOccasion[],
  simplifier: Simplifier,
): void {
  for (const { id, kind, name, passages, dates } of occasions) {
    insertRow('occasion', { id, kind, ...createBilingualColumns(simplifier, 'name', name) });
    for (const [index, passageId] of passages.entries()) {
      insertRow('occasion_passage', { occasion_id: id, passage_id: passageId, sort_order: index });
    }
    for (const date of dates) insertRow('calendar_hint', { date, kind, occasion_id: id });
  }
}

export function insertQuotations(insertRow: InsertRow, quotations: Quotation[]): void {
  for (const quotation of quotations) {
    insertRow('quotation', {
      source_passage_id: quotation.sourcePassageId,
      source_line_index: quotation.sourceLineIndex,
      quoting_passage_id: quotation.quotingPassageId,
      quoting_line_index: quotation.quotingLineIndex,
    });
  }
}
