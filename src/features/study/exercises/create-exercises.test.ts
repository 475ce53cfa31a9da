import fc from 'fast-check';

import { getCatalog } from '@/corpus/catalog';
import { getParagraphRanges } from '@/corpus/study-text';

import { openSampleCorpus } from '../../../../test/support/sample-corpus';
import { createSeededRandom, loadTextsByTitle } from '../../../../tools/corpus/checks/study';
import { checkSession } from '../../../../tools/corpus/checks/study-session';
import { planSession } from '../session-plan';
import { createFormGroups, findCharacterForms } from './character-forms';
import { createExercises } from './create-exercises';
import { STUDY_MODES } from './exercise';
import { loadStudyMaterial } from './study-material';

const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);

async function loadMaterials(passageIds, { corpus = openSampleCorpus(), paragraphIndex = undefined } = {}) {
  const units = planSession(
    { rangesById: await getParagraphRanges(corpus, passageIds), paragraphIndex },
    new Map(),
  );
  return loadStudyMaterial(corpus, await getCatalog(corpus), units);
}

async function generateWithAllSeeds(mode, passageIds) {
  const materials = await loadMaterials(passageIds);
  return SEEDS.flatMap((seed) => createExercises(mode, materials, createSeededRandom(seed)));
}

describe.each(['traditional', 'simplified'])('in %s characters', (script) => {
  test.each(STUDY_MODES)('%s makes a valid session for any passages or section', async (mode) => {
    const corpus = openSampleCorpus(script);
    const catalog = await getCatalog(corpus);
    const textsByTitle = await loadTextsByTitle(corpus, catalog);
    const anyPassageIds = fc.shuffledSubarray([...catalog.passagesById.keys()], {
      minLength: 1,
      maxLength: 4,
    });
    const anySection = fc.option(fc.nat(9), { nil: undefined, freq: 2 });

    await fc.assert(
      fc.asyncProperty(anyPassageIds, anySection, fc.nat(), async (passageIds, paragraphIndex, seed) => {
        const materials = await loadMaterials(passageIds, { corpus, paragraphIndex });
        const findings = [];
        checkSession(
          createExercises(mode, materials, createSeededRandom(seed)),
          materials,
          textsByTitle,
          (finding) => findings.push(finding),
        );
        expect(findings).toEqual([]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

test.each(['fillIn', 'write', 'quiz'])('%s asks ten questions on a poem of ten lines', async (mode) => {
  expect(createExercises(mode, await loadMaterials(['shijing-001']), createSeededRandom(1))).toHaveLength(10);
});

test('fade hides 25, 50, 75 and 100 percent in turn', async () => {
  const steps = createExercises('fade', await loadMaterials(['shijing-006']), createSeededRandom(1));
  expect(steps.map(({ lines }) => lines[0].hiddenIndexes.length)).toEqual([2, 4, 6, 8]);
});

test('fill-in never offers a recorded variant of the answer', async () => {
  const materials = await loadMaterials(['shijing-001']);
  const withVariant = materials.map((material) => ({ ...material, formGroups: ['逑求'] }));
  const questions = SEEDS.flatMap((seed) => createExercises('fillIn', withVariant, createSeededRandom(seed)));
  const choices = questions.filter(({ answer }) => answer === '逑').flatMap((question) => question.choices);
  expect([choices.includes('逑'), choices.includes('求')]).toEqual([true, false]);
});

test('fill-in never offers the character that another stanza has in the same refrain', async () => {
  const questions = await generateWithAllSeeds('fillIn', ['shijing-001']);
  const choices = questions.filter(({ answer }) => answer === '流').flatMap((question) => question.choices);
  expect(choices.filter((choice) => '采芼'.includes(choice))).toEqual([]);
});

test('a variant note of two characters links only those that differ', () => {
  const formGroups = createFormGroups([{ lemma: '好逑', variantText: '好仇' }]);
  expect([...findCharacterForms(formGroups, ['好'])]).toEqual(['好']);
});

test('a quiz mixes next-line and title questions', async () => {
  const quiz = createExercises('quiz', await loadMaterials(['shijing-001']), createSeededRandom(1));
  expect(quiz.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['nextLine', 'title', 'lineOfTitle']));
});

test('a title question on 揚之水 offers that title exactly once', async () => {
  const questions = await generateWithAllSeeds('quiz', ['shijing-068', 'shijing-092']);
  const counts = questions
    .filter(({ kind }) => kind === 'title')
    .map(({ choices }) => choices.filter((title) => title === '揚之水').length);
  expect(new Set(counts)).toEqual(new Set([1]));
});

test('a passage of two lines gets a quiz with no repeated question', async () => {
  const quiz = createExercises('quiz', await loadMaterials(['shijing-061']), createSeededRandom(1));
  expect(new Set(quiz.map(({ prompt, answer }) => prompt + answer)).size).toBe(quiz.length);
  expect(quiz.length).toBeGreaterThanOrEqual(5);
});
