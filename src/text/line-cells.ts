import { isHanCharacter } from './han';

const OPENING_PUNCTUATION = '「『《“‘（';

/** One Han character of a line with the punctuation that must stay on its row. */
export interface LineCell {
  /** Counts Han characters only, so it also indexes the line's pinyin syllables. */
  characterIndex: number;
  character: string;
  pinyin: string;
  leadingPunctuation: string;
  trailingPunctuation: string;
}

export function splitLineCells(text: string, pinyin = ''): LineCell[] {
  const syllables = pinyin.split(' ');
  const cells: LineCell[] = [];
  let leadingPunctuation = '';
  for (const character of text) {
    const lastCell = cells.at(-1);
    if (isHanCharacter(character)) {
      cells.push({
        characterIndex: cells.length,
        character,
        pinyin: syllables[cells.length] ?? '',
        leadingPunctuation,
        trailingPunctuation: '',
      });
      leadingPunctuation = '';
    } else if (lastCell && !leadingPunctuation && !OPENING_PUNCTUATION.includes(character)) {
      lastCell.trailingPunctuation += character;
    } else {
      leadingPunctuation += character;
    }
  }
  return cells;
}

/** Groups cells into clauses, each ending at a cell with trailing punctuation. */
export function groupCellsByClause(cells: LineCell[]): LineCell[][] {
  const clauses: LineCell[][] = [];
  let startIndex = 0;
  cells.forEach((cell, index) => {
    if (cell.trailingPunctuation || index === cells.length - 1) {
      clauses.push(cells.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  });
  return clauses;
}
