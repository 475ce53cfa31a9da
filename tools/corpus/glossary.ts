import path from 'node:path';

import { getHanCharacters } from '../../src/text/han';
import { readContentFile, scopeReportToFile } from './content-files';
import { glossaryFileSchema, type GlossEntry } from './content-schema';
import type { Passage } from './corpus-model';
import { listFiles } from './files';
import { catchContentError, ContentError, type Report, scopeReport } from './findings';
import { findOccurrences } from './locate-lemma';
import { parseSyllables } from './readings';

export interface GlossUsage {
  passageId: string;
  lineIndex: number;
}

export interface Gloss extends Omit<GlossEntry, 'usage'> {
  filePath: string;
  usages: GlossUsage[];
}

/** Finds the first line with `lemma`, and verifies that the head has the entry's reading inside it. */
export function resolveUsage(
  { head, reading }: Pick<GlossEntry, 'head' | 'reading'>,
  lemma: string,
  passage: Passage,
): GlossUsage {
  const headCharacters = getHanCharacters(head);
  const lemmaCharacters = getHanCharacters(lemma);
  const headOffsets = findOccurrences(lemmaCharacters, headCharacters);
  if (headOffsets.length === 0) throw new ContentError(`lemma "${lemma}" does not contain the head`);
  for (const { lineIndex, readings } of passage.lines) {
    const lineCharacters = readings.map(({ character }) => character);
    const actualReadings = findOccurrences(lineCharacters, lemmaCharacters).flatMap((start) =>
      headOffsets.map((offset) =>
        readings
          .slice(start + offset, start + offset + headCharacters.length)
          .map(({ syllable }) => syllable)
          .join(' '),
      ),
    );
    if (actualReadings.includes(reading)) return { passageId: passage.id, lineIndex };
    if (actualReadings.length > 0) {
      throw new ContentError(`${passage.id} lineIndex=${lineIndex} reads the head as "${actualReadings[0]}"`);
    }
  }
  throw new ContentError(`lemma "${lemma}" not found in one line of ${passage.id}`);
}

export function loadGlossary(contentDirectory: string, passages: Passage[], report: Report): Gloss[] {
  const passageById = new Map(passages.map((passage) => [passage.id, passage]));
  const glossByKey = new Map<string, Gloss>();
  for (const filePath of listFiles(path.join(contentDirectory, 'glossary'), /\.yaml$/)) {
    for (const { usage, ...entry } of readContentFile(filePath, glossaryFileSchema, report) ?? []) {
      const key = `${entry.head} ${entry.reading}`;
      const reportInEntry = scopeReport(scopeReportToFile(report, filePath), `gloss "${key}"`);
      const earlierGloss = glossByKey.get(key);
      if (earlierGloss) reportInEntry(`repeats an entry of ${path.basename(earlierGloss.filePath)}`);
      catchContentError(reportInEntry, () => parseSyllables(entry.head, entry.reading));
      const usages = usage.flatMap(({ passage: passageId, lemma }) => {
        const passage = passageById.get(passageId);
        if (!passage) reportInEntry(`unknown passage "${passageId}"`);
        return (passage && catchContentError(reportInEntry, () => resolveUsage(entry, lemma, passage))) ?? [];
      });
      glossByKey.set(key, { ...entry, filePath, usages });
    }
  }
  return [...glossByKey.values()];
}
