import { checkStructure } from './checks/structure';
import { createDatabaseFile } from './database-writer';
import { computeSha256, writeFileAtomically } from './files';
import { createFindingList, throwOnFindings } from './findings';
import { loadGlossary } from './glossary';
import { insertPassages } from './insert-passages';
import { insertGlossary, insertOccasions, insertQuotations, insertWitnesses } from './insert-references';
import { insertSearchIndex } from './insert-search-index';
import { loadCorpus, type LoadOptions } from './load-corpus';
import { loadOccasions, loadSimplifier, loadWitnesses } from './load-references';
import { findQuotations } from './quotations';

const HASH_LENGTH = 16;

export interface DatabaseOptions extends Omit<LoadOptions, 'selection'> {
  outputPath: string;
}

/**
 * Writes the database and returns a prefix of its SHA-256. Throws ContentError with every finding, or
 * SourceUnavailableError; `outputPath` is then left as it was.
 */
export async function buildCorpusDatabase(options: DatabaseOptions): Promise<{ hash: string }> {
  const { contentDirectory } = options;
  const { findings, report } = createFindingList();
  const corpus = await loadCorpus(options, report);
  // An unreadable passage file would otherwise also be reported by everything that refers to it.
  throwOnFindings(findings);

  for (const classic of corpus.classics) checkStructure(classic, report);
  const simplifier = loadSimplifier(contentDirectory, report);
  const witnesses = loadWitnesses(contentDirectory, report);
  const glossary = loadGlossary(contentDirectory, corpus.passages, report);
  const occasions = loadOccasions(contentDirectory, corpus.passages, report);
  throwOnFindings(findings);

  const databaseFile = createDatabaseFile((insertRow) => {
    insertPassages(insertRow, corpus, simplifier);
    insertWitnesses(insertRow, witnesses, simplifier);
    insertGlossary(insertRow, glossary, simplifier);
    insertOccasions(insertRow, occasions, simplifier);
    insertQuotations(insertRow, findQuotations(corpus.passages, simplifier));
    insertSearchIndex(insertRow, corpus.passages, glossary, simplifier);
  });
  writeFileAtomically(options.outputPath, databaseFile);
  return { hash: computeSha256(databaseFile).slice(0, HASH_LENGTH) };
}
