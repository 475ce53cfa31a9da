import path from 'node:path';

import { assemblePassage } from './assemble-passage';
import { createClassicText } from './classic-text';
import { listPassageIds, readContentFile, scopeReportToFile } from './content-files';
import {
  CLASSIC_IDS,
  classicFileSchema,
  type ClassicId,
  passageFileSchema,
  sourceLockSchema,
} from './content-schema';
import type { Classic, Corpus } from './corpus-model';
import { ContentError, type Report } from './findings';
import type { CorpusLocation } from './locations';
import { parseTlsSegments } from './parse-tls';
import { loadReadingRules, type ReadingRules } from './readings';
import { type DownloadListener, fetchSources } from './sources';

export interface LoadOptions extends CorpusLocation {
  /** Classic ids and passage ids to load. Empty or absent selects everything. */
  selection?: string[];
  onDownload?: DownloadListener;
}

/** Returns the selected passage ids of each classic that `selection` touches. */
function resolveSelection({ contentDirectory, selection = [] }: LoadOptions): Map<ClassicId, string[]> {
  const idsByClassic = new Map<ClassicId, string[]>();
  const unknownIds = new Set(selection);
  for (const classicId of CLASSIC_IDS) {
    const isClassicSelected = selection.length === 0 || selection.includes(classicId);
    const passageIds = listPassageIds(contentDirectory, classicId).filter(
      (id) => isClassicSelected || selection.includes(id),
    );
    if (isClassicSelected || passageIds.length > 0) idsByClassic.set(classicId, passageIds);
    for (const id of [classicId, ...passageIds]) unknownIds.delete(id);
  }
  if (unknownIds.size > 0)
    throw new ContentError(`unknown classic or passage id: ${[...unknownIds].join(', ')}`);
  return idsByClassic;
}

async function loadClassic(
  classicId: ClassicId,
  passageIds: string[],
  readingRules: ReadingRules,
  options: LoadOptions,
  report: Report,
): Promise<Classic | undefined> {
  const { contentDirectory } = options;
  const filePath = path.join(contentDirectory, classicId, 'classic.yaml');
  const file = readContentFile(filePath, classicFileSchema, report);
  const lock = readContentFile(path.join(contentDirectory, 'sources.lock.json'), sourceLockSchema, report);
  if (!file || !lock) return undefined;

  const passageFiles = passageIds.flatMap((id) => {
    const passagePath = path.join(contentDirectory, classicId, `${id}.yaml`);
    const passageFile = readContentFile(passagePath, passageFileSchema, report);
    return passageFile ? [{ id, filePath: passagePath, file: passageFile }] : [];
  });
  const usedPaths = new Set([file.source, ...passageFiles.map((entry) => entry.file.translationSource)]);
  const usedEntries = lock.filter((entry) => usedPaths.has(entry.path));
  const sources = await fetchSources(usedEntries, options, options.onDownload);

  const reportInFile = scopeReportToFile(report, filePath);
  const source = sources.get(file.source);
  if (!source) {
    reportInFile(`source "${file.source}" is not in sources.lock.json`);
    return undefined;
  }
  const text = createClassicText(parseTlsSegments(source.text), file, reportInFile);
  const passages = passageFiles.map((entry) =>
    assemblePassage({ ...entry, classicId, classicText: text, sources, readingRules }, report),
  );
  const isComplete = passages.length === listPassageIds(contentDirectory, classicId).length;
  return { id: classicId, filePath, file, text, passages, isComplete };
}

/** Reads and assembles the selected passages. Files of unselected classics are not opened. */
export async function loadCorpus(options: LoadOptions, report: Report): Promise<Corpus> {
  const readingRules = loadReadingRules(options.contentDirectory, report);
  const classics: Classic[] = [];
  for (const [classicId, passageIds] of resolveSelection(options)) {
    const classic = await loadClassic(classicId, passageIds, readingRules, options, report);
    if (classic) classics.push(classic);
  }
  return { classics, passages: classics.flatMap(({ passages }) => passages), readingRules };
}
