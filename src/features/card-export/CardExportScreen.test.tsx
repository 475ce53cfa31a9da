import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/support/render-app';

const CARD_URL = '/card?passageIds=shijing-001';

function getPreviewText() {
  return screen.getByRole('img', { name: /^Card preview/ }).props['aria-label'];
}

test('starts at the line of the link', async () => {
  await renderApp({ url: `${CARD_URL}&line=1` });

  expect(getPreviewText()).toMatch(/^Card preview: 窈窕淑女，君子好逑。/);
});

test.each(['Paper', 'Ink', 'Bamboo', 'Copybook'])('saves a card in the %s style', async (style) => {
  const { services } = await renderApp({ url: CARD_URL });

  await press(style, 'radio');
  await press('Save image');

  expect(services.storage.images.savedUris).toHaveLength(1);
});

test('adds a neighboring line to the preview', async () => {
  await renderApp({ url: `${CARD_URL}&line=0` });

  await press(/^Choose lines/);
  await press('Line 2: 窈窕淑女，君子好逑。', 'checkbox');
  await press('Done');

  expect(getPreviewText()).toContain('關關雎鳩，在河之洲。窈窕淑女，君子好逑。');
});

test('removes a layer from the preview', async () => {
  await renderApp({ url: `${CARD_URL}&line=0` });

  await press('English', 'checkbox');

  expect(getPreviewText()).toBe('Card preview: 關關雎鳩，在河之洲。');
});

test('makes a card of another passage of a list in the same style', async () => {
  await renderApp({ url: '/card?passageIds=shijing-001,shijing-006' });
  await press('Bamboo', 'radio');

  await press(/^Choose a passage/);
  await press(/^桃夭/, 'radio');

  expect(getPreviewText()).toContain('桃之夭夭');
  expect(screen.getByRole('radio', { name: 'Bamboo' })).toBeChecked();
});

test('offers the share sheet when saving is denied', async () => {
  const { images } = (await renderApp({ url: CARD_URL })).services.storage;
  images.isPermissionGranted = false;

  await press('Save image');
  await press('Share the card');

  expect(images.sharedUris).toHaveLength(1);
});

test('reports a capture that fails', async () => {
  const { images } = (await renderApp({ url: CARD_URL })).services.storage;
  images.captureView = () => Promise.reject(new Error('out of memory'));

  await press('Share');

  expect(screen.getByText(/The card could not be made/)).toBeOnTheScreen();
});

test('says so when no passage of the link exists', async () => {
  await renderApp({ url: '/card?passageIds=lunyu-001' });

  expect(screen.getByText('Choose a passage to make a card from.')).toBeOnTheScreen();
});
