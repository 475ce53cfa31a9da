import { fireEvent, screen } from '@testing-library/react-native';

import { getTraceDraft, saveTraceDraft } from '@/user-data/trace-drafts';

import { drawStroke } from '../../../test/support/draw-stroke';
import { advanceTime, press, renderApp, setAppState } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';

const PASSAGE_ID = 'shijing-001';
const URL = `/trace/${PASSAGE_ID}`;
const STROKE = [
  [20, 60],
  [50, 62],
  [90, 60],
];

function resizeArea(width, height) {
  fireEvent(screen.getByTestId('trace-area'), 'layout', { nativeEvent: { layout: { width, height } } });
}

/** Opens Trace with pages of 12 characters, and saved strokes on `characterIndexes`. */
async function openTrace(characterIndexes = []) {
  const strokes = characterIndexes.map((characterIndex) => ({ characterIndex, points: [[0.5, 0.5]] }));
  const { database } = await renderApp({
    url: URL,
    seed: (userData) => saveTraceDraft(userData, PASSAGE_ID, strokes),
  });
  resizeArea(350, 620);
  return {
    getSavedIndexes: async () =>
      (await getTraceDraft(database, PASSAGE_ID)).map(({ characterIndex }) => characterIndex),
  };
}

test('saves a stroke within 2 s', async () => {
  const { getSavedIndexes } = await openTrace();
  await drawStroke(STROKE);
  await advanceTime(2000);
  expect(await getSavedIndexes()).toEqual([0]);
});

test('does not read the draft back after saving it', async () => {
  const { database } = await renderApp({ url: URL });
  resizeArea(350, 620);
  const query = jest.spyOn(await database.read(async (sql) => sql), 'getFirstAsync');
  await drawStroke(STROKE);
  await advanceTime(2000);
  expect(query).not.toHaveBeenCalledWith(expect.stringContaining('trace_draft'), expect.anything());
});

test('saves while the learner keeps drawing', async () => {
  const { getSavedIndexes } = await openTrace();
  for (let strokeIndex = 0; strokeIndex < 3; strokeIndex += 1) {
    await drawStroke(STROKE);
    await advanceTime(700);
  }
  expect(await getSavedIndexes()).not.toEqual([]);
});

test('saves at once on backgrounding', async () => {
  const { getSavedIndexes } = await openTrace();
  await drawStroke(STROKE);
  await setAppState('background');
  expect(await getSavedIndexes()).toEqual([0]);
});

test('saves at once on leaving', async () => {
  const { getSavedIndexes } = await openTrace();
  await drawStroke(STROKE);
  await press('Back');
  expect(await getSavedIndexes()).toEqual([0]);
});

test('opens on the page of the last stroke', async () => {
  await openTrace([0, 30]);
  expect(screen.getByText('Trace · page 3 of 7')).toBeOnTheScreen();
});

test('keeps the character in view after rotation', async () => {
  await openTrace([30]);
  resizeArea(760, 230);
  expect(screen.getByLabelText(/^Tracing page:.*寐求之/)).toBeOnTheScreen();
});

test('Undo removes the last stroke of the page', async () => {
  const { getSavedIndexes } = await openTrace([0, 1]);
  await press('Undo');
  await advanceTime(2000);
  expect(await getSavedIndexes()).toEqual([0]);
});

test('Clear leaves the other pages', async () => {
  const { getSavedIndexes } = await openTrace([30, 0, 1]);
  await press('Clear');
  await advanceTime(2000);
  expect(await getSavedIndexes()).toEqual([30]);
});

test('a cleared page can be restored', async () => {
  const { getSavedIndexes } = await openTrace([0, 1]);
  await press('Clear');
  await press('Restore');
  await advanceTime(2000);
  expect(await getSavedIndexes()).toEqual([0, 1]);
});

test('erases every page after a confirmation', async () => {
  const { getSavedIndexes } = await openTrace([30, 0]);
  await press('Erase all pages');
  await press('Erase');
  await advanceTime(2000);
  expect(await getSavedIndexes()).toEqual([]);
});

test('is unavailable on desktop', async () => {
  await renderApp({ url: URL, services: createTestServices({ isDesktop: true }) });
  expect(screen.getByText('Tracing needs a phone or a tablet.')).toBeOnTheScreen();
});
