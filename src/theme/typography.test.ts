import { calculateTextScales, createTextStyle } from './typography';

test('line height grows with the type size', () => {
  expect(createTextStyle('verse', calculateTextScales(2, 1))).toMatchObject({ fontSize: 50, lineHeight: 80 });
});

test('the type size setting leaves controls alone', () => {
  expect(createTextStyle('button', calculateTextScales(2, 1)).fontSize).toBe(15);
});

test('at type size 2.0 and system scale 2.0, a character with its punctuation fits width 320', () => {
  const { fontSize } = createTextStyle('verse', calculateTextScales(2, 2));
  expect(fontSize * 3.5).toBeLessThan(320 - 40);
});
