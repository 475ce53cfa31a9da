import { groupCellsByClause, splitLineCells } from './line-cells';

const MAX_COLUMN_COUNT = 2;
const MAX_COLUMN_LENGTH = 6;

/** Returns the characters of each clause of `line`, or null if it is too long to set vertically on a card. */
export function splitVerticalColumns(line: string): string[][] | null {
  const clauses = groupCellsByClause(splitLineCells(line)).map((cells) =>
    cells.map((cell) => cell.character),
  );
  const isShort =
    clauses.length <= MAX_COLUMN_COUNT && clauses.every((clause) => clause.length <= MAX_COLUMN_LENGTH);
  return isShort ? clauses : null;
}
