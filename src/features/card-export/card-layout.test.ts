import fc from 'fast-check';

import { splitLineCells } from '@/text/line-cells';

import { COLUMN_WIDTH, layOutColumns, layOutRows } from './card-layout';

const AREA = { width: 420, height: 400 };
const cellsArbitrary = fc
  .array(fc.constantFrom('字', '字', '字', '字，', '《字》'), { minLength: 1, maxLength: 200, size: 'max' })
  .map((parts) => splitLineCells(parts.join('')));

test('columns hold every character in order, within the width', () => {
  fc.assert(
    fc.property(cellsArbitrary, fc.boolean(), (cells, hasPinyin) => {
      const { columns, fontSize } = layOutColumns(cells, hasPinyin, AREA);

      expect(columns.flat()).toEqual(cells);
      expect(columns.length * fontSize * COLUMN_WIDTH).toBeLessThanOrEqual(AREA.width);
    }),
    { seed: 1 },
  );
});

test('a short text has a column for each clause, which a title mark does not end', () => {
  const { columns } = layOutColumns(splitLineCells('《象》曰：天行健。'), false, AREA);

  expect(columns.map((cells) => cells.length)).toEqual([2, 3]);
});

test('a text with too many clauses for a row each runs on', () => {
  expect(layOutRows(splitLineCells('天行健，'.repeat(20)), false, AREA.height).groups).toHaveLength(1);
});
