import { screen, within } from '@testing-library/react-native';

import { getNoteDraft, getPassageNotes, saveNote } from '@/user-data/notes';

import { press, renderApp, setAppState, typeText } from '../../../test/support/render-app';

const OSPREYS = { url: '/passage/shijing-001' };
const NOTE = { id: 'note', passageId: 'shijing-001', lineIndex: 0, body: 'First thought' };
const WITH_NOTE = { ...OSPREYS, seed: (database) => saveNote(database, NOTE) };

async function typePassageNote(body) {
  const app = await renderApp(OSPREYS);
  await press('Note on this passage');
  await typeText('Your note', body);
  return app;
}

test('a note on a line shows under that line', async () => {
  await renderApp(OSPREYS);
  await press('窈窕淑女，君子好逑。');
  await press('Add a note');
  await typeText('Your note', "It's 100% «mine»; 🙂");
  await press('Save');
  expect(within(screen.getByTestId('line-1')).getByText("It's 100% «mine»; 🙂")).toBeOnTheScreen();
});

test('editing replaces the note', async () => {
  const { database } = await renderApp(WITH_NOTE);
  await press('Note: First thought');
  await typeText('Your note', 'Second thought');
  await press('Save');
  expect(await getPassageNotes(database, 'shijing-001')).toMatchObject([
    { id: 'note', body: 'Second thought' },
  ]);
});

test('Undo restores a deleted note', async () => {
  await renderApp(WITH_NOTE);
  await press('Note: First thought');
  await press('Delete');
  expect(screen.queryByText('First thought')).toBeNull();
  await press('Undo');
  expect(screen.getByText('First thought')).toBeOnTheScreen();
});

test('a draft survives a dismissed sheet', async () => {
  await typePassageNote('Half a thought');
  await press('Close');
  await press('Note on this passage');
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a draft is stored when the app goes to the background', async () => {
  const { database } = await typePassageNote('Half a thought');
  await setAppState('background');
  expect(await getNoteDraft(database, { passageId: 'shijing-001', lineIndex: null })).toBe('Half a thought');
});

test('a note that was emptied and dismissed reopens with its saved text', async () => {
  await renderApp(WITH_NOTE);
  await press('Note: First thought');
  await typeText('Your note', '');
  await press('Close');
  await press('Note: First thought');
  expect(screen.getByDisplayValue('First thought')).toBeOnTheScreen();
});

test('saving discards the draft', async () => {
  await typePassageNote('A whole thought');
  await press('Save');
  await press('Note on this passage');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
});

test('5,000 characters outside the BMP can be saved', async () => {
  await typePassageNote('𠀀'.repeat(5000));
  expect(screen.getByText('5000 / 5000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('longer text is kept in the editor and cannot be saved', async () => {
  await typePassageNote('a'.repeat(5001));
  expect(screen.getByText('5001 / 5000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed write is shown, and the note stays in its editor', async () => {
  const { services } = await typePassageNote('Precious');
  jest
    .spyOn(await services.storage.openUserDatabase(), 'runAsync')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Precious')).toBeOnTheScreen();
});
