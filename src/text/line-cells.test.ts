import fc from 'fast-check';

import { groupCellsByClause, splitLineCells } from './line-cells';

const formatCell = (cell) => cell.leadingPunctuation + cell.character + cell.trailingPunctuation;

test('closing punctuation stays with the character before it, opening punctuation with the one after', () => {
  expect(splitLineCells('曰：「可。」').map(formatCell)).toEqual(['曰：', '「可。」']);
});

test('syllables skip punctuation', () => {
  expect(splitLineCells('曰：「可。」', 'yuē kě').map((cell) => cell.pinyin)).toEqual(['yuē', 'kě']);
});

test('the clauses of any line that ends in a character rejoin to that line', () => {
  const text = fc.string({ unit: fc.constantFrom(...'之子𠀀，。「」《》') }).map((prefix) => `${prefix}也`);
  fc.assert(
    fc.property(text, (line) => {
      expect(groupCellsByClause(splitLineCells(line)).flat().map(formatCell).join('')).toBe(line);
    }),
    { seed: 1 },
  );
});
