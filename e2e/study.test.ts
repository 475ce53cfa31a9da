import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { drawStroke } from './support/drawing';
import { createAppTest, findControl, findText } from './support/preview';

const appTest = createAppTest();

const POEM_URL = '/study?passageIds=shijing-006';
const STROKE = [
  [20, 50],
  [60, 60],
  [90, 100],
] as const;
const AUTOSAVE_WAIT_MS = 3000;

async function runSession(
  page: Page,
  mode: string,
  exerciseCount: number,
  answerExercise: () => Promise<void>,
) {
  await findControl(page, mode, 'radio').click();
  await findControl(page, 'Start').click();
  for (let exerciseNumber = 1; exerciseNumber <= exerciseCount; exerciseNumber += 1) {
    await findText(page, `${exerciseNumber} / ${exerciseCount}`).waitFor();
    await answerExercise();
  }
}

async function chooseFirstAnswer(page: Page) {
  await page.getByTestId('choices').getByRole('button').first().click();
  await findControl(page, 'Continue').click();
}

appTest('finishes a fade session and keeps the level after a reload', { url: POEM_URL }, async (page) => {
  await runSession(page, 'Fade', 4, () => findControl(page, 'Got it').click());
  await findText(page, 'Up from level 0').waitFor();
  await page.reload();
  await page.getByLabel('桃夭, Whole passage, Level 1').waitFor();
});

appTest(
  'finishes a fill-in session on a long passage',
  { url: '/study?passageIds=zuo-100' },
  async (page) => {
    await runSession(page, 'Fill in', 10, () => chooseFirstAnswer(page));
    await findText(page, 'Whole passage').waitFor();
  },
);

appTest('finishes a writing session', { url: POEM_URL }, async (page) => {
  await runSession(page, 'Write', 10, async () => {
    await drawStroke(findControl(page, 'Writing area', 'img'), STROKE);
    await findControl(page, 'Reveal').click();
    await findControl(page, 'Got it').click();
  });
  await findText(page, '10 of 10').waitFor();
});

appTest('finishes a quiz on a repeated title', { url: '/study?passageIds=shijing-068' }, async (page) => {
  await runSession(page, 'Quiz', 10, () => chooseFirstAnswer(page));
  await findText(page, /^\d+ of 10$/).waitFor();
});

appTest('reloads a traced draft', { url: '/trace/shijing-129' }, async (page) => {
  const canvas = findControl(page, /^Tracing page/, 'img');
  const captureCell = async () => {
    await page.waitForTimeout(AUTOSAVE_WAIT_MS);
    const box = await canvas.boundingBox();
    return page.screenshot({ clip: { x: box?.x ?? 0, y: box?.y ?? 0, width: 120, height: 140 } });
  };
  await canvas.waitFor();
  const blankCell = await captureCell();
  await drawStroke(canvas, STROKE);
  const tracedCell = await captureCell();

  await page.reload();
  await canvas.waitFor();
  assert.ok(!tracedCell.equals(blankCell), 'the stroke was not drawn');
  assert.ok((await captureCell()).equals(tracedCell), 'the reloaded cell differs from the traced one');
});
