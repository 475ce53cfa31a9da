import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { z } from 'zod';

import { assemblePassage } from '../../tools/corpus/assemble-passage';
import { createClassicText } from '../../tools/corpus/classic-text';
import { classicFileSchema, type ClassicId, passageFileSchema } from '../../tools/corpus/content-schema';
import { createFindingList, type Report } from '../../tools/corpus/findings';
import { createReadingRules } from '../../tools/corpus/readings';

export const PROPERTY_OPTIONS = { seed: 819, numRuns: 200 };

type PassageFileInput = z.input<typeof passageFileSchema>;

export interface PassageFixture {
  id?: string;
  /** Segment texts; their ids are s0, s1 and so on. */
  segments: string[];
  file?: Partial<PassageFileInput>;
  /** Fields of the default paragraph, which spans all segments. */
  paragraph?: Partial<PassageFileInput['paragraphs'][number]>;
  /** The lines of a verse translation, which the passage then names as its source. */
  translation?: string[];
}

export function collectFindings(check: (report: Report) => unknown): string[] {
  const { findings, report } = createFindingList();
  check(report);
  return findings;
}

/** Assembles a passage from literal segments, with pinyin-pro's default readings. */
export function assembleFixture({
  id = 'shijing-001',
  segments,
  file,
  paragraph,
  translation,
}: PassageFixture) {
  const { findings, report } = createFindingList();
  const name = { zh: '經', en: 'Classic' };
  const classicText = createClassicText(
    segments.map((text, index) => ({ id: `s${index}`, text })),
    classicFileSchema.parse({ name, source: 'text.xml', sections: [{ id: 'section', name }] }),
    report,
  );
  const readingRules = createReadingRules({}, [], {});
  const passage = assemblePassage(
    {
      id,
      classicId: id.split('-')[0] as ClassicId,
      filePath: `${id}.yaml`,
      file: passageFileSchema.parse({
        section: 'section',
        title: { zh: '題' },
        translationSource: translation && 'english.txt',
        paragraphs: [
          { first: 's0', last: `s${segments.length - 1}`, opening: segments[0]?.charAt(0), ...paragraph },
        ],
        ...file,
      }),
      classicText,
      sources: new Map([['english.txt', { text: translation?.join('\n') ?? '', isVerse: true }]]),
      readingRules,
    },
    report,
  );
  return { passage, findings, readingRules };
}

/** Returns a getter of a directory that is created before each test and removed after it. */
export function registerTemporaryDirectory(): () => string {
  let directory = '';
  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-corpus-'));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));
  return () => directory;
}
