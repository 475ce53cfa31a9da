import { AppText, type AppTextProps } from './AppText';

/** UTF-16 offsets, from `start` up to and excluding `end`. */
export interface TextRange {
  start: number;
  end: number;
}

export function findTextRanges(text: string, substring: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = substring === '' ? -1 : text.indexOf(substring);
  while (start !== -1) {
    ranges.push({ start, end: start + substring.length });
    start = text.indexOf(substring, start + substring.length);
  }
  return ranges;
}

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Sorted and not overlapping. */
  ranges: readonly TextRange[];
}

export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps) {
  const parts = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <AppText key={start} variant={textProps.variant} fontSize={textProps.fontSize} color="accent">
      {text.slice(start, end)}
    </AppText>,
  ]);
  return <AppText {...textProps}>{[...parts, text.slice(ranges.at(-1)?.end ?? 0)]}</AppText>;
}
