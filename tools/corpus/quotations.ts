import { type Citation, findCitations } from './citations';
import type { ClassicId } from './content-schema';
import type { Passage } from './corpus-model';
import type { CharacterReading } from './readings';
import type { Simplifier } from './simplify';

const SOURCE_CLASSICS: ClassicId[] = ['shijing', 'shujing', 'zhouyi'];
const QUOTING_CLASSICS: ClassicId[] = ['liji', 'zuo'];

/** An identical character scores 1. A homophone, the usual kind of variant, scores less. */
const HOMOPHONE_SCORE = 0.6;
/** A cited line matches where it reaches both the minimum score and this share of its length... */
const MIN_LINE_SCORE = 3.5;
const MIN_LINE_SHARE = 0.55;
/** ...or this score, whatever its length. */
const SUFFICIENT_LINE_SCORE = 7;
/** The score that one source line must contribute to be linked. */
const MIN_LINK_SCORE = 2.5;

export interface Quotation {
  sourcePassageId: string;
  sourceLineIndex: number;
  quotingPassageId: string;
  quotingLineIndex: number;
}

/** A character in the forms that are compared: Simplified, and pinyin without its tone. */
interface Token {
  form: string;
  sound: string;
  lineIndex: number;
}

interface SourceToken extends Token {
  passage: Passage;
}

interface SourceIndex {
  tokens: SourceToken[];
  positionsByBigram: Map<string, number[]>;
}

/** A citation laid over the source tokens without gaps: one element per cited token. */
type Alignment = { cited: Token; source?: SourceToken; score: number }[];

function createToken(
  simplifier: Simplifier,
  { character, syllable }: CharacterReading,
  lineIndex: number,
): Token {
  const sound = syllable.normalize('NFD').replace(/[\u0300\u0301\u0304\u030c]/g, '');
  return { form: simplifier.simplifyCharacter(character), sound, lineIndex };
}

function getBigram(tokens: Token[], position: number): string {
  return `${tokens[position]?.form}${tokens[position + 1]?.form}`;
}

function createSourceIndex(passages: Passage[], simplifier: Simplifier): SourceIndex {
  const tokens = passages.flatMap((passage) =>
    passage.lines.flatMap(({ readings, lineIndex }) =>
      readings.map((reading) => ({ ...createToken(simplifier, reading, lineIndex), passage })),
    ),
  );
  const positionsByBigram = new Map<string, number[]>();
  for (let position = 0; position < tokens.length - 1; position += 1) {
    const bigram = getBigram(tokens, position);
    const positions = positionsByBigram.get(bigram) ?? [];
    positions.push(position);
    positionsByBigram.set(bigram, positions);
  }
  return { tokens, positionsByBigram };
}

function scorePair(cited: Token, source?: Token): number {
  if (cited.form === source?.form) return 1;
  return cited.sound === source?.sound ? HOMOPHONE_SCORE : 0;
}

function sumScores(alignment: Alignment): number {
  return alignment.reduce((sum, { score }) => sum + score, 0);
}

/** Returns every alignment that shares two adjacent characters with a source, in corpus order. */
function listAlignments(index: SourceIndex, citedTokens: Token[], classicId?: ClassicId): Alignment[] {
  const offsets = new Set<number>();
  for (let citedPosition = 0; citedPosition < citedTokens.length - 1; citedPosition += 1) {
    for (const position of index.positionsByBigram.get(getBigram(citedTokens, citedPosition)) ?? []) {
      if (!classicId || index.tokens[position]?.passage.classicId === classicId)
        offsets.add(position - citedPosition);
    }
  }
  return [...offsets]
    .sort((left, right) => left - right)
    .map((offset) =>
      citedTokens.map((cited, citedPosition) => {
        const source = index.tokens[offset + citedPosition];
        return { cited, source, score: scorePair(cited, source) };
      }),
    );
}

/**
 * Returns the best match of one cited line, using the rest of the citation to choose among equal ones.
 * A line that fits several passages equally well is a stock phrase and has no match.
 */
function matchCitedLine(alignments: Alignment[], lineIndex: number): Alignment {
  const candidates = alignments
    .map((alignment) => {
      const linePart = alignment.filter(({ cited }) => cited.lineIndex === lineIndex);
      return { linePart, lineScore: sumScores(linePart), citationScore: sumScores(alignment) };
    })
    .filter(
      ({ linePart, lineScore }) =>
        lineScore >=
        Math.min(SUFFICIENT_LINE_SCORE, Math.max(MIN_LINE_SCORE, linePart.length * MIN_LINE_SHARE)),
    )
    .map(({ linePart, lineScore, citationScore }) => ({ linePart, rank: lineScore + citationScore }));
  const bestRank = Math.max(...candidates.map(({ rank }) => rank));
  const bestParts = candidates.filter(({ rank }) => rank === bestRank).map(({ linePart }) => linePart);
  const passages = new Set(bestParts.map((part) => part.find(({ score }) => score === 1)?.source?.passage));
  return passages.size === 1 ? (bestParts[0] ?? []) : [];
}

function linkCitation(
  index: SourceIndex,
  simplifier: Simplifier,
  citation: Citation,
  quotingPassageId: string,
) {
  const citedTokens = citation.characters.map((cited) => createToken(simplifier, cited, cited.lineIndex));
  const alignments = listAlignments(index, citedTokens, citation.classicId);
  return [...new Set(citedTokens.map(({ lineIndex }) => lineIndex))].flatMap((quotingLineIndex) => {
    const links = new Map<string, { quotation: Quotation; score: number }>();
    for (const { source, score } of matchCitedLine(alignments, quotingLineIndex)) {
      if (!source) continue;
      const key = `${source.passage.id} ${source.lineIndex}`;
      const quotation = {
        sourcePassageId: source.passage.id,
        sourceLineIndex: source.lineIndex,
        quotingPassageId,
        quotingLineIndex,
      };
      links.set(key, { quotation, score: (links.get(key)?.score ?? 0) + score });
    }
    return [...links.values()]
      .filter(({ score }) => score >= MIN_LINK_SCORE)
      .map(({ quotation }) => quotation);
  });
}

/** Links the lines in which the Rites and the Zuo Tradition cite the Songs, Documents or Zhouyi. */
export function findQuotations(passages: Passage[], simplifier: Simplifier): Quotation[] {
  const sourcePassages = passages.filter(({ classicId }) => SOURCE_CLASSICS.includes(classicId));
  const index = createSourceIndex(sourcePassages, simplifier);
  const quotations = passages
    .filter(({ classicId }) => QUOTING_CLASSICS.includes(classicId))
    .flatMap(({ id, paragraphs }) =>
      paragraphs.flatMap(findCitations).flatMap((citation) => linkCitation(index, simplifier, citation, id)),
    );
  // One line can hold two citations of the same source line.
  return [...new Map(quotations.map((quotation) => [JSON.stringify(quotation), quotation])).values()];
}
