import { screen } from '@testing-library/react-native';

import { SEARCH_DELAY_MS } from '@/features/search/use-search';

import { advanceTime, typeText } from './render-app';

export const SEARCH_LABEL = 'Search the classics';

export async function searchFor(query) {
  await typeText(SEARCH_LABEL, query);
  await advanceTime(SEARCH_DELAY_MS);
}

/** Returns the accessible name of each result row: its text, its passage and its badge. */
export function getResultNames() {
  return screen
    .queryAllByRole('button', { name: / · / })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
