import { fireEvent, screen } from '@testing-library/react-native';

import { setFavorite } from '@/user-data/favorites';
import { createList } from '@/user-data/lists';
import { getStreak } from '@/user-data/streak';

import { drawStroke } from '../../../test/support/draw-stroke';
import { advanceTime, press, renderApp } from '../../../test/support/render-app';
import { chooseCharacter, getStoredLevels, seedMastery, startSession } from '../../../test/support/study';
import { createTestServices } from '../../../test/support/test-services';

/** Four lines in two sections, which make one card of four fade steps. */
const POEM_ID = 'shijing-006';
const POEM_URL = `/study?passageIds=${POEM_ID}`;
const ALL_RECALLED = ['Got it', 'Got it', 'Got it', 'Got it'];
const ONE_MISSED = ['Got it', 'Got it', 'Got it', 'Missed'];

async function pressInOrder(names) {
  for (const name of names) await press(name);
}

async function runFadeSession(marks, options = {}) {
  const app = await renderApp({ url: POEM_URL, ...options });
  await startSession('Fade');
  await pressInOrder(marks);
  return app;
}

describe('choosing a scope', () => {
  test('studies the favorites', async () => {
    await renderApp({ url: '/study', seed: (database) => setFavorite(database, POEM_ID, true) });
    await press('Favorites, 1 passage');
    expect(await screen.findByLabelText('桃夭, Whole passage, Level 0')).toBeOnTheScreen();
  });

  test('studies a list', async () => {
    const list = { id: 'list', name: 'Spring', passageIds: [POEM_ID, 'shijing-129'] };
    await renderApp({ url: '/study', seed: (database) => createList(database, list) });
    await pressInOrder(['Lists, 1 list', 'Spring, 2 passages']);
    expect(await screen.findByLabelText('蒹葭, Whole passage, Level 0')).toBeOnTheScreen();
  });

  test('disables an empty scope', async () => {
    await renderApp({ url: '/study' });
    expect(screen.getByRole('button', { name: /^History/ })).toBeDisabled();
  });

  test('narrows a passage to one section', async () => {
    await renderApp({ url: POEM_URL });
    await press(/^Part to study/);
    await press(/^Section 2/, 'radio');
    expect(await screen.findByLabelText('桃夭, Section 2, Level 0')).toBeOnTheScreen();
  });

  test('explains a link to an unknown passage', async () => {
    await renderApp({ url: '/study?passageIds=unknown' });
    expect(screen.getByText('There is nothing to study here.')).toBeOnTheScreen();
  });

  test('does not offer writing on desktop', async () => {
    await renderApp({ url: POEM_URL, services: createTestServices({ isDesktop: true }) });
    await screen.findByRole('radio', { name: 'Quiz' });
    expect(screen.queryByRole('radio', { name: 'Write' })).toBeNull();
  });
});

describe('practice', () => {
  test('a tap peeks at a faded line', async () => {
    await runFadeSession([]);
    fireEvent.press(screen.getAllByRole('button', { name: /\(blank\)/ })[0]);
    expect(screen.getByRole('button', { name: '桃之夭夭，灼灼其華。' })).toBeOnTheScreen();
  });

  test('a wrong choice is marked, and so is the right one', async () => {
    await renderApp({ url: POEM_URL });
    await startSession('Fill in');
    await chooseCharacter(POEM_ID, { isCorrect: false });
    expect(screen.getAllByRole('button', { name: /, (wrong|right) answer$/ })).toHaveLength(2);
  });

  test('writing a stroke enables Undo', async () => {
    await renderApp({ url: POEM_URL });
    await startSession('Write');
    await drawStroke([
      [10, 10],
      [80, 80],
    ]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('a card opens without losing the session', async () => {
    await runFadeSession(['Got it']);
    await pressInOrder(['Meaning', 'Introduction', 'Close']);
    expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  });

  test('a note is saved without losing the session', async () => {
    await runFadeSession(['Got it']);
    await press('Note');
    fireEvent.changeText(screen.getByDisplayValue(''), 'Mind the order.');
    await pressInOrder([/^Save/, 'Note']);
    expect(screen.getByText('1. Mind the order.')).toBeOnTheScreen();
    expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('level 5 reads Mastered', async () => {
    await runFadeSession(ALL_RECALLED, { seed: seedMastery({ [POEM_ID]: 4 }) });
    expect(screen.getByLabelText('桃夭, Whole passage, Mastered, Up from level 4')).toBeOnTheScreen();
  });

  test('counts toward the streak', async () => {
    const { database } = await runFadeSession(ALL_RECALLED);
    expect(await getStreak(database)).toMatchObject({ current: 1 });
  });

  test('one section raises that section only', async () => {
    const { database } = await runFadeSession(ALL_RECALLED, { url: `${POEM_URL}&paragraph=1` });
    expect(await getStoredLevels(database)).toEqual({ whole: 0, 1: 1 });
  });

  test('an abandoned session stores nothing', async () => {
    const { database } = await runFadeSession(['Got it', 'Got it', 'End the session', 'End session']);
    expect([await getStoredLevels(database), await getStreak(database)]).toEqual([{}, null]);
  });

  test('a retry holds only what was missed', async () => {
    await runFadeSession([...ONE_MISSED, 'Retry missed']);
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  test('a perfect retry does not raise the level', async () => {
    const { database } = await runFadeSession([...ONE_MISSED, 'Retry missed', 'Got it']);
    expect(await getStoredLevels(database)).toEqual({ whole: 0 });
  });

  test('a missed line opens its passage there', async () => {
    const { getPathname, getSearchParams } = await runFadeSession([...ONE_MISSED, '之子于歸，宜其室家。']);
    expect([getPathname(), getSearchParams().line]).toEqual([`/passage/${POEM_ID}`, '1']);
  });

  test('a failed save can be repeated, and counts once', async () => {
    const { database } = await runFadeSession(ALL_RECALLED.slice(1));
    await database.read((sql) => sql.execAsync('PRAGMA query_only = ON'));
    await press('Got it');
    await database.read((sql) => sql.execAsync('PRAGMA query_only = OFF'));
    await press(/^This session is not saved yet/);
    expect(await getStoredLevels(database)).toEqual({ whole: 1 });
  });
});

describe('review and progress', () => {
  test('offers no review before the interval has passed', async () => {
    await renderApp({ url: '/study', seed: seedMastery({ [POEM_ID]: 2 }, 3) });
    expect(screen.queryByText('Due for review')).toBeNull();
  });

  test('reviews only the passages that are due', async () => {
    await renderApp({ url: '/study', seed: seedMastery({ [POEM_ID]: 2, 'shijing-129': 3 }, 4) });
    await press('Due for review, 1 passage');
    expect(await screen.findByLabelText('桃夭, Whole passage, Level 2')).toBeOnTheScreen();
  });

  test('keeps the result on screen after the last review of the day', async () => {
    await runFadeSession(ALL_RECALLED, { url: '/study?scope=due', seed: seedMastery({ [POEM_ID]: 0 }, 1) });
    await advanceTime();
    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  });

  test('shows mastery by classic', async () => {
    await renderApp({ url: '/progress', seed: seedMastery({ [POEM_ID]: 5, 'shijing-129': 1 }) });
    expect(screen.getByRole('button', { name: /^詩經.*, 2 of \d+ studied · 1 mastered$/ })).toBeOnTheScreen();
  });
});
