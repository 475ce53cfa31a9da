import type { ClassicFile, PassageFile } from './content-schema';
import { catchContentError, ContentError, type Report } from './findings';
import type { Segment } from './parse-tls';

/** The segments of one classic after its `replacements`. */
export interface ClassicText {
  segments: Segment[];
  indexById: Map<string, number>;
  excludedIds: Set<string>;
}

interface SegmentRange {
  first: string;
  last: string;
}

function getSegmentIndex({ indexById }: ClassicText, segmentId: string): number {
  const index = indexById.get(segmentId);
  if (index === undefined) throw new ContentError(`segment "${segmentId}" is not in the source, or is empty`);
  return index;
}

function sliceSegments(text: ClassicText, { first, last }: SegmentRange): Segment[] {
  const firstIndex = getSegmentIndex(text, first);
  const lastIndex = getSegmentIndex(text, last);
  if (lastIndex < firstIndex) throw new ContentError(`last="${last}" precedes first="${first}"`);
  return text.segments.slice(firstIndex, lastIndex + 1);
}

/** Returns the segments of `range` that are not excluded. */
export function getSegments(text: ClassicText, range: SegmentRange): Segment[] {
  return sliceSegments(text, range).filter(({ id }) => !text.excludedIds.has(id));
}

export function createClassicText(sourceSegments: Segment[], file: ClassicFile, report: Report): ClassicText {
  const segments = sourceSegments.map((segment) => ({ ...segment }));
  for (const replacement of file.replacements) {
    const matches = segments.filter(({ text }) => text.includes(replacement.old));
    if (matches.length === 0) report(`unused replacement: "${replacement.old}" is not in the source`);
    for (const segment of matches) segment.text = segment.text.split(replacement.old).join(replacement.new);
  }
  const text: ClassicText = {
    segments,
    indexById: new Map(segments.map(({ id }, index) => [id, index])),
    excludedIds: new Set(),
  };
  for (const range of file.excluded) {
    for (const { id } of catchContentError(report, () => sliceSegments(text, range)) ?? []) {
      if (text.excludedIds.has(id)) report(`segment "${id}" is excluded twice`);
      text.excludedIds.add(id);
    }
  }
  return text;
}

/** Returns `text` with its single occurrence of `edit.old` replaced. */
export function replaceOnce(text: string, edit: { old: string; new: string }): string {
  const parts = text.split(edit.old);
  if (parts.length !== 2) {
    throw new ContentError(`"${edit.old}" occurs ${parts.length - 1} times in "${text}", expected once`);
  }
  return parts.join(edit.new);
}

/** Returns the corrected text of each of a passage's segments, by id. */
export function applyCorrections(
  segments: Segment[],
  { corrections, retained }: Pick<PassageFile, 'corrections' | 'retained'>,
  report: Report,
): Map<string, string> {
  const textById = new Map(segments.map(({ id, text }) => [id, text]));
  const getText = (segmentId: string) => {
    const text = textById.get(segmentId);
    if (text === undefined) throw new ContentError('the segment is in no paragraph of this passage');
    return text;
  };
  for (const correction of corrections) {
    catchContentError(
      (message) => report(`stale correction of segment "${correction.segment}": ${message}`),
      () => textById.set(correction.segment, replaceOnce(getText(correction.segment), correction)),
    );
  }
  for (const { segment, text } of retained) {
    if (!textById.get(segment)?.includes(text)) {
      report(`stale retained reading: "${text}" is not in segment "${segment}" of this passage`);
    }
  }
  return textById;
}
