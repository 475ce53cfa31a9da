import { act, renderHook } from '@testing-library/react-native';

import { createTestEngine } from '../../../test/support/recitation';
import { RecitationContext } from './recitation-context';
import { useRecitedLineIndex } from './use-recited-line';

/** Recites a passage of two lines to its end, and returns what each render of the hook returned. */
async function recordRenders(observedPassageId) {
  const { audio, engine, startQueue } = createTestEngine('ios');
  const renderedValues = [];
  renderHook(() => renderedValues.push(useRecitedLineIndex(observedPassageId)), {
    wrapper: ({ children }) => <RecitationContext value={engine}>{children}</RecitationContext>,
  });
  act(() => startQueue('shijing-061'));
  for (let second = 0; second < 6; second += 1) await act(() => audio.advanceTime(1000));
  return renderedValues;
}

test('renders once for each line of its passage', async () => {
  expect(await recordRenders('shijing-061')).toEqual([null, 0, 1, null]);
});

test('does not re-render while another passage is recited', async () => {
  expect(await recordRenders('shijing-001')).toEqual([null]);
});
