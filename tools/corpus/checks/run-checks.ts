import { createGlyphTest } from '../../fonts/source-fonts';
import { listPassageIds } from '../content-files';
import { CLASSIC_IDS } from '../content-schema';
import type { Corpus } from '../corpus-model';
import { type Report, scopeReport } from '../findings';
import { type Gloss, loadGlossary } from '../glossary';
import { loadOccasions, loadSimplifier, loadWitnesses } from '../load-references';
import { findQuotations } from '../quotations';
import {
  checkFontCoverage,
  checkTraditionalScript,
  listClassicFields,
  listGlossFields,
  listPassageFields,
} from './characters';
import { checkKnownCases } from './known-cases';
import { checkLayers } from './layers';
import { checkLineCounts } from './line-counts';
import { checkRepeatedNotes, checkVariants } from './notes';
import { checkStructure } from './structure';
import { checkText } from './text';
import { checkTotals, listEditorialTotals, listTextTotals, type Total } from './totals';

export interface CheckOptions {
  contentDirectory: string;
  /** `selection` is some passages; `sample` adds the glossary and calendar; `full` adds totals and known cases. */
  scope: 'selection' | 'sample' | 'full';
  /** Skips the editorial layers and the glossary. */
  isTextOnly: boolean;
}

function checkEditorialLayers(
  { passages, readingRules }: Corpus,
  contentDirectory: string,
  report: Report,
): void {
  const witnessIds = new Set([
    ...Object.keys(loadWitnesses(contentDirectory, report)),
    ...CLASSIC_IDS.flatMap((classicId) => listPassageIds(contentDirectory, classicId)),
  ]);
  for (const passage of passages) {
    checkLayers(passage, readingRules, report);
    checkVariants(passage, witnessIds, report);
  }
  checkRepeatedNotes(passages, report);
}

function checkCharacters(corpus: Corpus, glossary: Gloss[], isTextOnly: boolean, report: Report): void {
  const fields = [
    ...corpus.classics.flatMap(listClassicFields),
    ...corpus.passages.flatMap(listPassageFields),
    ...glossary.flatMap(listGlossFields),
  ];
  checkFontCoverage(fields, createGlyphTest(), report);
  if (!isTextOnly) checkTraditionalScript(fields, report);
}

/** Runs the checks that `options.scope` allows, and returns the totals of a full corpus. */
export function runChecks(corpus: Corpus, options: CheckOptions, report: Report): Total[] {
  const { contentDirectory, scope, isTextOnly } = options;
  const { classics, passages } = corpus;
  const glossary =
    scope === 'selection' || isTextOnly ? [] : loadGlossary(contentDirectory, passages, report);
  for (const classic of classics) checkStructure(classic, report);
  for (const passage of passages) checkText(passage, report);
  checkLineCounts(contentDirectory, passages, report);
  checkCharacters(corpus, glossary, isTextOnly, report);
  if (!isTextOnly) checkEditorialLayers(corpus, contentDirectory, report);
  if (scope === 'selection') return [];

  const occasions = loadOccasions(contentDirectory, passages, report);
  const simplifier = loadSimplifier(contentDirectory, report);
  if (scope === 'sample') return [];

  const quotations = findQuotations(passages, simplifier);
  checkKnownCases(passages, quotations, simplifier, scopeReport(report, 'known case'));
  const totals = [
    ...listTextTotals(corpus, quotations, occasions),
    ...(isTextOnly ? [] : listEditorialTotals(corpus, glossary)),
  ];
  checkTotals(totals, scopeReport(report, 'total'));
  return totals;
}
