import { fireEvent, screen } from '@testing-library/react-native';

import { getFavoriteIds, setFavorite } from '@/user-data/favorites';
import { getHistory, saveHistoryEntry } from '@/user-data/history';
import { createList, getList, getListSummaries } from '@/user-data/lists';
import { saveNote } from '@/user-data/notes';

import { advanceTime, longPress, press, renderApp, typeText } from '../../../test/support/render-app';

const POEMS = { id: 'poems', name: 'Poems', passageIds: ['shijing-001', 'shijing-006'] };

async function seedLists(database) {
  await createList(database, POEMS);
  await createList(database, { id: 'prose', name: 'Prose' });
}

async function openLists() {
  const app = await renderApp({ url: '/favorites', seed: seedLists });
  await press('Lists', 'radio');
  return app;
}

const getListNames = async (database) => (await getListSummaries(database)).map((list) => list.name);

test.each(['/favorites', '/history', '/notes'])('empty %s leads to Browse', async (url) => {
  const app = await renderApp({ url });
  await press('Browse the classics');
  expect(app.getPathname()).toBe('/browse');
});

describe('hearts', () => {
  test('a heart set in the reader shows in Favorites', async () => {
    await renderApp({ url: '/passage/shijing-006' });
    await press('Add to favorites');
    await press('Back');
    await press('Favorites', 'tab');
    expect(screen.getByRole('button', { name: /^桃夭/ })).toBeOnTheScreen();
  });

  test('Undo restores a removed heart', async () => {
    const { database } = await renderApp({
      url: '/favorites',
      seed: (database) => setFavorite(database, 'zuo-001', true),
    });
    await press('Remove from favorites');
    await press('Undo');
    expect(await getFavoriteIds(database)).toEqual(['zuo-001']);
  });

  test.each([
    ['Study all', '/study'],
    ['Recite all', '/recite'],
    ['Make card', '/card'],
  ])('%s opens %s', async (name, expectedPath) => {
    const app = await renderApp({
      url: '/favorites',
      seed: (database) => setFavorite(database, 'zuo-042', true),
    });
    await press(name);
    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe('lists', () => {
  test('a new list is stored with its trimmed name', async () => {
    const { database } = await openLists();
    await press('New list');
    await typeText('List name', '  晨讀 ');
    await press('Create list');
    expect(await getListNames(database)).toEqual(['Poems', 'Prose', '晨讀']);
  });

  test.each(['  ', 'x'.repeat(41)])('the name "%s" is refused with a message', async (name) => {
    await openLists();
    await press('New list');
    await typeText('List name', name);
    await press('Create list');
    expect(screen.getByText('Use 1 to 40 characters.')).toBeOnTheScreen();
  });

  test('a list can be renamed', async () => {
    const { database } = await openLists();
    await press('Actions for Poems');
    await press('Rename');
    await typeText('List name', 'Songs');
    await press('Save');
    expect(await getListNames(database)).toEqual(['Songs', 'Prose']);
  });

  test('Undo restores a deleted list with its items and position', async () => {
    const { database } = await openLists();
    await press('Actions for Poems');
    await press('Delete list');
    expect(await getListNames(database)).toEqual(['Prose']);
    await press('Undo');
    expect(await getList(database, 'poems')).toMatchObject({ ...POEMS, sortOrder: 0 });
  });

  test('lists can be reordered', async () => {
    const { database } = await openLists();
    await press('Reorder', 'checkbox');
    await press('Move Prose up');
    expect(await getListNames(database)).toEqual(['Prose', 'Poems']);
  });

  test('items can be reordered', async () => {
    const { database } = await renderApp({ url: '/favorites/poems', seed: seedLists });
    await press('Reorder');
    await press('Move 關雎 down');
    expect((await getList(database, 'poems')).passageIds).toEqual(['shijing-006', 'shijing-001']);
  });

  test('Undo returns a removed item to its position', async () => {
    const { database } = await renderApp({ url: '/favorites/poems', seed: seedLists });
    await longPress(/^關雎/);
    await press('Remove from this list');
    await press('Undo');
    expect((await getList(database, 'poems')).passageIds).toEqual(POEMS.passageIds);
  });

  test('a Browse row’s menu adds its passage to a list', async () => {
    const { database } = await renderApp({ url: '/browse/zuo/all', seed: seedLists });
    await longPress(/^曹劌論戰/);
    await press('Add to list');
    await press(/^Prose/, 'checkbox');
    expect((await getList(database, 'prose')).passageIds).toEqual(['zuo-042']);
  });
});

describe('history', () => {
  async function seedHistory(database) {
    await saveHistoryEntry(database, { passageId: 'shijing-001', scrollLine: 0 });
    await saveHistoryEntry(database, {
      passageId: 'zuo-001',
      scrollLine: 3,
      openedAt: Date.now() - 86_400_000,
    });
  }

  test('is grouped by day', async () => {
    await renderApp({ url: '/history', seed: seedHistory });
    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  test('is cleared only after confirmation', async () => {
    const { database } = await renderApp({ url: '/history', seed: seedHistory });
    await press('Clear history');
    expect(await getHistory(database)).toHaveLength(2);
    await press('Clear');
    expect(await getHistory(database)).toEqual([]);
  });
});

describe('notes', () => {
  const seedNote = (database) =>
    saveNote(database, { id: 'note', passageId: 'zuo-001', lineIndex: 45, body: 'Oath' });

  test('a note opens its line', async () => {
    const app = await renderApp({ url: '/notes', seed: seedNote });
    await press(/Oath$/);
    expect(app.getPathnameWithParams()).toBe('/passage/zuo-001?line=45');
  });

  test('swiping a note away deletes it', async () => {
    await renderApp({ url: '/notes', seed: seedNote });
    fireEvent(screen.getByText('Oath'), 'swipeableOpen');
    await advanceTime();
    expect(screen.queryByText('Oath')).toBeNull();
  });

  test('an edit shows in the list', async () => {
    await renderApp({ url: '/notes', seed: seedNote });
    await press('Edit note');
    await typeText('Your note', 'The Yellow Springs');
    await press('Save');
    expect(screen.getByText('The Yellow Springs')).toBeOnTheScreen();
  });
});
