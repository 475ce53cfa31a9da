import {
  getAnnotations,
  selectLineAnnotations,
  type Annotations,
  type QuotationLink,
} from '@/corpus/annotations';
import { getLines, getParagraphs } from '@/corpus/passage-text';
import type { Corpus, Line, Paragraph } from '@/corpus/types';

export const LINES_PER_PAGE = 40;

export function getPageIndex(lineIndex: number): number {
  return Math.floor(lineIndex / LINES_PER_PAGE);
}

export function getPageCount(lineCount: number): number {
  return Math.ceil(lineCount / LINES_PER_PAGE);
}

export interface AnnotatedLine extends Line, Annotations {
  /** The quotations that end on this line. One that runs over several lines is linked once, beneath the last. */
  endingQuotations: QuotationLink[];
}

function isContinued(quotation: QuotationLink, quotations: readonly QuotationLink[]): boolean {
  return quotations.some(
    ({ lineIndex, target }) =>
      lineIndex === quotation.lineIndex + 1 && target.passageId === quotation.target.passageId,
  );
}

/** The part of a paragraph that lies on one page. */
export interface PageSection {
  paragraph: Paragraph;
  lines: AnnotatedLine[];
  firstLineIndex: number;
  /** The vernacular and English appear once, on the page that has the paragraph's last line. */
  hasLastLine: boolean;
  /** True where the kind changes, as between the Annals and the Tradition, and at the top of a page. */
  startsKind: boolean;
}

export interface ReaderPage {
  sections: PageSection[];
  lines: AnnotatedLine[];
}

/** Loads one page and nothing else of the passage. */
export async function getReaderPage(
  corpus: Corpus,
  passageId: string,
  pageIndex: number,
): Promise<ReaderPage> {
  const range = { start: pageIndex * LINES_PER_PAGE, end: (pageIndex + 1) * LINES_PER_PAGE };
  const [plainLines, paragraphs, annotations] = await Promise.all([
    getLines(corpus, passageId, range),
    getParagraphs(corpus, passageId, range),
    getAnnotations(corpus, passageId, range),
  ]);
  const lines = plainLines.map((line) => {
    const lineAnnotations = selectLineAnnotations(annotations, line.lineIndex);
    const endingQuotations = lineAnnotations.quotations.filter(
      (quotation) => !isContinued(quotation, annotations.quotations),
    );
    return { ...line, ...lineAnnotations, endingQuotations };
  });
  const sections = paragraphs.map((paragraph, index) => ({
    paragraph,
    lines: lines.filter((line) => line.paragraphIndex === paragraph.paragraphIndex),
    firstLineIndex: Math.max(paragraph.firstLineIndex, range.start),
    hasLastLine: paragraph.firstLineIndex + paragraph.lineCount <= range.end,
    startsKind: paragraphs[index - 1]?.kind !== paragraph.kind,
  }));
  return { sections, lines };
}
