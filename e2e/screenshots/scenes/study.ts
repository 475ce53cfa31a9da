import { drawStroke } from '../../support/drawing';
import { findControl } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

const POEM_URL = '/study?passageIds=shijing-006';
const PROSE_URL = '/study?passageIds=zuo-001';
const TRACE_URL = '/trace/shijing-129';

async function startSession({ press }: SceneContext, mode: string) {
  await press(mode, 'radio');
  await press('Start');
}

async function pressInOrder(context: SceneContext, names: string[]) {
  for (const name of names) await context.press(name);
}

function createSessionScene(
  name: string,
  url: string,
  mode: string,
  continueSession?: Scene['prepare'],
): Scene {
  return {
    name: `study-${name}`,
    url,
    seed: 'typical',
    async prepare(context) {
      await startSession(context, mode);
      await continueSession?.(context);
    },
  };
}

const chooseFirst = ({ page }: SceneContext) =>
  page.getByTestId('choices').getByRole('button').first().click();

async function drawCharacter({ page }: SceneContext, scale: number, top = 0) {
  const strokes = [
    [
      [20, 32],
      [50, 30],
      [82, 28],
    ],
    [
      [50, 12],
      [49, 45],
      [38, 70],
      [16, 88],
    ],
    [
      [52, 45],
      [66, 72],
      [88, 88],
    ],
  ] as const;
  const canvas = page.getByRole('img').filter({ has: page.locator('canvas') });
  for (const stroke of strokes)
    await drawStroke(
      canvas,
      stroke.map(([x, y]) => [x * scale, top + y * scale]),
    );
}

export const scenes: Scene[] = [
  { name: 'study-scope', url: '/study', seed: 'typical' },
  { name: 'study-scope-new', url: '/study' },
  {
    name: 'study-scope-lists',
    url: '/study',
    seed: 'typical',
    prepare: ({ page }) => findControl(page, /^(Lists|[列清][表單单]), /).click(),
  },
  {
    name: 'study-scope-classic',
    url: '/study',
    prepare: ({ page }) => findControl(page, /^(詩經|诗经)/).click(),
  },
  { name: 'study-setup-poem', url: POEM_URL, seed: 'typical' },
  { name: 'study-setup-prose', url: PROSE_URL },
  { name: 'study-setup-review', url: '/study?scope=due', seed: 'typical' },
  {
    name: 'study-setup-sections',
    url: PROSE_URL,
    prepare: ({ page, translate }) => page.getByText(translate('Part to study')).click(),
  },
  { name: 'study-state-nothing-due', url: '/study?scope=due' },
  { name: 'study-state-loading', url: POEM_URL, corpus: 'pending' },
  { name: 'study-state-error', url: POEM_URL, corpus: 'failing' },
  createSessionScene('fade-poem', POEM_URL, 'Fade', (context) => context.press('Got it')),
  createSessionScene('fade-prose', PROSE_URL, 'Fade'),
  createSessionScene('fill-in', POEM_URL, 'Fill in', (context) =>
    pressInOrder(context, ['I don’t know', 'Continue']),
  ),
  createSessionScene('fill-in-answered', PROSE_URL, 'Fill in', chooseFirst),
  createSessionScene('write', POEM_URL, 'Write', (context) => drawCharacter(context, 1.7)),
  createSessionScene('write-revealed', POEM_URL, 'Write', (context) => context.press('Reveal')),
  createSessionScene('quiz', POEM_URL, 'Quiz'),
  createSessionScene('quiz-answered', PROSE_URL, 'Quiz', chooseFirst),
  createSessionScene('sheet-meaning', POEM_URL, 'Fill in', (context) => context.press('Meaning')),
  createSessionScene('sheet-gloss', POEM_URL, 'Fill in', (context) => context.press('Gloss')),
  createSessionScene('sheet-notes', POEM_URL, 'Fill in', (context) => context.press('Note')),
  createSessionScene('sheet-exit', POEM_URL, 'Fade', (context) =>
    pressInOrder(context, ['Got it', 'End the session']),
  ),
  createSessionScene('result-passed', POEM_URL, 'Fade', (context) =>
    pressInOrder(context, Array(4).fill('Got it')),
  ),
  createSessionScene('result-missed', `${POEM_URL}&paragraph=1`, 'Fade', (context) =>
    pressInOrder(context, ['Got it', 'Missed', 'Missed', 'Missed']),
  ),
  {
    name: 'study-progress',
    url: '/progress',
    seed: 'typical',
    prepare: ({ page }) => findControl(page, /^(詩經|诗经)/).click(),
  },
  { name: 'study-progress-empty', url: '/progress' },
  { name: 'trace', url: TRACE_URL, prepare: (context) => drawCharacter(context, 1.1, 24) },
  {
    name: 'trace-erase',
    url: TRACE_URL,
    prepare: (context) => drawCharacter(context, 1.1, 24).then(() => context.press('Erase all pages')),
  },
  { name: 'trace-landscape', url: TRACE_URL, viewport: { width: 844, height: 390 } },
];
