import { createSpeechTextConverter } from './speech';

const convertToSpeechText = createSpeechTextConverter();

test('replaces a polyphone that an engine would misread', () => {
  expect(convertToSpeechText('「淇水汤汤。」', ['qí', 'shuǐ', 'shāng', 'shāng'])).toBe('「淇水商商。」');
});

test('replaces a rare character', () => {
  expect(convertToSpeechText('驷騵', ['sì', 'yuán'])).toBe('驷元');
});

test('returns undefined for a line that is read correctly', () => {
  expect(convertToSpeechText('在河之洲。', ['zài', 'hé', 'zhī', 'zhōu'])).toBeUndefined();
});
