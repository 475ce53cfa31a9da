import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { getCatalog, type Catalog } from '../../../src/corpus/catalog';
import { getLines } from '../../../src/corpus/passage-text';
import { getParagraphRanges } from '../../../src/corpus/study-text';
import type { Corpus } from '../../../src/corpus/types';
import { loadRecitationScript } from '../../../src/features/recitation/recitation-script';
import { createExercises } from '../../../src/features/study/exercises/create-exercises';
import { STUDY_MODES } from '../../../src/features/study/exercises/exercise';
import type { Random } from '../../../src/features/study/exercises/random';
import { loadStudyMaterial } from '../../../src/features/study/exercises/study-material';
import { planSession } from '../../../src/features/study/session-plan';
import type { SqlDatabase } from '../../../src/services/sql-database';
import { scopeReport, type Report } from '../findings';
import { checkSession, removePunctuation, type TextsByTitle } from './study-session';

/** Android rejects a longer utterance without calling back. */
const MAX_UTTERANCE_LENGTH = 4000;

/** Text that a speech engine misreads, with a pattern for what it must receive instead. */
const SPEECH_CASES = [
  { text: '淇水湯湯', expected: /淇水商商/ },
  { text: '樂記', expected: /^[月越悦岳阅]记$/, kind: 'title' },
  { text: '說命上', expected: /^[月越悦岳阅]命上$/, kind: 'title' },
];

export function createSeededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export async function loadTextsByTitle(corpus: Corpus, catalog: Catalog): Promise<TextsByTitle> {
  const textsByTitle = new Map<string, string[]>();
  for (const { id, title } of catalog.passages) {
    const text = (await getLines(corpus, id)).map((line) => removePunctuation(line.text)).join('');
    textsByTitle.set(title.zh, [...(textsByTitle.get(title.zh) ?? []), text]);
  }
  return textsByTitle;
}

async function checkRecitation(corpus: Corpus, passageId: string, report: Report): Promise<void> {
  for (const speechContent of ['original', 'vernacular', 'english'] as const) {
    const options = { speechContent, speakTitle: true, speakAuthor: true, speakBody: true };
    const { segments } = await loadRecitationScript(corpus, passageId, options);
    for (const { kind, text, speechText } of segments) {
      if (speechText.length > MAX_UTTERANCE_LENGTH)
        report(`${speechContent} utterance has length=${speechText.length}`);
      if (speechContent !== 'original') continue;
      const speechCase = SPEECH_CASES.find(
        (other) => (other.kind ?? 'body') === kind && text.includes(other.text),
      );
      if (speechCase && !speechCase.expected.test(speechText)) {
        report(`"${text}" is spoken as "${speechText}"; expected ${speechCase.expected}`);
      }
    }
  }
}

/** Generates every study mode and every recitation for each passage of the built `database`. */
export async function checkStudy(database: SqlDatabase, report: Report): Promise<void> {
  const corpus: Corpus = { database, script: 'traditional' };
  const catalog = await getCatalog(corpus);
  const textsByTitle = await loadTextsByTitle(corpus, catalog);

  for (const [seed, { id }] of catalog.passages.entries()) {
    const units = planSession({ rangesById: await getParagraphRanges(corpus, [id]) }, new Map());
    const materials = await loadStudyMaterial(corpus, catalog, units);
    for (const mode of STUDY_MODES) {
      const exercises = createExercises(mode, materials, createSeededRandom(seed));
      checkSession(exercises, materials, textsByTitle, scopeReport(report, `${id}: mode=${mode}`));
    }
    await checkRecitation(corpus, id, scopeReport(report, id));
  }
}
