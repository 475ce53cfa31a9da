import { router } from 'expo-router';

import type { PassageSummary } from '@/corpus/types';

/** Passages that are read, studied or recited together: favorites, a list, search results and so on. */
export interface PassageGroup {
  title: string;
  passageIds: readonly string[];
}

export function createPassageGroup(passage: PassageSummary): PassageGroup {
  return { title: passage.title.zh, passageIds: [passage.id] };
}

function encodeGroup({ title, passageIds }: PassageGroup) {
  return { title, passageIds: passageIds.join(',') };
}

/** Reads the `passageIds` parameter that the functions below write. */
export function parsePassageIds(parameter: string | undefined): string[] {
  return parameter ? [...new Set(parameter.split(','))] : [];
}

/** Reads a `line` or `paragraph` parameter. Anything but a non-negative integer is undefined. */
export function parseIndex(parameter: string | undefined): number | undefined {
  return parameter !== undefined && /^\d{1,9}$/.test(parameter) ? Number(parameter) : undefined;
}

function encodeIndex(name: string, index: number | undefined) {
  return index === undefined ? {} : { [name]: index };
}

export function openPassage(passageId: string, lineIndex?: number): void {
  router.push({ pathname: '/passage/[id]', params: { id: passageId, ...encodeIndex('line', lineIndex) } });
}

/** Opens a passage at its saved line; with `isInQueue`, as part of the reading queue. */
export function resumePassage(
  entry: { passageId: string; scrollLine: number },
  { isInQueue = false } = {},
): void {
  router.push({
    pathname: '/passage/[id]',
    params: {
      id: entry.passageId,
      ...encodeIndex('line', entry.scrollLine || undefined),
      ...(isInQueue && { queue: 1 }),
    },
  });
}

export function openStudy(group: PassageGroup, paragraphIndex?: number): void {
  router.push({
    pathname: '/study',
    params: { ...encodeGroup(group), ...encodeIndex('paragraph', paragraphIndex) },
  });
}

export function openRecitation(group: PassageGroup, lineIndex?: number): void {
  router.push({ pathname: '/recite', params: { ...encodeGroup(group), ...encodeIndex('line', lineIndex) } });
}

export function openCardExport(group: PassageGroup, lineIndex?: number): void {
  router.push({ pathname: '/card', params: { ...encodeGroup(group), ...encodeIndex('line', lineIndex) } });
}

export function openTrace(passageId: string): void {
  router.push({ pathname: '/trace/[id]', params: { id: passageId } });
}

export function openHunt(character?: string): void {
  router.push({ pathname: '/hunt', params: character ? { c: character } : {} });
}
