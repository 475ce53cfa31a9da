/** Returns a number from 0 up to, and excluding, 1. */
export type Random = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Takes the first item of each list, then the second of each, and so on. */
export function interleaveLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const roundCount = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: roundCount }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}
