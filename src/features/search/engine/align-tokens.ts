import type { OffsetRange } from '@/text/search-folding';

/** One character, or one syllable of pinyin, of a query. */
export interface QueryToken {
  /** Folded; undefined for pinyin. */
  character?: string;
  /** The sound code of its usual reading; empty if that is unknown. */
  sound: string;
  /** The folded characters that share a reading with it. */
  homophones: string;
}

/** Costs are integers, so that the traceback can compare sums exactly. */
export const ERROR_COST = 10;
const HOMOPHONE_COST = 3;
/** People quote whole lines more often than parts, so each end inside a line costs this much. */
const PARTIAL_LINE_COST = 4;

/** Offsets are in the text that was aligned. */
export interface Alignment extends OffsetRange {
  /** The cost of the errors and of the ends that lie inside a line. */
  cost: number;
  errorCost: number;
  /** The characters that equal their token. */
  equalOffsets: number[];
  /** The number of characters that equal their token or sound like it. */
  similarCount: number;
}

function getSubstitutionCost({ character, homophones }: QueryToken, textCharacter: string): number {
  if (character === textCharacter) return 0;
  if (!homophones.includes(textCharacter)) return ERROR_COST;
  return character === undefined ? 0 : HOMOPHONE_COST;
}

/** Cell [row][column] is the least cost of the first `row` tokens against text that ends at `column`. */
function fillCostMatrix(
  tokens: readonly QueryToken[],
  characters: string[],
  startCosts: number[],
): number[][] {
  const rows = [startCosts];
  for (const token of tokens) {
    const previousRow = rows[rows.length - 1]!;
    const row = [previousRow[0]! + ERROR_COST];
    for (let column = 1; column < previousRow.length; column += 1) {
      const substitution = previousRow[column - 1]! + getSubstitutionCost(token, characters[column - 1]!);
      const above = previousRow[column]!;
      const left = row[column - 1]!;
      const gap = (above < left ? above : left) + ERROR_COST;
      row[column] = substitution < gap ? substitution : gap;
    }
    rows.push(row);
  }
  return rows;
}

/**
 * Finds the part of the folded `text` with the least weighted edit distance from `tokens`.
 * `lineBoundaries` has the offsets in `text` at which a line starts or ends.
 */
export function alignTokens(
  tokens: readonly QueryToken[],
  text: string,
  lineBoundaries: readonly number[],
): Alignment {
  const characters = text.split('');
  const edgeCosts = new Array<number>(text.length + 1).fill(PARTIAL_LINE_COST);
  for (const offset of lineBoundaries) edgeCosts[offset] = 0;
  const rows = fillCostMatrix(tokens, characters, edgeCosts);
  const totalCosts = rows[tokens.length]!.map((cost, column) => cost + edgeCosts[column]!);
  const cost = Math.min(...totalCosts);
  const end = totalCosts.indexOf(cost);

  const equalOffsets: number[] = [];
  let similarCount = 0;
  let row = tokens.length;
  let column = end;
  while (row > 0 && column > 0) {
    const cell = rows[row]![column]!;
    const substitutionCost = getSubstitutionCost(tokens[row - 1]!, characters[column - 1]!);
    if (cell === rows[row - 1]![column - 1]! + substitutionCost) {
      row -= 1;
      column -= 1;
      if (substitutionCost === 0) equalOffsets.unshift(column);
      if (substitutionCost < ERROR_COST) similarCount += 1;
    } else if (cell === rows[row - 1]![column]! + ERROR_COST) {
      row -= 1;
    } else {
      column -= 1;
    }
  }
  const errorCost = cost - edgeCosts[column]! - edgeCosts[end]!;
  return { start: column, end, cost, errorCost, equalOffsets, similarCount };
}
