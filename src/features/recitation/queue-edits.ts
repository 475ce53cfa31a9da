import type { Queue } from '@/user-data/queues';

/** Returns `queue` with `passageIds`, still at its current passage or else at the one that replaces it. */
export function replaceQueueItems(queue: Queue, passageIds: string[]): Queue {
  const position = passageIds.indexOf(queue.passageIds[queue.position] ?? '');
  return {
    passageIds,
    position: position === -1 ? Math.min(queue.position, passageIds.length - 1) : position,
  };
}

export function moveQueueItem(passageIds: readonly string[], fromIndex: number, toIndex: number): string[] {
  const movedIds = [...passageIds];
  movedIds.splice(toIndex, 0, ...movedIds.splice(fromIndex, 1));
  return movedIds;
}
