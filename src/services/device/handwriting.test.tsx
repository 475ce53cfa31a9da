import { File } from 'expo-file-system';

import { createHandwritingRecognizer } from './handwriting';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/templates.bin' }) }) },
}));
// A file of zeros holds no templates.
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ arrayBuffer: async () => new ArrayBuffer(1_000_000) })),
}));

test('the templates are read from the local copy of the asset', async () => {
  await createHandwritingRecognizer().recognize([], new Set());

  expect(File).toHaveBeenCalledWith('file:///cache/templates.bin');
});
