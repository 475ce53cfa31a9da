import type { LineCell } from '@/text/line-cells';

// A card has a fixed width and grows taller than its minimum when its text needs the room.
export const CARD_WIDTH = 540;
export const CARD_MIN_HEIGHT = 720;
export const CARD_PADDING = 48;
export const CARD_INNER_WIDTH = CARD_WIDTH - 2 * CARD_PADDING;

const FONT_SIZES = [64, 58, 52, 46, 42, 38, 34, 30, 27, 24];
const MIN_FONT_SIZE = 22;
/** Below this size a column for each clause wastes too much room, and the text runs on instead. */
const MIN_CLAUSE_FONT_SIZE = 34;

// As multiples of the font size.
export const CHARACTER_HEIGHT = 1.25;
export const PINYIN_HEIGHT = 0.45;
export const COLUMN_WIDTH = 1.55;
export const ROW_GAP = 0.35;

function getCellHeight(fontSize: number, hasPinyin: boolean): number {
  return fontSize * (CHARACTER_HEIGHT + (hasPinyin ? PINYIN_HEIGHT : 0));
}

/** A title mark or a quotation mark alone does not end a clause. */
export function isClauseEnd(cell: LineCell): boolean {
  return /[，。、；：？！]/.test(cell.trailingPunctuation);
}

function splitClauses(cells: LineCell[]): LineCell[][] {
  const endIndexes = cells.flatMap((cell, index) =>
    isClauseEnd(cell) || index === cells.length - 1 ? index + 1 : [],
  );
  return endIndexes.map((end, index) => cells.slice(endIndexes[index - 1] ?? 0, end));
}

export function chunkCells(cells: LineCell[], size: number): LineCell[][] {
  return Array.from({ length: Math.ceil(cells.length / size) }, (_, index) =>
    cells.slice(index * size, (index + 1) * size),
  );
}

export interface ColumnLayout {
  fontSize: number;
  /** In reading order, which is right to left. */
  columns: LineCell[][];
  /** True if clauses share columns, so that their ends need a mark. */
  isRunOn: boolean;
}

/** Sets `cells` vertically at the largest size that fits. Only the smallest size may exceed `height`. */
export function layOutColumns(
  cells: LineCell[],
  hasPinyin: boolean,
  { width, height }: { width: number; height: number },
): ColumnLayout {
  const clauses = splitClauses(cells);
  const countColumns = (fontSize: number) => Math.floor(width / (fontSize * COLUMN_WIDTH));
  const countRows = (fontSize: number) => Math.floor(height / getCellHeight(fontSize, hasPinyin));

  const clauseFontSize = FONT_SIZES.find(
    (fontSize) =>
      fontSize >= MIN_CLAUSE_FONT_SIZE &&
      clauses.length <= countColumns(fontSize) &&
      clauses.every((clause) => clause.length <= countRows(fontSize)),
  );
  if (clauseFontSize) return { fontSize: clauseFontSize, columns: clauses, isRunOn: false };

  const fontSize =
    FONT_SIZES.find((size) => cells.length <= countColumns(size) * countRows(size)) ?? MIN_FONT_SIZE;
  const rowCount = Math.max(countRows(fontSize), Math.ceil(cells.length / countColumns(fontSize)));
  return { fontSize, columns: chunkCells(cells, rowCount), isRunOn: true };
}

/** The width of a character in a row, as a multiple of the font size. Pinyin needs more. */
export function getCharacterWidth(hasPinyin: boolean): number {
  return hasPinyin ? 1.2 : 1.04;
}

export interface RowLayout {
  fontSize: number;
  /** Each group starts a row, and wraps if it is wider than the card. */
  groups: LineCell[][];
}

/** Sets `cells` horizontally: a row for each clause if they fit `height`, or else as one paragraph. */
export function layOutRows(cells: LineCell[], hasPinyin: boolean, height: number): RowLayout {
  const clauses = splitClauses(cells);
  const countRows = (fontSize: number) =>
    Math.floor(height / (getCellHeight(fontSize, hasPinyin) + fontSize * ROW_GAP));
  function measureWidth(group: LineCell[], fontSize: number): number {
    const punctuation = group.map((cell) => cell.leadingPunctuation + cell.trailingPunctuation).join('');
    return (group.length * getCharacterWidth(hasPinyin) + punctuation.length) * fontSize;
  }

  const clauseFontSize = FONT_SIZES.find(
    (fontSize) =>
      fontSize >= MIN_CLAUSE_FONT_SIZE &&
      clauses.length <= countRows(fontSize) &&
      clauses.every((clause) => measureWidth(clause, fontSize) <= CARD_INNER_WIDTH),
  );
  if (clauseFontSize) return { fontSize: clauseFontSize, groups: clauses };
  const fontSize = FONT_SIZES.find(
    (size) => measureWidth(cells, size) <= (CARD_INNER_WIDTH - size) * countRows(size),
  );
  return { fontSize: fontSize ?? MIN_FONT_SIZE, groups: [cells] };
}

const GRID_COLUMN_COUNTS = [4, 5, 6, 7, 8, 10];
const MAX_GRID_COLUMN_COUNT = 12;
/** The space above each row of squares, as a fraction of a square. It holds the pinyin. */
export const GRID_ROW_GAP = 0.42;

/** Returns the fewest squares per row at which `cellCount` squares fit `height`. */
export function countGridColumns(cellCount: number, height: number): number {
  const isFitting = (columnCount: number) =>
    Math.ceil(cellCount / columnCount) * (CARD_INNER_WIDTH / columnCount) * (1 + GRID_ROW_GAP) <= height;
  return GRID_COLUMN_COUNTS.find(isFitting) ?? MAX_GRID_COLUMN_COUNT;
}
