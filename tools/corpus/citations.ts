import type { ClassicId } from './content-schema';
import type { Paragraph } from './corpus-model';
import type { CharacterReading } from './readings';

/** The words before an opening quotation mark that announce a quotation from a book. */
const CITATION_FORMULA = /《|[詩書易章繇頌雅](曰|云|有之)|又[曰云]|所謂/;
const FORMULA_BY_CLASSIC: [ClassicId, RegExp][] = [
  ['shijing', /[詩雅頌]》?(之.{1,3}章)?(曰|云|有之|所謂)/],
  ['shujing', /[書誥誓]》?(曰|云|有之|所謂)/],
  ['zhouyi', /易》?(曰|云|有之|所謂)/],
];

export interface CitedCharacter extends CharacterReading {
  lineIndex: number;
}

export interface Citation {
  characters: CitedCharacter[];
  /** The classic that the formula names, where it names one. */
  classicId?: ClassicId;
}

function createCitation(leadIn: string): Citation | undefined {
  if (!CITATION_FORMULA.test(leadIn)) return undefined;
  return { characters: [], classicId: FORMULA_BY_CLASSIC.find(([, formula]) => formula.test(leadIn))?.[0] };
}

/** Returns the quoted texts that follow a citation formula, such as 《詩》云：「…」. */
export function findCitations({ lines }: Pick<Paragraph, 'lines'>): Citation[] {
  const citations: Citation[] = [];
  // One element per open quotation mark; undefined stands for ordinary speech.
  const openQuotations: (Citation | undefined)[] = [];
  let leadIn = '';
  for (const { lineIndex, text, readings } of lines) {
    const remainingReadings = [...readings];
    for (const character of text) {
      if ('「『'.includes(character)) {
        const citation = createCitation(leadIn);
        if (citation) citations.push(citation);
        openQuotations.push(citation);
      } else if ('」』'.includes(character)) {
        openQuotations.pop();
      }
      leadIn = '。！？「『」』'.includes(character) ? '' : leadIn + character;
      const [reading] = remainingReadings;
      if (reading?.character === character) {
        remainingReadings.shift();
        openQuotations.at(-1)?.characters.push({ ...reading, lineIndex });
      }
    }
  }
  return citations;
}
