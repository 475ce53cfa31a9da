import { findSyntaxErrors } from './check-syntax';

test.each([
  ['swift', 'func add(a: Int) -> Int {\n  return a + 1\n}\n'],
  ['kotlin', 'fun add(a: Int): Int {\n  return a + 1\n}\n'],
])('valid %s has no errors', (language, source) => {
  expect(findSyntaxErrors(language, source)).toEqual([]);
});

test.each([
  ['swift', 'struct Item {\n  let name: String\n'],
  ['swift', 'let total = add(1, 2\n'],
  ['swift', 'let = 1\n'],
  ['kotlin', 'class Item {\n  val name = "a"\n'],
  ['kotlin', 'val total = add(1, 2\n'],
])('invalid %s is reported: %j', (language, source) => {
  expect(findSyntaxErrors(language, source)).not.toEqual([]);
});
