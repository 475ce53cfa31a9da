import {
  WIDGET_PADDING,
  type WidgetBlock,
  type WidgetColumns,
  type WidgetEntry,
  type WidgetLayout,
  type WidgetSize,
  type WidgetText,
} from '@/services/widgets';
import { groupCellsByClause, splitLineCells } from '@/text/line-cells';
import { splitVerticalColumns } from '@/text/vertical-columns';

type Layouts = WidgetEntry['layouts'];

/** The sizes on a 390-point iPhone, for which the layouts are set. */
export const WIDGET_DIMENSIONS: Record<WidgetSize, { width: number; height: number }> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

export const MAX_ROW_COUNT = 6;
const MAX_DUE_ROW_COUNT = 4;
const MAX_CLAUSE_ROW_COUNT = 3;
/** The characters that fit one row of a medium widget on the narrowest phone. */
const MAX_MEDIUM_ROW_LENGTH = 13;
const MAX_CELL_SIZE = 48;
const CELL_FONT_RATIO = 0.78;

function createSerifText(text: string, fontSize: number, maxLineCount = 1): WidgetText {
  return { text, fontSize, maxLineCount, isSerif: true, color: 'text' };
}

/** Gives each clause a row of its own where all fit, and otherwise lets the line wrap. */
function createClassicalText(line: string, fontSize: number, size: WidgetSize): WidgetText {
  const clauses = groupCellsByClause(splitLineCells(line)).map((cells) =>
    cells.map((cell) => cell.leadingPunctuation + cell.character + cell.trailingPunctuation).join(''),
  );
  const availableWidth = WIDGET_DIMENSIONS[size].width - 2 * WIDGET_PADDING;
  const doClausesFit =
    clauses.length <= MAX_CLAUSE_ROW_COUNT &&
    clauses.every((clause) => Array.from(clause).length * fontSize <= availableWidth);
  return createSerifText(doClausesFit ? clauses.join('\n') : line, fontSize, MAX_CLAUSE_ROW_COUNT);
}

function createTranslation(text: string, fontSize: number, maxLineCount: number): WidgetText {
  return { text, fontSize, maxLineCount, isSerif: true, color: 'textSecondary' };
}

function createCaption(text: string, maxLineCount = 1): WidgetText {
  return { text, fontSize: 11, maxLineCount, isSerif: false, color: 'textSecondary' };
}

function createHeading(text: string): WidgetText {
  return { text, fontSize: 12, maxLineCount: 1, isSerif: false, color: 'accent' };
}

function createLayout(heading: string, textGroups: WidgetText[][]): WidgetLayout {
  const blocks = textGroups.map((texts) => ({ texts: texts.filter(({ text }) => text !== '') }));
  return { heading: createHeading(heading), blocks: blocks.filter(({ texts }) => texts.length > 0) };
}

function createColumns(clauses: string[][], size: WidgetSize): WidgetColumns {
  const cellCount = Math.max(...clauses.map((clause, index) => clause.length + index / 2));
  const availableHeight = WIDGET_DIMENSIONS[size].height - 2 * WIDGET_PADDING;
  const cellSize = Math.min(MAX_CELL_SIZE, Math.floor(availableHeight / cellCount));
  return { clauses, cellSize, fontSize: Math.round(cellSize * CELL_FONT_RATIO) };
}

interface Quotation {
  heading: string;
  line: string;
  /** Empty where there is none. */
  translation: string;
  title: string;
  source: string;
  citation: string;
}

/** Follows Home's daily card: a short line is set in columns, a long one across the widget. */
export function createQuotationLayouts(quotation: Quotation): Layouts {
  const { heading, line, translation, title, source, citation } = quotation;
  const small = createLayout(heading, [[createClassicalText(line, 18, 'small')], [createCaption(citation)]]);
  const largeFooter = [createSerifText(title, 18, 2), createCaption(source)];
  const clauses = splitVerticalColumns(line);
  if (!clauses) {
    const mayWrap = Array.from(line).length > MAX_MEDIUM_ROW_LENGTH;
    return {
      small,
      medium: createLayout(heading, [
        [createSerifText(line, 17, 2), createTranslation(translation, 13, mayWrap ? 1 : 2)],
        [createCaption(title)],
      ]),
      large: createLayout(heading, [
        [createClassicalText(line, 25, 'large')],
        [createTranslation(translation, 15, 4)],
        largeFooter,
      ]),
    };
  }
  const mediumFooter = [createSerifText(title, 15), createCaption(source)];
  return {
    small,
    medium: {
      ...createLayout(heading, [[createTranslation(translation, 13, 2)], mediumFooter]),
      columns: createColumns(clauses, 'medium'),
    },
    large: {
      ...createLayout(heading, [[createTranslation(translation, 15, 7)], largeFooter]),
      columns: createColumns(clauses, 'large'),
    },
  };
}

export interface WidgetRow {
  title: string;
  detail: string;
  url: string;
}

function createRowBlock({ title, detail, url }: WidgetRow): WidgetBlock {
  return { url, texts: [createSerifText(title, 15), createTranslation(detail, 12, 1)] };
}

/** The small size has one tap target, so it shows only `firstRow`. */
export function createListLayouts(heading: string, firstRow: WidgetRow, rows: WidgetRow[]): Layouts {
  const blocks = rows.map(createRowBlock);
  return {
    small: createLayout(heading, [
      [createClassicalText(firstRow.detail, 18, 'small')],
      [createCaption(firstRow.title)],
    ]),
    medium: { heading: createHeading(heading), blocks: blocks.slice(0, 2) },
    large: { heading: createHeading(heading), blocks: blocks.slice(0, MAX_ROW_COUNT) },
  };
}

interface ProgressSummary {
  heading: string;
  streak: string;
  review: string;
  mastery: string;
  progress: number;
  dueRows: WidgetRow[];
}

export function createProgressLayouts(summary: ProgressSummary): Layouts {
  const { heading, streak, review, mastery, progress, dueRows } = summary;
  const createWideLayout = (rows: WidgetRow[]): WidgetLayout => ({
    heading: createHeading(heading),
    blocks: [
      { texts: [createSerifText(streak, 26), createTranslation(review, 14, 1)] },
      ...rows.map(createRowBlock),
      { texts: [createCaption(mastery)] },
    ],
    progress,
  });
  return {
    small: {
      ...createLayout(heading, [[createSerifText(streak, 18, 2), createCaption(review, 2)]]),
      progress,
    },
    medium: createWideLayout([]),
    large: createWideLayout(dueRows.slice(0, MAX_DUE_ROW_COUNT)),
  };
}

/** An empty state: what is missing, and what to do about it. */
export function createMessageLayouts(heading: string, title: string, hint: string): Layouts {
  const wideLayout = createLayout(heading, [[createSerifText(title, 20), createTranslation(hint, 14, 2)]]);
  return {
    small: createLayout(heading, [[createSerifText(title, 16, 2), createCaption(hint, 3)]]),
    medium: wideLayout,
    large: wideLayout,
  };
}
