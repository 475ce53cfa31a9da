import { AppleFoundationModels } from '@react-native-ai/apple';

import { onDeviceModel } from './on-device-model.ios';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { generateText: jest.fn() },
}));

const REQUEST = { instructions: 'Study help only.', prompt: 'Explain 關雎.' };

test('the instructions are the system message', async () => {
  AppleFoundationModels.generateText.mockResolvedValue([]);

  await onDeviceModel.generateText(REQUEST);

  expect(AppleFoundationModels.generateText.mock.lastCall[0]).toEqual([
    { role: 'system', content: REQUEST.instructions },
    { role: 'user', content: REQUEST.prompt },
  ]);
});

test('the answer joins the text parts', async () => {
  AppleFoundationModels.generateText.mockResolvedValue([
    { type: 'text', text: 'A courtship ' },
    { type: 'tool-call' },
    { type: 'text', text: 'song.' },
  ]);

  expect(await onDeviceModel.generateText(REQUEST)).toBe('A courtship song.');
});
