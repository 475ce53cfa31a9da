import type { Point, Stroke } from '@/components/stroke-path';
import type { TraceStroke } from '@/user-data/trace-drafts';

/** The cell that a fingertip needs for a character of twenty strokes, at type size 1. */
const PREFERRED_CELL_SIZE = 100;
const COLUMN_GAP = 6;
/** The band above each cell, which holds its pinyin. */
export const PINYIN_HEIGHT = 24;
const COORDINATE_PRECISION = 1000;

export interface Size {
  width: number;
  height: number;
}

export interface TracePage {
  cellSize: number;
  columnCount: number;
  /** The number of cells on a full page. */
  capacity: number;
  pageIndex: number;
  pageCount: number;
  /** The page shows characters from `startIndex` up to, and excluding, `endIndex`. */
  startIndex: number;
  endIndex: number;
  size: Size;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Lays out, within `area`, the page that holds `characterIndex`. */
export function layOutPage(
  area: Size,
  textScale: number,
  characterCount: number,
  characterIndex: number,
): TracePage {
  const preferredColumnCount = Math.floor(
    (area.width + COLUMN_GAP) / (PREFERRED_CELL_SIZE * textScale + COLUMN_GAP),
  );
  const columnCount = Math.max(1, preferredColumnCount);
  const cellSize = Math.floor(
    Math.min((area.width + COLUMN_GAP) / columnCount - COLUMN_GAP, area.height - PINYIN_HEIGHT),
  );
  const rowCount = Math.floor(area.height / (cellSize + PINYIN_HEIGHT));
  const capacity = columnCount * rowCount;
  const pageIndex = Math.floor(clamp(characterIndex, 0, characterCount - 1) / capacity);
  return {
    cellSize,
    columnCount,
    capacity,
    pageIndex,
    pageCount: Math.ceil(characterCount / capacity),
    startIndex: pageIndex * capacity,
    endIndex: Math.min((pageIndex + 1) * capacity, characterCount),
    size: {
      width: columnCount * (cellSize + COLUMN_GAP) - COLUMN_GAP,
      height: rowCount * (cellSize + PINYIN_HEIGHT),
    },
  };
}

/** Returns the top left corner of a character's cell. */
export function getCellOrigin(
  { cellSize, columnCount, startIndex }: TracePage,
  characterIndex: number,
): Point {
  const cellIndex = characterIndex - startIndex;
  return [
    (cellIndex % columnCount) * (cellSize + COLUMN_GAP),
    Math.floor(cellIndex / columnCount) * (cellSize + PINYIN_HEIGHT) + PINYIN_HEIGHT,
  ];
}

export function isStrokeOnPage(page: TracePage, { characterIndex }: TraceStroke): boolean {
  return characterIndex >= page.startIndex && characterIndex < page.endIndex;
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Converts a canvas stroke to the cell under its center, so that it follows that character in any layout. */
export function anchorStroke(page: TracePage, stroke: Stroke): TraceStroke {
  const { cellSize, columnCount } = page;
  const columnIndex = Math.floor(getMidrange(stroke.map(([x]) => x)) / (cellSize + COLUMN_GAP));
  const rowIndex = Math.floor(
    (getMidrange(stroke.map(([, y]) => y)) - PINYIN_HEIGHT / 2) / (cellSize + PINYIN_HEIGHT),
  );
  const cellIndex =
    clamp(rowIndex, 0, page.capacity / columnCount - 1) * columnCount +
    clamp(columnIndex, 0, columnCount - 1);
  const characterIndex = Math.min(page.startIndex + cellIndex, page.endIndex - 1);
  const [originX, originY] = getCellOrigin(page, characterIndex);
  const toCellUnits = (offset: number) =>
    Math.round((offset / cellSize) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return {
    characterIndex,
    points: stroke.map(([x, y]) => [toCellUnits(x - originX), toCellUnits(y - originY)]),
  };
}

/** The inverse of `anchorStroke`. */
export function projectStroke(page: TracePage, { characterIndex, points }: TraceStroke): Stroke {
  const [originX, originY] = getCellOrigin(page, characterIndex);
  return points.map(([x, y]) => [originX + x * page.cellSize, originY + y * page.cellSize]);
}
