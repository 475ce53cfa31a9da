import { screen } from '@testing-library/react-native';

import { createFakeHandwritingRecognizer } from '../../../dev/fakes/handwriting';
import { drawStroke } from '../../../test/support/draw-stroke';
import { press, renderApp } from '../../../test/support/render-app';
import { SEARCH_LABEL } from '../../../test/support/search';
import { createTestServices } from '../../../test/support/test-services';

const HINT = 'Write one character, in any stroke order.';

async function openPad(url, strokeCount, services = undefined) {
  await renderApp({ url, services });
  await press('Handwriting');
  for (let index = 0; index < strokeCount; index += 1)
    await drawStroke([
      [10, index],
      [90, index],
    ]);
}

test('a picked candidate is added to the query, and the pad is ready for the next', async () => {
  await openPad('/search?q=求', 4);

  await press('仁');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('求仁');
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test('in Hunt, a picked candidate replaces the character and closes the pad', async () => {
  await openPad('/hunt?c=逑', 4);

  await press('什');

  expect(screen.getByLabelText('Character to hunt')).toHaveDisplayValue('什');
  expect(screen.queryByLabelText('Handwriting area')).not.toBeOnTheScreen();
});

test('Undo brings back the candidates of the previous stroke', async () => {
  await openPad('/search', 2);

  await press('Undo');

  expect(screen.getByRole('button', { name: '乙' })).toBeOnTheScreen();
});

test('Clear removes the candidates', async () => {
  await openPad('/search', 2);

  await press('Clear');

  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test('the delete key removes one whole character', async () => {
  await openPad('/search?q=求𠮷', 0);

  await press('Delete last character');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('求');
});

test('the recognizer is first called when the pad opens', async () => {
  const handwritingRecognizer = { recognize: jest.fn(async () => []) };
  await renderApp({ url: '/search', services: createTestServices({ handwritingRecognizer }) });
  expect(handwritingRecognizer.recognize).not.toHaveBeenCalled();

  await press('Handwriting');

  expect(handwritingRecognizer.recognize).toHaveBeenCalledTimes(1);
});

test('a recognizer that fails to start can be tried again', async () => {
  const handwritingRecognizer = createFakeHandwritingRecognizer({ failureCount: 1 });
  await openPad('/search', 0, createTestServices({ handwritingRecognizer }));

  await press('Try again');

  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test.each(['/search', '/hunt'])('%s has no handwriting on a desktop', async (url) => {
  await renderApp({ url, services: createTestServices({ isDesktop: true }) });

  expect(screen.queryByRole('button', { name: 'Handwriting' })).not.toBeOnTheScreen();
});
