import { findText, longPress } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

const SHEET_OPENING_MS = 700;
const OSPREYS_URL = '/passage/shijing-001';

function pressAll(...names: string[]) {
  return async ({ press }: SceneContext) => {
    for (const name of names) await press(name);
  };
}

function askAssistant(question: string) {
  return async (context: SceneContext) => {
    await pressAll('More', 'Study assistant')(context);
    await context.page.waitForTimeout(SHEET_OPENING_MS);
    await context.page.getByLabel(context.translate('Ask about this passage')).fill(question);
    await context.press('Ask');
  };
}

export const scenes: Scene[] = [
  { name: 'reader-song', url: OSPREYS_URL },
  { name: 'reader-zuo', url: '/passage/zuo-001?line=5', seed: 'typical' },
  { name: 'reader-hexagram', url: '/passage/zhouyi-003', settings: { showPinyin: false } },
  { name: 'reader-second-page', url: '/passage/shujing-002?line=40' },
  { name: 'reader-quotation', url: '/passage/shijing-055' },
  {
    name: 'reader-english',
    url: '/passage/liji-001',
    settings: { showClassical: false, showVernacular: false },
  },
  {
    name: 'reader-first-use',
    url: OSPREYS_URL,
    isFirstLaunch: true,
    prepare: ({ page }) => page.waitForTimeout(1000),
  },
  { name: 'reader-unknown', url: '/passage/none' },
  { name: 'reader-immersive', url: '/passage/shijing-006', prepare: pressAll('More', 'Immersive mode') },
  { name: 'reader-queue', url: '/browse/shijing/all', prepare: pressAll('Read all', 'Next passage') },
  { name: 'sheet-gloss', url: OSPREYS_URL, prepare: ({ page }) => longPress(findText(page, /^逑$/)) },
  {
    name: 'sheet-gloss-compound',
    url: OSPREYS_URL,
    prepare: ({ page }) => longPress(findText(page, /^差$/)),
  },
  { name: 'sheet-line', url: OSPREYS_URL, prepare: ({ page }) => findText(page, /^差$/).click() },
  { name: 'sheet-variants', url: OSPREYS_URL, prepare: pressAll('More', 'Variants') },
  { name: 'sheet-introduction', url: OSPREYS_URL, prepare: pressAll('Introduction') },
  { name: 'sheet-anthology', url: OSPREYS_URL, prepare: pressAll('Anthology') },
  { name: 'sheet-text-options', url: OSPREYS_URL, prepare: pressAll('More', 'Text options') },
  { name: 'sheet-menu', url: '/passage/liji-001', prepare: pressAll('More') },
  { name: 'sheet-pages', url: '/passage/liji-001', prepare: pressAll('More', 'Go to page') },
  { name: 'sheet-note', url: OSPREYS_URL, prepare: pressAll('Note on this passage') },
  { name: 'assistant-answer', url: OSPREYS_URL, prepare: askAssistant('What does 逑 mean?') },
  { name: 'assistant-refusal', url: OSPREYS_URL, prepare: askAssistant('What will my future be?') },
  { name: 'assistant-waiting', url: OSPREYS_URL, model: 'slow', prepare: askAssistant('Who is speaking?') },
  { name: 'assistant-failed', url: OSPREYS_URL, model: 'failing', prepare: askAssistant('Who is speaking?') },
];
