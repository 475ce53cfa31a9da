import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveRecentQueries } from '@/user-data/recent-queries';

import { advanceTime, press, renderApp } from '../../../test/support/render-app';
import { openSampleCorpus } from '../../../test/support/sample-corpus';
import { getResultNames, SEARCH_LABEL, searchFor } from '../../../test/support/search';
import { createTestServices } from '../../../test/support/test-services';
import { MAX_QUERY_LENGTH } from './engine/parse-query';
import { SEARCH_DELAY_MS } from './use-search';

function getField() {
  return screen.getByLabelText(SEARCH_LABEL);
}

/** Renders Search on a corpus that awaits `beforeQuery(sql, parameters)` before each query. */
function renderWithQueryHook(beforeQuery) {
  const { database } = openSampleCorpus();
  const getAllAsync = async (sql, parameters) => {
    await beforeQuery(sql, parameters);
    return database.getAllAsync(sql, parameters);
  };
  const services = createTestServices({ openCorpusDatabase: async () => ({ ...database, getAllAsync }) });
  return renderApp({ url: '/search', services });
}

async function followLink(url) {
  act(() => router.navigate(url));
  await advanceTime(SEARCH_DELAY_MS);
}

test('a hit opens its passage at its line', async () => {
  const view = await renderApp({ url: '/search' });
  await searchFor('君子好逑');

  await press(/君子好逑。.*Text$/);

  expect(view.getPathnameWithParams()).toBe('/passage/shijing-001?line=1');
});

test('a field chip keeps only the hits of that field', async () => {
  await renderApp({ url: '/search?q=蒹葭' });

  await press('Title', 'checkbox');

  expect(getResultNames()).toEqual([expect.stringMatching(/^蒹葭, .*Title$/)]);
});

test('close matches are shown as such', async () => {
  await renderApp({ url: '/search?q=逃之夭夭' });

  expect(screen.getByRole('heading', { name: 'Close matches' })).toBeOnTheScreen();
  expect(getResultNames()[0]).toContain('桃之夭夭');
});

test('no matches in one field offers to search all of them', async () => {
  await renderApp({ url: '/search?q=tiptoe' });
  await press('Title', 'checkbox');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await press('Search everything');

  expect(getResultNames()).toHaveLength(1);
});

test('a slow earlier query does not replace the result of a later one', async () => {
  const slowQueryMs = 5000;
  await renderWithQueryHook((_, [characters]) =>
    characters === '["蒹","葭"]' ? new Promise((resolve) => setTimeout(resolve, slowQueryMs)) : undefined,
  );
  await searchFor('蒹葭');
  await searchFor('tiptoe');

  await advanceTime(slowQueryMs);

  expect(getResultNames()).toEqual([expect.stringContaining('tiptoe')]);
});

test('a failed search can be tried again', async () => {
  let isFailing = true;
  await renderWithQueryHook((sql) => {
    if (isFailing && sql.includes('search_layer')) throw new Error('disk I/O error');
  });
  await searchFor('tiptoe');
  isFailing = false;

  await press('Try again');

  expect(getResultNames()).toHaveLength(1);
});

test('the field keeps at most 200 characters, counted by code point', async () => {
  await renderApp({ url: '/search' });

  await searchFor('𠮷'.repeat(MAX_QUERY_LENGTH + 1));

  expect(getField()).toHaveDisplayValue('𠮷'.repeat(MAX_QUERY_LENGTH));
});

test('the results can be studied as a group', async () => {
  const view = await renderApp({ url: '/search?q=揚之水' });

  await press('Study all');

  expect(view.getSearchParams()).toMatchObject({ passageIds: 'shijing-068,shijing-092' });
});

describe('links', () => {
  test.each(['a&b', '100%', 'a%26b'])('the query %s arrives in the field as it was sent', async (query) => {
    await renderApp({ url: `/search?q=${encodeURIComponent(query)}` });

    expect(getField()).toHaveDisplayValue(query);
  });

  test('the same link takes effect again after the field was edited', async () => {
    await renderApp({ url: '/search?q=tiptoe' });
    await searchFor('蒹葭');

    await followLink('/search?q=tiptoe');

    expect(getField()).toHaveDisplayValue('tiptoe');
  });
});

describe('recent searches', () => {
  const seed = (database) => saveRecentQueries(database, ['tiptoe', '蒹葭']);

  test('a submitted query is kept, and one that was only typed is not', async () => {
    await renderApp({ url: '/search' });
    await searchFor('tip');
    await searchFor('tiptoe');
    fireEvent(getField(), 'submitEditing');

    await press('Clear text');

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toEqual([
      screen.getByRole('button', { name: 'Remove tiptoe' }),
    ]);
  });

  test('pressing one runs it again', async () => {
    await renderApp({ url: '/search', seed });

    await press('tiptoe');
    await advanceTime(SEARCH_DELAY_MS);

    expect(getResultNames()).toEqual([expect.stringContaining('tiptoe')]);
  });

  test('one can be removed', async () => {
    await renderApp({ url: '/search', seed });

    await press('Remove tiptoe');

    expect(screen.queryByText('tiptoe')).not.toBeOnTheScreen();
  });

  test('clearing them can be undone', async () => {
    await renderApp({ url: '/search', seed });
    await press('Clear all');
    expect(screen.queryByText('tiptoe')).not.toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByText('tiptoe')).toBeOnTheScreen();
  });
});
